import { type ChannelEvent, channels, type Fix, type Offer, sharesPosition, showsFix } from '@cargo/domain'
import { MultiMap } from '../../infra/multiMap'
import { standingOf } from '../../records/orders/access'
import { type MessageRow, messageView } from '../../records/orders/messages'
import type { OrderRecord } from '../../records/orders/orderRecord'
import { withPlaces } from '../../records/orders/orders'
import { orderView } from '../../records/orders/orderView'
import type { Context } from '../../services/context'
import { pingOf } from '../../services/presence/presence'
import { type Grant, grantFor, type PrivateChannel } from './grants'
import type { Peer } from './peer'

interface Subscription extends PrivateChannel {
  peer: Peer
  channel: string
  /** Null while access is being checked: nothing is delivered then. */
  grant: Grant | null
  /** Numbers the access checks, so that the result of an older one is ignored. */
  checks: number
  /** The latest version of the order that was delivered. Events from two servers can arrive out of order. */
  version?: number
  unfollow?: () => void
}

const MOST_PER_SOCKET = 100

const deliver = ({ peer, channel }: Subscription, event: ChannelEvent): void =>
  peer.send({ type: 'event', channel, ...event })

/** The `order` and `provider.loc` channels. Access is checked on subscribing, and again whenever it could have lapsed. */
export class PrivateChannels {
  private readonly byChannel = new MultiMap<string, Subscription>()
  private readonly byPeer = new MultiMap<Peer, Subscription>()

  constructor(private readonly context: Context) {}

  async subscribe(peer: Peer, channel: string, target: PrivateChannel): Promise<void> {
    const known = [...this.byPeer.get(peer)].find((subscription) => subscription.channel === channel)
    if (known?.grant) return this.confirm(known)
    if (!known && this.byPeer.get(peer).size >= MOST_PER_SOCKET) return peer.send({ type: 'refused', channel })
    const subscription: Subscription = known ?? { ...target, peer, channel, grant: null, checks: 0 }
    if (target.type === 'location') {
      subscription.unfollow ??= this.context.presence.follow(target.id, (fix) => this.deliverFix(subscription, fix))
    }
    this.byChannel.add(channel, subscription)
    this.byPeer.add(peer, subscription)
    await this.check(subscription)
  }

  /** Without `channel`, it unsubscribes from all. */
  unsubscribe(peer: Peer, channel?: string): void {
    for (const subscription of this.byPeer.get(peer)) {
      if (channel !== undefined && subscription.channel !== channel) continue
      subscription.checks++
      subscription.grant = null
      subscription.unfollow?.()
      this.byChannel.delete(subscription.channel, subscription)
      this.byPeer.delete(peer, subscription)
    }
  }

  checkAgain(peer: Peer): void {
    for (const subscription of this.byPeer.get(peer)) void this.check(subscription)
  }

  orderChanged(order: OrderRecord): void {
    for (const subscription of this.byChannel.get(channels.order(order.id))) {
      const { grant, version = 0 } = subscription
      if (order.version < version) continue
      subscription.version = order.version
      if (grant?.type !== 'order') {
        void this.check(subscription)
        continue
      }
      const standing = standingOf(order, grant.viewer)
      if (!standing) {
        this.refuse(subscription)
        continue
      }
      grant.standing = standing
      deliver(subscription, { name: 'status', data: orderView(order, standing, this.context.clock.now()) })
    }
    if (!order.providerId) return
    for (const subscription of this.byChannel.get(channels.location(order.providerId))) {
      const { grant } = subscription
      const job = grant?.type === 'location' ? grant.job : null
      const isOutdated =
        job?.id === order.id &&
        (job.sharedUntil !== order.sharedUntil ||
          job.roamsUntil !== order.roamsUntil ||
          !sharesPosition(order, this.context.clock.now()))
      if (!grant || isOutdated) void this.check(subscription)
    }
  }

  offerChanged(offer: Offer, clientId: string): void {
    for (const subscription of this.byChannel.get(channels.order(offer.orderId))) {
      const { id } = subscription.peer.caller
      if (subscription.grant && (id === clientId || id === offer.providerId))
        deliver(subscription, { name: 'offer', data: offer })
    }
  }

  messageSent(message: MessageRow): void {
    for (const subscription of this.byChannel.get(channels.order(message.orderId))) {
      const { grant, peer } = subscription
      const isParty = grant?.type === 'order' && (grant.standing === 'client' || grant.standing === 'provider')
      if (isParty) deliver(subscription, { name: 'message', data: messageView(message, peer.caller.id) })
    }
  }

  private async check(subscription: Subscription): Promise<void> {
    const attempt = ++subscription.checks
    subscription.grant = null
    try {
      const grant = await grantFor(this.context, subscription.peer.caller, subscription)
      if (attempt !== subscription.checks) return
      subscription.grant = grant
      if (grant) await this.confirm(subscription)
      else this.refuse(subscription)
    } catch (error) {
      // A failed check is not a refusal. Dropping the socket makes the app reconnect and ask again.
      this.context.log.error({ err: error }, 'could not check a subscription')
      subscription.peer.socket.terminate()
    }
  }

  private async confirm(subscription: Subscription): Promise<void> {
    subscription.peer.send({ type: 'subscribed', channel: subscription.channel })
    if (subscription.type === 'location')
      this.deliverFix(subscription, await this.context.presence.fixOf(subscription.id))
  }

  /** A hire's window can run out with no event, so each position is checked. */
  private deliverFix(subscription: Subscription, fix: Fix | null): void {
    const { grant } = subscription
    if (!fix || grant?.type !== 'location') return
    if (!grant.job || showsFix(withPlaces(grant.job), fix, this.context.clock.now()))
      deliver(subscription, { name: 'location', data: pingOf(fix) })
  }

  private refuse({ peer, channel }: Subscription): void {
    this.unsubscribe(peer, channel)
    peer.send({ type: 'refused', channel })
  }
}
