const { AndroidConfig, withAndroidStyles } = require('expo/config-plugins');

/**
 * Android's launch theme shows a light placeholder; this gives it `android.backgroundColor`.
 * The iOS launch screen follows `ios.userInterfaceStyle` by itself.
 */
module.exports = (config) =>
	withAndroidStyles(config, (mod) => ({
		...mod,
		modResults: AndroidConfig.Styles.assignStylesValue(mod.modResults, {
			add: true,
			parent: { name: 'Theme.App.SplashScreen', parent: 'AppTheme' },
			name: 'android:windowBackground',
			value: '@color/activityBackground',
		}),
	}));
