import { randomUUID } from 'node:crypto'
import { once } from 'node:events'
import { createServer } from 'node:http'
import { buffer } from 'node:stream/consumers'
import { gunzipSync } from 'node:zlib'

/** Stand-ins on loopback for the SMS relay and Expo's push service, shaped by expo-server-sdk's types. */
export class OutsideServices {
  /** `{to, text}`, as the default relay body has them. */
  texts = []
  /** Every request to the relay, unparsed. */
  relayRequests = []
  relayStatus = 200
  /** The messages that the push service accepted. */
  pushes = []
  /** The size of each request to the push service. */
  pushBatches = []
  /** Gives a ticket, or an HTTP status that fails the whole request. */
  answerPush = (_message) => ({ status: 'ok', id: randomUUID() })
  /** Gives a receipt, or undefined while there is none. */
  answerReceipt = (_ticketId) => ({ status: 'ok' })
  /** `{path, headers, body}` of each Web Push, still encrypted. Endpoints in tests have paths under /web-push/. */
  webPushes = []
  /** A promise holds the answer back, here and for the relay. */
  webPushStatus = 201
  #server = createServer((request, response) => this.#answer(request, response).catch(() => response.destroy()))

  async start() {
    await once(this.#server.listen(0, '127.0.0.1'), 'listening')
    this.url = `http://127.0.0.1:${this.#server.address().port}`
    return this
  }

  stop() {
    this.#server.close()
    this.#server.closeAllConnections()
  }

  async #answer(request, response) {
    const raw = await buffer(request)
    if (request.url.startsWith('/web-push/')) {
      this.webPushes.push({ path: request.url, headers: request.headers, body: raw })
      return response.writeHead(await this.webPushStatus).end()
    }
    const body = String(request.headers['content-encoding'] === 'gzip' ? gunzipSync(raw) : raw)
    const reply = (status, json) =>
      response.writeHead(status, { 'content-type': 'application/json' }).end(JSON.stringify(json))
    if (request.url.endsWith('/push/getReceipts')) {
      return reply(200, { data: Object.fromEntries(JSON.parse(body).ids.map((id) => [id, this.answerReceipt(id)])) })
    }
    if (request.url.endsWith('/push/send')) {
      const messages = JSON.parse(body)
      this.pushBatches.push(messages.length)
      const tickets = await Promise.all(messages.map((message) => this.answerPush(message)))
      const failure = tickets.find((ticket) => typeof ticket === 'number')
      if (failure) return reply(failure, { errors: [{ code: 'STAND_IN', message: 'Failed on request' }] })
      this.pushes.push(...messages.filter((_, index) => tickets[index].status === 'ok'))
      return reply(200, { data: tickets })
    }
    this.relayRequests.push({ method: request.method, url: request.url, headers: request.headers, body })
    const status = await this.relayStatus
    if (request.url === '/sms' && status === 200) this.texts.push(JSON.parse(body))
    reply(status, {})
  }
}
