import type { FeedOrder, ProviderProfile } from '@cargo/domain'
import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useAllPages } from '../../../data/useAllPages'
import { Clusters, MapFrame, MapView, PriceMarker } from '../../../map'
import { Column, type PagedItems, Stack, useNow } from '../../../ui'
import { OwnMarker } from '../../shared/location/OwnMarker'
import { FeedRow, useAskingPrice } from './FeedRow'

interface FeedMapProps {
  profile: ProviderProfile
  feed: PagedItems<FeedOrder>
  onUnavailable(): void
}

/** Open orders as price tags. The chosen one, at first the top of the list, is spelled out under the map. */
export function FeedMap({ profile, feed, onUnavailable }: FeedMapProps): ReactElement {
  const { t } = useTranslation()
  const now = useNow()
  const askingPrice = useAskingPrice()
  const items = useAllPages(feed)
  const [chosenId, setChosenId] = useState(items.at(0)?.id)
  const chosen = items.find(({ id }) => id === chosenId) ?? items.at(0)

  const home = profile.lastLocation ?? profile.regionCenter
  const pins = items.map((order) => ({ id: order.id, lat: order.pickup.lat, lng: order.pickup.lng, order }))
  return (
    <Stack grow>
      <Stack grow>
        <MapView label={t('feed.map')} center={home} zoom={11} onUnavailable={onUnavailable}>
          <MapFrame id={pins.length > 0 ? 'orders' : 'home'} points={[home, ...pins]} radiusKm={1} />
          <OwnMarker />
          <Clusters
            items={pins}
            selectedId={chosen?.id}
            label={(count) => t('feed.cluster', { count })}
            renderItem={({ id, lat, lng, order }) => (
              <PriceMarker
                point={{ lat, lng }}
                text={order.clientPrice === null ? '?' : askingPrice(order)}
                label={t('feed.marker', { price: askingPrice(order), address: order.pickup.address })}
                selected={id === chosen?.id}
                onPress={() => setChosenId(id)}
              />
            )}
          />
        </MapView>
      </Stack>
      {chosen && (
        <Column>
          <FeedRow showsDistance order={chosen} now={now} />
        </Column>
      )}
    </Stack>
  )
}
