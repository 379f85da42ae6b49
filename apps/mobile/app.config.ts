import type { ExpoConfig } from 'expo/config'
import { withInfoPlist, withXcodeProject } from 'expo/config-plugins'
import english from './assets/locales/en.json'
import { releaseServer, requireReleaseServer } from './buildSettings'

const APP_ID = process.env.APP_ID ?? 'org.cargobooking.app'
const { EAS_PROJECT_ID, GOOGLE_MAPS_KEY, GOOGLE_SERVICES_FILE } = process.env

const BLACK = '#141511'
const LANGUAGES = ['en', 'ru', 'kk']
const reasons = english.ios

// Every profile in eas.json is a release. Metro checks too, but only at the end of a long build.
if (process.env.EAS_BUILD_PROFILE) requireReleaseServer()
/** Links to this host's web app open the phone app instead. */
const host = releaseServer()?.hostname

const config: ExpoConfig = {
  name: 'Cargo Booking',
  slug: 'cargo-booking',
  scheme: 'cargobooking',
  version: '0.1.0',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales: Object.fromEntries(LANGUAGES.map((language) => [language, `./assets/locales/${language}.json`])),
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    associatedDomains: host ? [`applinks:${host}`] : undefined,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APP_ID,
    googleServicesFile: GOOGLE_SERVICES_FILE,
    adaptiveIcon: {
      backgroundImage: './assets/adaptive-background.png',
      foregroundImage: './assets/adaptive-foreground.png',
      monochromeImage: './assets/adaptive-monochrome.png',
    },
    // The saved orders and chats are personal, and the server has them.
    allowBackup: false,
    intentFilters: host
      ? [
          {
            action: 'VIEW',
            autoVerify: true,
            category: ['BROWSABLE', 'DEFAULT'],
            data: [{ scheme: 'https', host, pathPrefix: '/app/' }],
          },
        ]
      : undefined,
    // WRITE_EXTERNAL_STORAGE stays: the camera needs it on Android 9 and older.
    blockedPermissions: ['SYSTEM_ALERT_WINDOW', 'READ_EXTERNAL_STORAGE', 'USE_BIOMETRIC', 'USE_FINGERPRINT'].map(
      (name) => `android.permission.${name}`,
    ),
  },
  web: { output: 'single', favicon: './assets/favicon.png' },
  experiments: { baseUrl: '/app' },
  plugins: [
    ['expo-localization', { supportedLocales: LANGUAGES }],
    ['expo-splash-screen', { image: './assets/splash.png', imageWidth: 200, backgroundColor: BLACK }],
    'expo-sqlite',
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-notifications', { icon: './assets/notification.png', color: BLACK, defaultChannel: 'default' }],
    [
      'expo-location',
      {
        locationWhenInUsePermission: reasons.NSLocationWhenInUseUsageDescription,
        // Reporting starts in front, as a foreground service on Android, so "always" is not needed.
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        // The library always links Core Motion, and the App Store refuses that without a reason (ITMS-90683).
        motionUsagePermission: reasons.NSMotionUsageDescription,
        isIosBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
      },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission: reasons.NSCameraUsageDescription,
        photosPermission: reasons.NSPhotoLibraryUsageDescription,
        microphonePermission: false,
      },
    ],
    ['react-native-maps', { androidGoogleMapsApiKey: GOOGLE_MAPS_KEY }],
  ],
  extra: { hasGoogleMapsKey: Boolean(GOOGLE_MAPS_KEY), eas: { projectId: EAS_PROJECT_ID } },
}

// Hermes puts debug information in the app unless it writes a source map. Gradle asks for a map by default. Xcode is
// made to ask too, so that both stores get the bytecode whose size scripts/phoneBundles.mjs checks.
const withSourceMap = withXcodeProject(config, (ios) => {
  ios.modResults.addBuildProperty('SOURCEMAP_FILE', '"$(PROJECT_DIR)/main.jsbundle.map"', 'Release')
  return ios
})

// expo-task-manager declares background fetch for every app, and this one has no such task.
export default withInfoPlist(withSourceMap, (ios) => {
  ios.modResults.UIBackgroundModes = ['location']
  return ios
})
