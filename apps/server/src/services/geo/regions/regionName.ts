import { unescape as decodePercents } from 'node:querystring'
import { GeoError } from '../GeoError'

const MAX_LENGTH = 60

/** What browsers and file managers add to a second file of one name, before either ending. */
const COPY_MARK =
  /\s*\((\d{1,3}|(another )?copy( \d+)?|копия( \d+)?)\)|\s+([-–—] )?(copy|копия|көшірме)( \d+)?(?=[. ]|$)/g
/** Safari numbers a second download as `.osm-2.pbf`, and wget as `.pbf.1`. */
const ENDING = /(\.osm([- ]\d+)?)?\.pbf(\.\d+)?$/
const EDITION = /[-_](latest|\d{6}|20\d\d-?\d\d-?\d\d)([-_ ]\d{1,2})?$/

/** Drops the "-latest" or date of an extract and the marks of a copy, so that a newer download replaces the older. */
export function regionNameFor(source: string): string {
  const path = source.includes('://') ? source.replace(/[?#].*/, '') : source
  const name = decodePercents(path.split(/[/\\]/).findLast(Boolean) ?? '')
    .normalize()
    .toLowerCase()
    .replace(COPY_MARK, '')
    .replace(ENDING, '')
    .replace(EDITION, '')
    .match(/[\p{L}\p{N}]+/gu)
    ?.join('-')
  return name?.slice(0, MAX_LENGTH) ?? 'region'
}

export function checkedRegionName(name: string): string {
  if (name.length <= MAX_LENGTH && /^[\p{L}\p{N}][\p{L}\p{N}_-]*$/u.test(name)) return name.toLowerCase()
  throw new GeoError(`A region's name is up to ${MAX_LENGTH} letters, digits and hyphens, such as "almaty".`)
}
