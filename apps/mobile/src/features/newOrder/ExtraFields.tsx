import { LIMITS } from '@cargo/domain'
import Plus from 'lucide-react-native/icons/plus'
import { type ReactElement, useState } from 'react'
import { useController } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { Button, FormField, fieldMessage, Stack } from '../../ui'
import { AttachmentField } from '../uploads/AttachmentField'
import type { OrderFormState } from './orderValues'

interface ExtraFieldsProps {
  form: OrderFormState
  onUploading(isUploading: boolean): void
}

/** Folded away until they are asked for or hold something, so that nothing is ever posted unseen. */
export function ExtraFields({ form, onUploading }: ExtraFieldsProps): ReactElement {
  const { t } = useTranslation()
  const { field, fieldState } = useController({ control: form.control, name: 'photoUrls' })
  const photos = (): string[] => form.getValues('photoUrls') ?? []
  const [isOpen, setOpen] = useState(() => Boolean(form.getValues('weightKg')) || photos().length > 0)
  if (!isOpen) {
    return <Button compact variant="secondary" icon={Plus} label={t('newOrder.extras')} onPress={() => setOpen(true)} />
  }
  return (
    <Stack gap="lg">
      <FormField
        control={form.control}
        name="weightKg"
        keypad="number"
        label={t('newOrder.weight')}
        hint={t('newOrder.weightHint')}
      />
      <AttachmentField
        label={t('newOrder.photos')}
        error={fieldMessage(fieldState.error)}
        files={(field.value ?? []).map((url) => ({ url }))}
        max={LIMITS.orderPhotos}
        onAdd={({ url }) => field.onChange([...photos(), url])}
        onRemove={({ url }) => field.onChange(photos().filter((kept) => kept !== url))}
        onBusyChange={onUploading}
      />
    </Stack>
  )
}
