import type { ReactElement, ReactNode } from 'react'
import { useController } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { FormField, fieldMessage } from '../../../ui'
import { KindPicker } from '../../shared/vehicleDetails/KindPicker'
import type { ApplicationForm } from './application'
import { LimitFields } from './LimitFields'

interface VehicleStepProps {
  form: ApplicationForm
  /** Shown under the kind and the plate, which it is about. */
  warning: ReactNode
}

export function VehicleStep({ form, warning }: VehicleStepProps): ReactElement {
  const { t } = useTranslation()
  const { control } = form
  const { field, fieldState } = useController({ control, name: 'vehicleKind' })
  return (
    <>
      <KindPicker
        label={t('verification.kind')}
        value={field.value}
        error={fieldMessage(fieldState.error)}
        onChange={field.onChange}
      />
      <FormField
        control={control}
        name="plate"
        label={t('verification.plate')}
        autoCapitalize="characters"
        autoCorrect={false}
        autoComplete="off"
      />
      {warning}
      <FormField
        control={control}
        name="capacityKg"
        keypad="number"
        label={t('verification.capacity')}
        hint={t('verification.capacityHint')}
        suffix={t('verification.kg')}
      />
      {field.value && <LimitFields form={form} kind={field.value} />}
    </>
  )
}
