import { LIMITS, type OrderPlaceInput } from '@cargo/domain'
import Plus from 'lucide-react-native/icons/plus'
import { type ReactElement, type ReactNode, useState } from 'react'
import { type FieldErrors, useController, useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { Button, FieldError, fieldMessage } from '../../../ui'
import type { PickedPlace } from '../../shared/places'
import { PlacePicker } from '../../shared/places/PlacePicker'
import type { OrderFormProps } from './orderValues'
import { StopBox } from './StopBox'

/** The stops, then the drop-off, then the way to add a stop, which shows once there is a trip to stop on. */
export function StopFields({ form, dropoffField }: OrderFormProps & { dropoffField: ReactNode }): ReactElement {
  const { t } = useTranslation()
  const { field, fieldState } = useController({ control: form.control, name: 'stops' })
  const [pickup, dropoff] = useWatch({ control: form.control, name: ['pickup', 'dropoff'] })
  const [opened, setOpened] = useState<number | null>(null)
  const [picking, setPicking] = useState<number | null>(null)
  const stops = field.value ?? []
  const errors = fieldState.error as FieldErrors<OrderPlaceInput>[] | undefined

  const splice = (
    list: OrderPlaceInput[],
    index: number,
    removed: number,
    ...added: OrderPlaceInput[]
  ): OrderPlaceInput[] => [...list.slice(0, index), ...added, ...list.slice(index + removed)]
  function rearrange(arranged: OrderPlaceInput[]): void {
    field.onChange(arranged)
    setOpened(null)
  }
  const locate = (index: number, place: PickedPlace): void =>
    rearrange(splice(stops, index, 1, { ...stops[index], ...place }))

  return (
    <>
      {stops.map((stop, index) => (
        <StopBox
          key={index}
          place={stop}
          number={index + 1}
          count={stops.length}
          errors={errors?.[index]}
          isOpen={opened === index}
          onOpenChange={(isOpen) => setOpened(isOpen ? index : null)}
          onChange={(changed) => field.onChange(splice(stops, index, 1, changed))}
          onRelocate={() => setPicking(index)}
          onMove={(by) => rearrange(splice(splice(stops, index, 1), index + by, 0, stop))}
          onRemove={() => rearrange(splice(stops, index, 1))}
        />
      ))}
      <FieldError message={fieldMessage(fieldState.error)} />
      {dropoffField}
      {Boolean(dropoff) && stops.length < LIMITS.stops && (
        <Button variant="quiet" icon={Plus} label={t('newOrder.stop.add')} onPress={() => setPicking(stops.length)} />
      )}
      {picking !== null && (
        <PlacePicker
          visible
          title={t('vehicleDetails.stop', { number: picking + 1 })}
          pin="stop"
          pickup={pickup}
          near={stops[picking - 1] ?? pickup ?? null}
          initial={stops[picking]}
          onPick={(place) => locate(picking, place)}
          onClose={() => setPicking(null)}
        />
      )}
    </>
  )
}
