const {
  AndroidConfig,
  withAndroidColors,
  withAndroidColorsNight,
  withAndroidStyles,
} = require('expo/config-plugins');

function setAccentColor(config, value) {
  config.modResults = AndroidConfig.Colors.assignColorValue(config.modResults, {
    name: 'colorAccent',
    value,
  });
  return config;
}

function addAccentToTheme(config) {
  config.modResults = AndroidConfig.Styles.assignStylesValue(config.modResults, {
    add: true,
    parent: AndroidConfig.Styles.getAppThemeGroup(),
    name: 'colorAccent',
    value: '@color/colorAccent',
  });
  return config;
}

/**
 * Colours Android's date and time pickers and its text selection. The picker library's own plugin
 * would give the pickers a light theme in dark mode too.
 */
module.exports = function withAndroidAccentColor(config, { light, dark }) {
  config = withAndroidColors(config, (colorsConfig) => setAccentColor(colorsConfig, light));
  config = withAndroidColorsNight(config, (colorsConfig) => setAccentColor(colorsConfig, dark));
  return withAndroidStyles(config, addAccentToTheme);
};
