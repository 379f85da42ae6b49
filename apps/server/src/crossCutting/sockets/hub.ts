import { CLOSE_UNAUTHORIZED, type ClientFrame, channels, type PingBatch, parseChannel } from '@cargo/domain'
import type { Gap } from '../../infra/bus'
import { isOutage } from '../../infra/outage'
import type { RateLimiter } from '../../infra/rateLimit'
import type { MarketEvent } from '../../records/events'
import type { Context } from '../../services/context'
import type { Peer } from './peer'
import { PrivateChannels } from './privateChannels'
import { RegionWatchers } from './regionWatchers'
import { UserChannels } from './userChannels'

const MOST_SOCKETS_PER_USER = 50
const SUBSCRIPTIONS_PER_MINUTE = 1200
const CLOSE_TRY_AGAIN = 1013

/** Carries committed events to the sockets that may hear them. */
export class Hub {
  readonly regions: RegionWatchers
  private readonly privateChannels: PrivateChannels
  private readonly users = new UserChannels()
  /** Over all of a person's sockets: each subscription costs a query, or makes this server mirror an area. */
  private readonly subscribing: RateLimiter

  constructor(private readonly context: Context) {
    this.regions = new RegionWatchers(context)
    this.privateChannels = new PrivateChannels(context)
    this.subscribing = context.rateLimiter({ name: 'subscriptions', uses: SUBSCRIPTIONS_PER_MINUTE, perSeconds: 60 })
    context.bus.subscribe((event) => this.dispatch(event))
  }

  join(peer: Peer): void {
    const peers = this.users.peers.get(peer.caller.id)
    const [oldest] = peers
    if (oldest && peers.size >= MOST_SOCKETS_PER_USER) {
      oldest.socket.terminate()
      this.leave(oldest)
    }
    this.users.peers.add(peer.caller.id, peer)
    peer.send({ type: 'ready' })
  }

  leave(peer: Peer): void {
    this.users.peers.delete(peer.caller.id, peer)
    this.privateChannels.unsubscribe(peer)
    this.regions.unwatch(peer)
  }

  async handle(peer: Peer, frame: ClientFrame): Promise<void> {
    if (frame.type === 'location') peer.send({ type: await this.locate(peer, frame), id: frame.id })
    if (frame.type === 'heartbeat') peer.send({ type: 'heartbeat' })
    if (frame.type === 'subscribe') await this.subscribe(peer, frame)
    if (frame.type === 'unsubscribe') {
      this.privateChannels.unsubscribe(peer, frame.channel)
      this.regions.unwatch(peer, frame.channel)
    }
  }

  private async locate(peer: Peer, batch: PingBatch): Promise<'located' | 'ignored'> {
    try {
      return (await this.context.presence.report(peer.caller.id, batch)) ? 'located' : 'ignored'
    } catch (error) {
      if (isOutage(error)) return 'ignored'
      throw error
    }
  }

  private async subscribe(
    peer: Peer,
    { channel, lat, lng, currencies }: ClientFrame & { type: 'subscribe' },
  ): Promise<void> {
    if ((await this.subscribing(peer.caller.id)) > 0) return peer.socket.close(CLOSE_TRY_AGAIN)
    if (!peer.isOpen) return
    const target = parseChannel(channel)
    if (target?.type === 'order' || target?.type === 'location') {
      await this.privateChannels.subscribe(peer, channel, { type: target.type, id: target.id })
    } else if (target?.type === 'region' && lat !== undefined && lng !== undefined) {
      await this.context.presence.cover({ lat, lng })
      if (!peer.isOpen) return
      peer.send({ type: 'subscribed', channel })
      this.regions.watch(peer, channel, target.kind, { lat, lng }, currencies)
    } else {
      peer.send({ type: channel === channels.user(peer.caller.id) ? 'subscribed' : 'refused', channel })
    }
  }

  private dispatch(event: MarketEvent | Gap): void {
    switch (event.type) {
      case 'notified':
        void this.users.tell(event.recipients, ({ notification }) => ({ name: 'notification', data: notification }))
        break
      case 'changed':
        this.users.tellChanged(event.userIds, event.orderId, event.onlyFeed)
        break
      case 'order':
        this.privateChannels.orderChanged(event.order)
        this.users.tellChanged([event.order.clientId, event.order.providerId], event.order.id)
        break
      case 'offer':
        this.privateChannels.offerChanged(event.offer, event.clientId)
        this.users.tellChanged([event.clientId, event.offer.providerId], event.offer.orderId)
        break
      case 'message':
        this.privateChannels.messageSent(event.message)
        break
      case 'accessChanged':
        for (const peer of this.users.peers.get(event.userId)) this.privateChannels.checkAgain(peer)
        break
      case 'gap':
        // An app that reconnects signs in again, subscribes again and reads what it shows.
        for (const peer of this.users.peers.values()) {
          peer.socket.close(CLOSE_TRY_AGAIN)
          this.leave(peer)
        }
        break
      case 'sessionEnded':
        for (const peer of this.users.peers.get(event.userId)) {
          if (peer.caller.sessionId !== event.sessionId) continue
          peer.socket.close(CLOSE_UNAUTHORIZED)
          this.leave(peer)
        }
    }
  }
}
