import type { Offer, Order } from '@cargo/domain'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import Heart from 'lucide-react-native/icons/heart'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useFormat } from '../../../i18n'
import { useAppNavigation } from '../../../navigation/routes'
import { Badge, Icon, makeStyles, Rating, Stack, space, Tappable, Text } from '../../../ui'
import { nameOf, PersonAvatar } from '../../job/orders'
import { MoreButton } from '../../job/safety'
import { useRouteText } from '../../shared/places'
import { OfferButtons, OfferPrice } from './OfferDeal'
import type { Accepting } from './useAccepting'

interface OfferRowProps {
  offer: Offer
  order: Order
  now: number
  position: number
  isFavourite: boolean
  isCheapest: boolean
  isNearest: boolean
  accepting: Accepting
}

export function OfferRow(props: OfferRowProps): ReactElement {
  const { offer, order, now, position, isFavourite, isCheapest, isNearest, accepting } = props
  const { t } = useTranslation()
  const styles = useStyles()
  const format = useFormat()
  const routeText = useRouteText()
  const navigation = useAppNavigation()
  const { provider, providerId, etaMin, distanceKm, etaSource: source } = offer
  const route = etaMin !== null && distanceKm !== null && source !== null && { etaMin, distanceKm, source }
  const name = nameOf(provider)
  const isAsAsked = offer.isCounterPrice || offer.price === order.clientPrice
  const badges = (
    <>
      {offer.noRoadFits && <Badge tone="stop" label={t('places.noRoad.title')} />}
      {isFavourite && <Badge tone="notice" icon={Heart} label={t('favourites.mark')} />}
      {isAsAsked && <Badge tone="go" label={t('offers.yourPrice')} />}
      {isCheapest && <Badge label={t('offers.cheapest')} />}
      {isNearest && <Badge label={t('offers.nearest')} />}
    </>
  )
  return (
    <Stack role="group" aria-label={t('offers.from', { name })} gap="xs" style={styles.row}>
      <Stack row gap="md" style={styles.top}>
        <Tappable
          accessibilityHint={t('offers.provider.open')}
          style={styles.person}
          onPress={() => navigation.navigate('ProviderProfile', { orderId: order.id, providerId })}
        >
          <PersonAvatar person={provider} />
          <Stack grow>
            <Stack row>
              <Text variant="strong" numberOfLines={2} style={styles.name}>
                {name}
              </Text>
              <Icon as={ChevronRight} size={20} />
            </Stack>
            <Stack row wrap style={styles.facts}>
              <Rating average={provider.ratingAvg} count={provider.ratingCount} />
              <Text variant="caption" color="inkMuted">
                {t('offers.capacity', { capacity: format.weight(provider.capacityKg) })}
              </Text>
            </Stack>
            <Stack row wrap style={styles.facts}>
              <Text variant="caption">{route ? routeText(route) : t('offers.noEta')}</Text>
              <Text variant="caption" color="inkMuted">
                {format.ago(offer.createdAt, now)}
              </Text>
            </Stack>
          </Stack>
        </Tappable>
        <Stack style={styles.more}>
          <MoreButton
            target={{ userId: providerId, name, orderId: order.id }}
            label={t('safety.moreAbout', { name })}
          />
        </Stack>
      </Stack>
      <OfferPrice offer={offer} order={order} badges={badges} />
      <OfferButtons compact offer={offer} order={order} accepting={accepting} position={position} />
    </Stack>
  )
}

const useStyles = makeStyles((colors) => ({
  row: {
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    backgroundColor: colors.surface,
    borderBottomWidth: 1,
    borderBottomColor: colors.rule,
  },
  top: { alignItems: 'flex-start' },
  person: { flex: 1, flexDirection: 'row', alignItems: 'flex-start', gap: space.md },
  name: { flexShrink: 1 },
  facts: { columnGap: space.md },
  more: { margin: -space.md },
}))
