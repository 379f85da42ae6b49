import type { Writable } from 'node:stream'
import type { ServerFrame } from '@cargo/domain'
import type { WebSocket } from 'ws'
import type { Caller } from '../../infra/caller'

/** A reader this far behind is dropped. It reconnects and catches up. */
export const MOST_BUFFERED_BYTES = 1024 * 1024
// RFC 6455, 5.2.
const WHOLE_BINARY_FRAME = 0x82
const LONG_FRAME = 126

const held: Writable[] = []

function releaseWrites(): void {
  for (const stream of held.splice(0)) stream.uncork()
}

/**
 * Until the work in hand is done. What one event sends, such as an alert and a refresh, then leaves in one packet,
 * and a group's map frames are made without a system call emptying the processor's caches between each two.
 */
function holdWrites(stream: Writable): Writable {
  if (held.push(stream) === 1) process.nextTick(releaseWrites)
  stream.cork()
  return stream
}

/** One signed-in socket. */
export class Peer {
  /** No map frame is sent before this time, which caps the data rate. Subscribing again does not reset it. */
  mapQuietUntil = 0

  constructor(
    readonly socket: WebSocket,
    /** The connection under the socket. */
    private readonly stream: Writable,
    readonly caller: Caller,
  ) {}

  get isOpen(): boolean {
    return this.socket.readyState === this.socket.OPEN
  }

  /** The system's own buffer is full, and ours has begun to fill. */
  get isBehind(): boolean {
    return this.stream.writableNeedDrain
  }

  send(frame: ServerFrame): void {
    if (!this.mayWrite()) return
    holdWrites(this.stream)
    this.socket.send(JSON.stringify(frame))
  }

  /**
   * Sends a copy of up to 64 KB, and gives its size on the wire.
   * The WebSocket header is added here so that the frame takes one write. `ws` would make two.
   */
  sendBytes(bytes: Uint8Array): number {
    const { length } = bytes
    const headerLength = length < LONG_FRAME ? 2 : 4
    const frame = Buffer.allocUnsafe(headerLength + length)
    frame[0] = WHOLE_BINARY_FRAME
    frame[1] = Math.min(length, LONG_FRAME)
    if (length >= LONG_FRAME) frame.writeUInt16BE(length, 2)
    frame.set(bytes, headerLength)
    if (this.mayWrite()) holdWrites(this.stream).write(frame)
    return frame.length
  }

  private mayWrite(): boolean {
    if (this.stream.writableLength > MOST_BUFFERED_BYTES) this.socket.terminate()
    return this.isOpen
  }
}
