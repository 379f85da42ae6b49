import { distanceKm, type FoundPlace, type Point } from '@cargo/domain'
import { useState } from 'react'
import { drafts, type Resource, useCached } from '../../../data'
import { updateUser, useSession } from '../../../session'
import { createStore, useStore } from '../../../state/store'
import { useLocation } from '../location/useLocation'
import { suggestCities } from './suggestCities'

const CITY_KEY = 'city'
/** A smaller move, such as a walk around a site, does not change which vehicles are near. */
const NOTICEABLE_KM = 0.5

const cityChoices = createStore(0)

export function chooseCity(city: FoundPlace): void {
  drafts.write(CITY_KEY, city)
  cityChoices.set(cityChoices.get() + 1)
  // The phone's copy is the one in use, so a failure here loses nothing.
  updateUser({ city: city.formatted }).catch(() => {})
}

/** The account holds only the city's name. */
const cityResource = (name: string): Resource<FoundPlace | null> => ({
  key: ['city', name],
  async fetch() {
    const cities = await suggestCities(name)
    return cities.find(({ formatted }) => formatted === name) ?? cities[0] ?? null
  },
  refreshOn: 'mount',
  keep: true,
})

/** The city chosen on this device, else the account's. */
function useCity(isNeeded: boolean): FoundPlace | null {
  useStore(cityChoices)
  const name = useSession().user?.city
  const chosen = isNeeded ? drafts.read<FoundPlace>(CITY_KEY) : undefined
  const { data } = useCached(isNeeded && !chosen && name ? cityResource(name) : null, { shouldRetryOnError: true })
  return chosen ?? data ?? null
}

export interface Whereabouts {
  /** The phone's position, else the chosen city. The same object until it moves noticeably. */
  center: Point | null
  /** Also null when the user shares only an approximate position, which cannot serve as an address. */
  exactPosition: Point | null
  hasPosition: boolean
  isLocating: boolean
  /** Set only while it stands in for the position. */
  cityName: string | null
}

export function useWhereabouts(): Whereabouts {
  const { access, position, isLocating } = useLocation()
  const city = useCity(!position)
  const latest = position ?? city ?? null
  const [center, setCenter] = useState<Point | null>(latest)
  const hasMoved = latest && center ? distanceKm(latest, center) > NOTICEABLE_KM : latest !== center
  if (hasMoved) setCenter(latest)
  return {
    center: hasMoved ? latest : center,
    exactPosition: access === 'approximate' ? null : position,
    hasPosition: position !== null,
    isLocating,
    cityName: city?.formatted ?? null,
  }
}
