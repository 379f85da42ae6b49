import type { Point } from '../point'
import { findCoordinates, looksLikeCoordinates, pointAt } from './coordinates'
import { type Link, parseLink } from './link'

export interface LinkedPlace {
  /** The marked place, or the end of a route. */
  pin?: Point
  /** The middle of the sender's screen, which may be far from what they meant. */
  view?: Point
  words?: string
}

const EXACT_WITHIN_M = 100

function numbersIn(text = ''): [number, number] {
  const [, first, second] = /^(-?\d+(?:\.\d+)?)[, ]+(-?\d+(?:\.\d+)?)(?:$|[,;/╎])/.exec(text) ?? []
  return [Number(first), Number(second)]
}

const latFirst = (text?: string): Point | undefined => pointAt(...numbersIn(text))

function lngFirst(text?: string): Point | undefined {
  const [lng, lat] = numbersIn(text)
  return pointAt(lat, lng)
}

/** What a map's search box held: coordinates, perhaps with a label, or words. */
function searched(text = ''): LinkedPlace {
  const pin = findCoordinates(text.replace(/^.*@|\([^\d-].*$/g, ''))?.point
  return pin || looksLikeCoordinates(text) || text.startsWith('place_id:')
    ? { pin }
    : { words: text.replace(/%2F/gi, '/') }
}

const searchIn = (address: string): string | undefined => /\/(?:place|search)\/(?!@|data=)([^/]+)/.exec(address)?.[1]

const pairsIn = (text: string, form: RegExp): string[] => [...text.matchAll(form)].map(([, a, b]) => `${a},${b}`)

/** A route lists its stops in the path. Its data holds a point for each stop that is given by name. */
function googleRoute(path: string, data: string): LinkedPlace {
  const stops = path.replace(/\/(?:@|data=|am=).*|\/$/, '').split('/')
  const end = searched(stops.at(-1))
  const points = pairsIn(data, /!2m2!1d([-\d.]+)!2d([-\d.]+)/g)
  const isComplete = points.length >= stops.filter((stop) => searched(stop).words).length
  return end.words && isComplete ? { pin: lngFirst(points.at(-1)) } : end
}

function google({ address, param }: Link): LinkedPlace {
  const data = address + param('data', 'pb')
  const view =
    latFirst(/\/@([^/]+)/.exec(address)?.[1] ?? param('ll', 'center', 'viewpoint', 'sll')) ??
    lngFirst(pairsIn(data, /!2d([-\d.]+)!3d([-\d.]+)/g)[0])
  const destination = param('destination', 'daddr').split(' to:').at(-1)
  if (destination) return { ...searched(destination), view }
  const route = /\/dir(\/.*)/.exec(address)?.[1]
  if (route) return { ...googleRoute(route, data), view }
  const place = searched(param('query', 'q') || searchIn(address))
  // Earlier pairs are places that the sender looked at before, so they cannot stand in for a last one that was cut.
  const marked = pairsIn(data, /!3d([-\d.]*)(?:!4d(-?\d+\.\d+))?/g).at(-1)
  return { ...place, pin: latFirst(marked) ?? place.pin, view }
}

function yandex({ address, param }: Link): LinkedPlace {
  const slug = /\/(?:org|house|geo|street)\/([a-z\d_]+)\/[^/]/.exec(address)?.[1]?.replace(/_/g, ' ')
  const [marker, ...otherMarkers] = param('pt').split('~').map(lngFirst)
  const view = lngFirst(param('ll', 'sll', 'panorama[point]')) ?? marker
  if (param('rtext') && !/whatshere|poi|search/.test(param('mode')))
    return { ...searched(param('rtext').split('~').at(-1)), view }
  const place = searched(slug ?? searchIn(address) ?? param('text'))
  const pin =
    lngFirst(param('whatshere[point]', 'poi[point]')) ??
    latFirst(`${param('lat_to', 'lat')},${param('lon_to', 'lon')}`) ??
    (otherMarkers.length === 0 ? marker : undefined)
  return { ...place, pin: pin ?? place.pin, view }
}

function twoGis({ address, param }: Link): LinkedPlace {
  const view = lngFirst(param('m') || /center\/([^/]+)/.exec(address + param('queryState'))?.[1])
  const stops = /\/points\/([^/]+)/.exec(address)?.[1]?.split('|')
  const marked = /\/(?:to|geo|\d{6,})\/(-?\d+\.\d+,[^/]+)/.exec(address)?.[1]
  const place = searched(searchIn(address))
  return { ...place, pin: lngFirst(stops?.at(-1) ?? marked) ?? place.pin, view }
}

function apple({ param }: Link): LinkedPlace {
  const view = latFirst(param('ll', 'center', 'sll', 'near'))
  if (param('destination', 'daddr')) return { ...searched(param('destination', 'daddr')), view }
  const name = param('address', 'q', 'query', 'name')
  // With a name, "ll" is a pin that bears the name.
  const pin = latFirst(name ? param('coordinate', 'll') : param('coordinate'))
  return pin ? { pin } : { ...searched(name), view }
}

function openStreetMap({ param }: Link): LinkedPlace {
  const place = searched(param('route').split(';').at(-1) || param('to', 'query'))
  const view = latFirst(param('map').split('/').slice(1).join() || `${param('lat')},${param('lon')}`)
  return { ...place, pin: latFirst(`${param('mlat')},${param('mlon')}`) ?? place.pin, view }
}

/** With a query, the point only says where to search. "u" is its uncertainty in metres. */
function geoUri({ address, param }: Link): LinkedPlace {
  const point = latFirst(address.slice('geo:'.length))
  const isVague = Number(/;u=([\d.]+)/.exec(address)?.[1]) > EXACT_WITHIN_M
  return param('q') || isVague ? { ...searched(param('q')), view: point } : { pin: point }
}

/** On an unknown site, only coordinates that were searched for or driven to are taken as the place. */
function otherSite({ param }: Link): LinkedPlace {
  const view = latFirst(param('pin', 'll', 'center') || `${param('lat')},${param('lon', 'lng')}`)
  return { pin: searched(param('destination', 'daddr', 'q', 'query')).pin, view }
}

const SITES: [host: RegExp, read: (link: Link) => LinkedPlace][] = [
  [/^geo:/, geoUri],
  [/google/, google],
  [/yandex|\bya\.ru/, yandex],
  [/[2d]gis/, twoGis],
  [/\bapple\b|^maps:/, apple],
  [/openstreetmap|\bosm\.org/, openStreetMap],
]

/** What a map link says of a place. The link is never fetched, so a short one says nothing. */
export function readMapLink(text: string): LinkedPlace {
  const link = parseLink(text)
  const [site = ''] = link.address.toLowerCase().replace('//', '').split('/')
  const read = SITES.find(([host]) => host.test(site))?.[1] ?? otherSite
  return read(link)
}
