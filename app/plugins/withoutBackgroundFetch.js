import configPlugins from 'expo/config-plugins.js';

/** Removes the unused `fetch` background mode, which expo-task-manager always adds on iOS. */
export default function withoutBackgroundFetch(config) {
  return configPlugins.withInfoPlist(config, (modConfig) => {
    const infoPlist = modConfig.modResults;
    infoPlist.UIBackgroundModes = infoPlist.UIBackgroundModes.filter((mode) => mode !== 'fetch');
    return modConfig;
  });
}
