import {
  type ChannelEvent,
  channels,
  decodeMarkerFrame,
  type KindFilter,
  type LocationEvent,
  type MarkerFrame,
  type OrderEvent,
  type PingBatch,
  type Point,
  type ServerFrame,
  type UserEvent,
} from '@cargo/domain'
import type { Api } from './api'
import { Connection, type SocketClass } from './connection'
import { type LocationReceipt, PingSender } from './pingSender'

export interface Listener<Event> {
  onEvent(event: Event): void
  /** Also called after each reconnect. Earlier events are not replayed, so fetch the current state here. */
  onSubscribed?(): void
  /** Access was refused or has lapsed. */
  onRefused?(): void
}

export type Unsubscribe = () => void

interface Subscription {
  listeners: Set<Listener<ChannelEvent>>
  center?: Point
}

/** Live channels over one socket. Subscriptions outlive reconnects. */
export class Realtime {
  private readonly connection: Connection
  private readonly pings: PingSender
  private readonly subscriptions = new Map<string, Subscription>()
  private readonly userListeners = new Set<(event: UserEvent) => void>()
  private readonly connectionListeners = new Set<(connected: boolean) => void>()
  private readonly markerListeners = new Set<(frame: MarkerFrame) => void>()

  /** Node 20 has no `WebSocket` of its own: pass the one from `ws`. */
  constructor(api: Api, socketClass: SocketClass) {
    this.connection = new Connection(api.transport, socketClass, {
      onFrame: (frame) => this.route(frame),
      onBinary: (buffer) => {
        const frame = decodeMarkerFrame(buffer)
        for (const listener of this.markerListeners) listener(frame)
      },
      onChange: (connected) => {
        if (!connected) this.pings.giveUpOnSocket()
        for (const [channel, { center }] of this.subscriptions) this.request(channel, center)
        for (const listener of this.connectionListeners) listener(connected)
      },
    })
    this.pings = new PingSender(api, this.connection)
  }

  get connected(): boolean {
    return this.connection.connected
  }

  /** The socket is on its way, and no attempt has failed yet. */
  get connecting(): boolean {
    return this.connection.connecting
  }

  /** Call it again when the network returns or the app wakes, to skip the back-off. */
  start(): void {
    this.connection.start()
  }

  stop(): void {
    this.connection.stop()
  }

  /** Reports positions over the socket, or over HTTP when that fails. Resolves once the server has them. */
  sendLocation(batch: PingBatch): Promise<LocationReceipt> {
    return this.pings.send(batch)
  }

  onConnectionChange(listener: (connected: boolean) => void): Unsubscribe {
    return listen(this.connectionListeners, listener)
  }

  onUserEvent(listener: (event: UserEvent) => void): Unsubscribe {
    return listen(this.userListeners, listener)
  }

  followOrder(orderId: string, listener: Listener<OrderEvent>): Unsubscribe {
    return this.subscribe(channels.order(orderId), listener)
  }

  followProvider(providerId: string, listener: Listener<LocationEvent>): Unsubscribe {
    return this.subscribe(channels.location(providerId), listener)
  }

  /** A socket watches one region at a time. Most callers want `watchNearby`. */
  followRegion(kind: KindFilter, center: Point, onFrame: (frame: MarkerFrame) => void): Unsubscribe {
    const stopFrames = listen(this.markerListeners, onFrame)
    const unsubscribe = this.subscribe(channels.region(kind, 'nearby'), { onEvent: () => {} }, center)
    return () => {
      stopFrames()
      unsubscribe()
    }
  }

  private subscribe(channel: string, listener: Listener<ChannelEvent>, center?: Point): Unsubscribe {
    const listeners = this.subscriptions.get(channel)?.listeners ?? new Set()
    this.subscriptions.set(channel, { listeners: listeners.add(listener), center })
    // Subscribing twice is harmless, and the answer tells this listener whether it has access.
    this.request(channel, center)
    return () => {
      if (!listeners.delete(listener) || listeners.size > 0) return
      this.subscriptions.delete(channel)
      this.connection.send({ type: 'unsubscribe', channel })
    }
  }

  private request(channel: string, center?: Point): void {
    this.connection.send({ type: 'subscribe', channel, lat: center?.lat, lng: center?.lng, currencies: center && true })
  }

  private route(frame: ServerFrame): void {
    if ('id' in frame) this.pings.settle(frame.id, frame.type === 'located')
    if (!('channel' in frame)) return
    if (frame.type === 'event' && (frame.name === 'notification' || frame.name === 'changed')) {
      for (const listener of this.userListeners) listener(frame)
    }
    for (const listener of this.subscriptions.get(frame.channel)?.listeners ?? []) {
      if (frame.type === 'event') listener.onEvent(frame)
      else if (frame.type === 'subscribed') listener.onSubscribed?.()
      else listener.onRefused?.()
    }
  }
}

function listen<Item>(listeners: Set<Item>, listener: Item): Unsubscribe {
  listeners.add(listener)
  return () => void listeners.delete(listener)
}
