import { createHash } from 'node:crypto'
import { contract } from '@cargo/domain'
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify'

declare module 'fastify' {
  interface FastifyContextConfig {
    /** Marks a very frequent route. Its successful replies have no optional headers and are not logged. */
    isBare?: boolean
  }
}

/** Both need a bearer token, so no browser can be led to open or embed their replies. */
const BARE_PATHS: string[] = [contract.sendLocation.path, contract.getNearby.path]

type Sources = Record<string, string>

/** A content policy that forbids whatever `allowed` does not name. */
export const contentPolicy = (allowed: Sources = {}): string =>
  Object.entries({ ...FORBIDDEN, ...allowed })
    .map((directive) => directive.join(' ').trim())
    .join('; ')

const FORBIDDEN: Sources = {
  'default-src': "'none'",
  'base-uri': "'none'",
  'form-action': "'none'",
  'frame-ancestors': "'none'",
}

/** Lets one inline script run. */
export const scriptHash = (script: string): string => `'sha256-${createHash('sha256').update(script).digest('base64')}'`

const DATA_HEADERS = {
  // Data has no forms or links, so the short form is enough.
  'content-security-policy': "default-src 'none'; frame-ancestors 'none'",
  'cross-origin-resource-policy': 'same-origin',
  'x-content-type-options': 'nosniff',
}

const DOCUMENT_HEADERS = {
  'cross-origin-opener-policy': 'same-origin',
  'permissions-policy': 'geolocation=(self), camera=(self), microphone=(), payment=(), usb=()',
  // Map tile services ask for a referrer.
  'referrer-policy': 'strict-origin',
}

/** What every reply carries. */
export const addCommonHeaders = (request: FastifyRequest, reply: FastifyReply): FastifyReply =>
  reply.headers(DATA_HEADERS).header('x-request-id', request.id)

/** Adds the headers for a page or a script. */
export function addDocumentHeaders(reply: FastifyReply, policy: string): FastifyReply {
  if (reply.request.protocol === 'https') reply.header('strict-transport-security', 'max-age=31536000')
  return reply.headers(DOCUMENT_HEADERS).header('content-security-policy', policy)
}

/** Must come before the routes. A problem gets its headers where it is sent, since it may have no route. */
export function installHeaders(app: FastifyInstance): void {
  function addHeaders(request: FastifyRequest, reply: FastifyReply, done: () => void): void {
    addCommonHeaders(request, reply)
    done()
  }
  app.addHook('onRoute', (route) => {
    if (BARE_PATHS.includes(route.url)) route.config = Object.assign(route.config ?? {}, { isBare: true })
    else route.onRequest = [addHeaders, route.onRequest ?? []].flat()
  })
}
