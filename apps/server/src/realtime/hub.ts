import { CLOSE_UNAUTHORIZED, type ClientFrame, channels, parseChannel, type UserEvent } from '@cargo/domain'
import type { Context } from '../context'
import type { BusEvent } from '../infra/bus'
import { MultiMap } from './multiMap'
import type { Peer } from './peer'
import { PrivateChannels } from './privateChannels'
import { RegionWatchers } from './regionWatchers'

const MOST_SOCKETS_PER_USER = 50

/** Carries committed events to the sockets that may hear them. */
export class Hub {
  readonly regions: RegionWatchers
  private readonly privateChannels: PrivateChannels
  private readonly peersByUser = new MultiMap<string, Peer>()

  constructor(context: Context) {
    this.regions = new RegionWatchers(context.presence.markers)
    this.privateChannels = new PrivateChannels(context)
    context.bus.subscribe((event) => this.dispatch(event))
    context.presence.onMove((providerId, fix) => this.privateChannels.providerMoved(providerId, fix))
  }

  join(peer: Peer): void {
    const peers = this.peersByUser.get(peer.caller.id)
    const [oldest] = peers
    if (oldest && peers.size >= MOST_SOCKETS_PER_USER) {
      oldest.socket.terminate()
      this.leave(oldest)
    }
    this.peersByUser.add(peer.caller.id, peer)
    peer.send({ type: 'ready' })
  }

  leave(peer: Peer): void {
    this.peersByUser.delete(peer.caller.id, peer)
    this.privateChannels.unsubscribe(peer)
    this.regions.unwatch(peer)
  }

  async handle(peer: Peer, frame: ClientFrame): Promise<void> {
    if (frame.type === 'heartbeat') peer.send({ type: 'heartbeat' })
    if (frame.type === 'subscribe') await this.subscribe(peer, frame)
    if (frame.type === 'unsubscribe') {
      this.privateChannels.unsubscribe(peer, frame.channel)
      this.regions.unwatch(peer, frame.channel)
    }
  }

  private async subscribe(peer: Peer, { channel, lat, lng }: ClientFrame & { type: 'subscribe' }): Promise<void> {
    const target = parseChannel(channel)
    if (target?.type === 'order' || target?.type === 'location') {
      await this.privateChannels.subscribe(peer, channel, { type: target.type, id: target.id })
    } else if (target?.type === 'region' && lat !== undefined && lng !== undefined) {
      peer.send({ type: 'subscribed', channel })
      this.regions.watch(peer, channel, target.kind, { lat, lng })
    } else {
      peer.send({ type: channel === channels.user(peer.caller.id) ? 'subscribed' : 'refused', channel })
    }
  }

  private tell(userId: string, event: UserEvent): void {
    for (const peer of this.peersByUser.get(userId))
      peer.send({ type: 'event', channel: channels.user(userId), ...event })
  }

  private tellChanged(orderId: string, userIds: (string | null)[]): void {
    for (const userId of userIds) if (userId) this.tell(userId, { name: 'changed', data: { orderId } })
  }

  private dispatch(event: BusEvent): void {
    switch (event.type) {
      case 'user':
        this.tell(event.userId, event.event)
        break
      case 'order':
        this.privateChannels.orderChanged(event.order)
        this.tellChanged(event.order.id, [event.order.clientId, event.order.providerId])
        break
      case 'offer':
        this.privateChannels.offerChanged(event.offer, event.clientId)
        this.tellChanged(event.offer.orderId, [event.clientId, event.offer.providerId])
        break
      case 'message':
        this.privateChannels.messageSent(event.message)
        break
      case 'accessChanged':
        for (const peer of this.peersByUser.get(event.userId)) this.privateChannels.checkAgain(peer)
        break
      case 'sessionEnded':
        for (const peer of this.peersByUser.get(event.userId)) {
          if (peer.caller.sessionId !== event.sessionId) continue
          peer.socket.close(CLOSE_UNAUTHORIZED)
          this.leave(peer)
        }
    }
  }
}
