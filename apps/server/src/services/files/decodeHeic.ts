import { once } from 'node:events'
import { createRequire } from 'node:module'
import { Worker } from 'node:worker_threads'
import { Refusal } from '../../infra/refusal'

export interface Pixels {
  width: number
  height: number
  /** RGBA. */
  data: Uint8ClampedArray
}

/** Above an iPhone's 48 megapixels. The limit for any picture whose decoder holds all of it in memory. */
export const MOST_PIXELS_AT_ONCE = 50_000_000
const TIMEOUT_MS = 60_000

const DECODER = `
const { parentPort, workerData } = require('node:worker_threads')
require(workerData.library).all({ buffer: workerData.bytes }).then(async ([image]) => {
  const pixels = image.width * image.height > workerData.mostPixels ? null : await image.decode()
  parentPort.postMessage(pixels, pixels ? [pixels.data.buffer] : [])
})`

/** sharp cannot decode HEIC. This decoder takes seconds and never gives memory back, so each photo gets a thread. */
export async function decodeHeic(bytes: Buffer): Promise<Pixels> {
  const library = createRequire(import.meta.url).resolve('heic-decode')
  const workerData = { library, bytes, mostPixels: MOST_PIXELS_AT_ONCE }
  const worker = new Worker(DECODER, { eval: true, execArgv: [], workerData, stdout: true, stderr: true })
  try {
    const [pixels] = (await once(worker, 'message', { signal: AbortSignal.timeout(TIMEOUT_MS) })) as [Pixels | null]
    if (!pixels) throw new Refusal('image_too_large')
    return pixels
  } finally {
    await worker.terminate()
  }
}
