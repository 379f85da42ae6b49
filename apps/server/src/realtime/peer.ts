import type { ServerFrame } from '@cargo/domain'
import type { WebSocket } from 'ws'
import type { Caller } from '../context'

/** A reader this far behind is dropped. It reconnects and catches up. */
const MOST_BUFFERED_BYTES = 1024 * 1024

/** One signed-in socket. */
export class Peer {
  constructor(
    readonly socket: WebSocket,
    readonly caller: Caller,
  ) {}

  send(frame: ServerFrame): void {
    this.write(JSON.stringify(frame))
  }

  write(data: string | Uint8Array): void {
    if (this.socket.bufferedAmount > MOST_BUFFERED_BYTES) this.socket.terminate()
    else if (this.socket.readyState === this.socket.OPEN) this.socket.send(data)
  }
}
