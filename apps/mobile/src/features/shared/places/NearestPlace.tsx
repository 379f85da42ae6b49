import { type FoundPlace, type Point, readPasted } from '@cargo/domain'
import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Stack, TextField } from '../../../ui'
import { geocoder } from './geocoder'
import { SuggestionRow } from './SuggestionRow'
import { useSuggestions } from './useSuggestions'

/** Places the pin on a device with no map, by a nearby place that search does know. */
export function NearestPlace({ near, onPick }: { near: Point; onPick(point: Point): void }): ReactElement {
  const { t } = useTranslation()
  const [text, setText] = useState('')
  const [chosen, setChosen] = useState<FoundPlace | null>(null)
  const { places, state } = useSuggestions(text, (typed) => geocoder.suggest(typed, near))
  const isUnmatched = places.length === 0 && (state === 'found' || state === 'failed')
  const { unread } = readPasted(text)
  function pick(place: FoundPlace): void {
    setChosen(place)
    setText('')
    onPick(place)
  }
  return (
    <Stack gap="xs">
      <TextField
        label={t('places.nearest.label')}
        placeholder={t('places.searchExample')}
        hint={chosen ? t('places.pinAt', { address: chosen.formatted }) : undefined}
        error={isUnmatched ? t(unread ? `places.unread.${unread}` : 'places.nearest.none') : undefined}
        value={text}
        autoCorrect={false}
        onChangeText={setText}
      />
      <Stack>
        {places.map((place) => (
          <SuggestionRow
            key={`${place.formatted} ${place.lat} ${place.lng}`}
            place={place}
            near={near}
            onPress={() => pick(place)}
          />
        ))}
      </Stack>
    </Stack>
  )
}
