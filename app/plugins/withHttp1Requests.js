import configPlugins from 'expo/config-plugins.js';

const { CodeGenerator, withMainApplication } = configPlugins;

const KOTLIN_STATEMENT =
  '    com.facebook.react.modules.network.NetworkingModule.setCustomClientBuilder { builder -> builder.protocols(listOf(okhttp3.Protocol.HTTP_1_1)) }';

/**
 * Makes Android's requests use HTTP/1.1, where a timeout closes the connection. Over HTTP/2 it
 * cancels only the stream, so every retry can reuse a dead connection. JavaScript has no API for it.
 */
export default function withHttp1Requests(config) {
  return withMainApplication(config, (modConfig) => {
    modConfig.modResults.contents = CodeGenerator.mergeContents({
      src: modConfig.modResults.contents,
      newSrc: KOTLIN_STATEMENT,
      anchor: /super\.onCreate\(\)/,
      offset: 1,
      tag: 'http1-requests',
      comment: '//',
    }).contents;
    return modConfig;
  });
}
