import { newIdempotencyKey } from '@cargo/client'
import { type Message, TIMES } from '@cargo/domain'
import { revalidate } from '../../../data'
import { Outbox, type Queued } from '../../../data/Outbox'
import { api, whileSignedIn } from '../../../session'
import { createStore } from '../../../state/store'
import { messagesResource } from '../orders/resources'

export interface QueuedMessage extends Queued {
  orderId: string
  text: string
}

/** Keeps a sent message on screen until the chat's own list has it. */
export const delivered = createStore<Message[]>([])
whileSignedIn(() => () => delivered.set([]))

export const chatOutbox = new Outbox<QueuedMessage>({
  name: 'chat/outbox',
  retryEveryMs: TIMES.pollInterval,
  inOrder: true,
  async send({ key, orderId, text }) {
    const message = await api.sendMessage({ params: { id: orderId }, body: { text }, idempotencyKey: key })
    delivered.set([...delivered.get(), message])
    void revalidate(messagesResource(orderId))
  },
})

export const enqueue = (orderId: string, text: string): void =>
  chatOutbox.add({ key: newIdempotencyKey(), orderId, text })
