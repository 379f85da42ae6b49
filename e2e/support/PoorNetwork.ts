import { createHash } from 'node:crypto'
import { once } from 'node:events'
import { createServer, type IncomingMessage, request, type ServerResponse } from 'node:http'
import { type AddressInfo, connect, type Socket } from 'node:net'
import { buffer } from 'node:stream/consumers'
import { setTimeout as sleep } from 'node:timers/promises'

const ID = /[0-9a-f-]{36}/g
/** An installed app has its own files, and the map is no part of a job. */
const SPARED = /^\/(app|geo\/(style|tiles|world))\//
const PING = '/provider/location'

const FAULTS = ['dropped', 'replyLost', 'replyCut', 'badGateway', 'overtaken'] as const
const WRITE_FAULTS = ['replyLost', 'replyCut', 'tunnel', 'overtaken'] as const
type Fault = (typeof FAULTS)[number] | (typeof WRITE_FAULTS)[number]

/**
 * A proxy on loopback that stands for one phone's bad signal. Each call's fate follows from the seed, its path and
 * how often that path was called, so it does not depend on the order in which parallel calls arrive.
 *
 * - `dropped`: the server never hears of the call.
 * - `replyLost`, `replyCut`, `badGateway`: the server acts, and the phone gets nothing, half, or a proxy's error page.
 * - `tunnel`: the server acts, and then nothing gets through for longer than the app keeps retrying.
 * - `overtaken`: the phone sees a failure, and the call reaches the server after its own retry.
 */
export class PoorNetwork {
  url = ''
  /** What was done, as in `replyLost POST /orders`. */
  readonly harm: string[] = []
  /** The server's refusals of writes that a waiting phone was told of. */
  readonly refusals: string[] = []
  private readonly counts = new Map<string, number>()
  private readonly connections = new Set<Socket>()
  private readonly late: Promise<unknown>[] = []
  private tunnelEndsAt = 0
  private readonly server = createServer((call, reply) => this.carry(call, reply).catch(() => reply.destroy()))

  constructor(
    private readonly target: URL,
    private readonly seed: string,
  ) {}

  async start(): Promise<this> {
    this.server.on('upgrade', (call, socket) => this.carrySocket(call, socket as Socket))
    await once(this.server.listen(0, '127.0.0.1'), 'listening')
    this.url = `http://127.0.0.1:${(this.server.address() as AddressInfo).port}`
    return this
  }

  /** Waits for the calls that are still on their way to the server. */
  async settle(): Promise<void> {
    await Promise.all(this.late)
  }

  stop(): void {
    this.cutSockets()
    this.server.close()
    this.server.closeAllConnections()
  }

  /** Counts one more call of this name, and returns a seeded random function for that call. */
  private next(name: string): { count: number; roll(purpose: string): number } {
    const count = (this.counts.get(name) ?? 0) + 1
    this.counts.set(name, count)
    const roll = (purpose: string): number =>
      createHash('sha256').update(`${this.seed} ${name} ${count} ${purpose}`).digest().readUInt32BE() / 2 ** 32
    return { count, roll }
  }

  private cutSockets(): void {
    for (const socket of this.connections) socket.destroy()
  }

  private async ask({ url, method, headers }: IncomingMessage, body: Buffer) {
    const { hostname, port } = this.target
    const [answer] = await once(request({ hostname, port, path: url, method, headers }).end(body), 'response')
    // On a reused connection, Chromium would repeat a failed call itself and hide the fault from the app.
    const replyHeaders = { ...answer.headers, connection: 'close' }
    return { status: answer.statusCode, headers: replyHeaders, body: await buffer(answer) }
  }

  private async carry(call: IncomingMessage, reply: ServerResponse): Promise<unknown> {
    const body = await buffer(call)
    const path = call.url!.split('?')[0].replace(ID, ':id')
    if (SPARED.test(path)) {
      const answer = await this.ask(call, body)
      return reply.writeHead(answer.status, answer.headers).end(answer.body)
    }
    if (Date.now() < this.tunnelEndsAt) return reply.destroy()

    const name = `${call.method} ${path}`
    const isWrite = call.method !== 'GET' && path !== PING
    const { count, roll } = this.next(isWrite ? `${name} ${String(body).replace(ID, ':id')}` : name)
    const pick = (faults: readonly Fault[]): Fault => faults[Math.floor(roll('kind') * faults.length)]
    // No write gets through cleanly the first time.
    const fault = isWrite && count === 1 ? pick(WRITE_FAULTS) : roll('harm') < 0.25 ? pick(FAULTS) : null
    if (fault) this.harm.push(`${fault} ${name}`)

    await sleep(roll('up') * 400)
    if (fault === 'overtaken') this.late.push(sleep(3000).then(() => this.ask(call, body).catch(() => {})))
    if (fault === 'dropped' || fault === 'overtaken') return reply.destroy()
    const answer = await this.ask(call, body)
    if (fault === 'tunnel') {
      this.tunnelEndsAt = Date.now() + 3000
      this.cutSockets()
    }
    await sleep(roll('down') ** 3 * 1500)
    if (fault === 'replyLost' || fault === 'tunnel') return reply.destroy()
    if (fault === 'badGateway') return reply.writeHead(502, { connection: 'close' }).end('Bad Gateway')
    reply.writeHead(answer.status, answer.headers)
    if (fault === 'replyCut')
      return reply.write(answer.body.subarray(0, answer.body.length >> 1), () => reply.destroy())
    if (isWrite && answer.status >= 400) this.refusals.push(`${name}: ${answer.body}`)
    return reply.end(answer.body)
  }

  /** A socket lasts 2 to 10 s. In its last second it hears nothing, so events are lost as well. */
  private carrySocket(call: IncomingMessage, phone: Socket): void {
    if (Date.now() < this.tunnelEndsAt) return void phone.destroy()
    const server = connect(Number(this.target.port), this.target.hostname)
    const headers = Object.entries(call.headers).map(([name, value]) => `${name}: ${value}\r\n`)
    server.write(`GET ${call.url} HTTP/1.1\r\n${headers.join('')}\r\n`)
    phone.pipe(server).pipe(phone)
    const life = 2000 + this.next('socket').roll('life') * 8000
    const timers = [
      setTimeout(() => server.unpipe(phone), life - 1000),
      setTimeout(() => this.harm.push('cut socket') && phone.destroy(), life),
    ]
    const end = (): void => {
      for (const timer of timers) clearTimeout(timer)
      for (const socket of [phone, server]) socket.destroy()
      this.connections.delete(phone)
    }
    for (const socket of [phone, server]) socket.on('error', end).on('close', end)
    this.connections.add(phone)
  }
}
