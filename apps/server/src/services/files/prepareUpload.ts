import { startsLikePdf } from '@cargo/domain'
import { fileTypeFromBuffer } from 'file-type'
import type { Sharp } from 'sharp'
import { Refusal } from '../../infra/refusal'
import { isCutOff, mayBeEncrypted, refuseLocked } from './checkPdf'
import { decodeHeic, MOST_PIXELS_AT_ONCE } from './decodeHeic'

export interface PreparedUpload {
  contentType: string
  bytes: Buffer
  thumbnail?: Buffer
}

const PHOTO_TYPES = ['image/jpeg', 'image/png', 'image/apng', 'image/webp']
const HEIC_TYPES = ['image/heic', 'image/heif', 'image/heic-sequence', 'image/heif-sequence']
const PDF_TYPE = 'application/pdf'
/** Above a 108-megapixel phone camera. */
const MOST_PIXELS = 120_000_000
/** A row of pixels is always held whole. Above any phone's panorama. */
const LONGEST_SIDE = 30_000
/** The app shrinks photos before it sends them, so its own are far below this. */
const MOST_USUAL_PIXELS = 6_000_000
/** Enough to read a licence. */
const PHOTO_SIDE = 2048
const THUMBNAIL_SIDE = 320
const JPEG_END = Buffer.from([0xff, 0xd9])

async function loadSharp(): Promise<typeof import('sharp').default> {
  const { default: sharp } = await import('sharp')
  // No photo is opened twice, and the cache would keep each one's buffers.
  sharp.cache(false)
  return sharp
}

const open = async (original: Buffer, failOn: 'error' | 'warning' = 'error'): Promise<Sharp> =>
  (await loadSharp())(original, { limitInputPixels: MOST_PIXELS, failOn, autoOrient: true })

async function openHeic(original: Buffer): Promise<Sharp> {
  const { width, height, data } = await decodeHeic(original)
  return (await loadSharp())(data, { raw: { width, height, channels: 4 } })
}

/** Only a plain JPEG or PNG is shrunk a few rows at a time. A progressive one of 1 MB can unpack to 800. */
async function countPixels(original: Buffer): Promise<number> {
  const { width, height, format, isProgressive } = await (await open(original)).metadata()
  const most = isProgressive || format === 'webp' ? MOST_PIXELS_AT_ONCE : MOST_PIXELS
  if (width * height > most || Math.max(width, height) > LONGEST_SIDE) throw new Refusal('image_too_large')
  return width * height
}

const shrink = (image: Sharp, side: number): Promise<Buffer> =>
  image
    .resize(side, side, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: 82 })
    .toBuffer()

function refuseUndecodable(error: Error): never {
  if (error instanceof Refusal) throw error
  throw new Refusal(error.message.includes('pixel limit') ? 'image_too_large' : 'damaged_file')
}

/** Re-encoding turns a photo upright, and drops its location tags and anything hidden in it. */
async function preparePhoto(opening: Promise<Sharp>): Promise<PreparedUpload> {
  const bytes = await shrink(await opening, PHOTO_SIDE)
  return { contentType: 'image/jpeg', bytes, thumbnail: await shrink(await open(bytes), THUMBNAIL_SIDE) }
}

/** Some cameras omit a JPEG's end marker. With it added, the decoder warns only if part of the picture is missing too. */
const prepareJpeg = (bytes: Buffer): Promise<PreparedUpload> =>
  preparePhoto(open(bytes)).catch(() => preparePhoto(open(Buffer.concat([bytes, JPEG_END]), 'warning')))

async function prepare(bytes: Buffer, mayBeHeavy: boolean): Promise<PreparedUpload | null> {
  const mime = (await fileTypeFromBuffer(bytes).catch(() => undefined))?.mime ?? ''
  if (HEIC_TYPES.includes(mime)) return mayBeHeavy ? preparePhoto(openHeic(bytes)) : null
  if (PHOTO_TYPES.includes(mime)) {
    if ((await countPixels(bytes)) > MOST_USUAL_PIXELS && !mayBeHeavy) return null
    return mime === 'image/jpeg' ? prepareJpeg(bytes) : preparePhoto(open(bytes))
  }
  // An archive that holds a PDF has its header near the start too. Stray bytes may pass for a sound or an icon.
  const isArchive = /^application\/(?!pdf$|xml$)/.test(mime)
  if (isArchive || !startsLikePdf(bytes)) throw new Refusal('unsupported_file')
  if (isCutOff(bytes)) throw new Refusal('damaged_file')
  if (mayBeEncrypted(bytes)) {
    if (!mayBeHeavy) return null
    await refuseLocked(bytes)
  }
  return { contentType: PDF_TYPE, bytes }
}

/** The bytes decide the type, whatever the file's name says. `unless heavy` gives null for a file that takes much memory. */
export function prepareUpload(bytes: Buffer): Promise<PreparedUpload>
export function prepareUpload(bytes: Buffer, when: 'unless heavy'): Promise<PreparedUpload | null>
export function prepareUpload(bytes: Buffer, when?: 'unless heavy'): Promise<PreparedUpload | null> {
  return prepare(bytes, !when).catch(refuseUndecodable)
}
