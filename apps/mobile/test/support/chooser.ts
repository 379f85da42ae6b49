import { randomUUID } from 'node:crypto'
import { Directory, File, Paths } from 'expo-file-system'

/** What the user picks next in the camera, the gallery or the document picker. With nothing, they back out. */
export const chooser = {
  next: [],
  isCameraAllowed: true,
  /** When set, the system destroys the app's activity while the picker is open, by calling it. */
  closeScreens: null,
}

export function writeToCache(folderName, bytes) {
  const folder = new Directory(Paths.cache, folderName)
  folder.create({ idempotent: true })
  const file = new File(folder, randomUUID())
  file.write(bytes)
  return file.uri
}

export const photo = (width = 800, height = 600) =>
  host
    .sharp({ create: { width, height, channels: 3, background: '#c90' } })
    .jpeg()
    .toBuffer()

export const pdf = (padding = 0) =>
  Buffer.from(`%PDF-1.4\n1 0 obj<</Type/Catalog>>endobj\n${' '.repeat(padding)}\ntrailer<</Root 1 0 R>>\n%%EOF\n`)
