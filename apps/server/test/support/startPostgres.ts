import { startPostgres } from '../../../../scripts/services.mjs'
import { withDatabase } from '../../../../testkit/database'
import { createDatabase } from './database'

/** Starts PostgreSQL unless DATABASE_URL names one, and migrates the template that each test's market is copied from. */
export async function setup() {
  process.env.DATABASE_URL ||= (await startPostgres()).url
  const template = await createDatabase()
  await withDatabase({ DATABASE_URL: template.url }, async () => {})
  process.env.TEST_DATABASE_TEMPLATE = template.name
  return template.drop
}
