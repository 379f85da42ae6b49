import { VEHICLES, type VehicleKind, type VehicleLimits } from '@cargo/domain'
import { Fragment, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { FormField, Rule, Text } from '../../../ui'
import { ChoiceField, MeasureField } from '../../shared/vehicleDetails/fields'
import { useOptions } from '../../shared/vehicleDetails/useOptions'
import type { ApplicationForm } from './application'

export function LimitFields({ form, kind }: { form: ApplicationForm; kind: VehicleKind }): ReactElement | null {
  const { t } = useTranslation()
  const options = useOptions()

  function fieldFor(limit: keyof VehicleLimits): ReactElement {
    const field = { control: form.control, name: `limits.${limit}`, label: t(`verification.limit.${limit}`) } as const
    switch (limit) {
      case 'loaders':
        return <FormField {...field} keypad="number" hint={t('verification.loadersHint')} />
      case 'attachments':
      case 'towedVehicles':
        return <ChoiceField {...field} multiple options={options[limit]} />
      case 'hasWinch':
        return <ChoiceField {...field} options={options.yesOrNo} />
      default:
        return <MeasureField {...field} unit={limit === 'volumeM3' ? 'm3' : 'm'} />
    }
  }
  const { limits } = VEHICLES[kind]
  if (limits.length === 0) return null
  return (
    <>
      <Rule />
      <Text variant="caption" color="inkMuted">
        {t('verification.limitsNote')}
      </Text>
      {limits.map((limit) => (
        <Fragment key={limit}>{fieldFor(limit)}</Fragment>
      ))}
    </>
  )
}
