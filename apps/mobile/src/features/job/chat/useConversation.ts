import { DAY, type Message, type Order } from '@cargo/domain'
import { useIsFocused } from '@react-navigation/native'
import { useEffect, useMemo } from 'react'
import { AppState } from 'react-native'
import { type Paged, revalidateChanged, useOnline, usePaged } from '../../../data'
import { api, useUser } from '../../../session'
import { useStore } from '../../../state/store'
import { useNow } from '../../../ui'
import { messagesResource } from '../orders'
import { chatOutbox, delivered, type QueuedMessage } from './outbox'

export type Line = { id: string; message: Message } | { id: string; unsent: QueuedMessage }

/** Newest first. A message that is queued, confirmed and listed at the same moment makes one line. */
function linesOf(messages: Message[], waiting: QueuedMessage[]): Line[] {
  const sent = [...new Map(messages.map((message) => [message.id, message])).values()]
  const sentKeys = new Set(sent.map(({ key }) => key))
  return [
    ...sent.sort((a, b) => (a.id < b.id ? -1 : 1)).map((message) => ({ id: message.id, message })),
    ...waiting.filter(({ key }) => !sentKeys.has(key)).map((unsent) => ({ id: unsent.key, unsent })),
  ].reverse()
}

/** Tells the server that the chat was seen, but only while someone can be looking at it. */
function useMarkRead(orderId: string, latestIncomingId: string | undefined, hasUnread: boolean): void {
  const focused = useIsFocused()
  const online = useOnline()
  // Renders again on waking.
  useNow(DAY)
  const watching = focused && online && AppState.currentState !== 'background'
  useEffect(() => {
    if (!watching || !(latestIncomingId || hasUnread)) return
    api
      .markMessagesRead({ params: { id: orderId } })
      .then(() => revalidateChanged({ orderId }))
      // On failure the unread count stays until the chat is next opened.
      .catch(() => {})
  }, [orderId, latestIncomingId, hasUnread, watching])
}

export function useConversation({ id, unreadCount }: Order): { lines: Line[]; list: Paged<{ items: Message[] }> } {
  const user = useUser()
  const list = usePaged(messagesResource(id))
  const waiting = useStore(chatOutbox.entries)
  const confirmed = useStore(delivered)
  const lines = useMemo(() => {
    const here = ({ orderId }: { orderId: string }): boolean => orderId === id
    const oldestListed = list.hasMore ? (list.pages.at(-1)?.items[0]?.id ?? '') : ''
    const recent = confirmed.filter((message) => here(message) && message.id > oldestListed)
    return linesOf([...recent, ...list.items], waiting.filter(here))
  }, [id, list.items, list.pages, list.hasMore, confirmed, waiting])
  const latestIncoming = lines.find((line) => 'message' in line && line.message.senderId !== user.id)
  // The messages of a deleted account are gone, though they still count as unread.
  useMarkRead(id, latestIncoming?.id, !latestIncoming && !list.isLoading && unreadCount > 0)
  return { lines, list }
}
