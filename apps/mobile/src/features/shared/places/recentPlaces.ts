import type { NotedPlace } from '@cargo/domain'
import { drafts } from '../../../data'

const KEY = 'recentPlaces'
const KEPT = 5

export const recentPlaces = (): NotedPlace[] => drafts.read<NotedPlace[]>(KEY) ?? []

export function rememberPlace(place: NotedPlace): void {
  drafts.write(KEY, [place, ...recentPlaces().filter(({ address }) => address !== place.address)].slice(0, KEPT))
}
