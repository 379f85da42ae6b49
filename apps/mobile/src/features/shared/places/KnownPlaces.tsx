import type { Place } from '@cargo/domain'
import Bookmark from 'lucide-react-native/icons/bookmark'
import BookmarkPlus from 'lucide-react-native/icons/bookmark-plus'
import Clock from 'lucide-react-native/icons/clock'
import Pencil from 'lucide-react-native/icons/pencil'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { IconButton } from '../../../ui'
import { PlaceRow } from '../savedPlaces/PlaceRow'
import { useSavedPlaces } from '../savedPlaces/useSavedPlaces'
import { recentPlaces } from './recentPlaces'

interface KnownPlacesProps {
  typed: string
  current: Place | null
  onPick(place: Place): void
  onAdjust(place: Place): void
  onSave(place: Place): void
}

/** Saved places first, then the chosen and recent ones, which can be saved. Typing leaves the saved ones of that name. */
export function KnownPlaces({ typed, current, onPick, onAdjust, onSave }: KnownPlacesProps): ReactElement {
  const { t } = useTranslation()
  const saved = useSavedPlaces().items
  const isNew = (place: Place): boolean => !saved.some(({ address }) => address === place.address)
  const recent = typed ? [] : recentPlaces().filter((place) => place.address !== current?.address && isNew(place))
  const saveButton = (place: Place): ReactElement => (
    <IconButton
      icon={BookmarkPlus}
      label={t('savedPlaces.saveNamed', { address: place.address })}
      onPress={() => onSave(place)}
    />
  )
  return (
    <>
      {saved
        .filter(({ label }) => label.toLowerCase().includes(typed.toLowerCase()))
        .map((place) => (
          <PlaceRow
            key={place.id}
            icon={Bookmark}
            title={place.label}
            subtitle={place.address}
            onPress={() => onPick(place)}
          />
        ))}
      {!typed && current && (
        <PlaceRow
          icon={Pencil}
          title={t('places.adjust')}
          subtitle={current.address}
          action={isNew(current) && saveButton(current)}
          onPress={() => onAdjust(current)}
        />
      )}
      {recent.map((place) => (
        <PlaceRow
          key={place.address}
          icon={Clock}
          title={place.address}
          subtitle={t('places.recent')}
          action={saveButton(place)}
          onPress={() => onPick(place)}
        />
      ))}
    </>
  )
}
