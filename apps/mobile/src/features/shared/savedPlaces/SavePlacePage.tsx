import { type NotedPlace, type SavedPlace, type SavedPlaceForm, savedPlaceFormSchema } from '@cargo/domain'
import { type ReactElement, useState } from 'react'
import { useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { revalidate, useAction } from '../../../data'
import { errorMessage } from '../../../i18n'
import { api } from '../../../session'
import { Banner, Button, Chip, DraftNotice, FormField, Screen, Stack, Text, useDraftForm } from '../../../ui'
import { savedPlacesResource, useSavedPlaces } from './useSavedPlaces'

const USUAL_LABELS = ['home', 'warehouse', 'site'] as const

interface SavePlacePageProps {
  /** A place that is already saved is renamed. */
  place: NotedPlace & Partial<SavedPlace>
  onClose(): void
}

export function SavePlacePage({ place, onClose }: SavePlacePageProps): ReactElement {
  const { t } = useTranslation()
  const [failure, setFailure] = useState<string | null>(null)
  const { id: replaces, label = '', note = '', address, lat, lng } = place
  const subject = `place.${replaces ?? [lat, lng, address]}`
  const form = useDraftForm(subject, savedPlaceFormSchema, { label, note, address, lat, lng })
  const typed = useWatch({ control: form.control, name: 'label' }).trim().toLowerCase()
  const replaced = useSavedPlaces().items.find((other) => other.id !== replaces && other.label.toLowerCase() === typed)

  async function save(body: SavedPlaceForm): Promise<void> {
    await api.savePlace({ body: { ...body, replaces } })
    form.draft.forget()
    await revalidate(savedPlacesResource)
    onClose()
  }
  function onError(error: unknown): true {
    setFailure(errorMessage(error))
    return true
  }
  const { run, busy, disabled } = useAction(save, { onError })
  const submit = form.handleSubmit((values) => run(values))
  return (
    <Screen
      back
      title={t(place.id ? 'savedPlaces.rename' : 'savedPlaces.save')}
      onBack={onClose}
      footer={<Button label={t('common.save')} busy={busy} disabled={disabled} onPress={submit} />}
    >
      <DraftNotice draft={form.draft} />
      <Text variant="strong">{address}</Text>
      <FormField
        control={form.control}
        name="label"
        label={t('savedPlaces.name')}
        hint={replaced && t('savedPlaces.replaces', { address: replaced.address })}
        onSubmitEditing={() => submit()}
      />
      <Stack row wrap gap="sm">
        {USUAL_LABELS.map((name) => t(`savedPlaces.usual.${name}`)).map((label) => (
          <Chip
            key={label}
            grow
            label={label}
            onPress={() => form.setValue('label', label, { shouldValidate: true })}
          />
        ))}
      </Stack>
      <FormField control={form.control} name="note" label={t('places.note')} placeholder={t('places.noteHint')} />
      {failure && <Banner tone="stop" message={failure} />}
    </Screen>
  )
}
