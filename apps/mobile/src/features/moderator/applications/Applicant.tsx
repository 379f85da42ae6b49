import type { ProviderProfile } from '@cargo/domain'
import { formatPhone } from '@cargo/domain'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useFormat } from '../../../i18n'
import { NumberPlate, Stack, space, Text, VehiclePlate } from '../../../ui'
import { VehicleLimitsText } from '../../shared/vehicleDetails/VehicleLimitsText'
import { Cautions } from './Cautions'

interface ApplicantProps {
  application: ProviderProfile
  /** Where the page names the person already. */
  vehicleOnly?: boolean
}

/** The details that the provider entered, to compare with their documents. */
export function Applicant({ application, vehicleOnly }: ApplicantProps): ReactElement {
  const { t } = useTranslation()
  const format = useFormat()
  const { name, vehicleKind, tripRateFrom, currency } = application
  const region = { city: application.regionCity, radius: format.distance(application.regionRadiusKm) }
  const facts = [
    ['phone', vehicleOnly ? null : formatPhone(application.phone)],
    ['capacity', format.weight(application.capacityKg)],
    ['shiftRate', format.money(application.shiftRate, currency)],
    ['tripRate', tripRateFrom === null ? null : format.money(tripRateFrom, currency)],
    ['region', t('feed.region', region)],
  ] as const
  return (
    <Stack gap="md">
      <Stack row gap="md">
        <VehiclePlate kind={vehicleKind} size={64} />
        <Stack grow gap="xs">
          <Text variant="title" heading>
            {vehicleOnly ? t(`vehicle.${vehicleKind}`) : name}
          </Text>
          <Stack row wrap gap="sm">
            <NumberPlate plate={application.plate} />
            {!vehicleOnly && <Text>{t(`vehicle.${vehicleKind}`)}</Text>}
          </Stack>
        </Stack>
      </Stack>
      <Stack row wrap style={{ columnGap: space.xl, rowGap: space.sm }}>
        {facts.map(
          ([key, value]) =>
            value && (
              <Stack key={key} style={{ maxWidth: '100%' }}>
                <Text variant="label" color="inkMuted">
                  {t(`moderation.application.${key}`)}
                </Text>
                <Text selectable>{value}</Text>
              </Stack>
            ),
        )}
      </Stack>
      <VehicleLimitsText limits={application.limits} />
      <Cautions application={application} />
    </Stack>
  )
}
