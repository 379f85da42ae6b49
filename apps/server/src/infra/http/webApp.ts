import { existsSync, readFileSync } from 'node:fs'
import { extname, join } from 'node:path'
import fastifyStatic from '@fastify/static'
import type { FastifyInstance } from 'fastify'
import { Refusal } from '../refusal'
import type { Settings } from '../settings'
import { appPolicy } from './appPolicy'
import { makeScopePublic } from './gate'
import { addDocumentHeaders } from './headers'

const HASHED_NAME = /[.-][0-9a-f]{32}\b/

/** Serves the web export. A path that names no file is one of the app's own screens. */
export async function serveWebApp(app: FastifyInstance, webDir: string, settings: Settings): Promise<void> {
  const page = join(webDir, 'index.html')
  const policy = appPolicy(existsSync(page) ? readFileSync(page, 'utf8') : '', settings)
  await app.register(async (scope) => {
    makeScopePublic(scope)
    await scope.register(fastifyStatic, { root: webDir, serve: false, preCompressed: true, cacheControl: false })
    const hidden = { schema: { hide: true } }
    for (const path of ['/', '/app']) scope.get(path, hidden, (_request, reply) => reply.redirect('/app/'))
    scope.get<{ Params: { '*': string } }>('/app/*', hidden, (request, reply) => {
      const file = extname(request.params['*']) ? request.params['*'] : 'index.html'
      if (file.includes('..') || !existsSync(join(webDir, file))) throw new Refusal('not_found')
      const caching = HASHED_NAME.test(file) ? 'public, max-age=31536000, immutable' : 'no-cache'
      // A worker obeys the policy that came with its own script.
      addDocumentHeaders(reply, policy)
      return reply.headers({ 'cache-control': caching, vary: 'accept-encoding' }).sendFile(encodeURI(file))
    })
  })
}
