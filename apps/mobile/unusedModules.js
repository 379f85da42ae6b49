/**
 * Parts of libraries that their indexes import and the app never calls. Every bundle gets an empty module in their
 * place, and so do the tests, so a first use of one fails at once. Each pattern matches a path with forward slashes.
 */
const UNUSED = [
  // Drawings are shapes and text in code, with no filters, no SVG files and no transforms written as text.
  /\/react-native-svg\/.*\/(elements\/filters\/\w+|fabric\/(Fe|Filter)\w+|xml|deprecated|utils\/fetchData)\./,
  /\/react-native-svg\/.*\/(elements|fabric)\/(ForeignObject|Image|Marker|Mask|Pattern|Symbol|Use)(NativeComponent)?\./,
  /\/react-native-svg\/.*\/lib\/extract\/transform(ToRn)?\./,
  // Translations hold no markup.
  /\/react-i18next\/dist\/\w+\/(Icu)?Trans(WithoutContext)?\./,
  // Views that the app has no use for. It draws its own tab bar.
  /\/react-native-screens\/.*\/components\/tabs\/index\./,
  /\/react-native\/.*\/(DrawerLayoutAndroid(\.\w+)?|PushNotificationIOS|VirtualView)\.js$/,
  /\/react-native-maps\/src\/Geojson\./,
  // The cache is keys and values, files travel by `fetch`, and every notification comes from the server.
  /\/expo-sqlite\/build\/(hooks|SQLiteSession|SQLiteTaggedQuery)\./,
  /\/expo-file-system\/src\/(NetworkTasks|legacyWarnings)\.ts$/,
  /\/expo-notifications\/build\/(scheduleNotificationAsync|getNextTriggerDateAsync)\./,
]

/** expo-sqlite asks for it only in development. */
const UNUSED_IN_RELEASE = /\/expo\/devtools\./

exports.isUnused = (path, { dev }) =>
  (dev ? UNUSED : [...UNUSED, UNUSED_IN_RELEASE]).some((pattern) => pattern.test(path.replaceAll('\\', '/')))
