import type { Upload } from '@cargo/domain'
import type { ReactElement } from 'react'
import { FieldError, Stack, Text } from '../../../ui'
import { AddTile } from './AddTile'
import { attach, attachments, detach, useUnsentAttachments } from './attachments'
import { FileStrip } from './FileStrip'
import { referenceTo } from './queuedFile'
import type { ShownFile } from './shownFile'
import { UploadFailures } from './UploadFailures'
import { usePicker } from './usePicker'
import { useProgress } from './useProgress'

interface Props {
  /** See `usePicker`. */
  name: string
  label: string
  hint?: string
  error?: string
  files: ShownFile[]
  max: number
  allowPdf?: boolean
  onAdd(file: Upload): void
  onRemove(file: ShownFile): void
}

/** A form field of photos or documents. A picked file is a value at once, so the form needs `useAttachments`. */
export function AttachmentField(props: Props): ReactElement {
  const { name, label, hint, error, files, max, allowPdf = false, onAdd, onRemove } = props
  const unsent = useUnsentAttachments().filter((entry) => files.some(({ url }) => url === referenceTo(entry)))
  const shown = useProgress(files, unsent)
  const room = max - files.length
  const picker = usePicker({ name, allowPdf, max, room, onPick: (file) => onAdd(attach(file)) })

  function remove(file: ShownFile): void {
    onRemove(file)
    detach(file.url)
  }

  return (
    <Stack gap="sm">
      <Stack gap="xs">
        <Text variant="label">{label}</Text>
        {hint && (
          <Text variant="caption" color="inkMuted">
            {hint}
          </Text>
        )}
      </Stack>
      <FileStrip files={shown} label={label} onRemove={remove}>
        {room > 0 && <AddTile label={label} isWanted={Boolean(error)} onPress={picker.choose} />}
      </FileStrip>
      {picker.panel}
      <UploadFailures entries={unsent} outbox={attachments} />
      {error && <FieldError message={error} />}
    </Stack>
  )
}
