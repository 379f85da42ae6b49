import { LIMITS } from '@cargo/domain'
import { files } from '../../../platform/files/files'
import type { LocalFile, PhotoTarget } from '../../../platform/files/types'

export type Refusal = 'problem.file_too_large' | 'problem.unsupported_file' | 'uploads.photoOnly' | 'uploads.unreadable'

/** Small print on a licence stays readable, at about a tenth of a camera's bytes. */
const PHOTO: PhotoTarget = { longestSide: 2048, quality: 0.8 }
/** No camera makes a larger photo, and decoding one could exhaust the memory. */
const LARGEST_TO_SHRINK = 5 * LIMITS.fileBytes

/** JPEG, PNG, WebP, and the container of HEIC. */
const PHOTO_START = /^(\xff\xd8\xff|\x89PNG|RIFF.{4}WEBP|.{4}ftyp(hei|hev|mif|msf))/s

async function prepare(file: LocalFile, allowPdf: boolean): Promise<LocalFile | Refusal> {
  const start = String.fromCharCode(...(await files.readStart(file, 12)))
  const isPdf = start.startsWith('%PDF-')
  if (isPdf && !allowPdf) return 'uploads.photoOnly'
  const shrunk = isPdf || file.size > LARGEST_TO_SHRINK ? null : await files.shrink(file, PHOTO).catch(() => null)
  if (shrunk) return shrunk
  if (file.size > LIMITS.fileBytes) return 'problem.file_too_large'
  // The server may decode a photo that this device cannot, and otherwise says what is wrong with it.
  if (isPdf || PHOTO_START.test(start)) return file
  return allowPdf ? 'problem.unsupported_file' : 'uploads.photoOnly'
}

/** What to send in a picked file's place, or the key of the text that refuses it. Its name and stated type are ignored. */
export const prepareFile = (file: LocalFile, allowPdf: boolean): Promise<LocalFile | Refusal> =>
  prepare(file, allowPdf).catch(() => 'uploads.unreadable')
