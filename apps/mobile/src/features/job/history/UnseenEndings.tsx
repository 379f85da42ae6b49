import { awaitsReview, hasHoursWaiting, type Order } from '@cargo/domain'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useAction } from '../../../data'
import { useAppNavigation } from '../../../navigation/routes'
import { api } from '../../../session'
import { Button, Rule, Section, Stack, Text, useTheme } from '../../../ui'
import { OrderRow, useOrders } from '../orders'
import { markSeen } from './seen'

function EndingRow({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation()
  const { colors } = useTheme()
  const navigation = useAppNavigation()
  const hide = useAction(() => api.markOrderSeen({ params: { id: order.id } }))
  const isClient = order.viewer === 'client'
  const hoursWait = hasHoursWaiting(order)

  function open(): void {
    markSeen(order)
    navigation.navigate(hoursWait ? 'Shifts' : awaitsReview(order) ? 'Review' : 'Order', { orderId: order.id })
  }
  function postAgain(): void {
    markSeen(order)
    navigation.navigate('NewOrder', { repeatId: order.id })
  }

  return (
    <Stack style={{ backgroundColor: colors.surface }}>
      <OrderRow order={order} onPress={open}>
        {order.cancelledByRole && <Text variant="caption">{t(`history.cancelledBy.${order.cancelledByRole}`)}</Text>}
      </OrderRow>
      {!hoursWait && (
        <>
          <Stack row>
            {isClient && order.status !== 'completed' && (
              <Button grow compact variant="quiet" label={t('history.postAgain')} onPress={postAgain} />
            )}
            <Button
              grow
              compact
              variant="quiet"
              label={t('history.hide')}
              busy={hide.busy}
              disabled={hide.disabled}
              onPress={hide.run}
            />
          </Stack>
          <Rule />
        </>
      )}
    </Stack>
  )
}

/** An order that someone else ended stays in view until it is seen, and while its hours wait for an answer. */
export function UnseenEndings({ side }: { side: 'client' | 'provider' }): ReactElement | null {
  const { t } = useTranslation()
  const { items } = useOrders({ role: side, state: 'unseen' })
  if (items.length === 0) return null
  return (
    <Section rows title={t('history.ended')}>
      {items.map((order) => (
        <EndingRow key={order.id} order={order} />
      ))}
    </Section>
  )
}
