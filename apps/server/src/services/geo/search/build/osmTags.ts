import { findHouseNumbers, type GazetteerTown, LANGUAGES } from '@cargo/domain'
import { hasCyrillic, identityOf } from '@cargo/domain/search'

type Tags = Record<string, string>

/** The usual size of a settlement whose population is not tagged. */
const PEOPLE_BY_PLACE = new Map([
  ['city', 200_000],
  ['town', 15_000],
  ['village', 2000],
  ['hamlet', 200],
])
const DISTRICTS = ['borough', 'suburb', 'quarter', 'neighbourhood', 'city_block', 'allotments']
const LARGER_THAN_A_TOWN = [
  'continent',
  'country',
  'state',
  'region',
  'province',
  'district',
  'county',
  'municipality',
  'sea',
  'ocean',
]
const PLACE_KEYS = [
  'place',
  'amenity',
  'shop',
  'office',
  'craft',
  'tourism',
  'leisure',
  'historic',
  'healthcare',
  'building',
  'landuse',
  'industrial',
  'man_made',
]
const STATIONS = ['station', 'halt', 'yard', 'aerodrome', 'terminal']
/** Named things that nobody sends a truck to. */
const NOT_PLACES = ['information', 'artwork', 'bench', 'atm', 'vending_machine', 'bicycle_rental', 'charging_station']
const NOT_STREETS = ['bus_stop', 'platform', 'proposed', 'abandoned', 'razed', 'elevator', 'corridor']
const NAME_KEYS = [
  'name',
  'name:ru',
  'name:kk',
  'name:en',
  'alt_name',
  'old_name',
  'short_name',
  'official_name',
  'int_name',
  'loc_name',
]
const MAX_NAMES = 12
const MAX_NAME_LENGTH = 80
const MAX_NUMBER_LENGTH = 16

export type NamedKind = 'street' | 'city' | 'district' | 'place'

export function kindOf(tags: Tags): NamedKind | undefined {
  const { name, highway, place = '' } = tags
  if (!name || LARGER_THAN_A_TOWN.includes(place)) return undefined
  if (PEOPLE_BY_PLACE.has(place)) return 'city'
  if (DISTRICTS.includes(place) || tags.landuse === 'residential') return 'district'
  if (highway) return NOT_STREETS.includes(highway) ? undefined : 'street'
  if (STATIONS.includes(tags.railway ?? tags.aeroway ?? '')) return 'place'
  return PLACE_KEYS.some((key) => tags[key]) && !NOT_PLACES.includes(tags.tourism ?? tags.amenity ?? '')
    ? 'place'
    : undefined
}

/** Whether the importer should pass on an object with these tags. */
export const isSearchable = (tags: Tags): boolean => 'addr:housenumber' in tags || kindOf(tags) !== undefined

export function peopleIn(tags: Tags): number {
  const tagged = Number((tags.population ?? '').replace(/[ ,.]/g, ''))
  return Number.isInteger(tagged) && tagged > 0 && tagged < 50_000_000
    ? tagged
    : (PEOPLE_BY_PLACE.get(tags.place ?? '') ?? 0)
}

export const isLatin = (name: string): boolean => /^\P{L}*\p{Script=Latin}/u.test(name)

const tidy = (text: string): string =>
  text
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim()
    .slice(0, MAX_NAME_LENGTH)

/** "пр. Достык (Ленина)" is shown as "пр. Достык", and found by either name. */
export const namesIn = (value = ''): string[] =>
  value
    .split(/[;|]/)
    .flatMap((name) => [name.replace(/\(.*?\)/g, ' '), ...(name.match(/(?<=\().*?(?=\))/g) ?? [])])
    .map(tidy)
    .filter((name) => /[\p{L}\d]/u.test(name))

/** The town in an `addr:city` tag: "г. Москва" is Москва, "København K" is København, and "Басманный район" is none. */
export function townIn(tag: string | undefined): string | undefined {
  const name = namesIn(tag)[0]?.replace(/^(?:г\. ?|г |город )| [A-ZÆØÅ]{1,2}\.?$/g, '')
  return /(?:^| )(?:район|р-н|округ|ауданы|district)(?: |$)/i.test(name ?? '') ? undefined : name
}

/** What all spellings of a thing's shown name have in common. */
export const keyOf = ({ names }: { names: string[] }): string => identityOf(names[0] ?? '').key

/** The first of each set of names that search cannot tell apart. */
export function distinctNames(names: string[]): string[] {
  if (names.length < 2) return names
  const byKey = new Map<string, string>()
  const seen = new Set<string>()
  for (const name of names) {
    const { key, types } = identityOf(name)
    const untyped = `${key} ${hasCyrillic(name)}`
    if (!byKey.has(untyped + types) && (types !== 0 || !seen.has(untyped))) byKey.set(untyped + types, name)
    seen.add(untyped)
  }
  return [...byKey.values()].slice(0, MAX_NAMES)
}

export function namesOf(tags: Tags): string[] {
  const otherLanguages = Object.keys(tags).filter((key) => /^name:[a-z]{2}$/.test(key))
  return distinctNames([...NAME_KEYS, ...otherLanguages].flatMap((key) => namesIn(tags[key])))
}

/** A town's name in the app's languages. English and Russian screens keep one that is in their own alphabet. */
export function labelsOf(tags: Tags): Pick<GazetteerTown, 'labels'> {
  const [name = ''] = namesIn(tags.name)
  const isReadable = { en: isLatin(name), ru: /^[а-яё\P{L}]+$/iu.test(name), kk: false }
  const labels = LANGUAGES.flatMap((language) => {
    const [label] = namesIn(tags[`name:${language}`])
    return !label || label === name || isReadable[language] ? [] : [[language, label]]
  })
  return labels.length > 0 ? { labels: Object.fromEntries(labels) } : {}
}

const isWholeNumber = (text: string): boolean => findHouseNumbers(text)[0]?.text === text

/** Mappers also put shop names in the tag, so what the grammar cannot read must be short and start with a digit. */
const isHouseNumber = (number: string): boolean =>
  (/^\d/.test(number) && !/^\d+\. /.test(number) && number.length <= MAX_NUMBER_LENGTH) || isWholeNumber(number)

/** "7;9", "87, 89" and "1 & 3" are two houses, but "13, стр. 2" is one. */
export const houseNumbersOf = (tags: Tags): string[] =>
  (tags['addr:housenumber'] ?? '')
    .replace(/["«»“”]|\(.*?\)|^(?:дом|д|№)[ .]*(?=\d)/gi, '')
    .split(/[;&]/)
    .flatMap((number) => (number.includes(',') && isWholeNumber(tidy(number)) ? [number] : number.split(',')))
    .map(tidy)
    .filter(isHouseNumber)
