import type { Order } from '@cargo/domain'
import Heart from 'lucide-react-native/icons/heart'
import HeartOff from 'lucide-react-native/icons/heart-off'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Button } from '../../../ui'
import { useHasBlocked } from '../safety/useBlocks'
import { useFavouriteIds, useSetFavourite } from './useFavourites'

export function FavouriteButton({ providerId }: { providerId: string }): ReactElement | null {
  const { t } = useTranslation()
  const isFavourite = useFavouriteIds().has(providerId)
  const set = useSetFavourite(providerId)
  if (useHasBlocked(providerId)) return null
  return (
    <Button
      compact
      variant="secondary"
      icon={isFavourite ? HeartOff : Heart}
      label={t(isFavourite ? 'favourites.remove' : 'favourites.add')}
      busy={set.busy}
      disabled={set.disabled}
      onPress={() => set.run(!isFavourite)}
    />
  )
}

/** Lets the client of a job mark its provider. */
export function FavouriteOnJob({ order: { viewer, providerId, provider } }: { order: Order }): ReactElement | null {
  if (viewer !== 'client' || providerId === null || provider?.deleted || provider?.suspended) return null
  return <FavouriteButton providerId={providerId} />
}
