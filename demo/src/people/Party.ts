import { hasCode } from '@cargo/client'
import { type Amendment, isActive, isSheetOpen, type Order } from '@cargo/domain'
import { Talker } from './Talker'

/** The most that a simulated person lets a price move against them. */
const TOLERANCE = 0.2

function isAcceptable({ price, previousPrice, proposedBy }: Amendment): boolean {
  const rise = (price ?? previousPrice) / previousPrice - 1
  return (proposedBy === 'provider' ? rise : -rise) <= TOLERANCE
}

/** One side of its orders, who answers proposed changes, and follows each order until nothing more can come of it. */
export abstract class Party extends Talker {
  private readonly followed = new Set<string>()

  /** Does what is left to do on a completed order. It may be called again. */
  protected abstract settle(order: Order): Promise<void>

  follow(orderId: string): void {
    this.followed.add(orderId)
  }

  /** Returns the active orders, newest first. */
  protected async readOrders(role: 'client' | 'provider'): Promise<Order[]> {
    const { api } = this.person
    const { items: active } = await api.listOrders({ query: { role, state: 'active' } })
    for (const order of active) {
      this.follow(order.id)
      if (order.amendmentFrom && order.amendmentFrom !== role) await this.answerAmendment(order)
    }
    for (const id of this.followed) {
      if (active.some((order) => order.id === id)) continue
      const order = await api.getOrder({ params: { id } })
      if (order.status === 'completed') await this.settle(order)
      if (!isActive(order.status) && !this.awaitsSheet(order)) this.followed.delete(id)
    }
    return active
  }

  /** A visitor may still write in the shift sheet after the job. */
  protected awaitsSheet({ shiftCount, status, endedAt, clientId, providerId }: Order): boolean {
    const hasVisitor = [clientId, providerId].some((id) => id !== null && this.world.isVisitor(id))
    const ending = { status, endedAt: endedAt === null ? null : Date.parse(endedAt) }
    return shiftCount !== null && hasVisitor && isSheetOpen(ending, this.world.clock.now())
  }

  private async answerAmendment({ id }: Order): Promise<void> {
    const { api } = this.person
    const proposal = (await api.listAmendments({ params: { id } })).items.find(({ status }) => status === 'pending')
    if (!proposal) return
    const params = { id: proposal.id }
    try {
      if (isAcceptable(proposal)) return void (await api.acceptAmendment({ params }))
    } catch (error) {
      // The new time has passed, or clashes with other work.
      if (!hasCode(error, 'invalid_input') && !hasCode(error, 'provider_busy')) throw error
    }
    await api.refuseAmendment({ params })
  }
}
