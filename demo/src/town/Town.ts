import type { Api } from '@cargo/client'
import { type GazetteerData, type Place, type Point, rulerFrom, unpackPoints } from '@cargo/domain'
import { Gazetteer, reversePlace } from '@cargo/domain/search'
import { oneOf } from '../chance'

/** Close enough to the centre that the first screen's map is busy. */
const RADIUS_KM = 3.5
const ENOUGH_SPOTS = 100

/** Houses where the map has enough of them, and otherwise streets too. */
function spotsAround(centre: Point, { entries }: GazetteerData): Point[] {
  const kmTo = rulerFrom(centre)
  const isNear = (point: Point): boolean => kmTo(point) <= RADIUS_KM
  const houses = entries.flatMap(({ houses }) => unpackPoints(houses?.points ?? [])).filter(isNear)
  if (houses.length >= ENOUGH_SPOTS) return houses
  const streets = entries.flatMap(({ lines = [] }) => lines.flatMap(unpackPoints)).filter(isNear)
  return [centre, ...houses, ...streets]
}

/** What simulated people know of the place where they work, all of it learnt from the public API. */
export class Town {
  private constructor(
    readonly centre: Point,
    readonly name: string,
    readonly currency: string,
    private readonly spots: Point[],
    private readonly gazetteer: Gazetteer,
  ) {}

  static async explore(api: Api, { lat, lng }: Point): Promise<Town> {
    const query = { lat, lng }
    const [{ city, currency }, gazetteer] = await Promise.all([api.getLocality({ query }), api.getGazetteer({ query })])
    return new Town(query, city, currency, spotsAround(query, gazetteer), await Gazetteer.from(gazetteer))
  }

  anySpot(): Point {
    return oneOf(this.spots)
  }

  /** Named from the downloaded streets, as the app does offline. */
  addressAt(spot: Point): Place {
    const { formatted, lat, lng } = reversePlace([this.gazetteer], spot)
    return { address: formatted, lat, lng }
  }

  anyAddress(): Place {
    return this.addressAt(this.anySpot())
  }

  /** An address within a short trip of a place that `anyAddress` gave. */
  addressNear(place: Point): Place {
    const kmTo = rulerFrom(place)
    return this.addressAt(oneOf([place, ...this.spots.filter((spot) => kmTo(spot) <= RADIUS_KM)]))
  }
}
