import { mkdtemp, rm } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import type { OsmFeature } from '../../apps/server/src/services/geo/import/osmFeature'
import {
  createGazetteerBuilder,
  type Gazetteer,
  type GazetteerSummary,
  loadGazetteer,
} from '../../apps/server/src/services/geo/search'
import type { QueryKind, Target } from './queries'

export interface Survey {
  gazetteer: Gazetteer
  summary: GazetteerSummary
  targets: Record<QueryKind['of'], Target[]>
  seconds: { build: number; load: number }
  /** The longest that loading kept the event loop from other work. */
  longestStallMs: number
}

/** Reads the right answers from the tags themselves, so that the builder's mistakes count as misses too. */
function noteTargets({ tags, shape, points }: OsmFeature, targets: Survey['targets']): void {
  const point = points[points.length >> 1]
  if (!point) return
  const { name, 'addr:street': street, 'addr:housenumber': number, 'addr:city': city } = tags
  // Nobody types a list of numbers, or a shop's name that was tagged as one.
  if (street && number && /^(вл)?\d[^;,&]*$/.test(number)) targets.houses.push({ ...point, name: street, number, city })
  if (!name || name.includes(';')) return
  if (tags.highway && shape === 'line') targets.streets.push({ ...point, name })
  else if (tags.amenity || tags.shop || tags.place) targets.places.push({ ...point, name, street, number })
}

export type Feed = (add: (feature: OsmFeature) => void) => Promise<unknown>

/** Takes features through the real builder, into a folder. */
export async function buildGazetteer(folder: string, feed: Feed): Promise<Pick<Survey, 'summary' | 'targets'>> {
  const targets: Survey['targets'] = { houses: [], streets: [], places: [] }
  const builder = createGazetteerBuilder(folder)
  await feed((feature) => {
    builder.add(feature)
    noteTargets(feature, targets)
  })
  return { summary: await builder.finish(), targets }
}

/** Builds a gazetteer and loads it, as an import and then a server would. */
export async function survey(feed: Feed): Promise<Survey> {
  const folder = await mkdtemp(join(tmpdir(), 'search-bench-'))
  try {
    const started = performance.now()
    const { summary, targets } = await buildGazetteer(folder, feed)
    const built = performance.now()
    let [lastTick, longestStallMs] = [built, 0]
    const ticker = setInterval(() => {
      longestStallMs = Math.max(longestStallMs, performance.now() - lastTick)
      lastTick = performance.now()
    }, 1)
    const gazetteer = await loadGazetteer(folder).finally(() => clearInterval(ticker))
    const seconds = { build: (built - started) / 1000, load: (performance.now() - built) / 1000 }
    return { gazetteer, summary, targets, seconds, longestStallMs }
  } finally {
    await rm(folder, { recursive: true, force: true })
  }
}
