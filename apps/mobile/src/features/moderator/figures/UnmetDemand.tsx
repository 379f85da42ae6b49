import type { DemandQuery, UnmetArea } from '@cargo/domain'
import CircleCheck from 'lucide-react-native/icons/circle-check'
import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useCached } from '../../../data'
import { useFormat } from '../../../i18n'
import { Clusters, MapFrame, MapMarker, MapView, useMapAvailability } from '../../../map'
import {
  Button,
  EmptyState,
  ErrorState,
  LoadingState,
  makeStyles,
  Plate,
  Row,
  radius,
  Stack,
  TARGET,
  Text,
} from '../../../ui'
import { areaNameResource, unmetDemandResource } from '../resources'
import { useOnShown } from '../useOnShown'

const AREAS_AT_A_TIME = 5

type Area = UnmetArea & { id: string }

interface AreaProps {
  area: Area
  selected: boolean
  onPress(): void
}

function useKindsText(): (area: Area) => string {
  const { t } = useTranslation()
  return ({ kinds }) =>
    kinds.map(({ vehicleKind, count }) => `${t(`vehicle.${vehicleKind}`)}\u00a0×\u00a0${count}`).join(', ')
}

function AreaRow({ area, selected, onPress }: AreaProps): ReactElement {
  const { t } = useTranslation()
  const format = useFormat()
  const { data: place = '…' } = useCached(areaNameResource(area))
  return (
    <Row
      title={t('moderation.demand.near', { place })}
      subtitle={useKindsText()(area)}
      trailing={<Text variant="figure">{format.number(area.count)}</Text>}
      selected={selected}
      onPress={onPress}
    />
  )
}

/** Its size grows with the count. */
function AreaMarker({ area, most, selected, onPress }: AreaProps & { most: number }): ReactElement {
  const styles = useStyles()
  const size = Math.round(22 + 26 * Math.sqrt(area.count / most))
  return (
    <MapMarker
      point={area}
      label={useKindsText()(area)}
      look={`${area.count} ${size} ${selected}`}
      level={selected ? 4 : 3}
      onPress={onPress}
    >
      <View style={styles.target}>
        <View style={[styles.marker, selected && styles.selected, { minWidth: size, height: size }]}>
          <Text variant="label" color={selected ? 'onSignal' : 'surface'} allowFontScaling={false}>
            {area.count}
          </Text>
        </View>
      </View>
    </MapMarker>
  )
}

function Areas({ areas, first }: { areas: Area[]; first: Area }): ReactElement {
  const { t } = useTranslation()
  const styles = useStyles()
  const map = useMapAvailability()
  const [chosenId, setChosenId] = useState<string>()
  const [framed, setFramed] = useState<Area>()
  const [listed, setListed] = useState(AREAS_AT_A_TIME)
  return (
    <Stack row wrap style={styles.both}>
      {map.available && (
        <View style={styles.map}>
          <MapView label={t('moderation.demand.title')} center={first} zoom={10} onUnavailable={map.onUnavailable}>
            <MapFrame id={framed?.id ?? 'all'} points={framed ? [framed] : areas} radiusKm={3} />
            <Clusters
              items={areas}
              selectedId={chosenId}
              weightOf={({ count }) => count}
              label={(number) => t('moderation.figures.parts.unfilled', { number })}
              renderItem={(area) => (
                <AreaMarker
                  area={area}
                  most={first.count}
                  selected={area.id === chosenId}
                  onPress={() => setChosenId(area.id)}
                />
              )}
            />
          </MapView>
        </View>
      )}
      <View style={styles.list}>
        {areas
          .filter(({ id }, index) => index < listed || id === chosenId)
          .map((area) => (
            <AreaRow
              key={area.id}
              area={area}
              selected={area.id === chosenId}
              onPress={() => {
                setChosenId(area.id)
                setFramed(area)
              }}
            />
          ))}
        {listed < areas.length && (
          <Button variant="quiet" label={t('common.expand')} onPress={() => setListed(listed + AREAS_AT_A_TIME)} />
        )}
      </View>
    </Stack>
  )
}

/** Where to recruit providers: a map, and the same areas in words. */
export function UnmetDemand({ query }: { query: DemandQuery }): ReactElement {
  const { t } = useTranslation()
  const styles = useStyles()
  const { data, error, mutate } = useCached(unmetDemandResource(query))
  useOnShown(() => mutate())
  const areas = data?.items.map((area) => ({ ...area, id: `${area.lat} ${area.lng}` }))
  const first = areas?.[0]
  const waiting = error ? <ErrorState error={error} onRetry={() => mutate()} /> : <LoadingState />
  return (
    <Plate role="group" aria-label={t('moderation.demand.title')} style={styles.plate}>
      <Stack pad gap="xs">
        <Text variant="title" heading>
          {t('moderation.demand.title')}
        </Text>
        <Text variant="caption" color="inkMuted">
          {t('moderation.demand.hint')}
        </Text>
      </Stack>
      {!areas ? (
        waiting
      ) : first ? (
        <Areas key={JSON.stringify(query)} areas={areas} first={first} />
      ) : (
        <EmptyState
          icon={CircleCheck}
          title={t('moderation.demand.empty.title')}
          message={t('moderation.demand.empty.message')}
        />
      )}
    </Plate>
  )
}

const centred = { alignItems: 'center', justifyContent: 'center' } as const

const useStyles = makeStyles((colors) => ({
  plate: { padding: 0, gap: 0, overflow: 'hidden' },
  both: { alignItems: 'stretch', borderTopWidth: 1, borderTopColor: colors.rule },
  map: { flexGrow: 3, flexShrink: 1, flexBasis: 340, minHeight: 360 },
  list: { flexGrow: 1, flexShrink: 1, flexBasis: 320, minWidth: 0 },
  target: { ...centred, minWidth: TARGET, height: TARGET },
  marker: {
    ...centred,
    paddingHorizontal: 2,
    borderWidth: 2,
    borderRadius: radius,
    borderColor: colors.surface,
    backgroundColor: colors.stop,
  },
  selected: { borderColor: colors.onSignal, backgroundColor: colors.signal },
}))
