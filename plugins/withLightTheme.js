const { AndroidConfig, withAndroidStyles } = require('expo/config-plugins');

const { assignStylesValue, getAppThemeGroup, getStyleParent } = AndroidConfig.Styles;

/** Keeps Android's date dialogs and text cursor light and green when the phone is in dark mode. */
module.exports = (config) =>
  withAndroidStyles(config, (mod) => {
    const appTheme = getAppThemeGroup();
    getStyleParent(mod.modResults, appTheme).$.parent = 'Theme.AppCompat.Light.NoActionBar';
    mod.modResults = assignStylesValue(mod.modResults, {
      add: true,
      parent: appTheme,
      name: 'colorAccent',
      value: '@color/colorPrimary',
    });
    return mod;
  });
