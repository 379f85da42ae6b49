import { type KindFilter, VEHICLE_KINDS } from '@cargo/domain'
import { type ReactElement, useRef } from 'react'
import { useTranslation } from 'react-i18next'
import { type LayoutChangeEvent, ScrollView, View } from 'react-native'
import { Chip, Stack, space, TARGET, useIsWide, VehicleIcon } from '../../../ui'

export function KindChips({ value, onChange }: { value: KindFilter; onChange(kind: KindFilter): void }): ReactElement {
  const { t } = useTranslation()
  // The chips wrap on a wide window, since a mouse cannot swipe.
  const wraps = useIsWide()
  const scroller = useRef<ScrollView>(null)
  // Map and list each have their own row, which must open on the filter that is in force.
  const showChosen = (kind: KindFilter) => (event: LayoutChangeEvent) => {
    if (kind === value) scroller.current?.scrollTo({ x: event.nativeEvent.layout.x - TARGET, animated: false })
  }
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
        <View key={kind} onLayout={showChosen(kind)}>
          <Chip
            label={t(`vehicle.${kind}`)}
            selected={value === kind}
            leading={<VehicleIcon kind={kind} size={32} color={value === kind ? 'onSignal' : 'ink'} />}
            onPress={() => onChange(kind)}
          />
        </View>
      ))}
    </Stack>
  )
  if (wraps) return chips
  return (
    <ScrollView ref={scroller} horizontal showsHorizontalScrollIndicator={false} style={{ flexGrow: 0, flexShrink: 0 }}>
      {chips}
    </ScrollView>
  )
}
