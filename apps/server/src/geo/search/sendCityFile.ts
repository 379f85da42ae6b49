import { promisify } from 'node:util'
import { gunzip } from 'node:zlib'
import type { FastifyReply, FastifyRequest } from 'fastify'
import type { CityFile } from './placeSearch'

/** Sends the file as it was compressed. Caches keep it but ask each time, so a new import is never hidden. */
export async function sendCityFile(
  file: CityFile,
  request: FastifyRequest,
  reply: FastifyReply,
): Promise<FastifyReply> {
  const vary = [reply.getHeader('vary'), 'Accept-Encoding'].filter(Boolean).join(', ')
  reply.headers({ etag: file.etag, 'cache-control': 'private, no-cache', vary })
  if (request.headers['if-none-match']?.includes(file.etag)) return reply.code(304).send()
  reply.type('application/json; charset=utf-8')
  const takesGzip = /\bgzip\b(?!;\s*q=0(?![.\d]*[1-9]))/.test(request.headers['accept-encoding'] ?? '')
  if (takesGzip) return reply.header('content-encoding', 'gzip').send(file.gzip)
  return reply.send(await promisify(gunzip)(file.gzip))
}
