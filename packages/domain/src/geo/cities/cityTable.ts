import type { GazetteerData, GazetteerTown } from '../gazetteerData'
import type { Point } from '../point'

/** GeoNames places as `scripts/generateCities.ts` writes them. */
export interface CityTable {
  credit: string
  /** "time zone|country code|country name|its other names…" */
  zones: string[]
  /** "lat|lng|hundreds of people|index into zones|name|other names…" */
  rows: string[]
  /** The names that `rows` leave empty, in the same order, separated by "|". */
  wideNames?: string
}

/** Here, the first of a place's other names is its Russian one. */
export const RUSSIAN_NAMED_COUNTRIES = ['KZ', 'RU', 'KG', 'UZ', 'TJ', 'TM', 'BY']

export interface Zone {
  timeZone: string
  country: string
  countryNames: string[]
}

export interface City extends Point, Pick<GazetteerTown, 'names' | 'labels'> {
  people: number
  zone: Zone
}

export function readCities({ zones, rows, wideNames = '' }: CityTable): City[] {
  const leftOut = wideNames.split('|').values()
  const parsedZones = zones.map((row): Zone => {
    const [timeZone = '', country = '', ...countryNames] = row.split('|')
    return { timeZone, country, countryNames }
  })
  return rows.map((row) => {
    const fields = row.split('|')
    const zone = parsedZones[Number(fields[3])] as Zone
    const names = fields.slice(4).map((name) => name || (leftOut.next().value ?? ''))
    const hasRussianName = RUSSIAN_NAMED_COUNTRIES.includes(zone.country) && /^[а-яё -]+$/i.test(names[1] ?? '')
    return {
      lat: Number(fields[0]),
      lng: Number(fields[1]),
      people: Number(fields[2]) * 100,
      zone,
      names,
      labels: hasRussianName ? { ru: names[1] } : undefined,
    }
  })
}

/** Makes cities searchable. A city's country goes in the field that holds a street's town. */
export function citiesAsGazetteer(cities: City[], credit: string): GazetteerData {
  const countries = new Map(cities.map(({ zone }) => [zone.country, zone.countryNames]))
  const indexes = new Map([...countries.keys()].map((country, index) => [country, index]))
  return {
    credit,
    towns: [...countries.values()].map((names) => ({ names, labels: { ru: names[1], kk: names[2] } })),
    entries: cities.map(({ names, labels, lat, lng, people, zone }) => ({
      kind: 'city',
      names,
      labels,
      town: indexes.get(zone.country),
      lat,
      lng,
      people,
    })),
  }
}
