import { type FoundPlace, joinParts, type Point, readPasted, splitAddress } from '@cargo/domain'
import LocateFixed from 'lucide-react-native/icons/locate-fixed'
import MapPinned from 'lucide-react-native/icons/map-pinned'
import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Button, Icon, Row, Stack } from '../../../ui'
import { checkAccess } from '../location/locationAccess'
import { useLocationGate } from '../location/useLocationGate'
import { nameOf } from './geocoder'
import { KnownPlaces } from './KnownPlaces'
import { SearchPage } from './SearchPage'
import { SuggestionRow } from './SuggestionRow'
import { type PickedPlace, type Spot, spotOf, spotToEdit } from './spot'
import { suggestAddresses } from './suggestAddresses'
import { useSuggestions } from './useSuggestions'
import { useWhereabouts } from './useWhereabouts'

interface PlaceSearchProps {
  title: string
  text: string
  near: Point | null
  current: PickedPlace | null
  hasMap: boolean
  onChangeText(text: string): void
  onPick(place: PickedPlace): void
  /** The place needs its pin or its wording checked first. */
  onRefine(spot: Spot): void
  onSave(place: PickedPlace): void
  onClose(): void
}

const SHORTCUT = { compact: true, variant: 'secondary', style: { flexGrow: 1, flexBasis: 140 } } as const

export function PlaceSearch({
  near,
  current,
  hasMap,
  onPick,
  onRefine,
  onSave,
  ...page
}: PlaceSearchProps): ReactElement {
  const { t } = useTranslation()
  const gate = useLocationGate('client')
  const [isLocating, setLocating] = useState(false)
  const { places, state } = useSuggestions(page.text, (text) => suggestAddresses(text, near ?? undefined))
  const isUnmatched = state === 'failed' || (state === 'found' && places.length === 0)
  const pasted = readPasted(page.text)
  const { words, remark } = pasted
  // What looked like coordinates may turn out to be a place's name.
  const unread = !words && places[0]?.kind === 'place' ? undefined : pasted.unread
  // Keep a typed address and ask only for its point, unless it is just the first few letters.
  const ownWording = isUnmatched || /\s/.test(words) ? words : ''
  // The chosen city ranks the suggestions, but a distance from its centre would read as the person's own.
  const { center, hasPosition } = useWhereabouts()
  const isCityCenter = !hasPosition && near?.lat === center?.lat && near?.lng === center?.lng
  const mapStart = current ?? near
  const mark =
    mapStart && (() => (current && !ownWording ? onRefine(spotToEdit(current)) : refineAt(mapStart, 'elsewhere')))
  const markOnMap = hasMap && mark
  // Without imported streets, a search for an address finds only towns with similar names.
  const findsOnlyTowns = /\d/.test(ownWording) && state === 'found' && places.every(({ kind }) => kind === 'city')
  const markTyped = (findsOnlyTowns || isUnmatched) && words !== '' && mark

  function choose(place: FoundPlace): void {
    const spot = spotOf(place, pasted)
    if (spot.precision === 'exact' && place.kind !== 'pin' && !remark) onPick(spot)
    else onRefine(spot)
  }

  async function refineAt({ lat, lng }: Point, precision: Spot['precision']): Promise<void> {
    const { address, note } = ownWording ? splitAddress(ownWording) : { address: await nameOf({ lat, lng }), note: '' }
    onRefine({ address, note: joinParts(note, remark), lat, lng, precision, followsPin: !ownWording })
  }

  async function locate(): Promise<void> {
    setLocating(true)
    const position = await gate.locate()
    if (position) await refineAt(position, (await checkAccess()) === 'approximate' ? 'elsewhere' : 'exact')
    setLocating(false)
  }

  const unmatchedNote = mark ? t('places.none') : t('places.noneWithoutMap')
  const searchingNote = state === 'searching' && places.length === 0 ? t('places.searching') : null
  const shortcuts = (
    <Stack row wrap gap="sm" style={{ alignItems: 'stretch' }}>
      <Button {...SHORTCUT} icon={LocateFixed} label={t('places.whereIAm')} busy={isLocating} onPress={locate} />
      {markOnMap && <Button {...SHORTCUT} icon={MapPinned} label={t('places.onMap')} onPress={markOnMap} />}
    </Stack>
  )
  return (
    <SearchPage
      {...page}
      shortcuts={shortcuts}
      label={t('places.search')}
      placeholder={t('places.searchExample')}
      error={unread && t(`places.unread.${unread}`)}
      note={isUnmatched && !unread ? unmatchedNote : searchingNote}
      onSubmit={markTyped || (() => state === 'found' && places[0] && choose(places[0]))}
    >
      <KnownPlaces
        typed={page.text.trim()}
        current={current}
        onPick={onPick}
        onSave={onSave}
        onAdjust={(place) => onRefine(spotToEdit(place))}
      />
      {markTyped && (
        <Row
          title={t('places.useTyped', { address: ownWording })}
          subtitle={hasMap ? t('places.useTypedHint') : undefined}
          leading={<Icon as={MapPinned} />}
          onPress={markTyped}
        />
      )}
      {places.map((place) => (
        <SuggestionRow
          key={`${place.formatted} ${place.lat} ${place.lng}`}
          place={place}
          near={isCityCenter ? null : near}
          onPress={() => choose(place)}
        />
      ))}
      {gate.prompt}
    </SearchPage>
  )
}
