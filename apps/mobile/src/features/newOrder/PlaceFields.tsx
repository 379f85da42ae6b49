import { needsDropoff, type Point } from '@cargo/domain'
import Search from 'lucide-react-native/icons/search'
import X from 'lucide-react-native/icons/x'
import { type ReactElement, useState } from 'react'
import { useController, useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { Pin, type PinKind } from '../../platform/map'
import { FieldError, fieldMessage, Icon, IconButton, makeStyles, radius, Stack, space, Tappable, Text } from '../../ui'
import { PlacePicker, useTownOnly, useWhereabouts } from '../places'
import type { OrderFormState } from './orderValues'

interface PlaceFieldProps {
  form: OrderFormState
  name: PinKind
  near: Point | null
  prompt: string
  optional?: boolean
}

function PlaceField({ form, name, near, prompt, optional }: PlaceFieldProps): ReactElement {
  const { t } = useTranslation()
  const styles = useStyles()
  const { field, fieldState } = useController({ control: form.control, name })
  const [isPicking, setPicking] = useState(false)
  const place = field.value
  const label = t(`newOrder.${name}`)
  const canClear = optional && place
  return (
    <Stack gap="xs">
      <Stack row style={[styles.box, fieldState.invalid && styles.wrong]}>
        <Tappable
          label={t('newOrder.placeLabel', { label, place: place?.address ?? prompt })}
          style={styles.place}
          onPress={() => setPicking(true)}
        >
          <Pin kind={name} width={22} />
          <Stack grow>
            <Text variant="label" color="inkMuted">
              {label}
            </Text>
            <Text variant={place ? 'strong' : 'body'} color={place ? 'ink' : 'inkMuted'}>
              {place?.address ?? prompt}
            </Text>
          </Stack>
          {!canClear && <Icon as={Search} size={20} color="inkMuted" />}
        </Tappable>
        {canClear && <IconButton icon={X} label={t('newOrder.clearDropoff')} onPress={() => field.onChange(null)} />}
      </Stack>
      <FieldError message={fieldState.error && (fieldMessage(fieldState.error) ?? t('field.placeRequired'))} />
      <PlacePicker
        visible={isPicking}
        title={label}
        pin={name}
        pickup={name === 'dropoff' ? form.getValues('pickup') : null}
        near={near}
        initial={place}
        onPick={field.onChange}
        onClose={() => setPicking(false)}
      />
    </Stack>
  )
}

export function PlaceFields({
  form,
  isFindingPickup,
}: {
  form: OrderFormState
  isFindingPickup: boolean
}): ReactElement {
  const { t } = useTranslation()
  const { center } = useWhereabouts()
  const [pickup, kind] = useWatch({ control: form.control, name: ['pickup', 'vehicleKind'] })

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
      <PlaceField
        form={form}
        name="dropoff"
        near={pickup ?? center}
        optional={isOptional}
        prompt={t(isOptional ? 'newOrder.dropoffOptional' : 'newOrder.dropoffPrompt')}
      />
    </Stack>
  )
}

const useStyles = makeStyles((colors) => ({
  box: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.outline, borderRadius: radius },
  wrong: { borderWidth: 2, borderColor: colors.stop },
  place: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
  },
}))
