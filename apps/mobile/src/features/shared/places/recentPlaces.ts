import type { Place } from '@cargo/domain'
import { drafts } from '../../../data'

const KEY = 'recentPlaces'
const KEPT = 5

export const recentPlaces = (): Place[] => drafts.read<Place[]>(KEY) ?? []

export function rememberPlace(place: Place): void {
  drafts.write(KEY, [place, ...recentPlaces().filter(({ address }) => address !== place.address)].slice(0, KEPT))
}
