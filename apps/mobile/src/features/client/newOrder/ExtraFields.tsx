import { LIMITS } from '@cargo/domain'
import { type ReactElement, useState } from 'react'
import { useController, useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { Fold, FormField, fieldMessage, Stack, SwitchRow, space } from '../../../ui'
import { AttachmentField } from '../../shared/uploads/AttachmentField'
import { useWhenPickReturns } from '../../shared/uploads/interruptedPick'
import type { OrderFormState } from './orderValues'

const PHOTOS_FIELD = 'orderPhotos'

interface ExtraFieldsProps {
  form: OrderFormState
  /** False while the kind's own questions ask for it. */
  asksWeight: boolean
}

/** Folded away until they are asked for or hold something, so that nothing is ever posted unseen. */
export function ExtraFields({ form, asksWeight }: ExtraFieldsProps): ReactElement {
  const { t } = useTranslation()
  const { field, fieldState } = useController({ control: form.control, name: 'photoUrls' })
  const photos = (): string[] => form.getValues('photoUrls') ?? []
  const { field: code } = useController({ control: form.control, name: 'wantsCode' })
  const weight = useWatch({ control: form.control, name: 'weightKg' })
  const [isOpen, setOpen] = useState(false)
  useWhenPickReturns(PHOTOS_FIELD, () => setOpen(true))
  if (!isOpen && ((asksWeight && weight) || photos().length > 0 || code.value)) setOpen(true)
  if (!isOpen) {
    return (
      <Fold
        label={t(asksWeight ? 'newOrder.extras' : 'newOrder.addPhotos')}
        hint={t('newOrder.extrasHint')}
        onOpen={() => setOpen(true)}
      />
    )
  }
  return (
    <Stack gap="lg">
      {asksWeight && (
        <FormField
          control={form.control}
          name="weightKg"
          keypad="number"
          label={t('newOrder.weight')}
          hint={t('newOrder.weightHint')}
        />
      )}
      <AttachmentField
        name={PHOTOS_FIELD}
        label={t('newOrder.photos')}
        error={fieldMessage(fieldState.error)}
        files={(field.value ?? []).map((url) => ({ url }))}
        max={LIMITS.orderPhotos}
        onAdd={({ url }) => field.onChange([...photos(), url])}
        onRemove={({ url }) => field.onChange(photos().filter((kept) => kept !== url))}
      />
      <Stack style={{ marginHorizontal: -space.lg }}>
        <SwitchRow
          label={t('newOrder.code')}
          hint={t('newOrder.codeHint')}
          value={Boolean(code.value)}
          onChange={code.onChange}
        />
      </Stack>
    </Stack>
  )
}
