import type { Point, VehicleKind } from '@cargo/domain'
import type { ReactElement, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { makeStyles, radius, space, Text, VehicleIcon } from '../ui'
import { MapMarker } from './MapMarker'
import { Pin, type PinKind } from './Pin'

const LEVELS = { own: 1, pin: 2, plate: 3, selected: 4 }

interface PlateMarkerProps {
  point: Point
  label: string
  selected?: boolean
  onPress?(): void
}

type PlateTone = 'signal' | 'selected' | 'stale'

/** A small plate inside a thumb-sized target. */
export function MarkerPlate({ tone, children }: { tone: PlateTone; children: ReactNode }): ReactElement {
  const styles = useStyles()
  return (
    <View style={styles.target}>
      <View style={[styles.plate, styles[tone]]}>{children}</View>
    </View>
  )
}

const INK = { signal: 'onSignal', selected: 'signal', stale: 'inkMuted' } as const

export function VehicleMarker(props: PlateMarkerProps & { kind: VehicleKind; stale?: boolean }): ReactElement {
  const { kind, selected, stale, ...marker } = props
  const tone = stale ? 'stale' : selected ? 'selected' : 'signal'
  return (
    <MapMarker {...marker} look={`${kind} ${tone}`} level={selected ? LEVELS.selected : LEVELS.plate}>
      <MarkerPlate tone={tone}>
        <VehicleIcon kind={kind} size={selected ? 42 : 32} color={INK[tone]} />
      </MarkerPlate>
    </MapMarker>
  )
}

export function PriceMarker({ text, selected, ...marker }: PlateMarkerProps & { text: string }): ReactElement {
  const tone = selected ? 'selected' : 'signal'
  return (
    <MapMarker {...marker} look={`${text} ${tone}`} level={selected ? LEVELS.selected : LEVELS.plate}>
      <MarkerPlate tone={tone}>
        <Text variant="label" color={INK[tone]}>
          {text}
        </Text>
      </MarkerPlate>
    </MapMarker>
  )
}

interface PlacePinProps {
  point: Point
  kind: PinKind
  label: string
  /** A stop's number. */
  number?: number
}

export function PlacePin({ point, kind, label, number }: PlacePinProps): ReactElement {
  return (
    <MapMarker point={point} label={label} anchor="bottom" look={`${kind} ${number}`} level={LEVELS.pin}>
      <Pin kind={kind} number={number} />
    </MapMarker>
  )
}

export function OwnPosition({ point }: { point: Point }): ReactElement {
  const { t } = useTranslation()
  const styles = useStyles()
  return (
    <MapMarker point={point} label={t('map.youAreHere')} look="own" level={LEVELS.own}>
      <View style={styles.halo}>
        <View style={styles.dot} />
      </View>
    </MapMarker>
  )
}

const centred = { alignItems: 'center', justifyContent: 'center' } as const

const useStyles = makeStyles((colors) => ({
  target: { ...centred, minWidth: 48, minHeight: 48 },
  plate: { ...centred, minWidth: 32, minHeight: 30, padding: space.xs - 1, borderWidth: 2, borderRadius: radius },
  signal: { backgroundColor: colors.signal, borderColor: colors.onSignal },
  selected: { backgroundColor: colors.onSignal, borderColor: colors.signal },
  stale: { backgroundColor: colors.sunken, borderColor: colors.outline, borderStyle: 'dashed' },
  halo: { ...centred, width: 40, height: 40, borderRadius: 20, backgroundColor: `${colors.ink}26` },
  dot: {
    width: 20,
    height: 20,
    borderRadius: 10,
    borderWidth: 3,
    borderColor: colors.surface,
    backgroundColor: colors.ink,
  },
}))
