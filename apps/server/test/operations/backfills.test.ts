import { readFileSync } from 'node:fs'
import { rm, writeFile } from 'node:fs/promises'
import { fileURLToPath } from 'node:url'
import { gunzipSync } from 'node:zlib'
import { DAY, HOUR } from '@cargo/domain'
import { expect, test } from 'vitest'
import { localData } from '../../src/crossCutting/operations/localData'
import { move } from '../../src/crossCutting/operations/move'
import { restore } from '../../src/crossCutting/operations/restore'
import { withStore } from '../../src/crossCutting/operations/store'
import { Person } from '../support'
import { startOn } from './expectWhole'

const stored = (name) => fileURLToPath(new URL(`stored/0005-alert-waves/${name}`, import.meta.url))
const record = JSON.parse(readFileSync(stored('record.generated.json'), 'utf8'))
const job = { id: record.runningJob }
const changeJob = (db, changes) => db.updateTable('orders').set(changes).where('id', '=', job.id).execute()

/** Upgrades the stored market after `change(db)` has edited it in its own format. */
async function upgraded(change) {
  const market = await startOn(record, async (settings) => {
    const local = { ...settings, DATABASE_URL: undefined }
    // The backup supplies the uploads.
    await restore(local, stored('backup.tar.gz'))
    const { rows } = localData(settings.DATA_DIR)
    for (const path of rows) await rm(path, { force: true })
    await writeFile(rows[0], gunzipSync(readFileSync(stored('cargo.sqlite.gz'))))
    await withStore(local, ({ db }) => change(db))
    if (settings.DATABASE_URL) await move(settings)
  })
  return { market, as: (role) => new Person(market, record.people[role]) }
}

test.for([0, 1])('an order with %i of its two steps counted joins the totals once', async (tally) => {
  let orders
  const { market, as } = await upgraded(async (db) => {
    await db.updateTable('dailyOrders').set({ filled: 0, unfilled: 0 }).execute()
    orders = await db.updateTable('orders').set({ tally }).returning('providerId').execute()
  })
  await market.pass()
  const { total } = await as('moderator').api.getMarketFigures({
    query: { period: 'month', today: market.in(DAY).slice(0, 10) },
  })
  expect(total).toMatchObject({ posted: orders.length, filled: orders.filter(({ providerId }) => providerId).length })
})

test('an order that the totals hold is not counted again', async () => {
  const { market } = await upgraded(async (db) => {
    await db.deleteFrom('dailyOrders').execute()
    await db.updateTable('orders').set({ tally: 2 }).execute()
  })
  await market.pass()
  expect(await market.db.selectFrom('dailyOrders').selectAll().execute()).toEqual([])
})

test('offers keep their arrival times, and may now lack them', async () => {
  const eta = { etaMin: 7, distanceKm: 2.5, etaSource: 'estimate' }
  const { market } = await upgraded((db) => db.updateTable('offers').set(eta).execute())
  const etas = () => market.db.selectFrom('offers').select(Object.keys(eta)).distinct().execute()
  expect(await etas()).toEqual([eta])
  const unknown = { etaMin: null, distanceKm: null, etaSource: null }
  await market.db.updateTable('offers').set(unknown).execute()
  expect(await etas()).toEqual([unknown])
})

test.for([
  [1, 'tractor'],
  [null, null],
])('the papers of an application that was sent at %s are for %s', async ([submittedAt, sentFor]) => {
  const { as } = await upgraded((db) =>
    db.updateTable('profiles').set({ vehicleKind: 'tractor', submittedAt }).execute(),
  )
  const { documents } = await as('provider').api.getProfile()
  expect(new Set(documents.map((document) => document.sentFor))).toEqual(new Set([sentFor]))
})

test.for([true, false])('a job that a suspension held up needs help only while it lasts (%s)', async (lasts) => {
  const { as } = await upgraded(async (db) => {
    await changeJob(db, { helpRequestedAt: record.at, clientHelpReason: null, providerHelpReason: null })
    if (!lasts) return
    const userId = record.people.provider.user.id
    const { phoneHash } = await db.selectFrom('users').select('phoneHash').where('id', '=', userId).executeTakeFirst()
    await db.insertInto('suspensions').values({ phoneHash, userId, suspendedAt: record.at }).execute()
  })
  expect((await as('client').read(job)).helpRequestedAt !== null).toBe(lasts)
})

test.for([
  [-60, 0],
  [0, 1],
])('a job that began %i days from the upgrade is pushed as overdue %i times', async ([days, count]) => {
  const start = record.at + days * DAY
  const { market, as } = await upgraded((db) =>
    changeJob(db, { scheduledAt: start, acceptedAt: start, shiftCount: 1, helpRequestedAt: null }),
  )
  const alertedAt = async () =>
    (await market.db.selectFrom('orders').selectAll().where('id', '=', job.id).executeTakeFirst()).overdueAlertedAt
  const token = await as('moderator').registerDevice()
  await market.pass(DAY)
  const pushes = market.outside.pushes.filter(({ to, data }) => to === token && data.orderId === job.id)
  expect(pushes).toHaveLength(count)
  // The sweep at start ran before there was a device, so only the row shows whether it alerted.
  expect((await alertedAt()) > record.at).toBe(count > 0)
})

test.for([
  ['between shifts', { isWorking: false, dropoffAddress: null }, { sharedUntil: null, roamsUntil: 0 }],
  [
    'at work on a site',
    { isWorking: true, dropoffAddress: null },
    { sharedUntil: record.at + 11 * HOUR, roamsUntil: 0 },
  ],
  [
    'at work between places',
    { isWorking: true, dropoffAddress: 'The tip' },
    { sharedUntil: record.at + 11 * HOUR, roamsUntil: record.at + 7 * HOUR },
  ],
])('a hire that is %s shares its position by the new rule', async ([, { isWorking, dropoffAddress }, window]) => {
  const { market } = await upgraded(async (db) => {
    await changeJob(db, { status: 'loading', shiftCount: 2, dropoffAddress })
    await db.deleteFrom('shifts').where('orderId', '=', job.id).execute()
    const end = isWorking ? { status: 'running' } : { status: 'submitted', endedAt: record.at }
    const shift = { orderId: job.id, day: 1, revision: 1, startedAt: record.at - HOUR, breaks: '[]', ...end }
    await db.insertInto('shifts').values(shift).execute()
  })
  const row = market.db.selectFrom('orders').select(Object.keys(window)).where('id', '=', job.id)
  expect(await row.executeTakeFirst()).toEqual(window)
})
