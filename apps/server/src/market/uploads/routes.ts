import type { Readable } from 'node:stream'
import { idParams, LIMITS, problemSchema, uploadSchema } from '@cargo/domain'
import multipart from '@fastify/multipart'
import type { FastifyInstance, FastifyReply } from 'fastify'
import type { ZodTypeProvider } from 'fastify-type-provider-zod'
import { z } from 'zod'
import { contentPolicy } from '../../infra/http/headers'
import { thumbnailKey } from '../../records/files'
import type { Context } from '../../services/context'
import { findVehiclePhoto } from '../offers/bidderProfile'
import { readFile } from './files'
import { receiveUpload } from './receiveUpload'

const POLICY = contentPolicy({ sandbox: '' })

const sizeQuery = z.object({ size: z.enum(['thumb']).optional() })

const sendFile = (reply: FastifyReply, file: { contentType: string; stream: Readable }): FastifyReply =>
  reply
    .type(file.contentType)
    .headers({ 'cache-control': 'private, max-age=3600', vary: 'authorization', 'content-security-policy': POLICY })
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
    (request) => receiveUpload(context, request),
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
