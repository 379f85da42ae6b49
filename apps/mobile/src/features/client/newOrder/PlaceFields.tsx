import { type Directions, needsDropoff, type Point } from '@cargo/domain'
import { type ReactElement, useState } from 'react'
import { type FieldErrors, useController, useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { Pin } from '../../../map'
import { FieldError, fieldMessage, Stack, Text } from '../../../ui'
import { useTownOnly, useWhereabouts } from '../../shared/places'
import { NoRoadNotice } from '../../shared/places/NoRoadNotice'
import { PlacePicker } from '../../shared/places/PlacePicker'
import type { OrderFormProps } from './orderValues'
import { PlaceBox } from './PlaceBox'
import { PlaceDirections } from './PlaceDirections'
import { StopFields } from './StopFields'

interface PlaceFieldProps extends OrderFormProps {
  name: 'pickup' | 'dropoff'
  near: Point | null
  prompt: string
  optional?: boolean
}

function PlaceField({ form, name, near, prompt, optional }: PlaceFieldProps): ReactElement {
  const { t } = useTranslation()
  const { field, fieldState } = useController({ control: form.control, name })
  const [isPicking, setPicking] = useState(false)
  const [isOpen, setOpen] = useState(false)
  const place = field.value
  const hasDirections = Boolean(place?.note || place?.contactName || place?.contactPhone)
  const label = t(`newOrder.${name}`)
  return (
    <Stack gap="xs">
      <PlaceBox
        pin={<Pin kind={name} width={22} />}
        label={label}
        address={place?.address}
        prompt={prompt}
        isWrong={fieldState.invalid}
        clear={optional && place ? { label: t('newOrder.clearDropoff'), onPress: () => field.onChange(null) } : null}
        onPress={() => setPicking(true)}
      >
        {place && (hasDirections || isOpen) && (
          <PlaceDirections
            label={t('newOrder.placeLabel', { label: t('newOrder.stop.contact'), place: label })}
            place={place}
            errors={fieldState.error as FieldErrors<Directions> | undefined}
            isOpen={isOpen}
            onOpenChange={setOpen}
            onChange={field.onChange}
          />
        )}
      </PlaceBox>
      <FieldError
        message={
          fieldState.error && (fieldMessage(fieldState.error) ?? (hasDirections ? undefined : t('field.placeRequired')))
        }
      />
      <PlacePicker
        visible={isPicking}
        title={label}
        pin={name}
        pickup={name === 'dropoff' ? form.getValues('pickup') : null}
        near={near}
        initial={place}
        onPick={(picked) => field.onChange({ ...place, ...picked })}
        onClose={() => setPicking(false)}
      />
    </Stack>
  )
}

export function PlaceFields({ form, isFindingPickup }: OrderFormProps & { isFindingPickup: boolean }): ReactElement {
  const { t } = useTranslation()
  const { center } = useWhereabouts()
  const [pickup, stops, dropoff, kind] = useWatch({
    control: form.control,
    name: ['pickup', 'stops', 'dropoff', 'vehicleKind'],
  })

  const town = useTownOnly(pickup)
  const isOptional = kind !== undefined && !needsDropoff(kind)
  return (
    <Stack gap="xs">
      <PlaceField
        form={form}
        name="pickup"
        near={pickup ?? center}
        prompt={t(isFindingPickup ? 'places.locating' : 'newOrder.pickupPrompt')}
      />
      {town === pickup?.address && (
        <Text variant="caption" color="inkMuted">
          {t('places.townOnly')}
        </Text>
      )}
      <StopFields
        form={form}
        dropoffField={
          <PlaceField
            form={form}
            name="dropoff"
            near={pickup ?? center}
            optional={isOptional}
            prompt={t(isOptional ? 'newOrder.dropoffOptional' : 'newOrder.dropoffPrompt')}
          />
        }
      />
      <NoRoadNotice trip={{ pickup, stops, dropoff, vehicleKind: kind }} />
    </Stack>
  )
}
