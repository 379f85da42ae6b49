import { mkdtempSync, rmSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { type RunningServer, readSettings, type ServerOptions, type Settings } from '@cargo/server'
import { sql } from 'kysely'
import { getCountries } from 'libphonenumber-js/max'

const NO_LIMIT = '1000000'

/** A data folder that also goes if the process exits without stopping the demo. */
export function throwAwayFolder(): { path: string; remove(): void } {
  const path = mkdtempSync(join(tmpdir(), 'cargo-booking-demo-'))
  function remove(): void {
    process.off('exit', remove)
    rmSync(path, { recursive: true, force: true, maxRetries: 3 })
  }
  process.on('exit', remove)
  return { path, remove }
}

/** Takes only the address from the environment, so that no setting, present or future, leads to an operator's services. */
export const sandboxSettings = (
  { PORT, HOST }: Record<string, string | undefined>,
  dataDir: string,
  moderatorPhones: string[],
): Settings =>
  readSettings({
    PORT,
    HOST,
    DATA_DIR: dataDir,
    MODERATOR_PHONES: moderatorPhones.join(),
    // A number of any country may sign in. One without a country code is read as the first country's.
    PHONE_COUNTRIES: ['KZ', ...getCountries()].join(),
    CODES_PER_IP_HOUR: NO_LIMIT,
    CODES_PER_NUMBER_DAY: NO_LIMIT,
    CODES_PER_DAY: NO_LIMIT,
  })

/** Throw-away data need not survive a power cut, and waiting for the disk would slow the start. */
export async function skipDiskWaits({ context }: RunningServer): Promise<void> {
  await sql`pragma synchronous = off`.execute(context.db)
}

/** Lifts whatever a visitor has done to bar a number: a suspension, or five wrong codes. */
export async function readmit({ context: { db, hash } }: RunningServer, phone: string): Promise<void> {
  for (const table of ['suspensions', 'signInEvents'] as const)
    await db.deleteFrom(table).where('phoneHash', '=', hash('phone', phone)).execute()
}

/** Pushes stop here. An open app still gets each notification on its socket. */
export const noPushes: NonNullable<ServerOptions['push']> = {
  send: async (messages) => messages.map(() => ({ status: 'ok', id: '' })),
  receipts: async () => ({}),
  close: async () => {},
}
