import type { Point } from '@cargo/domain'
import { type City, largeCities, readCities } from '@cargo/domain/cities'
import { around } from 'geokdbush'
import KDBush from 'kdbush'
import table from './towns.generated.json' with { type: 'json' }

export interface TownIndex {
  all: City[]
  nearest(point: Point, count: number): City[]
}

function indexOf(all: City[]): TownIndex {
  const index = new KDBush(all.length, 16)
  for (const { lng, lat } of all) index.add(lng, lat)
  index.finish()
  const at = (id: number): City => all[id] as City
  return {
    all,
    nearest: ({ lat, lng }, count) => around(index, lng, lat, count).map(at),
  }
}

let world: { cities: TownIndex; towns: TownIndex } | undefined

/** The large cities, and all known settlements. Indexed at first use, which keeps it out of start-up. */
export function worldTowns(): NonNullable<typeof world> {
  world ??= { cities: indexOf(largeCities), towns: indexOf([...largeCities, ...readCities(table)]) }
  return world
}
