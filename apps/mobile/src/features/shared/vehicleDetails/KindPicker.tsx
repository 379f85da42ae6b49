import { VEHICLE_KINDS, type VehicleKind } from '@cargo/domain'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useWindowDimensions } from 'react-native'
import { FieldError, Stack, Text, Tile, useFontScale, VehicleIcon } from '../../../ui'

interface KindPickerProps {
  label: string
  value: VehicleKind | null | undefined
  error?: string
  onChange(kind: VehicleKind): void
}

export function KindPicker({ label, value, error, onChange }: KindPickerProps): ReactElement {
  const { t } = useTranslation()
  const { width } = useWindowDimensions()
  const fontScale = useFontScale()
  const flexBasis = width / fontScale < 240 ? '45%' : width / fontScale < 350 ? '30%' : '22%'
  return (
    <Stack gap="xs">
      <Text variant="label" aria-hidden>
        {label}
      </Text>
      <Stack row wrap gap="xs" role="radiogroup" aria-label={label} style={{ alignItems: 'stretch' }}>
        {VEHICLE_KINDS.map((kind) => {
          const ink = kind === value ? 'onSignal' : 'ink'
          return (
            <Tile
              key={kind}
              label={t(`vehicle.${kind}`)}
              selected={kind === value}
              style={{ flexBasis, flexGrow: 1 }}
              onPress={() => onChange(kind)}
            >
              <VehicleIcon kind={kind} size={48} color={ink} />
              <Text variant="label" color={ink} center style={{ letterSpacing: 0 }}>
                {t(`vehicle.${kind}`)}
              </Text>
            </Tile>
          )
        })}
      </Stack>
      <FieldError message={error} />
    </Stack>
  )
}
