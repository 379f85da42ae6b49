import { buffer } from 'node:stream/consumers'
import PdfDocument from 'pdfkit'
import sharp from 'sharp'
import { expect } from 'vitest'
import { askThread } from '../../src/services/files/askThread'
import { outcome, refusal, test } from '../fixtures'
import { PDF } from '../support'

const stored = async (person, bytes) =>
  Buffer.from(await (await person.api.download(await person.upload(bytes))).arrayBuffer())

function licence(options) {
  const pdf = new PdfDocument(options).text('Driving licence')
  pdf.end()
  return buffer(pdf)
}

test('a PDF may start anywhere in its first kilobyte, and is stored as it came', async ({ market }) => {
  const client = await market.client()
  const after = (start) => Buffer.concat([Buffer.from(start), PDF])
  const likeOtherFiles = [[0xff, 0xfe], [0, 0, 1, 0], '<?xml version="1.0"?>']
  for (const start of [
    ...likeOtherFiles,
    '\r\n',
    '\ufeff',
    '\0\0\0',
    '<b>Notice</b>: undefined index\n',
    ' '.repeat(1000),
  ]) {
    expect(await stored(client, after(start))).toEqual(after(start))
  }
  for (const start of [' '.repeat(1024), 'Rar!\x1a\x07\0']) {
    expect(await outcome(client.upload(after(start)))).toBe('unsupported_file')
  }
})

test('a PDF may lack its last line, but not its later pages', async ({ market }) => {
  const client = await market.client()
  const whole = await licence()
  expect(await outcome(client.upload(whole.subarray(0, whole.lastIndexOf('%%EOF'))))).toBe('ok')
  // A PDF that is made for the web closes once before its pages.
  const cut = Buffer.concat([whole, Buffer.from('20 0 obj<<>>endobj\n21 0 obj<</Length 900>>stream\n')])
  expect(await outcome(client.upload(cut))).toBe('damaged_file')
})

test.for(['1.3', '1.4', '1.7', '1.7ext3'])(
  'an encrypted PDF %s is refused only if it takes a password to open',
  async (pdfVersion, { market }) => {
    const client = await market.client()
    const readOnly = await licence({ pdfVersion, ownerPassword: 'ministry' })
    expect(await stored(client, readOnly)).toEqual(readOnly)
    expect(await refusal(client.upload(await licence({ pdfVersion, userPassword: '1234' })))).toMatchObject({
      status: 415,
      code: 'locked_file',
      message: expect.stringContaining('password'),
    })
  },
)

test('a thread that outgrows its memory is ended before it answers', async () => {
  const script = `
    const held = Buffer.alloc(200e6, 1)
    setTimeout(() => require('node:worker_threads').parentPort.postMessage(held.length), 5000)`
  await expect(askThread({ script, packageName: 'unpdf', input: {}, mostBytes: 20e6 })).rejects.toThrow(/aborted/)
})

test.for([false, true])(
  'a JPEG may lack its end marker, but no part of its picture (progressive: %s)',
  async (progressive, { market }) => {
    const client = await market.client()
    const noise = { width: 100, height: 100, channels: 3, noise: { type: 'gaussian' } }
    const whole = await sharp({ create: noise }).jpeg({ progressive }).toBuffer()
    const expected = await stored(client, whole)
    for (const missing of [1, 2]) expect(await stored(client, whole.subarray(0, -missing))).toEqual(expected)
    expect(await outcome(client.upload(whole.subarray(0, -100)))).toBe('damaged_file')
  },
)
