import { isTrackable, type Order, type Ping, TIMES } from '@cargo/domain'
import { useEffect, useState } from 'react'
import { api, realtime } from '../../../session'

/** The newest position of an order's provider: from the socket, and by polling while that is down. */
export function useProviderPosition(order: Order): Ping | null {
  const { id } = order
  const providerId = isTrackable(order) ? order.providerId : null
  const [position, setPosition] = useState<Ping | null>(null)

  useEffect(() => {
    if (providerId === null) return
    let isFollowing = true
    let isSubscribed = false
    function take(ping: Ping | null): void {
      // A slow reply may arrive after a newer ping.
      if (isFollowing && ping) setPosition((held) => (held && Date.parse(held.at) >= Date.parse(ping.at) ? held : ping))
    }
    function fetchPosition(): void {
      // On failure the last position stays, and is soon shown as stale.
      api.getOrderLocation({ params: { id } }).then(
        ({ location }) => take(location),
        () => {},
      )
    }
    const unfollow = realtime.followProvider(providerId, {
      onEvent: ({ data }) => take(data),
      onSubscribed() {
        isSubscribed = true
        fetchPosition()
      },
      onRefused() {
        isSubscribed = false
      },
    })
    const timer = setInterval(() => (realtime.connected && isSubscribed) || fetchPosition(), TIMES.pollInterval)
    if (!realtime.connected) fetchPosition()
    return () => {
      isFollowing = false
      clearInterval(timer)
      unfollow()
      setPosition(null)
    }
  }, [id, providerId])

  return providerId === null ? null : position
}
