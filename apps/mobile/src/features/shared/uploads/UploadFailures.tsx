import RotateCw from 'lucide-react-native/icons/rotate-cw'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { useOnline } from '../../../data'
import type { Outbox, Queued } from '../../../data/Outbox'
import { Button, FieldError, Stack } from '../../../ui'

interface Props {
  entries: Queued[]
  outbox: Pick<Outbox<Queued>, 'retry'>
}

/** Why these files have not gone, each reason once. Without signal, a setback needs no explaining. */
export function UploadFailures({ entries, outbox }: Props): ReactNode {
  const { t } = useTranslation()
  const isOnline = useOnline()
  const failed = entries.filter(({ refusal, setback }) => refusal || (setback && isOnline))
  if (failed.length === 0) return null
  const reasons = new Set(failed.flatMap(({ refusal, setback }) => refusal ?? setback ?? []))
  function retry(): void {
    for (const { key } of failed) outbox.retry(key)
  }
  return (
    <Stack gap="sm">
      {[...reasons].map((reason) => (
        <FieldError key={reason} message={reason} />
      ))}
      {failed.some(({ isFinal }) => !isFinal) && (
        <Button compact variant="secondary" icon={RotateCw} label={t('uploads.retry')} onPress={retry} />
      )}
    </Stack>
  )
}
