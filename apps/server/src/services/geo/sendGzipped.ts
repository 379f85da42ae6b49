import { promisify } from 'node:util'
import { gunzip } from 'node:zlib'
import type { FastifyReply } from 'fastify'

/** Sends bytes that are stored compressed, and unpacks them only for a caller that takes no gzip. */
export async function sendGzipped(reply: FastifyReply, type: string, gzipped: Buffer): Promise<FastifyReply> {
  reply.type(type).header('vary', [reply.getHeader('vary'), 'Accept-Encoding'].filter(Boolean).join(', '))
  const takesGzip = /\bgzip\b(?!;\s*q=0(?![.\d]*[1-9]))/.test(reply.request.headers['accept-encoding'] ?? '')
  if (takesGzip) return reply.header('content-encoding', 'gzip').send(gzipped)
  return reply.send(await promisify(gunzip)(gzipped))
}
