import { LIMITS, PDF_START_BYTES, startsLikePdf } from '@cargo/domain'
import { files } from '../../../platform/files/files'
import type { LocalFile, PhotoTarget } from '../../../platform/files/types'

export type Refusal = 'problem.file_too_large' | 'problem.unsupported_file' | 'uploads.photoOnly' | 'uploads.unreadable'

export interface CheckedFile {
  file: LocalFile
  isPdf: boolean
  needsShrinking: boolean
}

/** Small print on a licence stays readable, at about a tenth of a camera's bytes. */
const PHOTO: PhotoTarget = { longestSide: 2048, quality: 0.8 }
/** No camera makes a larger photo, and decoding one could exhaust the memory. */
const LARGEST_TO_SHRINK = 5 * LIMITS.fileBytes

/** JPEG, PNG, WebP, and the container of HEIC. */
const PHOTO_START = /^(\xff\xd8\xff|\x89PNG|RIFF.{4}WEBP|.{4}ftyp(hei|hev|mif|msf))/s

/** Null for anything that this device cannot decode. */
export const shrinkPhoto = (file: LocalFile): Promise<LocalFile | null> => files.shrink(file, PHOTO).catch(() => null)

async function check(file: LocalFile, allowPdf: boolean): Promise<CheckedFile | Refusal> {
  const start = await files.readStart(file, PDF_START_BYTES)
  const isPhoto = PHOTO_START.test(String.fromCharCode(...start))
  const isPdf = !isPhoto && startsLikePdf(start)
  if (isPdf && !allowPdf) return 'uploads.photoOnly'
  if (file.size > (isPdf ? LIMITS.fileBytes : LARGEST_TO_SHRINK)) return 'problem.file_too_large'
  // Shrinking takes seconds on a cheap phone, so it waits until the photo is safe in the queue.
  if (isPdf || isPhoto) return { file, isPdf, needsShrinking: isPhoto }
  const converted = await shrinkPhoto(file)
  if (converted) return { file: converted, isPdf, needsShrinking: false }
  if (file.size > LIMITS.fileBytes) return 'problem.file_too_large'
  return allowPdf ? 'problem.unsupported_file' : 'uploads.photoOnly'
}

/** A picked file that may be sent, or the key of the text that refuses it. Its name and stated type are ignored. */
export const checkFile = (file: LocalFile, allowPdf: boolean): Promise<CheckedFile | Refusal> =>
  check(file, allowPdf).catch(() => 'uploads.unreadable')
