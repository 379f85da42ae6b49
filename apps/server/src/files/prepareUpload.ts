import { fileTypeFromBuffer } from 'file-type'
import { Refusal } from '../infra/refusal'

export interface PreparedUpload {
  contentType: string
  bytes: Buffer
  thumbnail?: Buffer
}

const PHOTO_TYPES = ['image/jpeg', 'image/png', 'image/apng', 'image/webp']
/** Above a 108-megapixel phone camera. */
const MOST_PIXELS = 120_000_000
/** Enough to read a licence. */
const PHOTO_SIDE = 2048
const THUMBNAIL_SIDE = 320

/** Re-encoding turns a photo upright, and drops its location tags and anything hidden in it. */
async function preparePhoto(original: Buffer): Promise<PreparedUpload> {
  const { default: sharp } = await import('sharp')
  const shrink = (input: Buffer, side: number): Promise<Buffer> =>
    sharp(input, { limitInputPixels: MOST_PIXELS, failOn: 'error', autoOrient: true })
      .resize(side, side, { fit: 'inside', withoutEnlargement: true })
      .flatten({ background: 'white' })
      .jpeg({ quality: 82 })
      .toBuffer()
  const bytes = await shrink(original, PHOTO_SIDE).catch((error: Error) => {
    throw new Refusal(error.message.includes('pixel limit') ? 'image_too_large' : 'damaged_file')
  })
  return { contentType: 'image/jpeg', bytes, thumbnail: await shrink(bytes, THUMBNAIL_SIDE) }
}

/** The bytes decide the type, whatever the file's name says. */
export async function prepareUpload(bytes: Buffer): Promise<PreparedUpload> {
  const mime = (await fileTypeFromBuffer(bytes).catch(() => undefined))?.mime ?? ''
  if (PHOTO_TYPES.includes(mime)) return preparePhoto(bytes)
  if (mime !== 'application/pdf') throw new Refusal('unsupported_file')
  if (!bytes.includes('%%EOF')) throw new Refusal('damaged_file')
  return { contentType: mime, bytes }
}
