import { existsSync, statSync } from 'node:fs'
import { mkdir, readFile, rm, writeFile } from 'node:fs/promises'
import { dirname, join } from 'node:path'
import { fileURLToPath } from 'node:url'
import { gunzipSync, gzipSync } from 'node:zlib'
import { expect, onTestFinished } from 'vitest'
import { readSettings, startServer } from '../../src'
import { readArchive, writeArchive } from '../../src/crossCutting/operations/archive'
import { backup } from '../../src/crossCutting/operations/backup'
import { restore, verifyArchive } from '../../src/crossCutting/operations/restore'
import { snapshot } from '../../src/crossCutting/operations/snapshot'
import { formatOf, withStore } from '../../src/crossCutting/operations/store'
import { tablesAfter } from '../../src/crossCutting/operations/tables'
import { MIGRATION_NAMES } from '../../src/infra/database/migrate'
import { openStorage } from '../../src/infra/storage'
import { inTurn, startMarket, test } from '../fixtures'
import { expectWhole, startOn } from './expectWhole'
import { namesIn, newFolder, newPlace } from './places'
import { fillAndRecord } from './smallMarket'

const SAMPLE = fileURLToPath(new URL('stored/0002-agreements/backup.tar.gz', import.meta.url))

const newFile = async () => join(await newFolder(), 'market.tar.gz')
const settingsOf = (market) => readSettings(market.settings)

async function partsOf(file) {
  const parts = []
  for await (const part of readArchive(file)) parts.push(part)
  return parts
}

/** The sample with its parts changed, and a checksum that agrees. */
async function rewritten(change) {
  const file = await newFile()
  await writeArchive(change(await partsOf(SAMPLE)), file)
  return readFile(file)
}

const withHeader = (fields) =>
  rewritten(([first, ...rest]) => [{ ...first, header: { ...first.header, ...fields } }, ...rest])

async function expectEmpty(settings) {
  expect(await formatOf(settings)).toEqual([])
  expect(namesIn(settings.DATA_DIR).filter((name) => name !== 'server.lock')).toEqual([])
}

test('a serving market is backed up to a private file, and is whole where that is restored', async ({ market }) => {
  const record = await fillAndRecord(market)
  const file = await newFile()
  const copy = await backup(settingsOf(market), file)
  expect(copy).toMatchObject({ files: 29, missing: 0, header: { migrations: MIGRATION_NAMES } })
  expect(statSync(file).mode & 0o777).toBe(0o600)
  expect(namesIn(dirname(file))).toEqual(['market.tar.gz'])
  await expectWhole(await startOn(record, (settings) => restore(settings, file)), record)
})

test('a backup covers every table that the database has', async ({ market }) => {
  const names = (tables) => tables.map(({ name }) => name).sort()
  expect(names(await tablesAfter(MIGRATION_NAMES))).toEqual(names(await market.db.introspection.getTables()))
})

test('tables longer than a page are copied whole, whatever their keys', async ({ market }) => {
  const { id: userId } = await market.client()
  const rows = Array.from({ length: 2500 }, (_, index) => ({
    ...{ userId, key: `${'aZ_я'[index % 4]}${index}`, requestHash: '', entityId: '', createdAt: market.now() },
  }))
  await market.db.insertInto('idempotencyKeys').values(rows).execute()
  const file = await newFile()
  await backup(settingsOf(market), file)
  const restored = await startOn({}, (settings) => restore(settings, file))
  const stored = await restored.db.selectFrom('idempotencyKeys').select('key').execute()
  expect(stored.map(({ key }) => key).sort()).toEqual(rows.map(({ key }) => key).sort())
})

test('what people do during a backup goes through, and none of it is half in the backup', async ({ market }) => {
  const { client, provider, order } = await market.job()
  const leaver = await market.client()
  await client.say(order, 'Before')
  const rows = {}
  await withStore(settingsOf(market), async (store) => {
    for await (const part of snapshot({ ...store, dataDir: market.dataDir })) {
      if (part.kind === 'header') {
        await provider.say(order, 'During')
        await leaver.send('DELETE', '/me')
        await market.pass()
      } else rows[part.table] = part.rows
    }
  })
  expect(rows.orders).toMatchObject([{ messageCount: 1 }])
  expect(rows.messages).toMatchObject([{ text: 'Before' }])
  expect(rows.users).toContainEqual(expect.objectContaining({ phone: leaver.phone }))

  await market.pass()
  const user = await market.db.selectFrom('users').selectAll().where('id', '=', leaver.id).executeTakeFirst()
  expect(user).toMatchObject({ name: '', eraseAt: null })
})

test('files that go with an account after its rows were read are told from lost ones', async ({ market }) => {
  const [leaver, unlucky] = await inTurn(2, () => market.client())
  await leaver.upload()
  const storage = openStorage(settingsOf(market))
  await storage.remove((await unlucky.upload()).split('/').at(-1))
  const reports = []
  await withStore(settingsOf(market), async (store) => {
    const onMissing = (wasErased) => reports.push(wasErased)
    for await (const part of snapshot({ ...store, dataDir: market.dataDir, storage, onMissing })) {
      if (part.kind !== 'header') continue
      await leaver.send('DELETE', '/me')
      await market.pass()
    }
  })
  expect(reports.sort()).toEqual([false, true, true])
  expect(await backup(settingsOf(market), await newFile())).toMatchObject({ files: 1, missing: 1 })
})

