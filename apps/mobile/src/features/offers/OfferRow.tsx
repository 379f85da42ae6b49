import type { Offer, Order } from '@cargo/domain'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useFormat } from '../../i18n'
import { Badge, Button, makeStyles, Rating, Stack, space, Text } from '../../ui'
import { nameOf, PersonAvatar } from '../orders'
import { useRouteText } from '../places'
import { MoreButton } from '../safety'

interface OfferRowProps {
  offer: Offer
  order: Order
  now: number
  isCheapest: boolean
  isNearest: boolean
  disabled: boolean
  onAccept(): void
}

export function OfferRow({
  offer,
  order,
  now,
  isCheapest,
  isNearest,
  disabled,
  onAccept,
}: OfferRowProps): ReactElement {
  const { t } = useTranslation()
  const styles = useStyles()
  const format = useFormat()
  const routeText = useRouteText()
  const { provider } = offer
  const name = nameOf(provider)
  const total = format.money(offer.total, offer.currency)
  const isAsAsked = offer.price === order.clientPrice
  return (
    <Stack role="group" aria-label={t('offers.from', { name })} pad gap="md" style={styles.row}>
      <Stack row gap="md" style={styles.top}>
        <PersonAvatar person={provider} />
        <Stack grow>
          <Text variant="strong" numberOfLines={3}>
            {name}
          </Text>
          <Rating average={provider.ratingAvg} count={provider.ratingCount} />
          <Text variant="caption">{routeText({ ...offer, source: offer.etaSource })}</Text>
          <Text variant="caption" color="inkMuted">
            {t('offers.details', {
              capacity: format.weight(provider.capacityKg),
              age: format.ago(offer.createdAt, now),
            })}
          </Text>
        </Stack>
        <Stack style={styles.more}>
          <MoreButton target={{ userId: offer.providerId, name }} label={t('safety.moreAbout', { name })} />
        </Stack>
      </Stack>
      {(isAsAsked || isCheapest || isNearest) && (
        <Stack row wrap gap="xs">
          {isAsAsked && <Badge tone="go" label={t('offers.yourPrice')} />}
          {isCheapest && <Badge label={t('offers.cheapest')} />}
          {isNearest && <Badge label={t('offers.nearest')} />}
        </Stack>
      )}
      <Stack row wrap spread gap="sm">
        <Stack style={styles.price}>
          <Text variant="display">{total}</Text>
          {order.shiftCount !== null && <Text variant="caption">{format.price(offer.price, order)}</Text>}
        </Stack>
        <Button
          label={t('offers.accept')}
          accessibilityLabel={t('offers.acceptFrom', { total, name })}
          disabled={disabled}
          style={styles.accept}
          onPress={onAccept}
        />
      </Stack>
    </Stack>
  )
}

const useStyles = makeStyles((colors) => ({
  row: { backgroundColor: colors.surface, borderBottomWidth: 1, borderBottomColor: colors.rule },
  top: { alignItems: 'flex-start' },
  more: { margin: -space.md },
  price: { flexGrow: 100, flexShrink: 1 },
  accept: { flexGrow: 1, minWidth: 120 },
}))
