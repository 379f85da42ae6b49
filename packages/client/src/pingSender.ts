import { type contract, type PingBatch, type ReplyOf, SECOND, toIso } from '@cargo/domain'
import type { Api } from './api'
import type { Connection } from './connection'

/** This many pings always fit in one socket frame. */
const MOST_PINGS_PER_FRAME = 20
const RECEIPT_WAIT_MS = 5 * SECOND

export type LocationReceipt = ReplyOf<typeof contract.sendLocation>

/** A ping counts as sent once the server acknowledges it. The server drops repeats, so resending is safe. */
export class PingSender {
  private readonly awaited = new Map<number, (isTaken: boolean) => void>()
  private lastId = 0

  constructor(
    private readonly api: Api,
    private readonly connection: Connection,
  ) {}

  async send(batch: PingBatch): Promise<LocationReceipt> {
    let { sentAt } = batch
    if (this.connection.connected && batch.pings.length <= MOST_PINGS_PER_FRAME) {
      const startedAt = Date.now()
      if (await this.overSocket(batch)) return { ok: true, onDuty: true }
      // The server dates pings by how long before `sentAt` they were taken.
      sentAt = toIso(Date.parse(sentAt) + Math.max(0, Date.now() - startedAt))
    }
    return this.api.sendLocation({ body: { ...batch, sentAt } })
  }

  settle(id: number, isTaken: boolean): void {
    this.awaited.get(id)?.(isTaken)
  }

  giveUpOnSocket(): void {
    for (const finish of this.awaited.values()) finish(false)
  }

  private overSocket(batch: PingBatch): Promise<boolean> {
    const id = ++this.lastId
    return new Promise((resolve) => {
      const timer = setTimeout(() => this.settle(id, false), RECEIPT_WAIT_MS)
      this.awaited.set(id, (isTaken) => {
        clearTimeout(timer)
        this.awaited.delete(id)
        resolve(isTaken)
      })
      this.connection.send({ type: 'location', id, ...batch })
    })
  }
}
