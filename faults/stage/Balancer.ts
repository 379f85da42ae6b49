import { Agent, createServer, request as forward, type IncomingMessage, type ServerResponse } from 'node:http'
import { connect } from 'node:net'
import { type Duplex, pipeline } from 'node:stream'
import { LOOPBACK, listen } from '../../testkit/listen'
import type { Random } from '../../testkit/random'
import { type Tally, UNAVAILABLE } from '../tally'

const LOST_REPLY_SHARE = 0.03

/** Gives each request and socket to the next server in turn. It checks no health and repeats nothing. */
export class Balancer {
  url = ''
  /** Loses some replies to writes that succeeded, as a poor signal does. */
  isLossy = false
  private turn = 0
  private readonly agent = new Agent({ keepAlive: true })

  constructor(
    private readonly servers: { url: string }[],
    private readonly random: Random,
    private readonly tally: Tally,
  ) {}

  async start(): Promise<void> {
    const server = createServer({ keepAliveTimeout: 0 }, (request, response) => this.pass(request, response))
    server.on('upgrade', (request, socket) => this.passSocket(request, socket))
    this.url = `http://${LOOPBACK}:${await listen(server)}`
  }

  /** A server that is down keeps its turn. */
  private nextPort(): number | null {
    const url = this.servers[this.turn++ % this.servers.length]?.url
    return url ? Number(new URL(url).port) : null
  }

  private pass(request: IncomingMessage, response: ServerResponse): void {
    const { method, url: path, headers } = request
    const port = this.nextPort()
    if (!port) return void response.writeHead(502).end()
    const upstream = forward({ host: LOOPBACK, port, agent: this.agent, method, path, headers })
    upstream.on('error', () => (response.headersSent ? response.destroy() : response.writeHead(502).end()))
    upstream.on('response', (reply) => {
      const status = reply.statusCode ?? 0
      if (status === 500) this.tally.failures.push(`500 for ${method} ${path}`)
      if (status === 503 && reply.headers['retry-after']) this.tally.add(UNAVAILABLE)
      if (this.isLossy && method !== 'GET' && status === 200 && this.random.next() < LOST_REPLY_SHARE) {
        this.tally.add('Replies lost')
        reply.resume()
        response.destroy()
      } else {
        pipeline(reply, response.writeHead(status, reply.headers), () => {})
      }
    })
    request.on('error', () => upstream.destroy()).pipe(upstream)
  }

  private passSocket({ url, headers }: IncomingMessage, socket: Duplex): void {
    const port = this.nextPort()
    if (!port) return void socket.destroy()
    const upstream = connect({ host: LOOPBACK, port, noDelay: true })
    const lines = Object.entries(headers).map(([name, value]) => `${name}: ${value}\r\n`)
    upstream.write(`GET ${url} HTTP/1.1\r\n${lines.join('')}\r\n`)
    pipeline(socket, upstream, socket, () => {})
  }
}
