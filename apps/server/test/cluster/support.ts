import { randomUUID } from 'node:crypto'
import { mkdtemp, rm } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { Valkey } from 'iovalkey'
import { pino } from 'pino'
import { onTestFinished } from 'vitest'
import { readSettings, startServer } from '../../src'
import { marketIdOf } from '../../src/infra/cluster/oneMarket'
import { startMarket } from '../fixtures'
import { Person } from '../support'

/** A folder of the shared bucket that no other test uses. */
export const newBucket = () => `${process.env.TEST_S3_URL}/${randomUUID()}`

/** One server of a market that others can join. */
export const startSharedMarket = (settings = {}) =>
  startMarket({ settings: { VALKEY_URL: process.env.TEST_VALKEY_URL, S3_URL: newBucket(), ...settings } })

/** Another server with the market's settings and clock, and a data folder of its own, as on another machine. */
export async function addServer(market, settings = {}) {
  const DATA_DIR = await mkdtemp(join(tmpdir(), 'cargo-test-'))
  onTestFinished(() => rm(DATA_DIR, { recursive: true, force: true }))
  const server = await startServer(readSettings({ ...market.settings, PORT: '0', DATA_DIR, ...settings }), {
    clock: { now: () => market.now() },
    log: pino({ level: 'warn' }, { write: (line) => market.logs.push(JSON.parse(line)) }),
  })
  onTestFinished(() => server.stop())
  return {
    ...server,
    /** The same person in the same session, whose calls reach this server. */
    serve: async (person) =>
      new Person({ url: server.url, now: () => market.now() }, { user: person, ...(await person.tokens()) }),
  }
}

/** A look into Valkey, with the start of this market's keys and channels. */
export async function valkeyOf(market) {
  const valkey = new Valkey(market.settings.VALKEY_URL)
  onTestFinished(() => valkey.disconnect())
  return { valkey, prefix: `cargo:${(await marketIdOf(market.db)).slice(0, 8)}:` }
}
