import { readFile } from 'node:fs/promises'
import sharp from 'sharp'
import { expect } from 'vitest'
import { outcome, test } from './fixtures'

/** 96 × 64, all red. */
const HEIC = await readFile(new URL('support/red.heic', import.meta.url))

test('a HEIC photo becomes a JPEG, whatever its name', async ({ market }) => {
  const client = await market.client()
  const { url, contentType } = await client.api.upload(new Blob([HEIC]), 'scan.pdf')
  const stored = sharp((await client.send('GET', url)).body)
  expect(contentType).toBe('image/jpeg')
  expect(await stored.metadata()).toMatchObject({ format: 'jpeg', width: 96, height: 64 })
  const [red, , blue] = (await stored.stats()).channels
  expect(red.mean - blue.mean).toBeGreaterThan(150)
})

test('a cut-off HEIC, and one that claims a huge size, are refused', async ({ market }) => {
  const client = await market.client()
  const huge = Buffer.from(HEIC)
  const size = huge.indexOf('ispe') + 8
  huge.writeUInt32BE(12_000, size)
  huge.writeUInt32BE(12_000, size + 4)
  expect(await outcome(client.upload(HEIC.subarray(0, 200)))).toBe('damaged_file')
  expect(await outcome(client.upload(huge))).toBe('image_too_large')
})
