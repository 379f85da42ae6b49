import type { Block, Page } from '@cargo/domain'
import { useTranslation } from 'react-i18next'
import { type Paged, type PagedResource, revalidate, useAction, usePaged, type WriteAction } from '../../../data'
import { useAllPages } from '../../../data/useAllPages'
import { showToast } from '../../../platform/toast/toast'
import { api } from '../../../session'

const blocksResource: PagedResource<Page<Block>> = {
  key: ['blocks'],
  fetchPage: (cursor) => api.listBlocks({ query: { cursor } }),
  refreshOn: 'anyChange',
  keep: true,
}

export const useBlocks = (): Paged<Page<Block>> => usePaged(blocksResource)

/** Whether this user blocked that one. A block from the other side is never revealed. */
export const useHasBlocked = (userId: string | null | undefined): boolean =>
  useAllPages(useBlocks()).some((block) => block.userId === userId)

export function useUnblock(): WriteAction<[userId: string]> {
  const { t } = useTranslation()
  return useAction(async (userId: string) => {
    await api.unblockUser({ params: { userId } })
    await revalidate(blocksResource)
    showToast({ kind: 'done', title: t('safety.unblock.done') })
  })
}
