import type { Language, Point } from '@cargo/domain'
import { translate } from '@cargo/domain/translate'
import type { Geography } from '../../../services/geo'
import {
  columnAt,
  REGION_ZOOMS,
  rowAt,
  SKETCH_PIXELS,
  tilesIn,
  tilesTouching,
} from '../../../services/geo/map/tileGrid'
import { type Html, html } from '../html'

const ZOOM = REGION_ZOOMS.max
/** Pixels around the vehicle: a little over half of the page's column. */
const REACH = 270

/** Draws only the vehicle. A route or a pin would give away the client's addresses. */
export async function vehicleMap(geography: Geography, at: Point, language: Language, isStale: boolean): Promise<Html> {
  const { map } = geography
  const around = [...tilesIn(tilesTouching([at.lng, at.lat, at.lng, at.lat], ZOOM, REACH / SKETCH_PIXELS))]
  const drawn = await Promise.all(around.map((tile) => map.sketchTile(tile)))
  const pictures = around
    .filter((_, index) => drawn[index])
    .map(({ z, x, y }) => {
      const [left, top] = [x - columnAt(at.lng, z), y - rowAt(at.lat, z)].map((tiles) =>
        Math.round(tiles * SKETCH_PIXELS),
      )
      return html`<img alt="" src="/geo/sketch/${`${z}/${x}/${y}`}.svg?v=${map.version()}" style="${`width:${SKETCH_PIXELS}px;margin:${top}px 0 0 ${left}px`}">`
    })
  const [lat, lng] = [at.lat.toFixed(5), at.lng.toFixed(5)]
  const link = html`<a rel="noreferrer" href="https://www.openstreetmap.org/?mlat=${lat}&amp;mlon=${lng}#map=15/${lat}/${lng}">${translate(language, 'trackingPage.openMap')}</a>`
  if (pictures.length === 0) {
    return html`<div class="below"><b>${translate(language, 'trackingPage.city', { city: geography.localityAt(at, language).city })}</b>${link}</div>`
  }
  return html`<div class="map" role="img" aria-label="${translate(language, 'trackingPage.map')}">${pictures}<i${isStale && html` class="stale"`}></i></div>
<a class="credit" lang="en" rel="noreferrer" href="https://www.openstreetmap.org/copyright">© OpenStreetMap contributors</a><div class="below">${link}</div>`
}
