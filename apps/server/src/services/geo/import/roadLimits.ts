import { LORRY_ABOVE_T } from '../roads/routeRequest'
import type { Tags } from './PbfFile'

interface Measure {
  /** The keys that state it. Valhalla reads only the first. */
  keys: [string, ...string[]]
  /** Its name in a condition, as in "no @ (weight>12)". */
  property: string
  read(value: string): number
}

const METRES: Record<string, number> = { '': 1, m: 1, м: 1, meter: 1, metre: 1, cm: 0.01, см: 0.01, mm: 0.001 }
const TONNES: Record<string, number> = {
  ...{ '': 1, t: 1, т: 1, to: 1, ton: 1, tonne: 1, тонн: 1, kg: 0.001, кг: 0.001 },
  ...{ lb: 0.000_453_6, st: 0.9072, lt: 1.016 },
}
const FEET_AND_INCHES = /^(?:([\d.]+)(?:['′’]|ft|feet|foot))?(?:([\d.]+)(?:["″”]|''|in|inch|inches)?)?$/
const METRES_PER_INCH = 0.0254
/** A bare number above this is in kilograms. */
const MOST_TONNES = 500

/** The usual bar over a car park's entrance, assumed where the map gives a bar no height. */
const USUAL_BAR_M = 2.2
/** "below_default" means too low for the tallest legal vehicles, which are about 4 m. */
const BELOW_DEFAULT_M = 3.8

function inUnits(value: string, units: Record<string, number>): number {
  const [, amount, unit = ''] = /^(\d+(?:\.\d+)?)(\D*?)s?\.?$/.exec(value) ?? []
  return Number(amount) * (units[unit] ?? Number.NaN)
}

function metres(value: string): number {
  const text = value.replace(',', '.')
  const [, feet = 0, inches = 0] = FEET_AND_INCHES.exec(text) ?? []
  return inUnits(text, METRES) || (Number(feet) * 12 + Number(inches)) * METRES_PER_INCH
}

function tonnes(value: string): number {
  const amount = inUnits(value.replace(/,(?=\d{3})/, '').replace(',', '.'), TONNES)
  return amount > MOST_TONNES ? amount / 1000 : amount
}

const MEASURES: Measure[] = [
  {
    keys: ['maxheight'],
    property: 'height',
    read: (value) => (value === 'below_default' ? BELOW_DEFAULT_M : metres(value)),
  },
  { keys: ['maxwidth'], property: 'width', read: metres },
  { keys: ['maxlength'], property: 'length', read: metres },
  { keys: ['maxweight', 'maxweightrating', 'maxgcweight', 'maxgcweightrating'], property: 'weight', read: tonnes },
  { keys: ['maxaxleload'], property: 'axleload', read: tonnes },
  { keys: ['maxaxles'], property: 'axles', read: Number },
]

/** A key with any other part is about buses, trailers, the sign or the source. */
const PARTS_THAT_APPLY = new Set('physical legal lanes forward backward hgv goods motor_vehicle vehicle'.split(' '))
const BAN_KEY = /^(hgv|goods|motor_vehicle|vehicle|access):conditional$/
const BAN = /^no@\(?([a-z]+?)(?:rating)?>=?([^)]+)\)?$/
const SPARES_DELIVERIES = /^(none|no)@.*(destination|delivery)/

const plain = (value = ''): string[] => value.toLowerCase().replace(/\s/g, '').split(';')

/** The lowest of several values, in the lane that allows most. "none" and what cannot be read are no limit. */
function limitIn(values: string[], { read }: Measure): number {
  const inBestLane = (value: string): number => Math.max(...value.split('|').map((lane) => read(lane) || Infinity))
  return Math.min(...values.map(inBestLane))
}

/** The values with which one tag limits a measure. */
function valuesFor({ keys, property }: Measure, key: string, value: string): string[] {
  const [name = '', ...parts] = key.split(':')
  if (keys.includes(name)) return parts.every((part) => PARTS_THAT_APPLY.has(part)) ? plain(value) : []
  if (!BAN_KEY.test(key)) return []
  return plain(value).flatMap((rule) => {
    const [, banned, above = ''] = BAN.exec(rule) ?? []
    return banned === property ? [above] : []
  })
}

function limitTags(tags: Tags, measure: Measure): Tags {
  const [name] = measure.keys
  const limits: Tags = {}
  let sparesDeliveries: boolean | undefined
  for (const [key, value] of Object.entries(tags)) {
    const stated = limitIn(valuesFor(measure, key, value), measure)
    if (stated === Infinity) continue
    const limit = name === 'maxweight' && key.includes('hgv') ? Math.max(stated, LORRY_ABOVE_T) : stated
    // Valhalla knows no direction for axles.
    const direction = name.startsWith('maxaxle') ? '' : (/:(forward|backward)/.exec(key)?.[0] ?? '')
    limits[name + direction] = `${Number(Math.min(limit, Number(limits[name + direction] ?? limit)).toFixed(2))}`
    const isSpared =
      tags[`${key}:destination`] === 'none' ||
      plain(tags[`${key}:conditional`]).some((rule) => SPARES_DELIVERIES.test(rule))
    sparesDeliveries = isSpared && sparesDeliveries !== false
  }
  return sparesDeliveries ? { ...limits, [`${name}:conditional`]: 'none @ destination' } : limits
}

export const isLimitKey = (key: string): boolean => /^max(height|width|length|(gc)?weight|axle)/.test(key)

/** The size limits of a way or a node, as the few tags that Valhalla obeys, in metres and tonnes. */
export function limitsOf(tags: Tags): Tags {
  if (!Object.keys(tags).some((key) => isLimitKey(key) || BAN_KEY.test(key))) return {}
  return Object.assign({}, ...MEASURES.map((measure) => limitTags(tags, measure)))
}

export const isLimitedNode = (tags: Tags): boolean =>
  tags.barrier === 'height_restrictor' || Object.keys(limitsOf(tags)).length > 0

/** A bar with no height of its own has that of its road. */
export function limitsAtNode(node: Tags, road: Tags): Tags {
  if (node.barrier !== 'height_restrictor') return limitsOf(node)
  return { maxheight: limitsOf(road).maxheight ?? `${USUAL_BAR_M}`, ...limitsOf(node) }
}
