import type { Favourite } from '@cargo/domain'
import { revalidate, useAction, usePaged, type WriteAction } from '../../../data'
import { useAllPages } from '../../../data/useAllPages'
import { i18n } from '../../../i18n'
import { showToast } from '../../../platform/toast/toast'
import { api } from '../../../session'
import type { PagedItems } from '../../../ui'

export const useFavourites = (): PagedItems<Favourite> =>
  usePaged(['favourites'], (cursor) => api.listFavourites({ query: { cursor } }))

export const useFavouriteIds = (): Set<string> =>
  new Set(useAllPages(useFavourites()).map(({ providerId }) => providerId))

export const useSetFavourite = (providerId: string): WriteAction<[isFavourite: boolean]> =>
  useAction(async (isFavourite: boolean) => {
    if (isFavourite) await api.addFavourite({ body: { providerId } })
    else await api.removeFavourite({ params: { userId: providerId } })
    await revalidate('favourites')
    if (isFavourite) showToast({ title: i18n.t('favourites.added'), kind: 'done' })
  })
