import { once } from 'node:events'
import { decodeMarkerFrame } from '@cargo/domain'
import { WebSocket } from 'ws'
import { until } from './until'

/** A bare socket that keeps everything it hears. */
export class TestSocket {
  frames = []
  markerFrames = []
  closeCode

  static async open(url) {
    const self = new TestSocket()
    self.socket = new WebSocket(`${url.replace('http', 'ws')}/ws`)
    self.socket.binaryType = 'arraybuffer'
    self.socket.on('message', (data, isBinary) =>
      isBinary ? self.markerFrames.push(decodeMarkerFrame(data)) : self.frames.push(JSON.parse(data)),
    )
    self.socket.on('close', (code) => {
      self.closeCode = code
    })
    await once(self.socket, 'open')
    return self
  }

  send(frame) {
    this.socket.send(JSON.stringify(frame))
  }

  /** Sends a frame, and gives the type of the first answer that fits. */
  async #ask(frame, fits) {
    const from = this.frames.length
    this.send(frame)
    return until(
      () => this.frames.slice(from).find(fits)?.type ?? (this.closeCode && 'closed'),
      `an answer to ${frame.type}`,
    )
  }

  /** Gives 'ready' or 'closed'. */
  signIn(token) {
    return this.#ask({ type: 'auth', token }, ({ type }) => type === 'ready')
  }

  /** Gives 'subscribed', 'refused' or 'closed'. */
  subscribe(channel, center) {
    return this.#ask(
      { type: 'subscribe', channel, currencies: true, ...center },
      (frame) => frame.channel === channel && frame.type !== 'event',
    )
  }

  /** Once it resolves, everything that the server had sent has arrived. */
  settle() {
    return this.#ask({ type: 'heartbeat' }, ({ type }) => type === 'heartbeat')
  }

  /** The data of each event with this name, after `settle`. */
  async events(name) {
    await this.settle()
    return this.frames.filter((frame) => frame.name === name).map(({ data }) => data)
  }
}
