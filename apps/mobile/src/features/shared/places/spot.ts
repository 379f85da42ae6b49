import { completeAddress, type FoundPlace, joinParts, type NotedPlace, type Place, splitAddress } from '@cargo/domain'

export interface PickedPlace extends NotedPlace {
  /** The geocoder named the pin, so the address follows it. Any other address is the person's own words. */
  followsPin?: boolean
}

/** A place that the user has not confirmed yet. */
export interface Spot extends PickedPlace {
  /**
   * Where the pin stands: on the address, where it was `kept` from before an edit, somewhere on the address's street,
   * in its city's centre, or `elsewhere`, which is only where the map opens.
   */
  precision: 'exact' | 'kept' | 'street' | 'city' | 'elsewhere'
}

export function spotOf(found: FoundPlace, typed: string): Spot {
  const { formatted, lat, lng, kind, approximate } = found
  const words = completeAddress(found, typed)
  const precision = kind === 'city' ? 'city' : approximate ? 'street' : 'exact'
  const isVague = precision !== 'exact' || kind === 'pin'
  return { ...words, lat, lng, precision, followsPin: isVague && words.address === formatted }
}

/** Moves a flat or an entrance out of the address, which every bidder reads. */
export function withNoteApart({ address, note = '', lat, lng, followsPin }: PickedPlace): PickedPlace {
  const words = splitAddress(address)
  return { address: words.address, lat, lng, note: joinParts(words.note, note), followsPin }
}

export const spotToEdit = (place: PickedPlace): Spot => ({ ...withNoteApart(place), precision: 'kept' })

/** Whether a pin that has not been moved can stand for this address. */
export function isPinOn({ address }: Place, start: Spot, hasMap: boolean): boolean {
  const isSameAddress = splitAddress(address).address === start.address
  if (start.precision === 'kept') return isSameAddress
  // Without a map, choosing the street is the closest that anyone can get.
  if (start.precision === 'street') return isSameAddress && (start.followsPin === true || !hasMap)
  return start.precision === 'exact'
}
