import type { FoundPlace, Place } from '@cargo/domain'

/** A place that the user has not confirmed yet. */
export interface Spot extends Place {
  /** How far from the real spot the point may be. `elsewhere` is only where the map opens. */
  precision: 'exact' | 'street' | 'elsewhere' | 'city'
  /** The user wrote this address, so moving the pin must not replace it. */
  isOwnWording: boolean
}

export function spotOf({ formatted, lat, lng, kind, approximate }: FoundPlace, typed: string): Spot {
  // The map does not know this house, so keep the number that the user typed.
  const numbers = typed.match(/\d+/g) ?? []
  const isOwnWording = (approximate || kind === 'city') && numbers.some((number) => !formatted.includes(number))
  const precision = kind === 'city' ? 'city' : approximate ? 'street' : 'exact'
  return { address: isOwnWording ? typed.trim() : formatted, lat, lng, precision, isOwnWording }
}
