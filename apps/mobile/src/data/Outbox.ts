import { ApiError } from '@cargo/client'
import { errorMessage, hasText } from '../i18n'
import { reachable, whileSignedIn } from '../session'
import { createStore } from '../state/store'
import { drafts } from './drafts'

export interface Queued {
  /** The same on every attempt, after a restart too. */
  key: string
  /** Why the last attempt failed. The next one comes by itself. */
  setback?: string
  /** Why the server would not take it. It then stays until its author retries or discards it. */
  refusal?: string
  /** No retry could lift the refusal. */
  isFinal?: boolean
}

/** The entry itself is at fault. The message is for its author. */
export class Undeliverable extends Error {}

interface Delivery<Entry extends Queued> {
  /** Its key on the device. */
  name: string
  retryEveryMs: number
  /** Nothing overtakes an entry that has had a setback. */
  inOrder?: boolean
  /** Must be safe to repeat. */
  send(entry: Entry, outbox: Outbox<Entry>): Promise<unknown>
  /** With this, a sent entry stays until it is discarded. */
  isSent?(entry: Entry): boolean
  onGone?(key: string): void
}

function failureOf(error: unknown): Omit<Queued, 'key'> {
  if (error instanceof Undeliverable) return { refusal: error.message, isFinal: true }
  const mayPass =
    !(error instanceof ApiError) ||
    error.status >= 500 ||
    [401, 429].includes(error.status) ||
    error.code === 'app_outdated'
  return mayPass ? { setback: errorMessage(error) } : { refusal: errorMessage(error) }
}

const NO_FAILURE = { setback: undefined, refusal: undefined }

/** A failure is saved in words, so sending waits for the text as well as for signal. */
const NEEDS = [reachable, hasText]
const canSend = (): boolean => NEEDS.every((need) => need.get())

const counters: (() => number)[] = []

/** How many entries a sign-out would delete. */
export const countUnsent = (): number => counters.reduce((sum, count) => sum + count(), 0)

/** A queue on the device. It sends one entry at a time whenever there is signal, whichever screen is open. */
export class Outbox<Entry extends Queued> {
  readonly entries = createStore<Entry[]>([])
  /** The keys that wait for the next round, after a setback. */
  private readonly resting = new Set<string>()
  private isFlushing = false
  private isStorageFull = false

  constructor(private readonly delivery: Delivery<Entry>) {
    counters.push(() => this.saved().length)
    whileSignedIn(() => {
      this.entries.set(this.saved())
      this.startRound()
      const stops = NEEDS.map((need) => need.subscribe(() => this.startRound()))
      const timer = setInterval(() => this.startRound(), delivery.retryEveryMs)
      return () => {
        for (const stop of stops) stop()
        clearInterval(timer)
        this.entries.set([])
      }
    })
  }

  find(key: string): Entry | undefined {
    return this.saved().find((entry) => entry.key === key)
  }

  add(entry: Entry): void {
    this.change((entries) => [...entries, entry])
    this.startRound()
  }

  update(key: string, changes: Partial<Entry> | Partial<Queued>): void {
    this.change((entries) => entries.map((entry) => (entry.key === key ? { ...entry, ...changes } : entry)))
  }

  retry(key: string): void {
    if (this.find(key)?.isFinal) return
    this.update(key, NO_FAILURE)
    this.resting.delete(key)
    void this.flush()
  }

  discard(key: string): void {
    this.change((entries) => entries.filter((entry) => entry.key !== key))
    this.delivery.onGone?.(key)
  }

  /** Another tab shares the queue, so every change starts from the saved one, unless that could not be written. */
  private saved(): Entry[] {
    const stored = this.isStorageFull ? undefined : drafts.read<Entry[]>(this.delivery.name)
    return stored ?? this.entries.get()
  }

  private change(edit: (entries: Entry[]) => Entry[]): void {
    const entries = edit(this.saved())
    drafts.write(this.delivery.name, entries)
    this.isStorageFull = JSON.stringify(drafts.read(this.delivery.name) ?? []) !== JSON.stringify(entries)
    this.entries.set(entries)
  }

  private startRound(): void {
    this.resting.clear()
    void this.flush()
  }

  private next(): Entry | undefined {
    const { inOrder, isSent } = this.delivery
    const waiting = this.entries.get().filter((entry) => !entry.refusal && !isSent?.(entry))
    return (inOrder ? waiting.slice(0, 1) : waiting).find(({ key }) => !this.resting.has(key))
  }

  private async flush(): Promise<void> {
    if (this.isFlushing) return
    this.isFlushing = true
    for (let entry = this.next(); entry && canSend(); entry = this.next()) await this.deliver(entry)
    this.isFlushing = false
  }

  private async deliver(entry: Entry): Promise<void> {
    try {
      await this.delivery.send(entry, this)
      if (this.delivery.isSent) this.update(entry.key, NO_FAILURE)
      else this.discard(entry.key)
    } catch (error) {
      this.resting.add(entry.key)
      this.update(entry.key, { ...NO_FAILURE, ...failureOf(error) })
    }
  }
}
