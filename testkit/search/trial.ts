import { distanceKm, type FoundPlace, KM_PER_DEGREE, kmPerDegreeEast, type Point } from '@cargo/domain'
import { createPlaceSearch } from '../../apps/server/src/services/geo/search'
import type { Random } from '../random'
import { QUERY_KINDS, type QueryKind, type Target } from './queries'
import type { Survey } from './survey'
import { inOtherAlphabet, splitType, withoutDiacritics } from './typing'

export interface Query {
  kind: QueryKind
  target: Target
  text: string
  near: Point | undefined
}

export interface Outcome extends Query {
  first: FoundPlace | undefined
  isFirst: boolean
  isListed: boolean
  ms: number
}

/** The person searching is up to this far north or south, and east or west, of what they want. */
const SEARCHER_KM = 3
const SAME_HOUSE_KM = 0.15
/** A street is answered with its middle, and a chain with its branch nearest to the searcher. */
const SAME_NAME_KM = 10
const SAME_BRANCH_KM = 0.3
const TRIES_PER_QUERY = 200

/** Up to `perKind` different queries of each kind; fewer where the map has few targets that a kind applies to. */
export function writeQueries(targets: Survey['targets'], perKind: number, random: Random): Query[] {
  const offset = (): number => (2 * random.next() - 1) * SEARCHER_KM
  return QUERY_KINDS.flatMap((kind) => {
    const queries = new Map<string, Query>()
    for (
      let tries = 0;
      targets[kind.of].length > 0 && queries.size < perKind && tries < perKind * TRIES_PER_QUERY;
      tries++
    ) {
      const target = random.pick(targets[kind.of])
      const text = kind.write(target, random)
      if (!text || queries.has(text)) continue
      const near = {
        lat: target.lat + offset() / KM_PER_DEGREE,
        lng: target.lng + offset() / kmPerDegreeEast(target.lat),
      }
      queries.set(text, { kind, target, text, near: kind.isFromAnywhere ? undefined : near })
    }
    return [...queries.values()]
  })
}

const lettersOf = (text: string): string => withoutDiacritics(text).replace(/[^\p{L}\d]/gu, '')
const nameOf = (text: string): string => lettersOf(splitType(text.replace(/ ?\(.*?\)/g, '')).name)

/** The numbers in a label, each with its letter and its строение or корпус. */
const phrasesOf = (label: string): string[] =>
  label.match(/[^ ,]*\d[^ ,]*(?: (?:\p{L}|bis|[ск]\d[^ ,]*)(?=,|$| ))*/gu) ?? []

export function isRight({ kind, target }: Query, found: FoundPlace): boolean {
  const km = distanceKm(target, found)
  if (kind.of === 'houses' && !kind.isUnknownHouse) {
    const number = lettersOf(target.number ?? '')
    const shown = phrasesOf(found.formatted).map(lettersOf)
    return (
      found.kind === 'house' &&
      km <= SAME_HOUSE_KM &&
      (shown.includes(number) || shown.includes(inOtherAlphabet(number)))
    )
  }
  if (kind.isOneBranch && km > SAME_BRANCH_KM) return false
  if (kind.isUnknownHouse && !(found.kind === 'street' && found.approximate)) return false
  const parts = found.formatted.split(', ')
  return (
    km <= SAME_NAME_KM && parts.some((_, index) => nameOf(parts.slice(0, index + 1).join(', ')) === nameOf(target.name))
  )
}

/** Asks the server's own search, with the world's towns in it. */
export async function runQueries({ gazetteer }: Survey, queries: Query[]): Promise<Outcome[]> {
  const search = createPlaceSearch(() => [gazetteer])
  await search.suggest('index the world first')
  const outcomes: Outcome[] = []
  for (const query of queries) {
    const started = performance.now()
    const found = await search.suggest(query.text, query.near)
    const ms = performance.now() - started
    const rank = found.findIndex((place) => isRight(query, place))
    outcomes.push({
      ...query,
      first: found[0],
      isFirst: rank === 0,
      isListed: rank >= 0,
      ms,
    })
  }
  return outcomes
}
