import type { ReactElement, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { confirm } from '../../../ui'
import { FileStrip } from '../../shared/uploads/FileStrip'
import { keyIn, referenceTo } from '../../shared/uploads/queuedFile'
import type { ShownFile } from '../../shared/uploads/shownFile'
import { UploadFailures } from '../../shared/uploads/UploadFailures'
import { useProgress } from '../../shared/uploads/useProgress'
import { proofOutbox, type QueuedProof } from './proofOutbox'

interface Props {
  label?: string
  recorded?: ShownFile[]
  unsent: QueuedProof[]
  children?: ReactNode
}

/** Proof photos. One that the server does not have yet can be retried or deleted. */
export function ProofStrip({ label, recorded = [], unsent, children }: Props): ReactElement {
  const { t } = useTranslation()
  const files = useProgress<ShownFile>([...recorded, ...unsent.map((entry) => ({ url: referenceTo(entry) }))], unsent)

  async function remove({ url }: ShownFile): Promise<void> {
    const key = keyIn(url)
    const { title, confirm: confirmLabel } = t('uploads.deleting', { returnObjects: true })
    if (key && (await confirm({ title, confirmLabel, danger: true }))) proofOutbox.discard(key)
  }

  return (
    <>
      <FileStrip
        files={files}
        label={label}
        onRemove={remove}
        canRemove={({ progress }) => progress === 'waiting' || progress === 'failed'}
      >
        {children}
      </FileStrip>
      <UploadFailures entries={unsent} outbox={proofOutbox} />
    </>
  )
}
