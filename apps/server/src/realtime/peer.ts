import type { ServerFrame } from '@cargo/domain'
import type { WebSocket } from 'ws'
import type { Caller } from '../context'

/** A reader this far behind is dropped. It reconnects and catches up. */
const MOST_BUFFERED_BYTES = 1024 * 1024

/** One signed-in socket. */
export class Peer {
  /** When the last map frame is paid for. Kept here, so that subscribing again buys no more bytes. */
  mapQuietUntil = 0

  constructor(
    readonly socket: WebSocket,
    readonly caller: Caller,
  ) {}

  get isOpen(): boolean {
    return this.socket.readyState === this.socket.OPEN
  }

  /** The system's own buffer is full, so anything more would wait in ours. */
  get isBehind(): boolean {
    return this.socket.bufferedAmount > 0
  }

  send(frame: ServerFrame): void {
    this.write(JSON.stringify(frame))
  }

  /** Sends a copy. */
  sendBytes(bytes: Uint8Array): void {
    this.write(Buffer.from(bytes))
  }

  private write(data: string | Buffer): void {
    if (this.socket.bufferedAmount > MOST_BUFFERED_BYTES) this.socket.terminate()
    else if (this.isOpen) this.socket.send(data)
  }
}