test('a backup that cannot be made leaves no file, and replaces none', async ({ market }) => {
  const file = await newFile()
  const nowhere = readSettings(await newPlace())
  await expect(backup(nowhere, file)).rejects.toThrow(/no market to back up/)
  await expectEmpty(nowhere)
  await expect(backup(settingsOf(market), file, AbortSignal.abort())).rejects.toThrow(/aborted/)
  await expect(backup(settingsOf(market), join(file, 'deeper'))).rejects.toThrow(/^Cannot write .*deeper \(ENOENT\)/)
  expect(namesIn(dirname(file))).toEqual([])
  await writeFile(file, 'mine')
  await expect(backup(settingsOf(market), file)).rejects.toThrow(/already exists/)
  expect(await readFile(file, 'utf8')).toBe('mine')
})

const changed = (tar, from, to) => Buffer.from(tar.toString('latin1').replace(from, to), 'latin1')

test.for([
  ['cut in half', (bytes) => bytes.subarray(0, bytes.length / 2), /damaged or cut off/],
  ['short of one byte', (bytes) => bytes.subarray(0, -1), /damaged or cut off/],
  ['with a flipped bit', (bytes) => Buffer.from(bytes.with(5000, bytes[5000] ^ 1)), /damaged or cut off/],
  [
    'edited and packed again',
    (bytes) => gzipSync(changed(gunzipSync(bytes), 'On time', 'On lime')),
    /checksum differs/,
  ],
  ['without its checksum', (bytes) => gzipSync(gunzipSync(bytes).subarray(0, -2048)), /ends early/],
  ['that is empty', () => '', /damaged or cut off|not a file made by/],
  ['that is plain text', () => 'Dear operator', /not a file made by "cargo-booking backup"/],
  ['of another program', () => gzipSync('x'.repeat(2000)), /not a file made by "cargo-booking backup"/],
  ['of a newer format', () => withHeader({ migrations: [...MIGRATION_NAMES, '9999-future'] }), /newer release.*9999/],
  ['of a newer layout', () => withHeader({ layout: 2 }), /newer release/],
  ['with a text outside its folder', () => withHeader({ legalTexts: { '../.env': '' } }), /not a file made by/],
  [
    'with a file outside its folder',
    () => rewritten((parts) => [...parts, { kind: 'file', key: '../escaped', bytes: Buffer.from('x') }]),
    /unexpected entry/,
  ],
])('an archive %s is refused before anything is made', async ([, spoil, message]) => {
  const file = await newFile()
  await writeFile(file, await spoil(await readFile(SAMPLE)))
  const settings = readSettings(await newPlace())
  await expect(verifyArchive(file)).rejects.toThrow(message)
  await expect(restore(settings, file)).rejects.toThrow(message)
  expect(existsSync(settings.DATA_DIR)).toBe(false)
  await expectEmpty(settings)
})

test.for([
  ['a row that cannot be stored', { id: 'x' }, /cannot store the rows of "users"/],
  [
    'a value that the database would change',
    { id: 'x', phone: null, phoneHash: null, name: 7, copy: true },
    /"users" read back/,
  ],
])('a restore that meets %s leaves nothing, and can be tried again', async ([, { copy, ...fields }, message]) => {
  const file = await newFile()
  const late = (parts) => ({ ...(copy && parts.find(({ table }) => table === 'users').rows[0]), ...fields })
  await writeFile(file, await rewritten((parts) => [...parts, { kind: 'rows', table: 'users', rows: [late(parts)] }]))
  const settings = readSettings(await newPlace())
  await expect(restore(settings, file)).rejects.toThrow(message)
  await expectEmpty(settings)
  expect(await restore(settings, SAMPLE)).toMatchObject({ files: 29 })
})

test('a restore overwrites neither a market, running or not, nor files', async () => {
  const market = await startMarket()
  const client = await market.client()
  const refusal = /^(DATA_DIR|DATABASE_URL): this (folder|database) already holds a market/
  await expect(restore(settingsOf(market), SAMPLE)).rejects.toThrow(refusal)
  await market.restart(() => expect(restore(settingsOf(market), SAMPLE)).rejects.toThrow(refusal))
  expect(await client.api.getMe()).toMatchObject({ id: client.id })

  const settings = readSettings(await newPlace())
  await mkdir(join(settings.DATA_DIR, 'files/ab'), { recursive: true })
  await writeFile(join(settings.DATA_DIR, 'files/ab/abc'), 'mine')
  await expect(restore(settings, SAMPLE)).rejects.toThrow(/^DATA_DIR: .*already holds files/)
  expect(namesIn(join(settings.DATA_DIR, 'files/ab'))).toEqual(['abc'])
  await rm(join(settings.DATA_DIR, 'files'), { recursive: true })
  await restore(settings, SAMPLE)
  onTestFinished((await startServer(settings)).stop)
})
