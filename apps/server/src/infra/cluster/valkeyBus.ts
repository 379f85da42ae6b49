import { randomUUID } from 'node:crypto'
import { SECOND } from '@cargo/domain'
import type { Logger } from 'pino'
import { type Gap, InProcessBus } from '../bus'
import type { ValkeyLink } from './valkeyLink'

interface Envelope<Event> {
  from: string
  /** Counts the sender's messages, sent or not, so that a lost one shows. */
  number: number
  events: (Event | Gap)[]
  isGoodbye?: boolean
}

interface Sender {
  number: number
  silentBeats: number
}

const BEAT_MS = SECOND
const BEATS_TO_GIVE_UP = 5
const GAP: Gap[] = [{ type: 'gap' }]

/**
 * Carries events to every server. Valkey stores none of them, so each way of losing one ends in a `gap`:
 * a broken connection, a message out of sequence, or a server that falls silent, perhaps just after a commit.
 */
export class ValkeyBus<Event> extends InProcessBus<Event> {
  private readonly id = randomUUID()
  private readonly channel: string
  private readonly senders = new Map<string, Sender>()
  private sent = 0
  private beatsSinceOwn = 0
  private timer?: NodeJS.Timeout

  constructor(
    private readonly link: ValkeyLink,
    log: Logger,
  ) {
    super(log)
    this.channel = `${link.prefix}events`
  }

  async start(): Promise<void> {
    await this.link.listen(this.channel, (message) => this.receive(JSON.parse(message) as Envelope<Event>))
    // Every server is told of the gap, since they may have missed this server's events too.
    this.link.onRestored(() => void this.publish(GAP))
    this.timer = setInterval(() => this.beat(), BEAT_MS)
    await this.send([])
  }

  override async publish(events: (Event | Gap)[]): Promise<void> {
    await Promise.all([this.send(events), this.deliver(events, true)])
  }

  override isHearing(): boolean {
    return this.link.isUp
  }

  /** Counts the servers that listen, including this one. */
  async countListeners(): Promise<number> {
    const [, count] = await this.link.commands.pubsub('NUMSUB', this.channel)
    return Number(count)
  }

  async stop(): Promise<void> {
    clearInterval(this.timer)
    await this.send([], true)
  }

  private async send(events: (Event | Gap)[], isGoodbye?: boolean): Promise<void> {
    const envelope: Envelope<Event> = { from: this.id, number: ++this.sent, events, isGoodbye }
    await this.link.commands.publish(this.channel, JSON.stringify(envelope)).catch(() => {})
  }

  private receive({ from, number, events, isGoodbye }: Envelope<Event>): void {
    if (from === this.id) {
      this.beatsSinceOwn = 0
      return
    }
    const last = this.senders.get(from)?.number ?? number - 1
    if (isGoodbye) this.senders.delete(from)
    else this.senders.set(from, { number, silentBeats: 0 })
    void this.deliver(number === last + 1 ? events : [...events, ...GAP], false)
  }

  private beat(): void {
    void this.send([])
    // A connection that was cut somewhere on the way reports no error, but stops echoing.
    if (++this.beatsSinceOwn > BEATS_TO_GIVE_UP) {
      this.beatsSinceOwn = 0
      this.link.reconnect()
    }
    if (!this.link.isUp) return
    for (const [id, sender] of this.senders) {
      if (++sender.silentBeats <= BEATS_TO_GIVE_UP) continue
      this.senders.delete(id)
      this.log.warn('another server fell silent')
      void this.deliver(GAP, false)
    }
  }
}
