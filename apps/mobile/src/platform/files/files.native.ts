import { errorCodes, isErrorWithCode, keepLocalCopy, pick, types } from '@react-native-documents/picker'
import { viewDocument } from '@react-native-documents/viewer'
import { reloadAppAsync } from 'expo'
import { Directory, File, FileMode, Paths } from 'expo-file-system'
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator'
import * as ImagePicker from 'expo-image-picker'
import { shareAsync } from 'expo-sharing'
import { fitWithin } from './fitWithin'
import type { ExportType, Files, LocalFile } from './types'

const APPLE_TYPES: Record<ExportType, string> = {
  'application/json': 'public.json',
  'application/pdf': 'com.adobe.pdf',
  'text/csv': 'public.comma-separated-values-text',
}

const DOWNLOADS = 'downloads'
const PICKED = 'ImagePicker'
/** Where the picker and the manipulator leave their copies. */
const LIBRARY_FOLDERS = [PICKED, 'ImageManipulator']

/** Expo's `fetch` takes this `File` in a form, and throws on React Native's `{ uri, name, type }`. */
export function toLocalFile(uri: string): LocalFile {
  const file = new File(uri)
  return { uri, size: file.size, blob: file }
}

const toLocalFiles = ({ assets }: ImagePicker.ImagePickerResult): LocalFile[] =>
  (assets ?? []).map(({ uri }) => toLocalFile(uri))

let isPickingPhotos = false

async function pickPhotos(launched: Promise<ImagePicker.ImagePickerResult>): Promise<LocalFile[]> {
  isPickingPhotos = true
  try {
    return toLocalFiles(await launched)
  } finally {
    isPickingPhotos = false
  }
}

/** Android's camera writes straight into the picker's folder, and leaves the file empty if no photo was taken. */
function photoTakenSince(time: number): File | undefined {
  const folder = new Directory(Paths.cache, PICKED)
  const found = folder.exists ? folder.list().filter((entry) => entry instanceof File) : []
  return found.find(({ size, lastModified }) => size > 0 && (lastModified ?? 0) >= time)
}

function downloadNamed(name: string): File {
  const folder = new Directory(Paths.cache, DOWNLOADS)
  folder.create({ idempotent: true })
  return new File(folder, name)
}

async function pickDocument(): Promise<LocalFile[]> {
  try {
    const [{ uri }] = await pick({ type: [types.pdf, types.images] })
    // The picked address may be a cloud file, or stop being readable before a retry.
    const [copy] = await keepLocalCopy({ files: [{ uri, fileName: 'document' }], destination: 'cachesDirectory' })
    if (copy.status === 'error') throw new Error(copy.copyError)
    const file = new File(copy.localUri)
    file.moveSync(downloadNamed(`picked-${Date.now()}`))
    return [toLocalFile(file.uri)]
  } catch (error) {
    if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) return []
    throw error
  }
}

export const files: Files = {
  origins: (allowPdf) => (allowPdf ? ['camera', 'gallery', 'documents'] : ['camera', 'gallery']),

  async pick({ origin, limit }) {
    if (origin === 'documents') return pickDocument()
    if (origin === 'gallery') {
      // The system's picker needs no permission.
      const options = { allowsMultipleSelection: limit > 1, selectionLimit: limit }
      return pickPhotos(ImagePicker.launchImageLibraryAsync(options))
    }
    const { granted } = await ImagePicker.requestCameraPermissionsAsync()
    return granted ? pickPhotos(ImagePicker.launchCameraAsync()) : 'cameraRefused'
  },

  async recoverPick(startedAt) {
    const photo = photoTakenSince(startedAt)
    // When the process outlives its activity, the library never ends that pick, and cancels all later ones.
    if (isPickingPhotos) {
      // The reload cancels the pick, which then deletes the file that it had named.
      photo?.moveSync(new File(Paths.cache, PICKED, `kept-${photo.name}`))
      await reloadAppAsync()
      return 'restarting'
    }
    const result = await ImagePicker.getPendingResultAsync()
    if (result && 'assets' in result) return toLocalFiles(result)
    // The library keeps no result over a reload, or when the process was killed without warning.
    return photo ? [toLocalFile(photo.uri)] : []
  },

  async shrink({ uri }, { longestSide, quality }) {
    const context = ImageManipulator.manipulate(uri)
    const original = await context.renderAsync()
    const resized = await context.resize(fitWithin(original, longestSide)).renderAsync()
    try {
      return toLocalFile((await resized.saveAsync({ format: SaveFormat.JPEG, compress: quality })).uri)
    } finally {
      // Free these large bitmaps now, without waiting for the garbage collector.
      for (const held of [context, original, resized]) held.release()
    }
  },

  async readStart({ uri }, length) {
    const handle = new File(uri).open(FileMode.ReadOnly)
    try {
      return handle.readBytes(length)
    } finally {
      handle.close()
    }
  },

  find(name) {
    const file = downloadNamed(name)
    return file.exists ? file.uri : null
  },

  keep(name, bytes) {
    const file = downloadNamed(name)
    file.write(new Uint8Array(bytes))
    return file.uri
  },

  forgetAll() {
    for (const name of [DOWNLOADS, ...LIBRARY_FOLDERS]) {
      const folder = new Directory(Paths.cache, name)
      if (folder.exists) folder.delete()
    }
  },

  async openPdf(uri) {
    await viewDocument({ uri, mimeType: 'application/pdf' })
  },

  async exportFile(name, content, type) {
    const file = downloadNamed(name)
    file.write(content)
    await shareAsync(file.uri, { mimeType: type, UTI: APPLE_TYPES[type] })
  },
}
