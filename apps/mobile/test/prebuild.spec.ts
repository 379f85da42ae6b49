// Runs under Vitest, since it needs Node and not a phone's preset.
import { execFile } from 'node:child_process'
import { cpSync, existsSync, mkdtempSync, readdirSync, readFileSync, rmSync, symlinkSync } from 'node:fs'
import { createRequire } from 'node:module'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { promisify } from 'node:util'
import { LANGUAGES } from '@cargo/domain'
import { afterAll, beforeAll, expect, test, vi } from 'vitest'

const require = createRequire(import.meta.url)
const { AndroidConfig } = require('expo/config-plugins')
const plist = require('@expo/plist').default

const APP = join(__dirname, '..')
const MODULES = join(APP, '../../node_modules')
const RELEASE = {
  EAS_BUILD_PROFILE: 'production',
  EXPO_PUBLIC_SERVER_URL: 'https://localhost/',
  APP_ID: 'kz.example.cargo',
  GOOGLE_MAPS_KEY: 'the-map-key',
}

const copy = mkdtempSync(join(tmpdir(), 'cargo-prebuild-'))
const read = (path) => readFileSync(join(copy, path), 'utf8')
const nameOf = (element) => element.$['android:name']
const shortNames = (elements) => elements.map((element) => nameOf(element).replace('android.permission.', ''))

const expo = (args, settings) =>
  promisify(execFile)(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    cwd: copy,
    env: { PATH: process.env.PATH, HOME: copy, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...settings },
  })

let manifest
let info

beforeAll(async () => {
  for (const name of ['app.config.ts', 'buildSettings.js', 'package.json', 'assets']) {
    cpSync(join(APP, name), join(copy, name), { recursive: true })
  }
  symlinkSync(MODULES, join(copy, 'node_modules'), 'junction')
  await expo(['prebuild', '--no-install'], RELEASE)
  ;({ manifest } = await AndroidConfig.Manifest.readAndroidManifestAsync(
    join(copy, 'android/app/src/main/AndroidManifest.xml'),
  ))
  info = plist.parse(read('ios/CargoBooking/Info.plist'))
}, 300_000)

afterAll(() => rmSync(copy, { recursive: true, force: true }))

/** Gradle merges each native module's own manifest into the app's. */
async function permissionsOfModules() {
  const manifests = Object.keys(require('../package.json').dependencies)
    .map((name) => join(MODULES, name, 'android/src/main/AndroidManifest.xml'))
    .filter(existsSync)
  const parsed = await Promise.all(manifests.map(AndroidConfig.Manifest.readAndroidManifestAsync))
  return parsed.flatMap((module) => shortNames(module.manifest['uses-permission'] ?? []))
}

test('Android asks only for the permissions in use', async () => {
  const declared = manifest['uses-permission']
  const removed = shortNames(declared.filter(({ $ }) => $['tools:node'] === 'remove'))
  const merged = new Set([...shortNames(declared), ...(await permissionsOfModules())])
  expect([...merged].filter((name) => !removed.includes(name)).sort()).toEqual([
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'ACCESS_NETWORK_STATE',
    'ACCESS_WIFI_STATE',
    'CAMERA',
    'FOREGROUND_SERVICE',
    'FOREGROUND_SERVICE_LOCATION',
    'INTERNET',
    'POST_NOTIFICATIONS',
    'RECEIVE_BOOT_COMPLETED',
    'VIBRATE',
    'WRITE_EXTERNAL_STORAGE',
  ])
  expect(declared.find((one) => nameOf(one).endsWith('WRITE_EXTERNAL_STORAGE')).$).toHaveProperty(
    'android:maxSdkVersion',
  )
})

