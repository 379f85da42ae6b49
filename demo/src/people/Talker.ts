import { type Order, SECOND, type UserEvent } from '@cargo/domain'
import { Actor } from './Actor'
import { answerTo } from './phrases'

const TYPING = 1.5 * SECOND

/** One side of a job, who answers visitors in its chat. */
export abstract class Talker extends Actor {
  /** When to answer, by order. */
  private readonly unanswered = new Map<string, number>()

  protected override hear(event: UserEvent): void {
    super.hear(event)
    if (event.name !== 'notification') return
    const { type, orderId } = event.data.data
    if (type === 'message' && orderId) this.unanswered.set(orderId, this.world.clock.now() + TYPING)
  }

  protected async answerChats(now: number): Promise<void> {
    const { api } = this.person
    for (const [id, dueAt] of this.unanswered) {
      if (now < dueAt) continue
      this.unanswered.delete(id)
      const { items } = await api.listMessages({ params: { id }, query: { limit: 5 } })
      const question = items.findLast(({ senderId }) => this.world.isVisitor(senderId))
      if (!question) continue
      await api.markMessagesRead({ params: { id } })
      const order = await api.getOrder({ params: { id } })
      await this.tellVisitor(order, answerTo(question.text, order))
    }
  }

  /** Simulated people do not chat among themselves, or they would answer each other for ever. */
  protected async tellVisitor(order: Order, text: string | undefined): Promise<void> {
    const listener = order.viewer === 'client' ? order.providerId : order.clientId
    if (!text || !order.chatOpen || !listener || !this.world.isVisitor(listener)) return
    await this.person.api.sendMessage({ params: { id: order.id }, body: { text } })
  }
}
