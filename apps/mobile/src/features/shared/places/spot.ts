import {
  type AddressAndNote,
  completeAddress,
  type FoundPlace,
  joinParts,
  type NotedPlace,
  type Pasted,
  type Place,
  splitAddress,
} from '@cargo/domain'

export interface PickedPlace extends NotedPlace {
  /** The geocoder named the pin, so the address follows it. Any other address is the person's own words. */
  followsPin?: boolean
}

/** A place that the user has not confirmed yet. */
export interface Spot extends PickedPlace {
  /**
   * Where the pin stands: on the address, where it was `kept` from before an edit, somewhere on the address's street,
   * in its city's centre, in the `area` that a link shows, or `elsewhere`, which is only where the map opens.
   */
  precision: 'exact' | 'kept' | 'street' | 'city' | 'area' | 'elsewhere'
}

function precisionOf({ kind, approximate }: FoundPlace): Spot['precision'] {
  if (kind === 'city') return 'city'
  if (!approximate) return 'exact'
  return kind === 'pin' ? 'area' : 'street'
}

/** The words that came with an area are its address if they name a house, and otherwise a hint for the driver. */
const wordsForArea = ({ formatted }: FoundPlace, words: string): AddressAndNote =>
  /\d/.test(words) ? splitAddress(words) : { address: formatted, note: words }

export function spotOf(found: FoundPlace, { words, remark }: Pasted): Spot {
  const { formatted, lat, lng, kind } = found
  const precision = precisionOf(found)
  const { address, note } = precision === 'area' ? wordsForArea(found, words) : completeAddress(found, words)
  const isVague = precision !== 'exact' || kind === 'pin'
  return { address, note: joinParts(note, remark), lat, lng, precision, followsPin: isVague && address === formatted }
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
