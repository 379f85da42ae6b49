import { CLOSE_UNAUTHORIZED, type ClientFrame, SECOND, type ServerFrame } from '@cargo/domain'
import { backoff } from './backoff'
import type { Transport } from './transport'

/** What this client needs of a WebSocket: browsers, React Native and `ws` all supply it. */
interface Socket {
  binaryType: string
  readyState: number
  onopen: (() => void) | null
  onmessage: ((event: { data: string | ArrayBuffer }) => void) | null
  onclose: ((event: { code: number }) => void) | null
  onerror: (() => void) | null
  send(data: string): void
  close(): void
}
export type SocketClass = new (url: string) => unknown

interface ConnectionEvents {
  onFrame(frame: ServerFrame): void
  onBinary(buffer: ArrayBuffer): void
  onChange(connected: boolean): void
}

const OPEN = 1

/** A heartbeat is sent after this much silence. If it gets no answer in the same time, the socket is dead. */
const QUIET_MS = 14 * SECOND

/** An authenticated socket that detects a dead connection and reconnects. */
export class Connection {
  connected = false
  private wanted = false
  private socket: Socket | null = null
  private timer: ReturnType<typeof setTimeout> | undefined
  private failures = 0

  constructor(
    private readonly transport: Transport,
    private readonly socketClass: SocketClass,
    private readonly events: ConnectionEvents,
  ) {}

  /** The socket is on its way, and no attempt has failed yet. */
  get connecting(): boolean {
    return this.wanted && !this.connected && this.failures === 0
  }

  /** Connects at once, without waiting out a back-off; checks a socket that is already open. */
  start(): void {
    this.wanted = true
    if (this.connected) this.probe()
    else if (!this.socket) void this.open()
  }

  stop(): void {
    this.wanted = false
    this.discard()
  }

  send(frame: ClientFrame): void {
    if (this.connected && this.socket?.readyState === OPEN) this.socket.send(JSON.stringify(frame))
  }

  private async open(): Promise<void> {
    const tokens = await this.transport.tokens.read().catch(() => null)
    if (!this.wanted || this.socket) return
    if (!tokens) return this.reconnect()
    const socket = new this.socketClass(`${this.transport.baseUrl.replace(/^http/, 'ws')}/ws`) as Socket
    this.socket = socket
    socket.binaryType = 'arraybuffer'
    socket.onopen = () => socket.send(JSON.stringify({ type: 'auth', token: tokens.sessionToken }))
    socket.onmessage = ({ data }) => this.receive(data)
    // A close always follows an error.
    socket.onerror = () => {}
    socket.onclose = ({ code }) => {
      this.reconnect()
      // A refresh either gets a new token for the next attempt or signs the user out.
      if (code === CLOSE_UNAUTHORIZED) this.transport.refresh(tokens).catch(() => {})
    }
    this.after(QUIET_MS, () => this.reconnect())
  }

  private receive(data: string | ArrayBuffer): void {
    this.after(QUIET_MS, () => this.probe())
    if (typeof data !== 'string') {
      this.events.onBinary(data)
      return
    }
    const frame = JSON.parse(data) as ServerFrame
    if (frame.type === 'ready') {
      this.failures = 0
      this.setConnected(true)
    } else {
      this.events.onFrame(frame)
    }
  }

  private probe(): void {
    this.send({ type: 'heartbeat' })
    this.after(QUIET_MS, () => this.reconnect())
  }

  private reconnect(): void {
    this.discard()
    if (this.wanted) this.after(backoff(this.failures++, SECOND, 20 * SECOND), () => void this.open())
  }

  private discard(): void {
    clearTimeout(this.timer)
    const { socket } = this
    this.socket = null
    if (socket) {
      socket.onopen = socket.onmessage = socket.onclose = null
      socket.close()
    }
    this.setConnected(false)
  }

  private setConnected(connected: boolean): void {
    if (this.connected === connected) return
    this.connected = connected
    this.events.onChange(connected)
  }

  private after(delayMs: number, action: () => void): void {
    clearTimeout(this.timer)
    this.timer = setTimeout(action, delayMs)
  }
}
