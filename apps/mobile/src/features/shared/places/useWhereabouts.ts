import { distanceKm, type FoundPlace, type Point } from '@cargo/domain'
import { useState } from 'react'
import { drafts } from '../../../data'
import { updateUser } from '../../../session'
import { createStore, useStore } from '../../../state/store'
import { useLocation } from '../location/useLocation'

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
  useStore(cityChoices)
  const city = position ? null : drafts.read<FoundPlace>(CITY_KEY)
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