test('iOS gives a reason for each permission in each language, and runs behind other apps only for location', () => {
  const reasons = Object.keys(info).filter((key) => key.endsWith('UsageDescription'))
  expect(reasons.sort()).toEqual([
    'NSCameraUsageDescription',
    'NSLocationWhenInUseUsageDescription',
    'NSMotionUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ])
  expect(info.UIBackgroundModes).toEqual(['location'])
  expect([...info.CFBundleLocalizations].sort()).toEqual([...LANGUAGES].sort())
  for (const key of reasons) {
    const texts = LANGUAGES.map(
      (language) =>
        new RegExp(`${key}"? = "(.+)";`).exec(
          read(`ios/CargoBooking/Supporting/${language}.lproj/InfoPlist.strings`),
        )![1],
    )
    expect(new Set(texts).size).toBe(LANGUAGES.length)
    expect(texts).toContain(info[key])
  }
})

// The App Store asks for a reason when a class is linked, whether or not the app calls it.
test.each([
  ['CLLocationManager', 'NSLocationWhenInUseUsageDescription'],
  ['CMMotionActivityManager', 'NSMotionUsageDescription'],
  ['AVCaptureDevice', 'NSCameraUsageDescription'],
  ['PHPhotoLibrary', 'NSPhotoLibraryUsageDescription'],
  ['CNContactStore', 'NSContactsUsageDescription'],
  ['CBCentralManager', 'NSBluetoothAlwaysUsageDescription'],
])('iOS has a reason for %s exactly when a module links it', (guarded, reason) => {
  const sources = Object.keys(require('../package.json').dependencies)
    .map((name) => join(MODULES, name, 'ios'))
    .filter(existsSync)
    .flatMap((folder) => readdirSync(folder, { recursive: true }).map((file) => join(folder, file)))
    .filter((file) => /\.(swift|mm?)$/.test(file))
  expect(reason in info).toBe(sources.some((file) => readFileSync(file, 'utf8').includes(guarded)))
})

test('both apps claim the scheme, and the web app’s links on the server’s host', () => {
  const filters = manifest.application[0].activity[0]['intent-filter'].filter(({ data }) => data)
  expect(filters.map(({ $, data }) => [$?.['android:autoVerify'], data[0].$])).toEqual([
    [undefined, { 'android:scheme': 'cargobooking' }],
    ['true', { 'android:scheme': 'https', 'android:host': 'localhost', 'android:pathPrefix': '/app/' }],
  ])
  expect(info.CFBundleURLTypes[0].CFBundleURLSchemes).toContain('cargobooking')
  expect(plist.parse(read('ios/CargoBooking/CargoBooking.entitlements'))).toMatchObject({
    'com.apple.developer.associated-domains': ['applinks:localhost'],
    'aps-environment': expect.any(String),
  })
})

test('the build settings, icons and splash screen reach the native projects', () => {
  const [application] = manifest.application
  expect(Object.fromEntries(application['meta-data'].map((item) => [nameOf(item), item.$]))).toMatchObject({
    'com.google.android.geo.API_KEY': { 'android:value': RELEASE.GOOGLE_MAPS_KEY },
    'expo.modules.notifications.default_notification_icon': { 'android:resource': '@drawable/notification_icon' },
  })
  expect(application.$['android:allowBackup']).toBe('false')
  expect(read('android/app/build.gradle')).toContain(`applicationId '${RELEASE.APP_ID}'`)
  expect(read('ios/CargoBooking.xcodeproj/project.pbxproj')).toContain(RELEASE.APP_ID)
  expect(read('android/app/src/main/res/mipmap-anydpi-v26/ic_launcher.xml')).toContain('<monochrome')
  expect(readdirSync(join(copy, 'android/app/src/main/res/drawable-xhdpi'))).toContain('splashscreen_logo.png')
  expect(read('ios/CargoBooking/SplashScreen.storyboard')).toContain('SplashScreenLogo')
})

test('an iOS release writes a source map, which keeps debug information out of its bytecode', () => {
  const configurations = read('ios/CargoBooking.xcodeproj/project.pbxproj').split('isa = XCBuildConfiguration;')
  const mapped = configurations.filter((settings) => settings.includes('SOURCEMAP_FILE'))
  expect(new Set(mapped.map((settings) => /\bname = (\w+);/.exec(settings)[1]))).toEqual(new Set(['Release']))
})

test('a cloud build without the server’s address stops at once, and says what to set', async () => {
  await expect(expo(['prebuild', '--no-install'], { EAS_BUILD_PROFILE: 'preview' })).rejects.toThrow(
    /A release build needs EXPO_PUBLIC_SERVER_URL.*It is not set/,
  )
})

test.each(['', 'localhost', 'http://127.0.0.1:3000', 'https://localhost/app/'])(
  'Metro makes no release for a phone with the address "%s", but makes other bundles',
  (address) => {
    vi.stubEnv('EXPO_PUBLIC_SERVER_URL', address)
    const { resolveRequest } = require('../metro.config.js').resolver
    const bundle = (platform, dev) => () => resolveRequest({ dev, resolveRequest: () => 'found' }, 'react', platform)
    for (const platform of ['ios', 'android']) expect(bundle(platform, false)).toThrow(/needs EXPO_PUBLIC_SERVER_URL/)
    expect([bundle('web', false)(), bundle('android', true)()]).toEqual(['found', 'found'])
  },
)
