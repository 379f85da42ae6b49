import type { ReactElement } from 'react'
import { useController } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { fieldMessage } from '../../../ui'
import { KindPicker } from '../../shared/vehicleDetails/KindPicker'
import type { OrderFormState } from './orderValues'

export function KindField({ form }: { form: OrderFormState }): ReactElement {
  const { t } = useTranslation()
  const { field, fieldState } = useController({ control: form.control, name: 'vehicleKind' })
  return (
    <KindPicker
      label={t('newOrder.vehicle')}
      value={field.value}
      error={fieldMessage(fieldState.error)}
      onChange={(kind) => {
        field.onChange(kind)
        // Whether a drop-off is needed depends on the kind.
        if (form.formState.isSubmitted) void form.trigger('dropoff')
      }}
    />
  )
}
