import type { Upload } from '@cargo/domain'
import Camera from 'lucide-react-native/icons/camera'
import { type ReactElement, useEffect, useEffectEvent, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { errorMessage } from '../../../i18n'
import { FieldError, Icon, makeStyles, radius, Stack, space, Tappable, Text } from '../../../ui'
import { FileStrip, TILE_SIZE } from './FileStrip'
import type { ShownFile } from './shownFile'
import { useUploader } from './useUploader'

interface Props<File> {
  label: string
  hint?: string
  error?: string
  files: File[]
  max: number
  allowPdf?: boolean
  disabled?: boolean
  /** If it rejects, the upload shows the error and can be retried. */
  onAdd(upload: Upload): unknown
  onRemove?(file: File): unknown
  onBusyChange?(isBusy: boolean): void
}

/** A form field of photos or documents, which are uploaded as soon as they are picked. */
export function AttachmentField<File extends ShownFile>(props: Props<File>): ReactElement {
  const { label, hint, error, files, max, allowPdf = false, disabled, onAdd, onRemove, onBusyChange } = props
  const { t } = useTranslation()
  const styles = useStyles()
  const [removalError, setRemovalError] = useState<string | null>(null)
  const { choose, hasRoom, isBusy, panel } = useUploader({ allowPdf, max, held: files.length, onUploaded: onAdd })

  const reportBusy = useEffectEvent((busy: boolean) => onBusyChange?.(busy))
  useEffect(() => {
    if (!isBusy) return
    reportBusy(true)
    return () => reportBusy(false)
  }, [isBusy])

  async function remove(file: File): Promise<void> {
    setRemovalError(null)
    try {
      await onRemove?.(file)
    } catch (failure) {
      setRemovalError(errorMessage(failure))
    }
  }

  const message = removalError ?? error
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
      <FileStrip files={files} label={label} onRemove={onRemove && !disabled ? remove : undefined}>
        {hasRoom && !disabled && (
          <Tappable
            label={t('uploads.addTo', { label })}
            onPress={choose}
            style={[styles.add, error ? styles.wanted : null]}
          >
            <Icon as={Camera} size={28} />
            <Text variant="label">{t('uploads.add')}</Text>
          </Tappable>
        )}
      </FileStrip>
      {panel}
      {message && <FieldError message={message} />}
    </Stack>
  )
}

const useStyles = makeStyles((colors) => ({
  add: {
    minWidth: TILE_SIZE,
    minHeight: TILE_SIZE,
    padding: space.sm,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    borderRadius: radius,
    borderWidth: 2,
    borderStyle: 'dashed',
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  wanted: { borderColor: colors.stop },
}))
