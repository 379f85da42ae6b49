import type { FoundPlace, Place } from '@cargo/domain'

/** A place on its way to being confirmed. */
export interface Spot extends Place {
  /** How far from the real spot the point may be. `elsewhere` is only where the map opens. */
  precision: 'exact' | 'street' | 'elsewhere' | 'city'
  /** The user wrote this address, so moving the pin must not replace it. */
  isOwnWording: boolean
}

export function spotOf({ formatted, lat, lng, kind, approximate }: FoundPlace, typed: string): Spot {
  // A house that the map does not know: the number that was typed is the best there is.
  const numbers = typed.match(/\d+/g) ?? []
  const isOwnWording = (approximate || kind === 'city') && numbers.some((number) => !formatted.includes(number))
  const precision = kind === 'city' ? 'city' : approximate ? 'street' : 'exact'
  return { address: isOwnWording ? typed.trim() : formatted, lat, lng, precision, isOwnWording }
}
