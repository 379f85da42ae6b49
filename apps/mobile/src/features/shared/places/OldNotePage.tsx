import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Button, Plate, Screen, Text } from '../../../ui'
import type { PickedPlace } from './spot'

interface OldNotePageProps {
  title: string
  /** The new place, with the note of the one that it replaces. */
  place: PickedPlace
  onPick(place: PickedPlace): void
  onBack(): void
}

/** The flat of the last address is wrong at the next, but "ring first" is not, so the person decides. */
export function OldNotePage({ title, place, onPick, onBack }: OldNotePageProps): ReactElement {
  const { t } = useTranslation()
  const footer = (
    <>
      <Button label={t('places.oldNote.remove')} onPress={() => onPick({ ...place, note: '' })} />
      <Button variant="secondary" label={t('places.oldNote.keep')} onPress={() => onPick(place)} />
    </>
  )
  return (
    <Screen title={title} back onBack={onBack} footer={footer}>
      <Text variant="title" heading>
        {t('places.oldNote.title')}
      </Text>
      <Plate gap="xs">
        <Text variant="strong">{place.address}</Text>
        <Text>{place.note}</Text>
      </Plate>
    </Screen>
  )
}
