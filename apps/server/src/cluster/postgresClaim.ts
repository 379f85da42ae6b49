import { SECOND } from '@cargo/domain'
import pg from 'pg'
import type { Logger } from 'pino'
import { type Recurring, recurring } from '../infra/recurring'
import { SetupError } from '../infra/settings'
import type { Claim } from './claim'

/** A `sole` server keeps live state to itself, so it shares the database with nobody. */
type Mode = 'sole' | 'shared'

/** Advisory locks are named by two numbers. The first keeps ours apart from the migrator's and the use cases'. */
const SERVING = 1
const JOBS = 2
const JOINED = 3
const JOIN = `select pg_advisory_lock_shared(${JOINED}, 0)`
const ANSWER_MS = 10 * SECOND
/** Time for PostgreSQL to notice that the last holder has gone. */
const HANDOVER = '3s'
const LOCK_NOT_AVAILABLE = '55P03'

const RIVALS: Record<Mode, string> = {
  sole: 'DATABASE_URL: a server is already running on this database. Several servers each need VALKEY_URL and S3_URL.',
  shared:
    'VALKEY_URL: a server without it is running on this database, and would miss what happens here. Stop it first.',
}

/** Advisory locks on a connection of its own: PostgreSQL frees them when a server dies. */
export class PostgresClaim implements Claim {
  private client?: pg.Client
  private hasJoined = false
  private keeper?: Recurring

  private constructor(
    private readonly url: string,
    private readonly mode: Mode,
  ) {}

  static async take(url: string, mode: Mode, log: Logger): Promise<PostgresClaim> {
    const claim = new PostgresClaim(url, mode)
    await claim.connect()
    claim.keeper = recurring('claiming the database', SECOND, () => claim.keep(log), log)
    return claim
  }

  isHeld(): boolean {
    return this.client !== undefined
  }

  async alone(name: string, job: () => Promise<void>): Promise<boolean> {
    const { client } = this
    const taken = await client?.query(`select 1 where pg_try_advisory_lock(${JOBS}, hashtext($1))`, [name])
    if (!client || !taken?.rowCount) return false
    await this.holding(client, name, job)
    return true
  }

  /** Counts this server among those that serve, if `check` passes. Servers that start together take turns. */
  async join(check: () => Promise<void>): Promise<void> {
    const client = this.held()
    await client.query(`select pg_advisory_lock(${JOBS}, hashtext('joining'))`)
    await this.holding(client, 'joining', async () => {
      await check()
      await client.query(JOIN)
      this.hasJoined = true
    })
  }

  async countJoined(): Promise<number> {
    const { rowCount } = await this.held().query(`
      select 1 from pg_locks where locktype = 'advisory' and classid = ${JOINED} and objsubid = 2 and granted
      and database = (select oid from pg_database where datname = current_database())`)
    return rowCount ?? 0
  }

  async release(): Promise<void> {
    await this.keeper?.stop()
    await this.client?.end()
  }

  private held(): pg.Client {
    if (!this.client) throw new SetupError('DATABASE_URL: the connection was lost during the start')
    return this.client
  }

  private async holding(client: pg.Client, name: string, job: () => Promise<void>): Promise<void> {
    try {
      await job()
    } finally {
      await client.query(`select pg_advisory_unlock(${JOBS}, hashtext($1))`, [name]).catch(() => client.end())
    }
  }

  private async connect(): Promise<void> {
    const client = new pg.Client({ connectionString: this.url, connectionTimeoutMillis: ANSWER_MS })
    const lose = (): void => {
      if (this.client === client) this.client = undefined
    }
    client.on('error', lose).on('end', lose)
    await client.connect().catch((error: Error & { code?: string }) => {
      const reason = error.message || error.code
      throw new SetupError(`DATABASE_URL: cannot use the database at ${client.host}:${client.port} (${reason})`)
    })
    try {
      // The keep-alives free the locks of a machine that lost its power within half a minute.
      await client.query(`
        set tcp_keepalives_idle = 10; set tcp_keepalives_interval = 5; set tcp_keepalives_count = 3;
        set local lock_timeout = '${HANDOVER}';
        select pg_advisory_lock${this.mode === 'shared' ? '_shared' : ''}(${SERVING}, 0)`)
      if (this.hasJoined) await client.query(JOIN)
      this.client = client
    } catch (error) {
      await client.end()
      throw error instanceof pg.DatabaseError && error.code === LOCK_NOT_AVAILABLE
        ? new SetupError(RIVALS[this.mode])
        : error
    }
  }

  private async keep(log: Logger): Promise<void> {
    const { client } = this
    const probe = { text: 'select 1', query_timeout: ANSWER_MS }
    if (client) await client.query(probe).catch(() => client.end())
    else await this.connect().catch((error: Error) => log.warn({ reason: error.message }, 'cannot claim the database'))
  }
}
