import { readFileSync } from 'node:fs'
import { fileURLToPath } from 'node:url'
import { expect, test } from 'vitest'
import { restore } from '../../src/crossCutting/operations/restore'
import { Person } from '../support'
import { startOn } from './expectWhole'

const stored = (name) => fileURLToPath(new URL(`stored/0006-overdue/${name}`, import.meta.url))

test('after the upgrade, earlier endings count as seen, and a hire between shifts hides its position', async () => {
  const record = JSON.parse(readFileSync(stored('record.generated.json'), 'utf8'))
  const market = await startOn(record, (settings) => restore(settings, stored('backup.tar.gz')))
  const client = new Person(market, record.people.client)
  const listed = async (state) => (await client.api.listOrders({ query: { state } })).items
  expect(await listed('past')).not.toEqual([])
  expect(await listed('unseen')).toEqual([])
  expect(await client.read({ id: record.runningJob })).toMatchObject({ offShift: true })
})
