import { setTimeout as sleep } from 'node:timers/promises'
import { ApiError, NetworkError, newIdempotencyKey } from '@cargo/client'
import type { OrderStatus } from '@cargo/domain'

/** What someone asked for. A description, a price, a text or a digest is never used twice, so it finds its row. */
export type Write =
  | { kind: 'signIn'; phone: string }
  | { kind: 'signOut'; sessionToken: string }
  | { kind: 'online'; online: boolean }
  | { kind: 'upload'; content: string }
  | { kind: 'order'; description: string }
  | { kind: 'offer'; price: number }
  | { kind: 'message'; text: string }
  | { kind: 'accept'; orderId: string; offerId: string }
  | { kind: 'status'; orderId: string; status: OrderStatus }
  | { kind: 'cancel'; orderId: string }
  | { kind: 'review' | 'clientRating'; orderId: string; stars: number }

export type Entry = Write & {
  userId: string
  outcome: 'acknowledged' | 'refused'
  /** The id or address in the reply, or the code of the refusal. */
  answer: string
}

const RETRY_MS = 500

/** Whether a write may or may not have happened, or a read is worth repeating. */
export const isInconclusive = (error: unknown): boolean =>
  error instanceof NetworkError || (error instanceof ApiError && (error.status >= 500 || error.status === 429))

/** Tries until the server gives a reply or a refusal, as a person who taps again would. */
export async function insist<Reply>(call: () => Promise<Reply>): Promise<Reply | ApiError> {
  for (; ; await sleep(RETRY_MS)) {
    try {
      return await call()
    } catch (error) {
      if (isInconclusive(error)) continue
      if (error instanceof ApiError) return error
      throw error
    }
  }
}

/** Every write, in the order of its answer. */
export class History {
  readonly entries: Entry[] = []
  acknowledged = 0
  private serial = 0

  unique(): number {
    return ++this.serial
  }

  record(entry: Entry): void {
    this.entries.push(entry)
    if (entry.outcome === 'acknowledged') this.acknowledged++
  }

  /** Every attempt carries the same key. Returns null for a refusal. */
  async perform<Reply extends object>(
    userId: string,
    write: Write,
    call: (idempotencyKey: string) => Promise<Reply>,
  ): Promise<Reply | null> {
    const key = newIdempotencyKey()
    const reply = await insist(() => call(key))
    if (reply instanceof ApiError) {
      this.record({ ...write, userId, outcome: 'refused', answer: reply.code })
      return null
    }
    const { id, url } = reply as { id?: string; url?: string }
    this.record({ ...write, userId, outcome: 'acknowledged', answer: id ?? url ?? '' })
    return reply
  }
}

export const acknowledged = <Kind extends Write['kind']>(entries: Entry[], kind: Kind): (Entry & { kind: Kind })[] =>
  entries.filter((entry): entry is Entry & { kind: Kind } => entry.kind === kind && entry.outcome === 'acknowledged')
