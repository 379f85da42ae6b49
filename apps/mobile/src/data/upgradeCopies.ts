import type { Order, Page } from '@cargo/domain'
import { unstable_serialize as keyOfReply } from 'swr'
import { unstable_serialize as keyOfList } from 'swr/infinite'
import { REPLIES, saved } from '../platform/cache/saved'
import { getUser } from '../session'
import { COPIES, deviceCopies } from './deviceCopies'
import { withNewFields } from './newFields'
import type { ResourceKey } from './resource'

// Format 2 kept moderation data too. These lists name the part of it that is the user's own, so they never grow.
const ORDER_LISTS = ['client', 'provider'].flatMap((role): ResourceKey[] => [
  ['orders', role, undefined],
  ['orders', role, 'active'],
])
const OWN_LISTS = ['feed', 'earnings', 'savedPlaces', 'favourites', 'blocks']
const OWN_REPLIES = ['provider', 'duty', 'recentWeeks']
const ORDER_REPLIES = ['order', 'offers', 'questions', 'amendments', 'shifts', 'proof']

type Copy = [key: ResourceKey, data: unknown]

function ownCopiesInFormat2(userId: string): Copy[] {
  const read = (storedKey: string): unknown => saved.read(`${REPLIES}2/${userId}/${storedKey}`)
  const reply = (...key: ResourceKey): Copy => [key, read(`saved:${keyOfReply(key)}`)]
  const list = (...key: ResourceKey): Copy => [key, read(keyOfList(() => ['page', key, undefined]))]

  const orderLists = ORDER_LISTS.map((key) => list(...key))
  const listed = orderLists
    .flatMap(([, pages]) => (pages as Page<Order>[] | undefined) ?? [])
    .flatMap(({ items }) => items)
  // A provider who gave up a job may have opened it since as a moderator.
  const isOwn = (id: string): boolean => (reply('order', id)[1] as Order | null | undefined)?.viewer !== 'moderator'
  const orderIds = [...new Set(listed.map(({ id }) => id))].filter(isOwn)
  return [
    ...orderIds.flatMap((id) => [...ORDER_REPLIES.map((name) => reply(name, id)), list('messages', id)]),
    ...OWN_LISTS.map((name) => list(name)),
    ...OWN_REPLIES.map((name) => reply(name)),
    ...orderLists,
  ]
}

/** Deletes the replies that earlier releases kept, for every user. The signed-in user's own data is carried over. */
export function upgradeCopies(): void {
  const outdated = saved.keys(REPLIES).filter((key) => !key.startsWith(COPIES))
  if (outdated.length === 0) return
  const userId = getUser()?.id
  const carried = userId ? ownCopiesInFormat2(userId) : []
  for (const key of outdated) saved.remove(key)
  if (!userId) return
  const copies = deviceCopies(userId)
  for (const [key, data] of carried) copies.update({ key, keep: true }, withNewFields(data))
}
