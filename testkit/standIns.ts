import { randomUUID } from 'node:crypto'
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http'
import { buffer } from 'node:stream/consumers'
import { gunzipSync } from 'node:zlib'
import type { Notification } from '@cargo/domain'
import { LOOPBACK, listen } from './listen'

/** An outside service that takes JSON, and can be made to hang. */
abstract class StandIn<Body> {
  url = ''
  private held: ServerResponse[] | null = null
  private readonly server = createServer((request, response) => {
    this.serve(request, response).catch(() => response.destroy())
  })

  protected abstract answer(body: Body): unknown

  async start(): Promise<this> {
    this.url = `http://${LOOPBACK}:${await listen(this.server)}`
    return this
  }

  stop(): void {
    this.server.close()
    this.server.closeAllConnections()
  }

  get heldCount(): number {
    return this.held?.length ?? 0
  }

  stall(): void {
    this.held = []
  }

  /** Answers again. The requests that it was holding are dropped. */
  recover(): void {
    for (const response of this.held ?? []) response.destroy()
    this.held = null
  }

  private async serve(request: IncomingMessage, response: ServerResponse): Promise<void> {
    const bytes = await buffer(request)
    if (this.held) return void this.held.push(response)
    const body = JSON.parse(String(request.headers['content-encoding'] === 'gzip' ? gunzipSync(bytes) : bytes))
    response.writeHead(200, { 'content-type': 'application/json' }).end(JSON.stringify(this.answer(body)))
  }
}

export class SmsRelay extends StandIn<{ to: string; text: string }> {
  /** The last code texted to each number. */
  readonly codes = new Map<string, string | undefined>()

  protected answer({ to, text }: { to: string; text: string }): unknown {
    this.codes.set(to, /\d{6}/.exec(text)?.[0])
    return {}
  }
}

export type Push = Notification & { to: string }

export const pushTokenOf = (userId: string): string => `ExponentPushToken[${userId}]`

export class PushService extends StandIn<Push[] | { ids: string[] }> {
  readonly delivered: Push[] = []
  /** Acknowledges these without delivering them. */
  swallows = (_push: Push): boolean => false

  protected answer(body: Push[] | { ids: string[] }): unknown {
    if ('ids' in body) return { data: Object.fromEntries(body.ids.map((id) => [id, { status: 'ok' }])) }
    this.delivered.push(...body.filter((push) => !this.swallows(push)))
    return { data: body.map(() => ({ status: 'ok', id: randomUUID() })) }
  }
}

export type Stallable = Pick<StandIn<unknown>, 'stall' | 'recover' | 'heldCount'>
