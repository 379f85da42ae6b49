import type { FastifyReply } from 'fastify'
import { sendGzipped } from '../sendGzipped'
import type { CityFile } from './placeSearch'

/** Caches keep the file but ask each time, so a new import is never hidden. */
export async function sendCityFile({ gzip, etag }: CityFile, reply: FastifyReply): Promise<FastifyReply> {
  reply.headers({ etag, 'cache-control': 'private, no-cache' })
  if (reply.request.headers['if-none-match']?.includes(etag)) return reply.code(304).send()
  return sendGzipped(reply, 'application/json; charset=utf-8', gzip)
}
