import { type GazetteerData, type GazetteerEntry, type GazetteerTown, type Point, rulerFrom } from '@cargo/domain'
import { forEachInSlices, type Gazetteer } from '@cargo/domain/search'

export const OSM_CREDIT = '© OpenStreetMap contributors, ODbL'

const RADIUS_KM = 30
/** The app asks again once it is this far from the centre. No point is over 4 km from its own centre. */
const COVERS_KM = 10
const CENTRES_PER_DEGREE = 20
/** What a cheap phone can hold and index; about a third of it goes over the network. */
const MAX_CITY_BYTES = 3_000_000
/** Streets are kept first, but may not crowd out every house and place. */
const STREETS_SHARE = 0.6

/** People near each other get the same file, so that it is cut once. */
export const cityCentreFor = ({ lat, lng }: Point): Point => ({
  lat: Math.round(lat * CENTRES_PER_DEGREE) / CENTRES_PER_DEGREE,
  lng: Math.round(lng * CENTRES_PER_DEGREE) / CENTRES_PER_DEGREE,
})

interface Nearby {
  entry: GazetteerEntry
  town: GazetteerTown | undefined
  km: number
}

const bytesOf = (value: unknown): number => Buffer.byteLength(JSON.stringify(value)) + 1

async function nearestFirst(regions: Gazetteer[], centre: Point): Promise<Nearby[]> {
  const kmTo = rulerFrom(centre)
  const rings: Nearby[][] = []
  for (const region of regions) {
    await forEachInSlices(region.data.entries, (entry) => {
      const km = kmTo(entry)
      if (km > RADIUS_KM) return
      const ring = Math.floor(km * 10)
      rings[ring] ??= []
      rings[ring].push({ entry, km, town: region.townOf(entry) })
    })
  }
  return rings.flat()
}

/** Everything around the centre that fits: first the names of streets, then houses and places, nearest first. */
export async function cutCity(regions: Gazetteer[], centre: Point, maxBytes = MAX_CITY_BYTES): Promise<GazetteerData> {
  const nearby = await nearestFirst(regions, centre)
  const towns = new Map<GazetteerTown, number>()
  const kept = new Map<GazetteerEntry, GazetteerEntry>()
  const header = { credit: OSM_CREDIT, covers: { ...centre, radiusKm: COVERS_KM }, towns: [], entries: [] }
  let bytes = bytesOf(header)
  const keep = ({ entry, town }: Nearby, form: GazetteerEntry, limit: number): void => {
    const cut = { ...form, town: town && (towns.get(town) ?? towns.size) }
    const earlier = kept.get(entry)
    const added = bytesOf(cut) - (earlier ? bytesOf(earlier) : 0) + (town && !towns.has(town) ? bytesOf(town) : 0)
    if (bytes + added > limit) return
    bytes += added
    kept.set(entry, cut)
    if (town && !towns.has(town)) towns.set(town, towns.size)
  }
  await forEachInSlices(nearby, (item) => {
    const { houses, lines, ...nameAndPoint } = item.entry
    if (item.entry.kind !== 'place') keep(item, nameAndPoint, maxBytes * STREETS_SHARE)
  })
  await forEachInSlices(nearby, (item) => keep(item, item.entry, maxBytes))
  return { ...header, towns: [...towns.keys()], entries: [...kept.values()] }
}
