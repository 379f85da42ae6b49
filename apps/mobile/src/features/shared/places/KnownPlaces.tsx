import { joinParts, type NotedPlace } from '@cargo/domain'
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
  current: NotedPlace | null
  onPick(place: NotedPlace): void
  onAdjust(place: NotedPlace): void
  onSave(place: NotedPlace): void
}

const inFull = ({ address, note }: NotedPlace): string => joinParts(address, note)

/** Saved places first, then the chosen and recent ones, which can be saved. Typing leaves the saved ones of that name. */
export function KnownPlaces({ typed, current, onPick, onAdjust, onSave }: KnownPlacesProps): ReactElement {
  const { t } = useTranslation()
  const saved = useSavedPlaces().items
  const isNew = (place: NotedPlace): boolean =>
    !saved.some(({ address, note }) => address === place.address && (!place.note || note === place.note))
  const recent = typed ? [] : recentPlaces().filter((place) => place.address !== current?.address && isNew(place))
  const saveButton = (place: NotedPlace): ReactElement => (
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
            subtitle={inFull(place)}
            onPress={() => onPick(place)}
          />
        ))}
      {!typed && current && (
        <PlaceRow
          icon={Pencil}
          title={t('places.adjust')}
          subtitle={inFull(current)}
          action={isNew(current) && saveButton(current)}
          onPress={() => onAdjust(current)}
        />
      )}
      {recent.map((place) => (
        <PlaceRow
          key={place.address}
          icon={Clock}
          title={inFull(place)}
          subtitle={t('places.recent')}
          action={saveButton(place)}
          onPress={() => onPick(place)}
        />
      ))}
    </>
  )
}
