import { ApiError, newIdempotencyKey } from '@cargo/client'
import { type Message, TIMES } from '@cargo/domain'
import { drafts, isOnline, revalidate } from '../../../data'
import { errorMessage } from '../../../i18n'
import { api, reachable, whileSignedIn } from '../../../session'
import { createStore } from '../../../state/store'
import { messagesResource } from '../orders/resources'

export interface QueuedMessage {
  /** The same on every attempt, after a restart too, so the server takes the message once. */
  key: string
  orderId: string
  text: string
  /** Why the server would not take it. It then stays until the author resends or deletes it. */
  refusal?: string
}

const OUTBOX = 'chat/outbox'

export const queued = createStore<QueuedMessage[]>([])
/** Keeps a sent message on screen until the chat's own list has it. */
export const delivered = createStore<Message[]>([])

/** Another tab shares the queue, so every change starts from the saved one. */
const savedQueue = (): QueuedMessage[] => drafts.read<QueuedMessage[]>(OUTBOX) ?? queued.get()

function change(edit: (queue: QueuedMessage[]) => QueuedMessage[]): void {
  const queue = edit(savedQueue())
  drafts.write(OUTBOX, queue)
  queued.set(queue)
}

const setRefusal = (key: string, refusal: string | undefined): void =>
  change((queue) => queue.map((message) => (message.key === key ? { ...message, refusal } : message)))

export const discard = (key: string): void => change((queue) => queue.filter((message) => message.key !== key))

const isRefusal = (error: unknown): boolean =>
  error instanceof ApiError && error.status < 500 && error.status !== 429 && error.status !== 401

/** False means "try later". */
async function deliver({ key, orderId, text }: QueuedMessage): Promise<boolean> {
  try {
    const message = await api.sendMessage({ params: { id: orderId }, body: { text }, idempotencyKey: key })
    delivered.set([...delivered.get(), message])
    discard(key)
    void revalidate(messagesResource(orderId))
    return true
  } catch (error) {
    if (isRefusal(error)) setRefusal(key, errorMessage(error))
    return isRefusal(error)
  }
}

let flushing = false

/** One at a time, so that messages arrive in the order in which they were written. */
async function flush(): Promise<void> {
  if (flushing) return
  flushing = true
  while (isOnline()) {
    const next = queued.get().find(({ refusal }) => !refusal)
    if (!next || !(await deliver(next))) break
  }
  flushing = false
}

export function enqueue(orderId: string, text: string): void {
  change((queue) => [...queue, { key: newIdempotencyKey(), orderId, text }])
  void flush()
}

export function sendAgain(key: string): void {
  setRefusal(key, undefined)
  void flush()
}

// The queue empties whenever there is signal, whichever screen is open.
whileSignedIn(() => {
  queued.set(savedQueue())
  void flush()
  const unsubscribe = reachable.subscribe(flush)
  const timer = setInterval(flush, TIMES.pollInterval)
  return () => {
    unsubscribe()
    clearInterval(timer)
    queued.set([])
    delivered.set([])
  }
})
