import type { Order } from '@cargo/domain'
import { useIsFocused } from '@react-navigation/native'
import { useEffect } from 'react'
import { AppState } from 'react-native'
import { isInFront, useOnline } from '../../../data'
import { api } from '../../../session'
import { putOrder } from '../orders'

/** A failure needs no message: the order keeps its row, and opening it tries again. */
export function markSeen({ id, unseen }: Pick<Order, 'id' | 'unseen'>): void {
  if (unseen) api.markOrderSeen({ params: { id } }).then(putOrder, () => {})
}

/** An ending is seen once it is on the screen in front. A phone in a pocket does not count. */
export function useMarkSeen({ id, unseen }: Order): void {
  const isFocused = useIsFocused()
  const online = useOnline()
  useEffect(() => {
    if (!isFocused || !online) return
    function look(): void {
      if (isInFront()) markSeen({ id, unseen })
    }
    look()
    const returns = AppState.addEventListener('change', look)
    return () => returns.remove()
  }, [id, unseen, isFocused, online])
}
