const { version } = require('./package.json');

const BRAND_COLOR = '#0E2260';
const appIdentifier = process.env.APP_IDENTIFIER ?? 'app.ramplight';

// Without LINK_HOST, an e-mailed link opens a web page that forwards to the ramplight scheme.
const linkHosts = process.env.LINK_HOST ? [process.env.LINK_HOST] : [];

module.exports = {
  name: 'Ramplight',
  slug: 'ramplight',
  scheme: 'ramplight',
  version,
  platforms: ['ios', 'android'],
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  icon: require.resolve('./assets/icon.png'),
  ios: {
    bundleIdentifier: appIdentifier,
    supportsTablet: true,
    associatedDomains: linkHosts.map((host) => `applinks:${host}`),
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: appIdentifier,
    // The query cache holds personal data and the session, which must not move to another phone.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: require.resolve('./assets/adaptive-icon.png'),
      monochromeImage: require.resolve('./assets/adaptive-icon.png'),
      backgroundColor: BRAND_COLOR,
    },
    intentFilters: linkHosts.map((host) => ({
      action: 'VIEW',
      autoVerify: true,
      category: ['BROWSABLE', 'DEFAULT'],
      data: [{ scheme: 'https', host, pathPrefix: '/open/' }],
    })),
    // Libraries declare these. The calendar and file dialogs need none, and reminders use inexact alarms.
    blockedPermissions: [
      'READ_CALENDAR',
      'WRITE_CALENDAR',
      'READ_EXTERNAL_STORAGE',
      'WRITE_EXTERNAL_STORAGE',
      'SYSTEM_ALERT_WINDOW',
      'SCHEDULE_EXACT_ALARM',
    ].map((name) => `android.permission.${name}`),
  },
  plugins: [
    [
      'expo-splash-screen',
      { image: require.resolve('./assets/adaptive-icon.png'), imageWidth: 260, backgroundColor: BRAND_COLOR },
    ],
    [
      'expo-calendar',
      {
        calendarPermission: 'Ramplight adds a flight to your calendar when you ask it to.',
        remindersPermission: false,
      },
    ],
    // Notifee ships its Android library inside its npm package, where Gradle does not look by default.
    [
      'expo-build-properties',
      {
        // An app that is built with the iOS 27 SDK does not start without the scene life cycle.
        ios: { enableSceneSupport: true },
        android: {
          extraMavenRepos: [
            require.resolve('@notifee/react-native/package.json').replace(/package\.json$/, 'android/libs'),
          ],
        },
      },
    ],
    'expo-background-task',
    require.resolve('./plugins/withDataExtractionRules.js'),
    require.resolve('./plugins/withNotificationIcon.js'),
  ],
};
