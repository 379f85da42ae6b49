import type { FoundPlace, Place, Point } from '@cargo/domain'
import LocateFixed from 'lucide-react-native/icons/locate-fixed'
import MapPinned from 'lucide-react-native/icons/map-pinned'
import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Button, Icon, Row, Stack } from '../../../ui'
import { checkAccess } from '../location/locationAccess'
import { useLocationGate } from '../location/useLocationGate'
import { geocoder, nameOf } from './geocoder'
import { KnownPlaces } from './KnownPlaces'
import { SearchPage } from './SearchPage'
import { SuggestionRow } from './SuggestionRow'
import { type Spot, spotOf } from './spot'
import { useSuggestions } from './useSuggestions'

interface PlaceSearchProps {
  title: string
  text: string
  near: Point | null
  current: Place | null
  hasMap: boolean
  onChangeText(text: string): void
  onPick(place: Place): void
  /** The place needs its pin or its wording checked first. */
  onRefine(spot: Spot): void
  onSave(place: Place): void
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
  const { places, state } = useSuggestions(page.text, (text) => geocoder.suggest(text, near ?? undefined))
  const isUnmatched = state === 'failed' || (state === 'found' && places.length === 0)
  // Keep a typed address and ask only for its point, unless it is just the first few letters.
  const typed = page.text.trim()
  const ownWording = isUnmatched || /\s/.test(typed) ? typed : ''
  const mapStart = current ?? near
  const markOnMap = hasMap && mapStart && (() => refineAt(mapStart, current ? 'street' : 'elsewhere'))
  // Without imported streets, a search for an address finds only towns with similar names.
  const findsOnlyTowns = /\d/.test(ownWording) && state === 'found' && places.every(({ kind }) => kind === 'city')
  const markTyped = findsOnlyTowns && markOnMap

  function choose(place: FoundPlace): void {
    const spot = spotOf(place, page.text)
    if (spot.precision === 'exact' && place.kind !== 'pin') onPick(spot)
    else onRefine(spot)
  }

  async function refineAt({ lat, lng }: Point, precision: Spot['precision']): Promise<void> {
    const address = ownWording || (await nameOf({ lat, lng }))
    onRefine({ address, lat, lng, precision, isOwnWording: ownWording !== '' })
  }

  async function locate(): Promise<void> {
    setLocating(true)
    const position = await gate.locate()
    if (position) await refineAt(position, (await checkAccess()) === 'approximate' ? 'street' : 'exact')
    setLocating(false)
  }

  const unmatchedNote = markOnMap ? t('places.none') : t('places.noneWithoutMap')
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
      note={isUnmatched ? unmatchedNote : searchingNote}
      onSubmit={markTyped || (() => state === 'found' && places[0] && choose(places[0]))}
    >
      <KnownPlaces
        typed={typed}
        current={current}
        onPick={onPick}
        onSave={onSave}
        onAdjust={(place) => onRefine({ ...place, precision: 'exact', isOwnWording: false })}
      />
      {markTyped && (
        <Row
          title={t('places.useTyped', { address: ownWording })}
          subtitle={t('places.useTypedHint')}
          leading={<Icon as={MapPinned} />}
          onPress={markTyped}
        />
      )}
      {places.map((place) => (
        <SuggestionRow
          key={`${place.formatted} ${place.lat} ${place.lng}`}
          place={place}
          near={near}
          onPress={() => choose(place)}
        />
      ))}
      {gate.prompt}
    </SearchPage>
  )
}
