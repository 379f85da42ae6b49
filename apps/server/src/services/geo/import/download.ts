import { createWriteStream } from 'node:fs'
import { pipeline } from 'node:stream/promises'
import { GeoError } from '../GeoError'
import type { ReportProgress } from './progress'

export const isUrl = (source: string): boolean => /^https?:\/\//i.test(source)

export async function download(url: string, file: string, report: ReportProgress, signal?: AbortSignal): Promise<void> {
  report('download', 0)
  const response = await fetch(url, { signal }).catch((error: Error) => {
    throw new GeoError(`${url} could not be reached: ${causeOf(error)}.`)
  })
  if (!response.ok || !response.body) {
    await response.body?.cancel()
    throw new GeoError(`${url} answered ${response.status} ${response.statusText}.`)
  }
  const { body } = response
  const total = Number(response.headers.get('content-length'))
  let received = 0
  async function* chunks(): AsyncGenerator<Uint8Array> {
    for await (const chunk of body) {
      received += chunk.length
      report('download', total ? Math.min(1, received / total) : undefined)
      yield chunk
    }
  }
  await pipeline(chunks, createWriteStream(file)).catch((error: Error) => {
    throw new GeoError(`The download was cut off after ${received.toLocaleString('en')} bytes: ${causeOf(error)}.`)
  })
}

const causeOf = (error: Error): string => (error.cause instanceof Error && error.cause.message) || error.message
