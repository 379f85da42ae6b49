import { joinParts, LIMITS, type NotedPlace, type SavedPlace } from '@cargo/domain'
import Bookmark from 'lucide-react-native/icons/bookmark'
import Trash from 'lucide-react-native/icons/trash'
import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useAction } from '../../../data'
import { api } from '../../../session'
import { Button, confirm, EmptyState, IconButton, Overlay, PagedList, Screen } from '../../../ui'
import { useWhereabouts } from '../../shared/places'
import { PlacePicker } from '../../shared/places/PlacePicker'
import { PlaceRow } from '../../shared/savedPlaces/PlaceRow'
import { SavePlacePage } from '../../shared/savedPlaces/SavePlacePage'
import { useSavedPlaces } from '../../shared/savedPlaces/useSavedPlaces'

function RemoveButton({ place: { id, label, address } }: { place: SavedPlace }): ReactElement {
  const { t } = useTranslation()
  const title = t('savedPlaces.removeNamed', { label })
  const { run, busy, disabled } = useAction(async () => {
    const question = { title, message: address, confirmLabel: t('savedPlaces.remove'), danger: true }
    if (await confirm(question)) await api.removePlace({ params: { id } })
  })
  return <IconButton icon={Trash} label={title} disabled={disabled || busy} onPress={run} />
}

export function SavedPlacesScreen(): ReactElement {
  const { t } = useTranslation()
  const list = useSavedPlaces()
  const { center } = useWhereabouts()
  const [isPicking, setPicking] = useState(false)
  const [naming, setNaming] = useState<NotedPlace | null>(null)
  const stopNaming = (): void => setNaming(null)
  const isFull = list.items.length >= LIMITS.savedPlaces
  const add = (
    <Button
      label={t(isFull ? 'savedPlaces.full' : 'savedPlaces.add')}
      disabled={isFull}
      onPress={() => setPicking(true)}
    />
  )
  return (
    <Screen back scroll={false} title={t('savedPlaces.title')} footer={add}>
      <PagedList
        list={list}
        renderItem={(place) => (
          <PlaceRow
            icon={Bookmark}
            title={place.label}
            subtitle={joinParts(place.address, place.note)}
            action={<RemoveButton place={place} />}
            onPress={() => setNaming(place)}
          />
        )}
        empty={
          <EmptyState icon={Bookmark} title={t('savedPlaces.empty.title')} message={t('savedPlaces.empty.message')} />
        }
      />
      <PlacePicker
        visible={isPicking}
        title={t('savedPlaces.add')}
        near={center}
        onPick={setNaming}
        onClose={() => setPicking(false)}
      />
      {naming && (
        <Overlay title={naming.address} onBack={stopNaming}>
          <SavePlacePage place={naming} onClose={stopNaming} />
        </Overlay>
      )}
    </Screen>
  )
}
