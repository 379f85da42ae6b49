import { type KindFilter, VEHICLE_KINDS } from '@cargo/domain'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView } from 'react-native'
import { Chip, Stack, space, useIsWide, VehicleIcon } from '../../ui'

export function KindChips({ value, onChange }: { value: KindFilter; onChange(kind: KindFilter): void }): ReactElement {
  const { t } = useTranslation()
  // A mouse cannot swipe.
  const wraps = useIsWide()
  const chips = (
    <Stack
      row
      wrap={wraps}
      gap="sm"
      role="radiogroup"
      aria-label={t('home.filter')}
      style={{ paddingHorizontal: space.lg, paddingVertical: space.sm, pointerEvents: 'box-none' }}
    >
      <Chip label={t('home.allKinds')} selected={value === 'all'} onPress={() => onChange('all')} />
      {VEHICLE_KINDS.map((kind) => (
        <Chip
          key={kind}
          label={t(`vehicle.${kind}`)}
          selected={value === kind}
          leading={<VehicleIcon kind={kind} size={32} color={value === kind ? 'onSignal' : 'ink'} />}
          onPress={() => onChange(kind)}
        />
      ))}
    </Stack>
  )
  if (wraps) return chips
  return (
    <ScrollView horizontal showsHorizontalScrollIndicator={false} style={{ flexGrow: 0, flexShrink: 0 }}>
      {chips}
    </ScrollView>
  )
}
