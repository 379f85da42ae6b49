import type { ExpoConfig } from 'expo/config'

const APP_ID = process.env.APP_ID ?? 'org.cargobooking.app'

const config: ExpoConfig = {
  name: 'Cargo Booking',
  slug: 'cargo-booking',
  scheme: 'cargobooking',
  version: '0.1.0',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: { bundleIdentifier: APP_ID, supportsTablet: true },
  android: { package: APP_ID },
  web: { output: 'single', favicon: './assets/icon.png' },
  experiments: { baseUrl: '/app' },
  plugins: ['expo-localization', 'expo-sqlite', ['expo-secure-store', { faceIDPermission: false }]],
}

export default config
