import { type Endpoint, type Language, pickLanguage, problemSchema, type ReplyOf } from '@cargo/domain'
import type { FastifyInstance, FastifyReply } from 'fastify'
import { z } from 'zod'
import type { Caller } from '../caller'
import { networkOf } from './network'

type Parsed<E, Name extends string> = E extends Record<Name, infer Schema extends z.ZodType> ? z.output<Schema> : never

export interface Call<E extends Endpoint> {
  caller: E extends { access: 'public' } ? never : Caller
  params: Parsed<E, 'params'>
  query: Parsed<E, 'query'>
  body: Parsed<E, 'body'>
  idempotencyKey: string | undefined
  language: Language
  network: string
}

export type Router = <E extends Endpoint>(
  endpoint: E,
  handler: (call: Call<E>, reply: FastifyReply) => Promise<ReplyOf<E> | FastifyReply> | ReplyOf<E>,
) => void

export const DONE = (): { ok: true } => ({ ok: true })

const idempotencyHeader = z.looseObject({
  'idempotency-key': z.string().min(1).max(200).optional().describe('Makes a retry safe. Kept for 30 days.'),
})

/** Serves calls of the contract, parsed and typed by their schemas. */
export const routerFor =
  (app: FastifyInstance): Router =>
  <E extends Endpoint>(endpoint: E, handler: (call: Call<E>, reply: FastifyReply) => unknown) => {
    const { method, path, summary, access, params, query, body } = endpoint
    app.route({
      method,
      url: path,
      config: { access },
      schema: {
        summary,
        tags: [path.split('/')[1] ?? ''],
        ...(access === 'public' && { security: [] }),
        ...(endpoint.idempotent && { headers: idempotencyHeader }),
        ...(params && { params }),
        ...(query && { querystring: query }),
        ...(body && { body }),
        response: { 200: endpoint.reply, default: problemSchema },
      },
      preValidation(request, _reply, done) {
        request.body ??= {}
        done()
      },
      handler: async (request, reply) =>
        handler(
          {
            caller: request.caller,
            params: request.params,
            query: request.query,
            body: request.body,
            idempotencyKey: request.headers['idempotency-key'],
            get language() {
              return pickLanguage(request.headers['accept-language'])
            },
            get network() {
              return networkOf(request.ip)
            },
          } as Call<E>,
          reply,
        ),
    })
  }
