import type { GazetteerData } from '../gazetteerData'
import table from './cities.generated.json' with { type: 'json' }
import { type City, citiesAsGazetteer, readCities } from './cityTable'

export * from './cityTable'

export const largeCities: City[] = readCities(table)

export const worldCities: GazetteerData = citiesAsGazetteer(largeCities, table.credit)
