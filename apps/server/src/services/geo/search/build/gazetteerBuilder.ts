import { type GazetteerEntry, type GazetteerTown, type Point, rulerFrom } from '@cargo/domain'
import { identityOf } from '@cargo/domain/search'
import type { OsmFeature, RegionPartBuilder } from '../../import/osmFeature'
import { type GazetteerLine, writeGazetteer } from '../gazetteerFile'
import { clusters, groupBy } from './clusters'
import { centreOf, type Located, mergeStreets, mostCentral, rounded } from './mergeStreets'
import { distinctNames, houseNumbersOf, keyOf, kindOf, labelsOf, namesOf, peopleIn } from './osmTags'
import { StreetPieces } from './StreetPieces'
import { TownFinder, withListedLabels } from './TownFinder'

export interface GazetteerSummary {
  streets: number
  addresses: number
  places: number
  settlements: number
}

/** Things of one kind and name that are this close are one thing, mapped twice. */
const SAME_THING_KM = { place: 0.15, district: 0.7, city: 3 }
const SAME_AS_STREET_KM = 0.7

type Spot = GazetteerEntry & { kind: keyof typeof SAME_THING_KM }

function pointOf({ shape, points }: OsmFeature): Point {
  if (shape === 'line') return mostCentral(points)
  // A ring repeats its first point at its end.
  return centreOf(points.length > 1 ? points.slice(1) : points)
}

/** The importer reads nodes first, so a settlement's mapped centre wins over the middle of its outline. */
function withoutRepeats(spots: Spot[]): Spot[] {
  return [...groupBy(spots, (spot) => `${spot.kind} ${keyOf(spot)}`).values()].flatMap((namesakes) => {
    const located = namesakes.map((spot) => ({ spot, points: [spot] }))
    return clusters(located, SAME_THING_KM[(namesakes[0] as Spot).kind]).map((same) => ({
      ...(same[0]?.spot as Spot),
      names: distinctNames([...new Set(same.flatMap(({ spot }) => spot.names))]),
    }))
  })
}

/** A square is mapped as a place and a street, and a microdistrict as a district and in its houses' addresses. */
function repeatsStreet(spot: Spot, { entry }: Located): boolean {
  if (rulerFrom(spot)(entry) > SAME_AS_STREET_KM) return false
  if (spot.kind === 'district') return entry.lines === undefined
  return identityOf(spot.names[0] ?? '').types === identityOf(entry.names[0] ?? '').types
}

function* locateAll(streets: StreetPieces, spots: Spot[]): Generator<Located> {
  const cities = spots.filter(({ kind }) => kind === 'city')
  const towns = new TownFinder(
    cities.map((city) => ({ ...city, people: city.people ?? 0 })),
    streets.areCyrillic(),
  )
  for (const entry of cities) yield { entry: withListedLabels(entry), town: undefined }
  const places = groupBy(
    spots.filter(({ kind }) => kind !== 'city'),
    keyOf,
  )
  for (const [key, pieces] of streets.byName(towns)) {
    const merged = mergeStreets(pieces, towns)
    yield* merged
    const namesakes = places.get(key)
    if (namesakes)
      places.set(
        key,
        namesakes.filter((spot) => !merged.some((street) => repeatsStreet(spot, street))),
      )
  }
  for (const entry of [...places.values()].flat()) {
    const town = towns.at(entry)
    // A village's built-up area often carries the village's name.
    if (entry.kind !== 'district' || keyOf(entry) !== keyOf(town)) yield { entry, town }
  }
}

function* toLines(located: Iterable<Located>, summary: GazetteerSummary): Generator<GazetteerLine> {
  const townIndexes = new Map<GazetteerTown, number>()
  for (const { entry, town } of located) {
    if (town && !townIndexes.has(town)) {
      townIndexes.set(town, townIndexes.size)
      yield town
    }
    summary[entry.kind === 'street' ? 'streets' : entry.kind === 'city' ? 'settlements' : 'places']++
    summary.addresses += entry.houses?.numbers.length ?? 0
    yield { ...entry, town: town && townIndexes.get(town) }
  }
}

/** Turns a region's OpenStreetMap features into the gazetteer that `loadGazetteer` reads from the same folder. */
export function createGazetteerBuilder(folder: string): RegionPartBuilder<GazetteerSummary> {
  const streets = new StreetPieces()
  const spots: Spot[] = []
  return {
    add(feature) {
      const { tags } = feature
      const street = tags['addr:street'] ?? tags['addr:place']
      if (street) {
        for (const number of houseNumbersOf(tags)) streets.addHouse(street, tags['addr:city'], number, pointOf(feature))
      }
      const kind = kindOf(tags)
      const names = kind ? namesOf(tags) : []
      if (!kind || names.length === 0) return
      if (kind !== 'street') {
        spots.push({
          kind,
          names,
          ...rounded(pointOf(feature)),
          ...(kind === 'city' && { people: peopleIn(tags), ...labelsOf(tags) }),
        })
      } else if (feature.shape !== 'point') streets.addWay(names, feature.points)
    },
    async finish() {
      const summary = { streets: 0, addresses: 0, places: 0, settlements: 0 }
      await writeGazetteer(folder, toLines(locateAll(streets, withoutRepeats(spots)), summary))
      return summary
    },
  }
}
