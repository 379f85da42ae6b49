import Camera from 'lucide-react-native/icons/camera'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useStore } from '../../../state/store'
import { Button, FieldError, Stack } from '../../../ui'
import { PersonAvatar } from '../../job/orders'
import { attach, attachments, detach } from '../../shared/uploads/attachments'
import { referenceTo } from '../../shared/uploads/queuedFile'
import { UploadFailures } from '../../shared/uploads/UploadFailures'
import { usePicker } from '../../shared/uploads/usePicker'

export const AVATAR_FIELD = 'avatar'

interface Props {
  name: string
  url: string | null
  error?: string
  onChange(url: string | null): void
}

export function AvatarField({ name, url, error, onChange }: Props): ReactElement {
  const { t } = useTranslation()
  const queued = useStore(attachments.entries).filter((entry) => referenceTo(entry) === url)
  function replace(next: string | null): void {
    onChange(next)
    if (url) detach(url)
  }
  const picker = usePicker({
    name: AVATAR_FIELD,
    allowPdf: false,
    max: 1,
    room: 1,
    onPick: (photo) => replace(attach(photo).url),
  })
  return (
    <>
      <Stack row gap="lg">
        <PersonAvatar person={{ name, photoUrl: url }} size={96} />
        <Stack grow>
          <Button
            compact
            variant="secondary"
            icon={Camera}
            label={t(url ? 'profile.changePhoto' : 'profile.addPhoto')}
            onPress={picker.choose}
          />
          {url ? <Button variant="quiet" label={t('profile.removePhoto')} onPress={() => replace(null)} /> : null}
        </Stack>
      </Stack>
      {picker.panel}
      <UploadFailures entries={queued} outbox={attachments} />
      {error && <FieldError message={error} />}
    </>
  )
}
