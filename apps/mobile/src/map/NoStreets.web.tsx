import type * as MapLibre from 'maplibre-gl'
import { type ReactElement, useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { space, Text, useTheme } from '../ui'
import { useOpenMap } from './mapLibre.web'

/** The server's own style draws imported regions from this source, and its world outline has mostly faded by this zoom. */
const STREETS = { source: 'regions', zoom: 8 }
const SAMPLE_PIXELS = 100

function isBlank(map: MapLibre.Map): boolean {
  if (!map.getSource(STREETS.source) || map.getZoom() < STREETS.zoom) return false
  const middle = map.project(map.getCenter())
  const sample: [MapLibre.PointLike, MapLibre.PointLike] = [
    [middle.x - SAMPLE_PIXELS, middle.y - SAMPLE_PIXELS],
    [middle.x + SAMPLE_PIXELS, middle.y + SAMPLE_PIXELS],
  ]
  const isStreet = ({ source }: MapLibre.MapGeoJSONFeature): boolean => source === STREETS.source
  // Check a small sample first. In a mapped town that avoids listing every drawn feature.
  return !map.queryRenderedFeatures(sample).some(isStreet) && !map.queryRenderedFeatures().some(isStreet)
}

/** Says why the map is empty, which would otherwise look like one that is still loading. */
export function NoStreets({ top, left }: { top: number; left: number }): ReactElement | null {
  const { t } = useTranslation()
  const { colors } = useTheme()
  const { map } = useOpenMap()
  const [isShown, setShown] = useState(false)
  useEffect(() => map.on('idle', () => setShown(isBlank(map))).unsubscribe, [map])
  if (!isShown) return null
  return (
    <View
      role="status"
      style={{
        position: 'absolute',
        top,
        left,
        right: 0,
        alignItems: 'center',
        padding: space.xs,
        pointerEvents: 'none',
      }}
    >
      <Text
        variant="caption"
        color="inkMuted"
        center
        style={{ paddingHorizontal: space.xs, backgroundColor: colors.surface }}
      >
        {t('map.noStreets')}
      </Text>
    </View>
  )
}
