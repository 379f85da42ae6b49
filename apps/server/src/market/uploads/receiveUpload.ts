import { LIMITS, type Upload } from '@cargo/domain'
import type { FastifyRequest } from 'fastify'
import { FairQueue } from '../../infra/fairQueue'
import { fieldRefusal, Refusal } from '../../infra/refusal'
import type { Context } from '../../services/context'
import { prepareUpload } from '../../services/files/prepareUpload'
import { type Spool, withSpool } from '../../services/files/spool'
import { storeFile } from './files'

// A phone on poor signal takes minutes to send a photo, so nobody waits for another's to arrive.
const arriving = new FairQueue({
  atOnce: Infinity,
  atOncePerUser: LIMITS.uploadsAtOnce,
  mostPerUser: LIMITS.uploadsAtOnce,
})
// Decoding is what takes memory, and the process has one supply of it. Huge photos have a lane of their own.
const usualLane = new FairQueue({ atOnce: 2, mostPerUser: LIMITS.uploadsAtOnce })
const heavyLane = new FairQueue({ atOnce: 1, mostPerUser: LIMITS.uploadsAtOnce })

function unreadable(): never {
  throw new Refusal('malformed_request')
}

async function spoolFile(request: FastifyRequest, spool: Spool): Promise<void> {
  const part = await request.file().catch(unreadable)
  if (part?.fieldname !== 'file') throw fieldRefusal('file', 'required')
  // Read step by step, so that a full disk is not blamed on the sender.
  const chunks: AsyncIterator<Buffer> = part.file[Symbol.asyncIterator]()
  for (;;) {
    const next = await chunks.next().catch(unreadable)
    if (next.done) break
    await spool.append(next.value)
  }
  if (part.file.truncated) throw new Refusal('file_too_large')
}

export async function receiveUpload(context: Context, request: FastifyRequest): Promise<Upload> {
  const { caller } = request
  if (!request.isMultipart()) throw fieldRefusal('file', 'required')
  async function receive(spool: Spool): Promise<Upload> {
    await spoolFile(request, spool)
    const stored = await usualLane.run(caller.id, async () => {
      const prepared = await prepareUpload(await spool.read(), 'unless heavy')
      return prepared && storeFile(context, caller, prepared)
    })
    return (
      stored ??
      heavyLane.run(caller.id, async () => storeFile(context, caller, await prepareUpload(await spool.read())))
    )
  }
  return arriving.run(caller.id, () => withSpool(context.settings.DATA_DIR, receive))
}
