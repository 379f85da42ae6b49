import { LIMITS, type Point } from '@cargo/domain'
import LocateFixed from 'lucide-react-native/icons/locate-fixed'
import MapPin from 'lucide-react-native/icons/map-pin'
import { type ReactElement, useState } from 'react'
import { useController, useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { useAction } from '../../../data'
import { useFormat } from '../../../i18n'
import { api } from '../../../session'
import { Button, FieldError, FormField, fieldMessage, Rule, Segmented, Stack, Stepper, Text } from '../../../ui'
import { useLocationGate } from '../../shared/location/useLocationGate'
import { CityPicker } from '../../shared/places'
import type { ApplicationForm } from './application'

const RADIUS_STEP_KM = 5
const USUAL_RADII_KM = [30, 50, 100]

interface StepProps {
  form: ApplicationForm
}

function CityField({ form }: StepProps): ReactElement {
  const { t } = useTranslation()
  const { field, fieldState } = useController({ control: form.control, name: 'regionCenter' })
  const city = useWatch({ control: form.control, name: 'regionCity' })
  const [isPicking, setIsPicking] = useState(false)
  const gate = useLocationGate('client')

  function choose({ lat, lng }: Point, name: string): void {
    form.setValue('regionCity', name)
    field.onChange({ lat, lng })
  }
  const locating = useAction(async () => {
    const point = await gate.locate()
    if (point) choose(point, (await api.getLocality({ query: point })).city)
  })

  return (
    <Stack gap="sm">
      <Text variant="label">{t('verification.city')}</Text>
      <Button
        variant="secondary"
        icon={MapPin}
        label={city || t('verification.chooseCity')}
        accessibilityLabel={city ? t('verification.cityIs', { city }) : undefined}
        onPress={() => setIsPicking(true)}
      />
      <FieldError message={fieldMessage(fieldState.error)} />
      <Button
        variant="quiet"
        icon={LocateFixed}
        label={t('verification.whereIAm')}
        busy={locating.busy}
        disabled={locating.disabled}
        onPress={locating.run}
      />
      <CityPicker
        visible={isPicking}
        onPick={(picked) => choose(picked, picked.formatted)}
        onClose={() => setIsPicking(false)}
      />
      {gate.prompt}
    </Stack>
  )
}

function RadiusField({ form: { control } }: StepProps): ReactElement {
  const { t } = useTranslation()
  const format = useFormat()
  const { field } = useController({ control, name: 'regionRadiusKm' })
  const radiusKm = Number(field.value)
  return (
    <Stack gap="sm">
      <Stepper
        {...LIMITS.regionRadiusKm}
        label={t('verification.radius')}
        value={radiusKm}
        display={format.distance(radiusKm)}
        step={RADIUS_STEP_KM}
        onChange={field.onChange}
      />
      <Segmented
        label={t('verification.radius')}
        value={radiusKm}
        options={USUAL_RADII_KM.map((km) => ({ value: km, label: format.distance(km) }))}
        onChange={field.onChange}
      />
      <Text variant="caption" color="inkMuted">
        {t('verification.radiusHint')}
      </Text>
    </Stack>
  )
}

/** The region comes first, because it decides the currency of the rates. */
export function TermsStep({ form, currency }: StepProps & { currency: string | undefined }): ReactElement {
  const { t } = useTranslation()
  const format = useFormat()
  const rate = {
    control: form.control,
    keypad: 'number',
    suffix: currency && format.currencySign(currency),
  } as const
  return (
    <>
      <CityField form={form} />
      <RadiusField form={form} />
      <Rule />
      <FormField
        {...rate}
        name="shiftRate"
        label={t('verification.shiftRate')}
        hint={t('verification.shiftRateHint')}
      />
      <FormField {...rate} name="tripRateFrom" label={t('verification.tripRate')} />
    </>
  )
}
