import { text } from 'node:stream/consumers'
import { expect, onTestFinished, test } from 'vitest'
import { startValkey } from '../../../../scripts/services.mjs'
import { openStorage } from '../../src/infra/storage'
import { startMarket, times } from '../fixtures'
import { send } from '../support'
import { createDatabase } from '../support/database'
import { addServer, newBucket, startSharedMarket } from './support'

test('servers that start together on an empty database all come up, with the same keys', async () => {
  const database = await createDatabase()
  onTestFinished(database.drop)
  const settings = { DATABASE_URL: database.url, VALKEY_URL: process.env.TEST_VALKEY_URL, S3_URL: newBucket() }
  const servers = await times(4, () => addServer({ settings, logs: [], now: Date.now }))
  const keys = await Promise.all(servers.map(async ({ url }) => (await send(`${url}/config`)).body.webPushKey))
  expect(new Set(keys)).toEqual(new Set([expect.stringMatching(/.{80}/)]))
})

test('a server whose settings would split the market is refused, by the setting’s name', async () => {
  const market = await startSharedMarket()
  const anotherValkey = await startValkey()
  onTestFinished(() => anotherValkey.stop())
  const wrongSecret = market.settings.S3_URL.replace(/:[^:@]+@/, ':not-the-secret@')
  const refusals = [
    [{ VALKEY_URL: anotherValkey.url }, /^VALKEY_URL: another server/],
    [{ S3_URL: newBucket() }, /^S3_URL: the other servers/],
    [{ S3_URL: wrongSecret }, /^S3_URL: http:\/\/127.0.0.1:\d+ answered 403 SignatureDoesNotMatch$/],
    [{ VALKEY_URL: '' }, /^DATABASE_URL: a server is already running/],
  ]
  for (const [settings, message] of refusals) await expect(addServer(market, settings)).rejects.toThrow(message)
  await anotherValkey.stop()
  await expect(addServer(market, { VALKEY_URL: anotherValkey.url })).rejects.toThrow(/^VALKEY_URL: cannot use/)
  expect((await send(`${(await addServer(market)).url}/ready`)).status).toBe(200)
})

test('the first server to start is refused a bucket that lacks the market’s uploads', async () => {
  const market = await startSharedMarket()
  await market.provider()
  await market.restart(async () => {
    for (const VALKEY_URL of [market.settings.VALKEY_URL, '']) {
      await expect(addServer(market, { S3_URL: newBucket(), VALKEY_URL })).rejects.toThrow(/^S3_URL: the uploads/)
    }
  })
})

test('a server cannot join one that keeps its events to itself', async () => {
  const market = await startMarket({ settings: { S3_URL: newBucket() } })
  await expect(addServer(market, { VALKEY_URL: process.env.TEST_VALKEY_URL })).rejects.toThrow(
    /^VALKEY_URL: a server without/,
  )
})

test('a market that keeps its files in a bucket does not start without it', async () => {
  const market = await startMarket({ settings: { S3_URL: newBucket() } })
  await market.restart(() => expect(addServer(market, { S3_URL: '' })).rejects.toThrow(/^S3_URL: is required/))
})

test('a mistyped bucket does not bind a market that never used one', async () => {
  const market = await startMarket()
  const S3_URL = newBucket().replace('@', 'wrong@')
  await market.restart(() => expect(addServer(market, { S3_URL })).rejects.toThrow(/answered 403/))
  expect((await send(`${market.url}/ready`)).status).toBe(200)
})

test('a bucket lists more files than one page holds, and forgets one twice without complaint', async () => {
  const storage = openStorage({ S3_URL: newBucket() })
  const keys = Array.from({ length: 1010 }, (_, index) => String(index).padStart(5, '0'))
  for (let from = 0; from < keys.length; from += 50) {
    await Promise.all(keys.slice(from, from + 50).map((key) => storage.put(key, Buffer.from(key))))
  }
  expect(await text(await storage.get('00007'))).toBe('00007')
  await times(2, () => storage.remove('00007'))
  const listed = []
  for await (const key of storage.keys()) listed.push(key)
  expect(listed).toEqual(keys.filter((key) => key !== '00007'))
})
