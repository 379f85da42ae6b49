import { getDocumentAsync } from 'expo-document-picker'
import { fitWithin } from './fitWithin'
import type { Files, LocalFile } from './types'

const downloads = new Map<string, string>()
const pickedUris = new Set<string>()

export function toLocalFile(blob: Blob, uri = URL.createObjectURL(blob)): LocalFile {
  pickedUris.add(uri)
  return { uri, size: blob.size, blob }
}

export const files: Files = {
  // A phone's browser offers the camera and the gallery in its own chooser.
  origins: () => ['documents'],

  async pick({ allowPdf, limit }) {
    const type = ['image/*', ...(allowPdf ? ['application/pdf'] : [])]
    const { assets } = await getDocumentAsync({ type, multiple: limit > 1, base64: false })
    return (assets ?? []).flatMap(({ file, uri }) => (file ? [toLocalFile(file, uri)] : []))
  },

  recoverPick: null,

  async shrink({ blob }, { longestSide, quality }) {
    const bitmap = await createImageBitmap(blob)
    const { width, height } = fitWithin(bitmap, longestSide)
    const canvas = new OffscreenCanvas(width, height)
    const context = canvas.getContext('2d')
    if (!context) throw new Error('The browser gave no canvas')
    // JPEG would turn a scan's transparent ground black.
    context.fillStyle = 'white'
    context.fillRect(0, 0, width, height)
    context.imageSmoothingQuality = 'high'
    context.drawImage(bitmap, 0, 0, width, height)
    bitmap.close()
    return toLocalFile(await canvas.convertToBlob({ type: 'image/jpeg', quality }))
  },

  readStart: async ({ blob }, length) => new Uint8Array(await blob.slice(0, length).arrayBuffer()),

  find: (name) => downloads.get(name) ?? null,

  keep(name, bytes, contentType) {
    const uri = URL.createObjectURL(new Blob([bytes], { type: contentType }))
    downloads.set(name, uri)
    return uri
  },

  forgetAll() {
    for (const uri of [...downloads.values(), ...pickedUris]) URL.revokeObjectURL(uri)
    downloads.clear()
    pickedUris.clear()
  },

  async openPdf(uri) {
    window.open(uri, '_blank')
  },

  async exportFile(name, content, type) {
    const { uri } = toLocalFile(new Blob([content], { type }))
    Object.assign(document.createElement('a'), { href: uri, download: name }).click()
  },
}
