import configPlugins from 'expo/config-plugins.js';

const { assignStylesValue, getAppThemeGroup } = configPlugins.AndroidConfig.Styles;

const TEXT_STYLE = { name: 'FlagfallTextView', parent: 'Widget.AppCompat.TextView' };
const STYLE_ITEMS = [
  { parent: TEXT_STYLE, name: 'android:useBoundsForWidth', value: 'false', targetApi: '35' },
  { parent: getAppThemeGroup(), name: 'android:textViewStyle', value: `@style/${TEXT_STYLE.name}` },
];

/**
 * Makes Android break lines by glyph advances, which is how React Native measures them.
 * Android 15 uses glyph bounds by default, and can then hide a label's last word.
 */
export default function withAdvanceLineBreaks(config) {
  return configPlugins.withAndroidStyles(config, (modConfig) => {
    for (const item of STYLE_ITEMS) {
      modConfig.modResults = assignStylesValue(modConfig.modResults, { ...item, add: true });
    }
    return modConfig;
  });
}
