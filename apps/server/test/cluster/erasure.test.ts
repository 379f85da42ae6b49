import { buffer } from 'node:stream/consumers'
import { channels, DAY, HOUR, MINUTE } from '@cargo/domain'
import { expect, test } from 'vitest'
import { PDF } from '../support'
import { remaining } from '../support/traces'
import { addServer, startSharedMarket, valkeyOf } from './support'

const AT = { lat: 51.124681, lng: 71.435792 }
const READERS = { string: ['get'], hash: ['hgetall'], set: ['smembers'], zset: ['zrange', 0, -1], none: ['exists'] }

/** Each of the market's keys, as `{text, ttl}`. A kind of value that this cannot read fails the test. */
async function everyKey(market) {
  const { valkey, prefix } = await valkeyOf(market)
  return Promise.all(
    (await valkey.keys(`${prefix}*`)).map(async (key) => {
      const [command, ...rest] = READERS[await valkey.type(key)]
      return { text: key + JSON.stringify(await valkey.call(command, key, ...rest)), ttl: await valkey.pttl(key) }
    }),
  )
}

async function everyObject({ server }) {
  const { storage } = server.context
  const parts = []
  for await (const key of storage.keys()) parts.push(Buffer.from(key), await buffer(await storage.get(key)))
  return Buffer.concat(parts)
}

/** The traces that each place holds. */
async function search(market, servers, traces) {
  const [keys, objects] = [await everyKey(market), await everyObject(market)]
  const folders = servers.map(({ context }) => remaining({ db: market.db, dataDir: context.settings.DATA_DIR }, traces))
  return {
    databaseAndFolders: [...new Set((await Promise.all(folders)).flat())],
    valkey: traces.filter((trace) => keys.some(({ text }) => text.includes(trace))),
    bucket: traces.filter((trace) => objects.includes(String(trace))),
  }
}

test('erasure leaves nothing in PostgreSQL, Valkey, the bucket or any server’s folder', async () => {
  const market = await startSharedMarket()
  const second = await addServer(market)
  const servers = [market.server, second]
  const client = await market.client({ name: 'Erased-client' })
  const provider = await second.serve(await market.provider({ name: 'Erased-provider', plate: '777 ERS 01', at: AT }))
  market.outside.answerPush = () => 503
  await client.registerDevice('ExponentPushToken[Erased-device]')
  const pdfUrl = await provider.upload(Buffer.concat([PDF, Buffer.from('Erased-pdf')]))
  const pickup = { address: 'Erased-pickup', lat: 51.123457, lng: 71.434567 }
  const { order } = await market.job({ client, provider, pickup, photoUrls: [await client.upload()] })
  await client.connect(channels.order(order.id), channels.location(provider.id))
  await provider.say(order, 'Erased-message')
  await provider.advance(order, 'enRoute', 'loading', 'completed')
  await (await market.moderator()).api.getPersonDossier({ params: { userId: provider.id } })
  await client.nearby(AT)
  await market.pass()
  const [pdf, photo] = [pdfUrl, order.photoUrls[0]].map((url) => url.split('/').at(-1))
  const stored = ['client', 'provider', 'device', 'pickup', 'message'].map((word) => `Erased-${word}`)
  stored.push('777 ERS 01', client.phone.slice(2), provider.phone.slice(2), pickup.lat, AT.lat, AT.lng, pdf, photo)
  // On the map a position is rounded, and a marker shows the provider's rate.
  const traces = [...stored, 'Erased-pdf', 'shiftRate\\":90000']
  await expect
    .poll(() => market.pass().then(() => search(market, servers, traces)), { timeout: 20_000 })
    .toEqual({
      databaseAndFolders: stored,
      valkey: [AT.lat, AT.lng, traces.at(-1)],
      bucket: [pdf, photo, 'Erased-pdf'],
    })

  await Promise.all([client.api.deleteMe(), provider.api.deleteMe()])
  await expect
    .poll(() => market.pass(MINUTE).then(() => search(market, servers, traces)), { timeout: 20_000 })
    .toEqual({ databaseAndFolders: [], valkey: [], bucket: [] })
  // Counters under the random id, which other people's history keeps too, expire by themselves.
  const underId = (await everyKey(market)).filter(({ text }) => text.includes(client.id) || text.includes(provider.id))
  expect(underId.filter(({ ttl }) => ttl === -1 || ttl > DAY)).toEqual([])
})

test('the position of a phone that fell silent leaves Valkey after a day', async () => {
  const market = await startSharedMarket()
  await market.provider({ at: AT })
  const places = async (ms) => {
    await market.pass(ms)
    return search(market, [market.server], [AT.lat])
  }
  // The provider's region is centred there too, which the database keeps.
  expect(await places(DAY - HOUR)).toMatchObject({ valkey: [AT.lat] })
  expect(await places(2 * HOUR)).toMatchObject({ valkey: [] })
  expect(await market.db.selectFrom('locationPings').selectAll().execute()).toEqual([])
})
