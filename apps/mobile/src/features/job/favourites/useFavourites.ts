import type { Favourite, Page } from '@cargo/domain'
import { type PagedResource, revalidate, useAction, usePaged, type WriteAction } from '../../../data'
import { useAllPages } from '../../../data/useAllPages'
import { i18n } from '../../../i18n'
import { showToast } from '../../../platform/toast/toast'
import { api } from '../../../session'
import type { PagedItems } from '../../../ui'

const favouritesResource: PagedResource<Page<Favourite>> = {
  key: ['favourites'],
  fetchPage: (cursor) => api.listFavourites({ query: { cursor } }),
  refreshOn: 'anyChange',
  keep: true,
}

export const useFavourites = (): PagedItems<Favourite> => usePaged(favouritesResource)

export const useFavouriteIds = (): Set<string> =>
  new Set(useAllPages(useFavourites()).map(({ providerId }) => providerId))

export const useSetFavourite = (providerId: string): WriteAction<[isFavourite: boolean]> =>
  useAction(async (isFavourite: boolean) => {
    if (isFavourite) await api.addFavourite({ body: { providerId } })
    else await api.removeFavourite({ params: { userId: providerId } })
    await revalidate(favouritesResource)
    if (isFavourite) showToast({ title: i18n.t('favourites.added'), kind: 'done' })
  })
