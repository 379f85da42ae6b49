import { SECOND } from '@cargo/domain'
import { fileTypeFromBuffer } from 'file-type'
import pLimit from 'p-limit'
import type { Sharp } from 'sharp'
import { Refusal } from '../infra/refusal'
import { decodeHeic, MOST_PIXELS_AT_ONCE } from './decodeHeic'

export interface PreparedUpload {
  contentType: string
  bytes: Buffer
  thumbnail?: Buffer
}

const PHOTO_TYPES = ['image/jpeg', 'image/png', 'image/apng', 'image/webp']
const HEIC_TYPES = ['image/heic', 'image/heif', 'image/heic-sequence', 'image/heif-sequence']
/** Above a 108-megapixel phone camera. */
const MOST_PIXELS = 120_000_000
/** Enough to read a licence. */
const PHOTO_SIDE = 2048
const THUMBNAIL_SIDE = 320

/** Decoding is what takes memory, so only this many photos are decoded at once. */
const decoders = pLimit(2)
/** Photos can arrive faster than they are decoded, and wait in memory. */
const MOST_WAITING_BYTES = 400_000_000
let waitingBytes = 0

function inTurn(original: Buffer, decode: () => Promise<PreparedUpload>): Promise<PreparedUpload> {
  if (waitingBytes + original.length > MOST_WAITING_BYTES)
    throw new Refusal('rate_limited', { retryAfterMs: 10 * SECOND })
  waitingBytes += original.length
  return decoders(decode).finally(() => {
    waitingBytes -= original.length
  })
}

/** Only a plain JPEG or PNG is shrunk a few rows at a time. A progressive one of 1 MB can unpack to 800. */
async function withinMemory(image: Sharp): Promise<Sharp> {
  const { width, height, format, isProgressive } = await image.metadata()
  if ((isProgressive || format === 'webp') && width * height > MOST_PIXELS_AT_ONCE) throw new Refusal('image_too_large')
  return image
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
async function preparePhoto(original: Buffer, isHeic: boolean): Promise<PreparedUpload> {
  const { default: sharp } = await import('sharp')
  async function open(): Promise<Sharp> {
    if (!isHeic)
      return withinMemory(sharp(original, { limitInputPixels: MOST_PIXELS, failOn: 'error', autoOrient: true }))
    const { width, height, data } = await decodeHeic(original)
    return sharp(data, { raw: { width, height, channels: 4 } })
  }
  const bytes = await open()
    .then((image) => shrink(image, PHOTO_SIDE))
    .catch(refuseUndecodable)
  return { contentType: 'image/jpeg', bytes, thumbnail: await shrink(sharp(bytes), THUMBNAIL_SIDE) }
}

/** The bytes decide the type, whatever the file's name says. */
export async function prepareUpload(bytes: Buffer): Promise<PreparedUpload> {
  const mime = (await fileTypeFromBuffer(bytes).catch(() => undefined))?.mime ?? ''
  const isHeic = HEIC_TYPES.includes(mime)
  if (isHeic || PHOTO_TYPES.includes(mime)) return inTurn(bytes, () => preparePhoto(bytes, isHeic))
  if (mime !== 'application/pdf') throw new Refusal('unsupported_file')
  if (!bytes.includes('%%EOF')) throw new Refusal('damaged_file')
  return { contentType: mime, bytes }
}
