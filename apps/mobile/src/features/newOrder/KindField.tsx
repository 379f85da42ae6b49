import { VEHICLE_KINDS } from '@cargo/domain'
import type { ReactElement } from 'react'
import { useController } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { useWindowDimensions } from 'react-native'
import { FieldError, fieldMessage, Stack, Text, VehicleIcon } from '../../ui'
import type { OrderFormState } from './orderValues'
import { Tile } from './Tile'

export function KindField({ form }: { form: OrderFormState }): ReactElement {
  const { t } = useTranslation()
  const { field, fieldState } = useController({ control: form.control, name: 'vehicleKind' })
  const { width, fontScale } = useWindowDimensions()
  const flexBasis = width / fontScale < 240 ? '45%' : width / fontScale < 350 ? '30%' : '22%'
  return (
    <Stack gap="xs">
      <Text variant="label" aria-hidden>
        {t('newOrder.vehicle')}
      </Text>
      <Stack row wrap gap="xs" role="radiogroup" aria-label={t('newOrder.vehicle')} style={{ alignItems: 'stretch' }}>
        {VEHICLE_KINDS.map((kind) => {
          const ink = kind === field.value ? 'onSignal' : 'ink'
          return (
            <Tile
              key={kind}
              label={t(`vehicle.${kind}`)}
              selected={kind === field.value}
              style={{ flexBasis, flexGrow: 1 }}
              onPress={() => {
                field.onChange(kind)
                // Whether a drop-off is needed depends on the kind.
                if (form.formState.isSubmitted) void form.trigger('dropoff')
              }}
            >
              <VehicleIcon kind={kind} size={48} color={ink} />
              <Text variant="label" color={ink} center style={{ letterSpacing: 0 }}>
                {t(`vehicle.${kind}`)}
              </Text>
            </Tile>
          )
        })}
      </Stack>
      <FieldError message={fieldMessage(fieldState.error)} />
    </Stack>
  )
}
