import type { Order } from '@cargo/domain'
import { usePaged } from '../../../data'
import { messagesResource } from './resources'

/** Fetches a chat's messages before it is opened, so that what a badge announces can be read without signal. */
export function useKeptMessages({ id, unreadCount }: Order, { evenIfRead = false } = {}): void {
  usePaged(unreadCount > 0 || evenIfRead ? messagesResource(id) : null)
}
