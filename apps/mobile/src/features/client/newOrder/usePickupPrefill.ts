import { useEffect, useEffectEvent } from 'react'
import { useWatch } from 'react-hook-form'
import { nameOf, type PickedPlace, useWhereabouts } from '../../shared/places'
import type { OrderFormState } from './orderValues'

/** Fills an empty pickup with the phone's position. Returns whether that is still under way. */
export function usePickupPrefill(form: OrderFormState): boolean {
  const { exactPosition: position, isLocating } = useWhereabouts()
  const pickup = useWatch({ control: form.control, name: 'pickup' })

  const prefill = useEffectEvent(async () => {
    if (!position) return
    const place: PickedPlace = {
      address: await nameOf(position),
      lat: position.lat,
      lng: position.lng,
      followsPin: true,
    }
    if (!form.getValues('pickup')) form.setValue('pickup', place, { shouldValidate: form.formState.isSubmitted })
  })
  const canPrefill = !pickup && position !== null
  useEffect(() => {
    if (canPrefill) void prefill()
  }, [canPrefill])

  return canPrefill || (!pickup && isLocating)
}
