import { distanceKm, type NotedPlace, notedPlaceSchema, type Point, SAME_ADDRESS_KM } from '@cargo/domain'
import { useRef, useState } from 'react'
import { type UseFormReturn, useWatch } from 'react-hook-form'
import { useSchemaForm } from '../../../ui'
import { nameOf } from './geocoder'
import type { Spot } from './spot'
import { usePlaceAt } from './usePlaceAt'

interface SpotForm {
  form: UseFormReturn<NotedPlace, unknown, NotedPlace>
  /** Null until the person has placed the pin. */
  movedTo: Point | null
  isNaming: boolean
  /** The house under a moved pin, when the address says something else. */
  otherAddress: string | null
  followsPin(): boolean
  moveTo(point: Point): Promise<void>
  /** Takes the geocoder's words, which then follow the pin. */
  adopt(address: string): void
}

/** Keeps an address and its pin together. The geocoder's words follow the pin, and the person's own stay. */
export function useSpotForm(start: Spot): SpotForm {
  const { address, note = '', lat, lng } = start
  const form = useSchemaForm<NotedPlace, NotedPlace>(notedPlaceSchema, { defaultValues: { address, note, lat, lng } })
  const [movedTo, setMovedTo] = useState<Point | null>(null)
  const [isNaming, setNaming] = useState(false)
  const adopted = useRef(start.followsPin ? address : null)
  const latestPoint = useRef<Point>(start)
  const startName = usePlaceAt(start)?.formatted
  const underPin = usePlaceAt(movedTo)
  const shown = useWatch({ control: form.control, name: 'address' })

  const followsPin = (): boolean => [adopted.current, ''].includes(form.getValues('address'))
  // A house that the map knows keeps its name while the pin looks for the entrance, but not across town.
  const givesWayAt = (point: Point): boolean =>
    followsPin() || (form.getValues('address') === startName && distanceKm(start, point) > SAME_ADDRESS_KM)

  function adopt(name: string): void {
    adopted.current = name
    form.setValue('address', name, { shouldValidate: true })
  }

  async function moveTo(point: Point): Promise<void> {
    latestPoint.current = point
    form.setValue('lat', point.lat)
    form.setValue('lng', point.lng)
    setMovedTo(point)
    setNaming(givesWayAt(point))
    if (!givesWayAt(point)) return
    const name = await nameOf(point)
    if (latestPoint.current !== point) return
    setNaming(false)
    if (givesWayAt(point)) adopt(name)
  }

  const differs = !isNaming && underPin?.kind === 'house' && underPin.formatted !== shown
  return { form, movedTo, isNaming, otherAddress: differs ? underPin.formatted : null, followsPin, moveTo, adopt }
}
