import type { Point } from '../point'

const DEGREES = '(-?\\d{1,3}\\.\\d+)'
const PAIR = `${DEGREES}[, +]+${DEGREES}`
const linkForm = (pattern: string, order: 'latFirst' | 'lngFirst'): [RegExp, typeof order] => [
  new RegExp(pattern, 'i'),
  order,
]

/** Where links keep a point. A link's marker comes before the middle of its map. */
const LINK_FORMS = [
  linkForm(`yandex\\..*[?&]rtext=.*~${PAIR}`, 'latFirst'),
  linkForm(`yandex\\..*[?&](?:pt|(?:whatshere|poi)\\[point\\])=${PAIR}`, 'lngFirst'),
  linkForm(`yandex\\..*[?&]ll=${PAIR}`, 'lngFirst'),
  linkForm(`2gis\\.[^?]*[/|]${PAIR}`, 'lngFirst'),
  linkForm(`2gis\\..*[?&]m=${PAIR}`, 'lngFirst'),
  linkForm(`!3d${DEGREES}!4d${DEGREES}`, 'latFirst'),
  linkForm(`[?&]m?lat=${DEGREES}&m?(?:lon|lng)=${DEGREES}`, 'latFirst'),
  linkForm(`[?&](?:q|query|destination|daddr|coordinate)=(?:loc:)?${PAIR}`, 'latFirst'),
  linkForm(`/maps/(?:place|search)/${PAIR}`, 'latFirst'),
  linkForm(`(?:[?&](?:ll|center)=|/@|geo:)${PAIR}`, 'latFirst'),
  linkForm(`#map=[\\d.]+/${DEGREES}/${DEGREES}`, 'latFirst'),
]

/** "51.12", "51,12° N", "N 51.12" or `51°07'12.0"N`. A whole number needs its degree sign, or it is a house. */
const ANGLE =
  "([nsew])? ?([-+]?\\d{1,3})(?:[.,](\\d+) ?°?| ?°(?: ?(\\d{1,2}(?:[.,]\\d+)?) ?['′’](?: ?(\\d{1,2}(?:[.,]\\d+)?) ?(?:[\"″”]|''))?)?)"
const SIDE_AFTER = ' ?([nsew])?'
const TYPED_FORMS = [
  new RegExp(`^${ANGLE.replace('([nsew])?', '([nsew])')}()[ ,;]+${ANGLE}()$`, 'i'),
  new RegExp(`^${ANGLE}${SIDE_AFTER}[ ,;]+${ANGLE}${SIDE_AFTER}$`, 'i'),
]

function readAngle([before, whole = '', fraction, minutes, seconds, after]: (string | undefined)[]): [number, string] {
  const decimal = (text = '0'): number => Number(text.replace(',', '.'))
  const side = (before || after || '').toLowerCase()
  const size = Math.abs(Number(`${whole}.${fraction ?? 0}`)) + decimal(minutes) / 60 + decimal(seconds) / 3600
  return [whole.startsWith('-') || side === 's' || side === 'w' ? -size : size, side]
}

function typedPoint(text: string): Point | undefined {
  const bare = text
    .replace(/[()[\]]/g, '')
    .replace(/\s+/g, ' ')
    .replace(/\u2212/g, '-')
    .trim()
  const groups = TYPED_FORMS.map((form) => form.exec(bare)).find(Boolean)
  if (!groups) return undefined
  const [[first, side], [second]] = [readAngle(groups.slice(1, 7)), readAngle(groups.slice(7))]
  return side === 'e' || side === 'w' ? { lat: second, lng: first } : { lat: first, lng: second }
}

function linkedPoint(text: string): Point | undefined {
  // A link that was cut short may end in half an escape, which decodeURIComponent refuses.
  const link = text.replace(/%([2-7][\da-f])/gi, (_, hex: string) => String.fromCharCode(Number.parseInt(hex, 16)))
  for (const [form, order] of LINK_FORMS) {
    const [first, second] = form.exec(link)?.slice(1).map(Number) ?? []
    if (first === undefined || second === undefined) continue
    return order === 'latFirst' ? { lat: first, lng: second } : { lat: second, lng: first }
  }
  return undefined
}

/** The point in pasted coordinates or a map link. Short links hold none, and are never fetched. */
export function pastedPoint(text: string): Point | undefined {
  if (!/\d[.,]\d|°/.test(text)) return undefined
  const point = typedPoint(text) ?? linkedPoint(text)
  return point && Math.abs(point.lat) <= 90 && Math.abs(point.lng) <= 180 ? point : undefined
}

export const formatPoint = ({ lat, lng }: Point): string => `${lat.toFixed(5)}, ${lng.toFixed(5)}`
