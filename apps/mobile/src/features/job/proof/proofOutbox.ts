import { MINUTE, type PhotoStage, toIso } from '@cargo/domain'
import { Outbox } from '../../../data/Outbox'
import { unsentFiles } from '../../../platform/files/unsentFiles'
import { serverNow } from '../../../state/clock'
import { type QueuedFile, uploadOnce } from '../../shared/uploads/queuedFile'
import { addProof } from './useProof'

export interface QueuedProof extends QueuedFile {
  orderId: string
  stage: PhotoStage
  addedAt: string
}

export const proofOutbox = new Outbox<QueuedProof>({
  name: 'proof/outbox',
  retryEveryMs: MINUTE,
  async send(entry, outbox) {
    const photoUrl = await uploadOnce(entry, outbox)
    if (photoUrl) await addProof({ id: entry.orderId }, { type: entry.stage, photoUrl, addedAt: entry.addedAt })
  },
  onGone: unsentFiles.remove,
})

export const queueProof = (orderId: string, stage: PhotoStage, photo: QueuedFile): void =>
  proofOutbox.add({ ...photo, orderId, stage, addedAt: toIso(serverNow()) })
