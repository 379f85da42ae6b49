import type { ExpoConfig } from 'expo/config'

const APP_ID = process.env.APP_ID ?? 'org.cargobooking.app'
const { EAS_PROJECT_ID, GOOGLE_MAPS_KEY, GOOGLE_SERVICES_FILE } = process.env

const config: ExpoConfig = {
  name: 'Cargo Booking',
  slug: 'cargo-booking',
  scheme: 'cargobooking',
  version: '0.1.0',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: { bundleIdentifier: APP_ID, supportsTablet: true },
  android: {
    package: APP_ID,
    googleServicesFile: GOOGLE_SERVICES_FILE,
    // WRITE_EXTERNAL_STORAGE stays: the camera needs it on Android 9 and older.
    blockedPermissions: ['android.permission.SYSTEM_ALERT_WINDOW', 'android.permission.READ_EXTERNAL_STORAGE'],
  },
  web: { output: 'single', favicon: './assets/icon.png' },
  experiments: { baseUrl: '/app' },
  plugins: [
    'expo-localization',
    'expo-sqlite',
    ['expo-secure-store', { faceIDPermission: false }],
    'expo-notifications',
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Your position shows vehicles near you. While you are online or on a job, it shows clients where your vehicle is.',
        // Reporting starts in front, as a foreground service on Android, so "always" is not needed.
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
        isIosBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
      },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission: 'The camera takes photos of cargo, vehicles and documents.',
        photosPermission: 'You choose photos of cargo, vehicles and documents to attach.',
        microphonePermission: false,
      },
    ],
    ['react-native-maps', { androidGoogleMapsApiKey: GOOGLE_MAPS_KEY }],
  ],
  extra: { hasGoogleMapsKey: Boolean(GOOGLE_MAPS_KEY), eas: { projectId: EAS_PROJECT_ID } },
}

export default config
