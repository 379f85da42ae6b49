import { ATTACHMENTS, TOWED_VEHICLES } from '@cargo/domain'
import { useTranslation } from 'react-i18next'
import type { Option } from './fields'

export function useOptions(): Record<'attachments' | 'towedVehicles' | 'yesOrNo', Option[]> {
  const { t } = useTranslation()
  return {
    attachments: ATTACHMENTS.map((value) => ({ value, label: t(`vehicleDetails.attachment.${value}`) })),
    towedVehicles: TOWED_VEHICLES.map((value) => ({ value, label: t(`vehicleDetails.towed.${value}`) })),
    yesOrNo: [true, false].map((value) => ({ value, label: t(value ? 'vehicleDetails.yes' : 'vehicleDetails.no') })),
  }
}
