import { crc32 } from 'node:zlib'
import { DAY } from '@cargo/domain'
import sharp from 'sharp'
import { expect } from 'vitest'
import { fieldErrors, outcome, refusal, test } from '../fixtures'
import { PDF, photo } from '../support'

const TEN_MB = 10 * 1024 * 1024
const download = async (person, url) => Buffer.from(await (await person.api.download(url)).arrayBuffer())

test('the bytes decide the type, whatever the name says', async ({ market }) => {
  const client = await market.client()
  const upload = (bytes) => client.api.upload(new Blob([bytes], { type: 'image/png' }), '../../photo.png')
  expect(await upload(PDF)).toMatchObject({ contentType: 'application/pdf' })
  for (const format of ['png', 'jpeg', 'webp']) {
    const { url } = await upload(
      await sharp(await photo())
        .toFormat(format)
        .toBuffer(),
    )
    expect(await sharp(await download(client, url)).metadata()).toMatchObject({ format: 'jpeg', width: 64, height: 48 })
  }
  for (const bytes of [
    '',
    'Plain text',
    '<html><script>1</script>',
    '<svg xmlns="http://www.w3.org/2000/svg"/>',
    'MZ\x90\0',
    'PK\x03\x04',
  ]) {
    expect(await refusal(upload(bytes))).toMatchObject({ status: 415, code: 'unsupported_file' })
  }
})

test('10 MB is taken whole, and a byte more is refused', async ({ market }) => {
  const client = await market.client()
  const pdfOf = (size) => Buffer.concat([PDF], size)
  expect((await download(client, await client.upload(pdfOf(TEN_MB)))).equals(pdfOf(TEN_MB))).toBe(true)
  for (const size of [TEN_MB + 1, 2 * TEN_MB]) {
    expect(await refusal(client.upload(pdfOf(size)))).toMatchObject({
      status: 413,
      message: expect.stringContaining('10 MB'),
    })
  }
  expect(await market.db.selectFrom('files').select('id').execute()).toHaveLength(1)
})

test('a photo comes back upright, without its tags or anything appended', async ({ market }) => {
  const client = await market.client()
  const tagged = await sharp(await photo({ width: 800, height: 400 }))
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD0: { Make: 'Secret camera' }, IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 7/1 12/1' } })
    .jpeg()
    .toBuffer()
  expect(await sharp(tagged).metadata()).toMatchObject({ orientation: 6, exif: expect.any(Buffer) })
  const url = await client.upload(Buffer.concat([tagged, Buffer.from('Secret tail')]))
  for (const [query, width, height] of [
    ['', 400, 800],
    ['?size=thumb', 160, 320],
  ]) {
    const bytes = await download(client, url + query)
    const { exif, xmp, orientation, ...size } = await sharp(bytes).metadata()
    expect([exif, xmp, orientation, size.width, size.height]).toEqual([undefined, undefined, undefined, width, height])
    expect(bytes.includes('Secret')).toBe(false)
  }
})

test('a damaged file, or one that claims billions of pixels, is refused with the cause', async ({ market }) => {
  const client = await market.client()
  const noise = { width: 300, height: 300, channels: 3, noise: { type: 'gaussian' } }
  for (const format of ['jpeg', 'png', 'webp']) {
    const whole = await sharp({ create: noise }).toFormat(format).toBuffer()
    expect(await outcome(client.upload(whole.subarray(0, whole.length / 2))), format).toBe('damaged_file')
  }
  expect(await outcome(client.upload(PDF.subarray(0, 60)))).toBe('damaged_file')
  const huge = await photo()
  huge.writeUInt32BE(60_000, 16)
  huge.writeUInt32BE(60_000, 20)
  huge.writeUInt32BE(crc32(huge.subarray(12, 29)), 29)
  expect(await outcome(client.upload(huge))).toBe('image_too_large')
})

test('a request that holds no whole file gets a 400', async ({ market }) => {
  const client = await market.client()
  const misnamed = new FormData()
  misnamed.append('photo', new Blob([PDF]))
  const multipart = { 'content-type': 'multipart/form-data; boundary=x' }
  const cutOff = `--x\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\n${PDF}`
  for (const [body, headers] of [
    [{}],
    [new FormData()],
    [misnamed],
    ['junk', multipart],
    [cutOff, multipart],
    ['junk', { 'content-type': 'multipart/form-data' }],
  ]) {
    expect((await client.send('POST', '/files', body, headers)).status).toBe(400)
  }
})

test('people attach only their own uploads, and a download cannot run as a page', async ({ market }) => {
  const [client, provider] = [await market.client(), await market.pendingProvider()]
  const theirs = provider.documents[0].fileUrl
  for (const photoUrl of [theirs, 'https://example.com/a.jpg', '/files/../cargo.sqlite']) {
    expect(await fieldErrors(client.api.updateMe({ body: { photoUrl } }))).toHaveProperty('photoUrl')
  }
  const { headers } = await client.send('GET', await client.upload(PDF))
  expect(Object.fromEntries(headers)).toMatchObject({
    'x-content-type-options': 'nosniff',
    'cache-control': expect.stringContaining('private'),
  })
})

test('abandoned and replaced uploads are removed, and attached ones kept', async ({ market }) => {
  const client = await market.client()
  const [draft, replaced, portrait, cargo] = [
    await client.upload(),
    await client.upload(),
    await client.upload(),
    await client.upload(),
  ]
  for (const photoUrl of [replaced, portrait]) await client.api.updateMe({ body: { photoUrl } })
  await client.order({ photoUrls: [cargo] })
  await market.pass(6 * DAY)
  expect(await outcome(download(client, draft))).toBe('ok')
  await market.pass(2 * DAY)
  const answers = await Promise.all([draft, replaced, portrait, cargo].map((url) => outcome(download(client, url))))
  expect(answers).toEqual(['not_found', 'not_found', 'ok', 'ok'])
})
