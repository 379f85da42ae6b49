import { sql } from 'kysely'
import { expect } from 'vitest'
import { moderation } from '../../src/infra/database/migrations/0007/moderation'
import { test } from '../fixtures'

/** Drops the columns that the migration adds, and runs it on what is left. */
async function migrateAgain(db) {
  await sql`drop index "auditByOtherUser"`.execute(db)
  for (const [, table, column] of moderation.matchAll(/alter table (\S+) add column (\S+)/g)) {
    await sql.raw(`alter table ${table} drop column ${column}`).execute(db)
  }
  for (const statement of moderation.split(';')) await sql.raw(statement).execute(db)
}

test("an earlier release's reports, removed names, calls for help and decisions read as new ones do", async ({
  market,
}) => {
  const { client, provider, order } = await market.job()
  const { api } = await market.moderator()
  const report = (subject, { id }) => client.api.createReport({ body: { subject, subjectId: id, reason: 'Abusive' } })
  await provider.advance(order, 'enRoute', 'loading')
  await report('message', await provider.say(order, 'A threat'))
  await api.resolveReport({ params: await report('user', provider), body: { hideContent: true } })
  await client.api.askForHelp({ params: order })
  await api.completeJob({ params: order })
  const read = () =>
    Promise.all([
      api.listReports(),
      api.getOrderDossier({ params: order }),
      api.listAuditLog({ query: { userId: client.id } }),
      provider.api.getMe(),
    ])

  const expected = await read()
  await migrateAgain(market.db)
  await market.restart()
  expect(await read()).toEqual(expected)
})
