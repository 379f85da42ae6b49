import { join } from 'node:path'
import { expect } from 'vitest'
import { readSettings } from '../../src'
import { backup } from '../../src/crossCutting/operations/backup'
import { move } from '../../src/crossCutting/operations/move'
import { restore } from '../../src/crossCutting/operations/restore'
import { formatOf } from '../../src/crossCutting/operations/store'
import { openStorage } from '../../src/infra/storage'
import { startMarket, test } from '../fixtures'
import { expectWhole, startOn } from '../operations/expectWhole'
import { findings, namesIn, newFolder, newPlace } from '../operations/places'
import { fillAndRecord } from '../operations/smallMarket'
import { addServer, newBucket, startSharedMarket } from './support'

const ON_SQLITE = { DATABASE_URL: undefined }

async function backedUp(market) {
  const record = await fillAndRecord(market)
  const file = join(await newFolder(), 'market.tar.gz')
  await backup(readSettings(market.settings), file)
  return { record, file }
}

test('a market on SQLite moves to PostgreSQL and S3, and two servers carry on with it', async () => {
  const { DATABASE_URL } = await newPlace()
  const market = await startMarket({ settings: ON_SQLITE })
  const record = await fillAndRecord(market)
  Object.assign(market.settings, { DATABASE_URL, S3_URL: newBucket(), VALKEY_URL: process.env.TEST_VALKEY_URL })
  const settings = readSettings(market.settings)
  await expect(move(settings)).rejects.toThrow(/a server is already running/)

  await market.restart(async () => {
    const moved = await move(settings)
    expect(moved).toMatchObject({ files: 29, missing: 0 })
    expect(namesIn(moved.setAside)).toEqual(expect.arrayContaining(['cargo.sqlite', 'files']))
    await expect(move(settings)).rejects.toThrow(/nothing to move/)
  })
  const second = await addServer(market)
  await expectWhole(market, record)
  const provider = await second.serve(await market.signIn(record.people.provider.user.phone))
  expect(await provider.api.getProfile()).toMatchObject({ ratingCount: 1 })
  expect((await findings(market.settings)).filter(({ level }) => level === 'fault')).toEqual([])
})

test('a restored copy beside its original, on one Valkey, leaves the original’s map alone', async () => {
  const original = await startSharedMarket()
  const { record, file } = await backedUp(original)
  const faraway = { lat: 43.24, lng: 76.91 }
  const client = await original.client()
  await original.provider({ at: faraway })
  const settings = { S3_URL: newBucket(), VALKEY_URL: process.env.TEST_VALKEY_URL }
  await startOn(record, (place) => restore(place, file), settings)
  expect(await client.nearby(faraway)).toHaveLength(1)
})

test('the database and the files can move on different days', async () => {
  const { record, file } = await backedUp(await startMarket({ settings: ON_SQLITE }))
  async function moveInSteps(settings) {
    await restore({ ...settings, ...ON_SQLITE, S3_URL: undefined }, file)
    expect(await move({ ...settings, S3_URL: undefined })).toMatchObject({ files: 0 })
    expect(await move(settings)).toMatchObject({ rows: 0, files: 29 })
  }
  await expectWhole(await startOn(record, moveInSteps, { S3_URL: newBucket() }), record)
})

test('a move that is refused or fails leaves both sides as they were', async () => {
  const { record, file } = await backedUp(await startMarket({ settings: ON_SQLITE }))
  const other = await startSharedMarket()
  await (await other.client()).upload()
  async function tryToMove(local) {
    await restore(local, file)
    const to = readSettings({ ...(await newPlace()), DATA_DIR: local.DATA_DIR, S3_URL: newBucket() })
    await expect(move({ ...to, S3_URL: other.settings.S3_URL })).rejects.toThrow(/^S3_URL: .*already holds files/)
    await expect(move({ ...to, S3_URL: to.S3_URL.replace('@', 'wrong@') })).rejects.toThrow(/answered 403/)
    await expect(move({ ...to, DATABASE_URL: other.settings.DATABASE_URL })).rejects.toThrow(/already running/)
    await expect(move(to, AbortSignal.abort())).rejects.toThrow(/aborted/)
    expect(await formatOf(to)).toEqual([])
    for await (const key of openStorage(to).keys()) expect.unreachable(`${key} was left`)
  }
  await expectWhole(await startOn(record, tryToMove, ON_SQLITE), record)
})

test('a backup of PostgreSQL and S3 restores there, or onto SQLite', async () => {
  const { record, file } = await backedUp(await startSharedMarket())
  for (const place of [{ S3_URL: newBucket() }, ON_SQLITE]) {
    await expectWhole(await startOn(record, (settings) => restore(settings, file), place), record)
  }
})
