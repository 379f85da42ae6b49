import type { FoundPlace } from '../geocoder'
import { readPasted } from '../pasted/readPasted'
import { distanceKm, type Point } from '../point'

/** A link's words name something this close to its view. Anything further is a namesake. */
const IN_VIEW_KM = 25
const NEAR_SEARCHER_KM = 100
const FAR_FROM_SEARCHER_KM = 1000
const MOST_BESIDE_VIEW = 7

interface Lookup {
  search(words: string, near?: Point): FoundPlace[]
  reverse(point: Point): FoundPlace
}

export const formatPoint = ({ lat, lng }: Point): string => `${lat.toFixed(5)}, ${lng.toFixed(5)}`

/** Answers a text that may hold coordinates or a map link, and leaves plain words to the search. */
export function suggestPasted(text: string, near: Point | undefined, { search, reverse }: Lookup): FoundPlace[] {
  function pinAt(point: Point, approximate: boolean): FoundPlace {
    const { kind, formatted } = reverse(point)
    const isAddress = kind === 'house' || kind === 'street'
    return { formatted: isAddress ? formatted : formatPoint(point), ...point, kind: 'pin', approximate }
  }

  const { pin, view, words, hasLink, unread } = readPasted(text)
  if (pin) {
    // Some programs write the longitude first.
    const swapped = { lat: pin.lng, lng: pin.lat }
    const isSwapped =
      near && distanceKm(near, pin) > FAR_FROM_SEARCHER_KM && distanceKm(near, swapped) < NEAR_SEARCHER_KM
    return isSwapped ? [pinAt(swapped, true), pinAt(pin, false)] : [pinAt(pin, false)]
  }

  // A name may look like coordinates, as "Longitude 7° 26' Bar" does. A mere likeness to one is no answer.
  if (unread === 'coordinates' && !words) {
    return search(text, near).filter(({ kind, approximate }) => kind === 'place' && !approximate)
  }

  const found = words ? search(words, view ?? near) : []
  if (!hasLink && !unread) return found
  // A name alone does not say which branch the sender meant.
  const inDoubt = (place: FoundPlace): FoundPlace => (place.kind === 'place' ? { ...place, approximate: true } : place)
  if (!view) return found.map(inDoubt)
  const inView = found.filter((place) => distanceKm(view, place) < IN_VIEW_KM).slice(0, MOST_BESIDE_VIEW)
  const exact = inView.filter(({ approximate }) => !approximate)
  return [...exact.map(inDoubt), pinAt(view, true), ...inView.filter(({ approximate }) => approximate)]
}
