import { rulerFrom } from '../flatEarth'
import type { GazetteerEntry } from '../gazetteerData'
import { COST } from './costs'
import { type Gazetteer, housePoints, kmToLines } from './Gazetteer'
import { closestHouse } from './houseNumber'
import { matchHouse, readHouse } from './matchHouse'
import type { NameMatch } from './matchName'
import type { Listing } from './NameIndex'
import type { Token } from './query'

/** A place in a courtyard or behind a car park can be this far from the street of its address. */
export const NEAR_STREET_KM = 0.25
/** A large building's point can be this far from a place inside it. */
const AT_HOUSE_KM = 0.12

export interface NamedStreet {
  listing: Listing
  named: NameMatch
}

export interface StreetMatch extends NameMatch {
  /** A house was typed too, and the place is not known to be at it. */
  isGuess: boolean
  /** The street of the typed house. */
  street?: GazetteerEntry
}

function withHouse(
  tokens: Token[],
  named: NameMatch,
  street: GazetteerEntry,
  kmToHouses: number[],
): StreetMatch | undefined {
  const typed = readHouse(tokens, named.used)
  if (!typed) return { ...named, isGuess: false }
  const { key, used, index } = matchHouse(typed, street)
  const km = kmToHouses[index ?? closestHouse(street.houses?.numbers ?? [], key)] ?? Infinity
  const isGuess = km > AT_HOUSE_KM
  if (isGuess && index !== undefined) return undefined
  return { ...named, cost: named.cost + Math.min(km, COST.extraNumber), used: named.used | used, isGuess, street }
}

/** Reads the tokens that a place's name leaves over as a street beside it, with or without a house. */
export function matchStreetOf(
  place: GazetteerEntry,
  tokens: Token[],
  streets: NamedStreet[],
  gazetteer: Gazetteer,
): StreetMatch | undefined {
  const kmTo = rulerFrom(place)
  let best: StreetMatch | undefined
  for (const { listing, named } of streets) {
    const street = listing.entry
    if (named.cost >= (best?.cost ?? Infinity) || kmTo(street) > listing.reachKm + NEAR_STREET_KM) continue
    const kmToHouses = housePoints(street).map(kmTo)
    const km = kmToHouses.reduce((a, b) => Math.min(a, b), kmToLines(street, place))
    if (km > NEAR_STREET_KM) continue
    const match = withHouse(tokens, named, street, kmToHouses)
    if (!match) continue
    match.cost += gazetteer.streetOf(place) === street ? 0 : COST.sideStreet + km
    if (match.cost < (best?.cost ?? Infinity)) best = match
  }
  return best
}
