import { GeoError } from '../GeoError'

const MAX_LENGTH = 60

/** Drops the "-latest" or date of a published extract, so that a newer download replaces the older one. */
export function regionNameFor(source: string): string {
  const fileName =
    source
      .replace(/[?#].*/, '')
      .split(/[/\\]/)
      .findLast(Boolean) ?? ''
  const name = fileName
    .toLowerCase()
    .replace(/(-latest|-\d{6})?(\.osm)?\.pbf$/, '')
    .match(/[\p{L}\p{N}]+/gu)
    ?.join('-')
  return name?.slice(0, MAX_LENGTH) ?? 'region'
}

export function checkedRegionName(name: string): string {
  if (name.length <= MAX_LENGTH && /^[\p{L}\p{N}][\p{L}\p{N}_-]*$/u.test(name)) return name.toLowerCase()
  throw new GeoError(`A region's name is up to ${MAX_LENGTH} letters, digits and hyphens, such as "almaty".`)
}
