import type { Papers } from '@cargo/demo/enrolment'
import sharp from 'sharp'

let png: Promise<Buffer> | undefined

/** A small grey picture, drawn once. */
export function plainPhoto(): Promise<Buffer> {
  png ??= sharp({ create: { width: 64, height: 48, background: '#8a9bb0', channels: 3 } })
    .png()
    .toBuffer()
  return png
}

/** A separate file for each document of an application. */
export async function plainPapers(): Promise<Papers> {
  const bytes = await plainPhoto()
  const file = (): Blob => new Blob([bytes])
  return { id: file(), licence: file(), registration: file(), vehiclePhoto: file() }
}
