import type { FoundPlace } from '@cargo/domain'
import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Overlay } from '../../../ui'
import { SearchPage } from './SearchPage'
import { SuggestionRow } from './SuggestionRow'
import { suggestCities } from './suggestCities'
import { useSuggestions } from './useSuggestions'

interface CityPickerProps {
  visible: boolean
  onPick(city: FoundPlace): void
  onClose(): void
}

function CitySearch({ onPick, onClose }: Omit<CityPickerProps, 'visible'>): ReactElement {
  const { t } = useTranslation()
  const [text, setText] = useState('')
  const { places, state } = useSuggestions(text, suggestCities)
  const notes = {
    idle: t('places.city.hint'),
    searching: places.length === 0 ? t('places.searching') : null,
    found: places.length === 0 ? t('places.city.none') : null,
    failed: t('places.city.failed'),
  }
  function pick(city: FoundPlace): void {
    onPick(city)
    onClose()
  }
  return (
    <SearchPage
      title={t('places.city.title')}
      label={t('places.city.label')}
      text={text}
      note={notes[state]}
      onChangeText={setText}
      onClose={onClose}
    >
      {places.map((city) => (
        <SuggestionRow key={`${city.lat} ${city.lng}`} place={city} onPress={() => pick(city)} />
      ))}
    </SearchPage>
  )
}

/** Closes itself after a choice. */
export function CityPicker({ visible, ...props }: CityPickerProps): ReactElement | null {
  const { t } = useTranslation()
  if (!visible) return null
  return (
    <Overlay title={t('places.city.title')} onBack={props.onClose}>
      <CitySearch {...props} />
    </Overlay>
  )
}
