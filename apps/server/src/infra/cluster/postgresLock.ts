import { setTimeout as delay } from 'node:timers/promises'
import { SECOND } from '@cargo/domain'
import pg from 'pg'
import type { Logger } from 'pino'
import { type Recurring, recurring } from '../recurring'
import { SetupError } from '../settings'
import { LockSession } from './lockSession'
import type { ServerLock } from './serverLock'

/** A `sole` server keeps live state to itself, so it shares the database with nobody. */
type Mode = 'sole' | 'shared'

/** Advisory locks are named by two numbers. The first keeps ours apart from the migrator's and the use cases'. */
const SERVING = 1
const JOBS = 2
/** A server holds these as shared locks, to show the others that it has joined and that it reaches Valkey. */
const FLAGS = { joined: 3, hearing: 4 }
type Flag = keyof typeof FLAGS
/** Time for PostgreSQL to notice that the last holder has gone. */
const HANDOVER = '3s'
const LOCK_NOT_AVAILABLE = '55P03'
const TURN_WAIT_MS = 100

const RIVALS: Record<Mode, string> = {
  sole: 'DATABASE_URL: a server is already running on this database. Several servers each need VALKEY_URL and S3_URL.',
  shared:
    'VALKEY_URL: a server without it is running on this database, and would miss what happens here. Stop it first.',
}

async function openServing(url: string, mode: Mode): Promise<LockSession> {
  const session = await LockSession.open(url)
  const lock = mode === 'shared' ? 'pg_advisory_lock_shared' : 'pg_advisory_lock'
  await session
    .count(`set local lock_timeout = '${HANDOVER}'; select ${lock}(${SERVING}, 0)`)
    .catch((error: unknown) => {
      throw error instanceof pg.DatabaseError && error.code === LOCK_NOT_AVAILABLE
        ? new SetupError(RIVALS[mode])
        : error
    })
  return session
}

/** Advisory locks on a connection of its own: PostgreSQL frees them when a server dies. */
export class PostgresLock implements ServerLock {
  private readonly keeper: Recurring
  private readonly conditions = new Map<Flag, () => boolean>()
  private raised = new Set<Flag>()

  private constructor(
    private session: LockSession,
    private readonly reopen: () => Promise<LockSession>,
    log: Logger,
  ) {
    const complain = (error: Error): void => log.warn({ reason: error.message }, 'cannot lock the database')
    this.keeper = recurring('locking the database', SECOND, () => this.keep().catch(complain), log)
  }

  static async take(url: string, mode: Mode, log: Logger): Promise<PostgresLock> {
    return new PostgresLock(await openServing(url, mode), () => openServing(url, mode), log)
  }

  isHeld(): boolean {
    return this.session.isOpen
  }

  async runAlone(name: string, job: () => Promise<void>): Promise<boolean> {
    const { session } = this
    const lock = `(${JOBS}, hashtext($1))`
    if (!session.isOpen || !(await session.count(`select 1 where pg_try_advisory_lock${lock}`, [name]))) return false
    try {
      await job()
      return true
    } finally {
      // A session that fails has let go of its locks anyway.
      await session.count(`select pg_advisory_unlock${lock}`, [name]).catch(() => {})
    }
  }

  /** Counts this server among those that serve, if `check` passes. Servers that start together take turns. */
  async join(check: () => Promise<void>): Promise<void> {
    const enter = async (): Promise<void> => {
      await check()
      await this.raiseWhile('joined', () => true)
    }
    while (!(await this.runAlone('joining', enter))) await delay(TURN_WAIT_MS)
  }

  /** Keeps a flag in step with its condition, to within a second. */
  raiseWhile(flag: Flag, condition: () => boolean): Promise<void> {
    this.conditions.set(flag, condition)
    return this.keeper.run()
  }

  countOthers(flag: Flag): Promise<number> {
    return this.session.count(`
      select 1 from pg_locks where locktype = 'advisory' and classid = ${FLAGS[flag]} and objsubid = 2 and granted
      and pid <> pg_backend_pid() and database = (select oid from pg_database where datname = current_database())`)
  }

  async release(): Promise<void> {
    await this.keeper.stop()
    await this.session.close()
  }

  private async keep(): Promise<void> {
    if (this.session.isOpen) await this.session.count('select 1')
    else {
      this.session = await this.reopen()
      this.raised = new Set()
    }
    for (const [flag, condition] of this.conditions) {
      const isWanted = condition()
      if (isWanted === this.raised.has(flag)) continue
      await this.session.count(`select pg_advisory_${isWanted ? 'lock' : 'unlock'}_shared(${FLAGS[flag]}, 0)`)
      if (isWanted) this.raised.add(flag)
      else this.raised.delete(flag)
    }
  }
}
