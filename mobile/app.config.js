const { version } = require('./package.json');

// Raise it for every upload to a store.
const BUILD_NUMBER = 1;
const APPLICATION_ID = 'au.landfall.app';
const NAVY = '#04324D';

module.exports = {
  name: 'Landfall',
  slug: 'landfall',
  version,
  platforms: ['ios', 'android'],
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  extra: { buildNumber: String(BUILD_NUMBER) },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    buildNumber: String(BUILD_NUMBER),
    supportsTablet: true,
    infoPlist: {
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
    },
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APPLICATION_ID,
    versionCode: BUILD_NUMBER,
    // A restored backup would put one phone's outbox and cached records on another.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon-monochrome.png',
      backgroundColor: NAVY,
    },
    // Without it, Android may deliver a reminder well after its time.
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.ACCESS_WIFI_STATE',
      'com.google.android.c2dm.permission.RECEIVE',
    ],
  },
  plugins: [
    // First in the list, so that it runs after the plugins whose changes it removes.
    './plugins/withoutUnusedIosCapabilities',
    '@sentry/react-native/expo',
    'expo-background-task',
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: NAVY }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 120,
        backgroundColor: '#FFFFFF',
        dark: { backgroundColor: '#08151E' },
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Landfall uses your position to fill in catch logs, manual position reports and TEP reports.',
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        motionUsagePermission: false,
      },
    ],
    [
      'expo-image-picker',
      {
        photosPermission: 'Officers choose photos for the TEP species guide.',
        cameraPermission: false,
        microphonePermission: false,
      },
    ],
  ],
};
