import { awaitsReview, isActive, isHeld, type Order } from '@cargo/domain'
import { useIsFocused } from '@react-navigation/native'
import { type ComponentType, type ReactElement, useEffect, useRef } from 'react'
import { OrderLoader } from '../../features/job/orders'
import { type ScreenProps, useAppNavigation } from '../../navigation/routes'
import { orderScreens } from '../screens/screens'

function screenFor({ viewer, status, chatOpen }: Order): ComponentType<{ order: Order }> {
  if (viewer === 'moderator') return orderScreens.moderatedJob
  if (viewer === 'provider' && status === 'completed' && chatOpen) return orderScreens.jobDone
  if (!isActive(status)) return orderScreens.pastOrder
  if (viewer === 'bidder') return orderScreens.bidder
  if (viewer === 'provider') return orderScreens.activeJob
  return status === 'open' ? orderScreens.offers : orderScreens.activeOrder
}

/** Opens Review, once, for a client who watched the job end. It waits for the chat to close and the hours to be checked. */
function useReviewPrompt(order: Order): void {
  const navigation = useAppNavigation()
  const focused = useIsFocused()
  const watched = useRef(false)
  useEffect(() => {
    if (order.viewer !== 'client') return
    if (isHeld(order.status)) watched.current = true
    if (!watched.current || !focused || !awaitsReview(order)) return
    if (order.shiftsToConfirm > 0) return
    watched.current = false
    navigation.navigate('Review', { orderId: order.id })
  }, [order, focused, navigation])
}

function OrderView({ order }: { order: Order }): ReactElement {
  useReviewPrompt(order)
  const Shown = screenFor(order)
  return <Shown order={order} />
}

/** One address for an order's whole life, so that links and notifications never go stale. */
export const OrderRoute = ({ route }: ScreenProps<'Order'>): ReactElement => (
  <OrderLoader orderId={route.params.orderId}>{(order) => <OrderView key={order.id} order={order} />}</OrderLoader>
)
