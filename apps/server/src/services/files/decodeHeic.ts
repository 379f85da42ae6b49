import { Refusal } from '../../infra/refusal'
import { askThread } from './askThread'

export interface Pixels {
  width: number
  height: number
  /** RGBA. */
  data: Uint8ClampedArray
}

/** Above an iPhone's 48 megapixels. The limit for any picture whose decoder holds all of it in memory. */
export const MOST_PIXELS_AT_ONCE = 50_000_000

const DECODER = `
const { parentPort, workerData } = require('node:worker_threads')
require(workerData.library).all({ buffer: workerData.bytes }).then(async ([image]) => {
  const pixels = image.width * image.height > workerData.mostPixels ? null : await image.decode()
  parentPort.postMessage(pixels, pixels ? [pixels.data.buffer] : [])
})`

/** sharp cannot decode HEIC. This decoder takes seconds and never gives memory back, so each photo gets a thread. */
export async function decodeHeic(bytes: Buffer): Promise<Pixels> {
  const input = { bytes, mostPixels: MOST_PIXELS_AT_ONCE }
  const pixels = await askThread<Pixels | null>({ script: DECODER, packageName: 'heic-decode', input })
  if (!pixels) throw new Refusal('image_too_large')
  return pixels
}
