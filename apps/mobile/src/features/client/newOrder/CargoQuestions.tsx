import { MOST_LOADERS, VEHICLES, type VehicleKind } from '@cargo/domain'
import type { ReactElement } from 'react'
import { useController } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { FormField, Stack, Stepper, Text, Tile, useLargeText } from '../../../ui'
import { ChoiceField, Labelled, SideBySide } from '../../shared/vehicleDetails/fields'
import { useOptions } from '../../shared/vehicleDetails/useOptions'
import type { OrderFormProps } from './orderValues'

const LOAD_SIZES = [
  { name: 'boxes', m3: 1 },
  { name: 'furniture', m3: 4 },
  { name: 'room', m3: 8 },
  { name: 'smallFlat', m3: 12 },
  { name: 'flat', m3: 18 },
  { name: 'house', m3: 30 },
] as const

/** Few people know their load in cubic metres, so they choose what it is like. */
export function LoadSize({ form: { control }, kind }: OrderFormProps & { kind: VehicleKind }): ReactElement {
  const { t } = useTranslation()
  const { field } = useController({ control, name: 'details.volumeM3' })
  const { largestLoadM3 = Infinity } = VEHICLES[kind]
  const flexBasis = useLargeText() ? '45%' : '30%'
  const chosen = Number(field.value)
  const presets = LOAD_SIZES.filter(({ m3 }) => m3 <= largestLoadM3 || m3 === chosen)
  // The API takes any volume, so a value outside the presets is shown too.
  const isOther = chosen > 0 && !presets.some(({ m3 }) => m3 === chosen)
  const sizes = isOther ? [...presets, { name: 'other', m3: chosen } as const] : presets
  return (
    <Labelled label={t('newOrder.ask.size')}>
      <Stack row wrap gap="xs" role="radiogroup" aria-label={t('newOrder.ask.size')} style={{ alignItems: 'stretch' }}>
        {sizes.map(({ name, m3 }) => {
          const ink = m3 === chosen ? 'onSignal' : 'ink'
          return (
            <Tile
              key={name}
              selected={m3 === chosen}
              style={{ flexBasis, flexGrow: 1 }}
              onPress={() => field.onChange(m3 === chosen ? null : m3)}
            >
              <Text variant="label" color={ink} center style={{ letterSpacing: 0 }}>
                {t(`newOrder.size.${name}`)}
              </Text>
              <Text variant="caption" color={ink} center>
                {t('vehicleDetails.job.volumeM3', { value: m3 })}
              </Text>
            </Tile>
          )
        })}
      </Stack>
    </Labelled>
  )
}

export function Loaders({ form: { control } }: OrderFormProps): ReactElement {
  const { t } = useTranslation()
  const { field } = useController({ control, name: 'details.loaders' })
  return (
    <Stepper
      label={t('newOrder.ask.loaders')}
      value={Number(field.value ?? 0)}
      min={0}
      max={MOST_LOADERS}
      onChange={(count) => field.onChange(count || null)}
    />
  )
}

export function Floors({ form: { control } }: OrderFormProps): ReactElement {
  const { t } = useTranslation()
  const { yesOrNo } = useOptions()
  return (
    <>
      {(['pickup', 'dropoff'] as const).map((end) => (
        <SideBySide
          key={end}
          first={
            <FormField
              control={control}
              name={`details.${end}Floor`}
              keypad="number"
              label={t(`newOrder.ask.${end}Floor`)}
            />
          }
          second={
            <ChoiceField
              control={control}
              name={`details.${end}Lift`}
              label={t('newOrder.ask.lift')}
              groupLabel={t(`newOrder.ask.${end}Lift`)}
              options={yesOrNo}
            />
          }
        />
      ))}
    </>
  )
}
