import { readdir } from 'node:fs/promises'
import { request } from 'node:http'
import { json } from 'node:stream/consumers'
import { LIMITS } from '@cargo/domain'
import sharp from 'sharp'
import { afterEach, beforeAll, expect, test } from 'vitest'
import { inTurn, outcome, times } from '../fixtures'
import { PDF, until } from '../support'
import { startCappedMarket } from './cappedMarket'

const MEMORY_MB = 800

let market

beforeAll(async () => {
  market = await startCappedMarket()
  return () => market.stop()
})

afterEach(async () => expect(await market.server.peakMb()).toBeLessThan(MEMORY_MB))

const blank = (width, height) => sharp({ create: { width, height, channels: 3, background: 'grey' } })

/** Sends a whole PDF, and holds back the end of the request until `finish`. */
async function startUpload(person, pdf) {
  const { sessionToken } = await person.tokens()
  const headers = { authorization: `Bearer ${sessionToken}`, 'content-type': 'multipart/form-data; boundary=x' }
  const call = request(`${market.url}/files`, { method: 'POST', headers, agent: false }).on('error', () => {})
  const upload = { finish: () => call.end('\r\n--x--\r\n'), drop: () => call.destroy() }
  call.on('response', async (response) => Object.assign(upload, { outcome: (await json(response)).code ?? 'ok' }))
  call.write('--x\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\n')
  await new Promise((resolve) => call.write(pdf, resolve))
  return upload
}

test('uploads that are still arriving take no memory and delay nobody, and each person has a share of them', async () => {
  const [hoarder, second, other] = await inTurn(3, () => market.client())
  const largest = Buffer.concat([PDF], LIMITS.fileBytes)
  const before = await market.server.peakMb()
  const held = await inTurn(LIMITS.uploadsAtOnce, () => startUpload(hoarder, largest))
  held.push(...(await inTurn(LIMITS.uploadsAtOnce, () => startUpload(second, largest))))
  expect(await outcome(hoarder.upload())).toBe('rate_limited')
  expect(await outcome(other.upload())).toBe('ok')
  expect((await market.server.peakMb()) - before).toBeLessThan(200)

  const finished = held.splice(-5)
  for (const upload of finished) upload.finish()
  await until(() => finished.every((upload) => upload.outcome === 'ok'))
  // A lost connection gives its place back.
  for (const upload of held) upload.drop()
  await expect
    .poll(async () => new Set(await times(20, () => outcome(hoarder.upload()))), { timeout: 30_000 })
    .toEqual(new Set(['ok']))
  expect((await readdir(market.dataDir)).filter((name) => name.includes('upload'))).toEqual([])
})

test('the photos that take the most memory are decoded one at a time, beside usual ones', async () => {
  const people = await inTurn(4, () => market.client())
  const progressive = (height) =>
    blank(10_000, height).jpeg({ progressive: true, chromaSubsampling: '4:4:4', optimiseCoding: false }).toBuffer()
  const heaviest = await progressive(5000)
  const outcomes = people.map((person, index) => outcome(person.upload(index < 3 ? heaviest : undefined)))
  expect(await Promise.all(outcomes)).toEqual(['ok', 'ok', 'ok', 'ok'])
  expect(await outcome(people[0].upload(await progressive(5001)))).toBe('image_too_large')
})

test('a plain photo may have 120 megapixels, and 30,000 pixels on a side', async () => {
  const client = await market.client()
  const upload = async (width, height) =>
    outcome(client.upload(await blank(width, height).jpeg({ optimiseCoding: false }).toBuffer()))
  expect(await upload(30_000, 4000)).toBe('ok')
  expect(await upload(30_000, 4001)).toBe('image_too_large')
  expect(await upload(30_001, 8)).toBe('image_too_large')
})
