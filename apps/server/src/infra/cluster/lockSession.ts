import { SECOND } from '@cargo/domain'
import pLimit from 'p-limit'
import pg from 'pg'
import { KEEP_ALIVE } from '../database/engines'
import { SetupError } from '../settings'

const ANSWER_MS = 10 * SECOND

/** A PostgreSQL connection that holds advisory locks. It ends at its first failure, since its locks are then unknown. */
export class LockSession {
  isOpen = true
  private readonly inTurn = pLimit(1)

  private constructor(private readonly client: pg.Client) {
    client.on('error', () => void this.close())
  }

  static async open(connectionString: string): Promise<LockSession> {
    const client = new pg.Client({ connectionString, connectionTimeoutMillis: ANSWER_MS, query_timeout: ANSWER_MS })
    const session = new LockSession(client)
    await client.connect().catch((error: Error & { code?: string }) => {
      const reason = error.message || error.code
      throw new SetupError(`DATABASE_URL: cannot use the database at ${client.host}:${client.port} (${reason})`)
    })
    await session.count(KEEP_ALIVE)
    return session
  }

  /** Runs a statement, and gives the number of its rows. */
  async count(text: string, values?: string[]): Promise<number> {
    try {
      return (await this.inTurn(() => this.client.query(text, values))).rowCount ?? 0
    } catch (error) {
      await this.close()
      throw error
    }
  }

  async close(): Promise<void> {
    if (!this.isOpen) return
    this.isOpen = false
    await this.client.end()
  }
}
