import type { Favourite } from '@cargo/domain'
import Heart from 'lucide-react-native/icons/heart'
import HeartOff from 'lucide-react-native/icons/heart-off'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { EmptyState, IconButton, PagedList, Rating, Row, Screen } from '../../../ui'
import { useFavourites, useSetFavourite } from '../../job/favourites/useFavourites'
import { nameOf, PersonAvatar } from '../../job/orders'

function FavouriteRow({ favourite }: { favourite: Favourite }): ReactElement {
  const { t } = useTranslation()
  const set = useSetFavourite(favourite.providerId)
  const name = nameOf(favourite)
  return (
    <Row
      title={name}
      subtitle={t(`vehicle.${favourite.vehicleKind}`)}
      leading={<PersonAvatar person={favourite} />}
      trailing={
        <IconButton
          icon={HeartOff}
          variant="plate"
          label={t('favourites.removeNamed', { name })}
          disabled={set.disabled || set.busy}
          onPress={() => set.run(false)}
        />
      }
    >
      <Rating average={favourite.ratingAvg} count={favourite.ratingCount} />
    </Row>
  )
}

export function FavouritesScreen(): ReactElement {
  const { t } = useTranslation()
  return (
    <Screen back scroll={false} title={t('favourites.title')}>
      <PagedList
        list={useFavourites()}
        keyOf={({ providerId }) => providerId}
        renderItem={(favourite) => <FavouriteRow favourite={favourite} />}
        empty={<EmptyState icon={Heart} title={t('favourites.empty.title')} message={t('favourites.empty.message')} />}
      />
    </Screen>
  )
}
