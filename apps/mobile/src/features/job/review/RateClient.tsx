import { canEditReview, type Order } from '@cargo/domain'
import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useAction } from '../../../data'
import { api } from '../../../session'
import { Plate, Section, Stars, Text, useNow } from '../../../ui'
import { putOrder } from '../orders'

/** For the provider of a completed job. A tap on a star saves it. */
export function RateClient({ order }: { order: Order }): ReactElement | null {
  const { t } = useTranslation()
  const now = useNow()
  const [tapped, setTapped] = useState(0)
  const rate = useAction(async (stars: number) => {
    setTapped(stars)
    putOrder(await api.rateClient({ params: { id: order.id }, body: { stars } }))
  })
  if (order.viewer !== 'provider' || order.status !== 'completed' || order.client?.deleted) return null
  const given = order.clientReview
  const isOpen = !given || canEditReview(Date.parse(given.createdAt), now)
  return (
    <Section title={t(given ? 'review.client.given' : 'review.client.ask')}>
      <Plate gap="xs">
        <Stars value={rate.busy ? tapped : (given?.stars ?? 0)} onChange={isOpen ? rate.run : undefined} />
        {isOpen && (
          <Text variant="caption" color="inkMuted" center aria-live="polite">
            {t(given ? 'review.client.saved' : 'review.client.hint')}
          </Text>
        )}
      </Plate>
    </Section>
  )
}
