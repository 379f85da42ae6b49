import type { Readable } from 'node:stream'
import { idParams, LIMITS, problemSchema, uploadSchema } from '@cargo/domain'
import multipart from '@fastify/multipart'
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify'
import type { ZodTypeProvider } from 'fastify-type-provider-zod'
import { z } from 'zod'
import type { Context } from '../context'
import { fieldRefusal, Refusal } from '../infra/refusal'
import { findVehiclePhoto } from '../offers/bidderProfile'
import { readFile, uploadFile } from './files'
import { thumbnailKey } from './fileUrl'

async function receiveFile(request: FastifyRequest): Promise<Buffer> {
  if (!request.isMultipart()) throw fieldRefusal('file', 'required')
  const unreadable = (): never => {
    throw new Refusal('malformed_request')
  }
  const part = await request.file().catch(unreadable)
  if (part?.fieldname !== 'file') throw fieldRefusal('file', 'required')
  const bytes = await part.toBuffer().catch(unreadable)
  if (part.file.truncated) throw new Refusal('file_too_large')
  return bytes
}

const sizeQuery = z.object({ size: z.enum(['thumb']).optional() })

const sendFile = (reply: FastifyReply, file: { contentType: string; stream: Readable }): FastifyReply =>
  reply
    .type(file.contentType)
    .headers({ 'cache-control': 'private, max-age=3600', vary: 'authorization', 'content-security-policy': 'sandbox' })
    .send(file.stream)

export async function fileRoutes(app: FastifyInstance, context: Context): Promise<void> {
  await app.register(multipart, {
    throwFileSizeLimit: false,
    limits: { fileSize: LIMITS.fileBytes, files: 1, fields: 10, fieldSize: 1024 },
  })
  const typed = app.withTypeProvider<ZodTypeProvider>()

  typed.post(
    '/files',
    {
      schema: {
        operationId: 'upload',
        tags: ['files'],
        summary: 'Upload a photo or a PDF of up to 10 MB, as the multipart field `file`',
        response: { 200: uploadSchema, default: problemSchema },
      },
    },
    async (request) => uploadFile(context, request.caller, await receiveFile(request)),
  )

  typed.get(
    '/files/:id',
    {
      schema: {
        operationId: 'download',
        tags: ['files'],
        summary: 'Read an upload',
        params: idParams,
        querystring: sizeQuery,
      },
    },
    async ({ caller, params, query }, reply) => {
      const file = await readFile(context, caller, { id: params.id, wantsThumbnail: query.size === 'thumb' })
      return sendFile(reply, file)
    },
  )

  typed.get(
    '/offers/:id/photos/:photoId',
    {
      schema: {
        tags: ['offers'],
        summary: 'Read a photo of the vehicle behind an offer',
        params: idParams.extend({ photoId: z.uuid() }),
        querystring: sizeQuery,
      },
    },
    async ({ caller, params, query }, reply) => {
      const id = await findVehiclePhoto(context, caller, params)
      const stream = await context.storage.get(query.size === 'thumb' ? thumbnailKey(id) : id)
      return sendFile(reply, { contentType: 'image/jpeg', stream })
    },
  )
}
