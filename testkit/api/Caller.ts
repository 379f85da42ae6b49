import { randomUUID } from 'node:crypto'
import type { Dispatcher } from 'undici'

export interface Call {
  /** The path's values. */
  params?: object
  query?: Record<string, string | number>
  body?: object
  /** Tells a harder case of a route from its plain one. */
  about?: string
  /** The status to expect, if not 200. */
  status?: number
}

export interface Timing {
  route: string
  about: string | undefined
  /** From sending the request to the reply's last byte. */
  ms: number
}

export const nameOf = ({ route, about }: Timing): string => `\`${route}\`${about ? `, ${about}` : ''}`

export interface Line {
  dispatcher: Dispatcher
  record(timing: Timing): void
}

function encode(body: object | undefined): { type?: string; content?: string | Buffer } {
  if (!body) return {}
  if (body instanceof URLSearchParams) return { type: 'application/x-www-form-urlencoded', content: String(body) }
  if (!Buffer.isBuffer(body)) return { type: 'application/json', content: JSON.stringify(body) }
  const head = '--edge\r\ncontent-disposition: form-data; name="file"; filename="upload"\r\n\r\n'
  return {
    type: 'multipart/form-data; boundary=edge',
    content: Buffer.concat([Buffer.from(head), body, Buffer.from('\r\n--edge--\r\n')]),
  }
}

/** Calls routes by the names that the server gives them, such as `GET /orders/:id`. Any surprise is an error. */
export class Caller {
  constructor(
    private readonly line: Line,
    private readonly token?: string,
    readonly id = '',
  ) {}

  as(token: string | undefined, id?: string): Caller {
    return new Caller(this.line, token, id)
  }

  untimed(): Caller {
    return new Caller({ ...this.line, record() {} }, this.token, this.id)
  }

  async download(route: string, { params = {}, query, body, about, status = 200 }: Call = {}): Promise<Buffer> {
    const [method = '', pattern = ''] = route.split(' ')
    const values = params as Record<string, unknown>
    const path = pattern.replace(/:(\w+)|\*/g, (_, name = '*') => String(values[name]))
    const { type, content } = encode(body)
    const headers = {
      ...(this.token && { authorization: `Bearer ${this.token}` }),
      ...(type && { 'content-type': type }),
      ...(method === 'POST' && { 'idempotency-key': randomUUID() }),
    }
    const started = performance.now()
    const reply = await this.line.dispatcher.request({ method, path, query, headers, body: content })
    const bytes = Buffer.from(await reply.body.arrayBuffer())
    const ms = performance.now() - started
    if (reply.statusCode !== status) throw new Error(`${route} gave ${reply.statusCode}: ${bytes.subarray(0, 500)}`)
    this.line.record({ route, about, ms })
    return bytes
  }

  async call<Reply = { id: string }>(route: string, call?: Call): Promise<Reply> {
    return JSON.parse(String(await this.download(route, call))) as Reply
  }

  /** Fails on a short page, so that no list is timed empty by mistake. */
  async list<Item = { id: string }>(route: string, atLeast: number, call?: Call): Promise<Item[]> {
    const { items } = await this.call<{ items: Item[] }>(route, call)
    if (items.length < atLeast) throw new Error(`${route} listed ${items.length} items, not ${atLeast}`)
    return items
  }
}
