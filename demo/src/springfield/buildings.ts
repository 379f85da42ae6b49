import type { Tags } from '@cargo/server/geo'
import { type Character, districtAt, fromHub, HUB, RINGS } from './districts'
import {
  along,
  bend,
  between,
  distance,
  headingOf,
  lengthOf,
  noise,
  segmentsOf,
  spaced,
  step,
  type Xy,
} from './geometry'
import { isKeptOpen } from './landscape'
import type { Street } from './streetPlan'

export interface Building {
  /** The building's centre on the straight plan, before `bend`. */
  middle: Xy
  /** The outline on the bent plan. It is drawn after bending, so that its corners stay square. */
  outline: Xy[]
  street: string
  number: number
  tags: Tags
}

interface Plot {
  middle: Xy
  heading: number
  width: number
  depth: number
}

/** Metres: `frontage` is a plot's share of the street, and `setback` runs from the street's middle to the wall. */
const PLOTS: Record<Character, { building: string; frontage: number; width: number; depth: number; setback: number }> =
  {
    centre: { building: 'commercial', frontage: 36, width: 31, depth: 26, setback: 13 },
    flats: { building: 'apartments', frontage: 64, width: 50, depth: 20, setback: 19 },
    houses: { building: 'house', frontage: 38, width: 18, depth: 15, setback: 18 },
    works: { building: 'industrial', frontage: 70, width: 56, depth: 48, setback: 18 },
  }

const FIRST_BUILDING = {
  street: 'Industrial Street',
  number: 12,
  plot: { middle: [0, 0] as Xy, heading: 0, width: 56, depth: 32 },
}

/** Each landmark replaces the building nearest to its position. */
const LANDMARKS: [name: string, tags: Tags, near: Xy][] = [
  ['Town Hall', { amenity: 'townhall' }, fromHub(95, 190)],
  ['Central Market', { amenity: 'marketplace' }, fromHub(200, 200)],
  ['Grand Theatre', { amenity: 'theatre' }, fromHub(40, 520)],
  ['Riverside Hotel', { tourism: 'hotel' }, fromHub(268, 620)],
  ['Town Museum', { tourism: 'museum' }, fromHub(145, 640)],
  ['Central Station', { railway: 'station' }, fromHub(72, 1360)],
  ['Bus Station', { amenity: 'bus_station' }, fromHub(62, 1230)],
  ['General Hospital', { amenity: 'hospital' }, fromHub(28, 1900)],
  ['Technical College', { amenity: 'college' }, fromHub(156, 1500)],
  ['Westbrook School', { amenity: 'school' }, fromHub(215, 1900)],
  ['Southbank Mall', { shop: 'mall' }, fromHub(284, 1700)],
  ['Northgate Supermarket', { shop: 'supermarket' }, fromHub(112, 1400)],
  ['Builders Yard', { shop: 'doityourself' }, [330, -20]],
  ['Old Ironworks', { man_made: 'works' }, [60, 290]],
  ['Concrete Plant', { man_made: 'works' }, [1350, -250]],
  ['Freight Terminal', { building: 'warehouse' }, [1000, 90]],
  ['Cold Store', { building: 'warehouse' }, [650, -1150]],
  ['Ring Road Fuel', { amenity: 'fuel' }, fromHub(6, 2400)],
]

/** Lines both sides of every street: odd numbers on the left, even on the right. */
export function buildBuildings(streets: Street[]): Building[] {
  const ground = new Ground(streets)
  const buildings = new Map<string, Building>()
  const build = (street: string, number: number, plot: Plot, building: string): void => {
    const address = `${number} ${street}`
    if (buildings.has(address) || !ground.claim(plot)) return
    buildings.set(address, { middle: plot.middle, outline: outlineOf(plot), street, number, tags: { building } })
  }
  build(FIRST_BUILDING.street, FIRST_BUILDING.number, FIRST_BUILDING.plot, 'warehouse')

  const plotsPassed = new Map<string, number>()
  for (const { name, line } of streets) {
    for (let metres = 30, length = lengthOf(line); metres < length; ) {
      const spot = along(line, metres)
      if (!spot) break
      const index = plotsPassed.get(name) ?? 0
      const frontages = [1, -1].map((side) => {
        const character = districtAt(step(spot.at, spot.heading, 0, side * 30))?.character
        if (!character) return 0
        const { building, frontage, setback, ...size } = PLOTS[character]
        const width = size.width * (0.72 + 0.28 * noise(spot.at, side))
        const depth = size.depth * (0.65 + 0.5 * noise(spot.at, side * 2))
        const middle = step(spot.at, spot.heading, 0, side * (setback + depth / 2))
        build(name, index * 2 + (side === 1 ? 1 : 2), { middle, heading: spot.heading, width, depth }, building)
        return frontage
      })
      plotsPassed.set(name, index + 1)
      metres += Math.max(...frontages) || 60
    }
  }

  const all = [...buildings.values()]
  for (const [name, tags, near] of LANDMARKS) {
    const nearest = all.reduce((a, b) => (distance(b.middle, near) < distance(a.middle, near) ? b : a))
    Object.assign(nearest.tags, tags, { name })
  }
  return all
}

function outlineOf({ middle, heading, width, depth }: Plot): Xy[] {
  const centre = bend(middle)
  const bentHeading = headingOf(centre, bend(step(middle, heading, 1)))
  const hasWing = depth > 20 && noise(middle, 3) < 0.4
  const corners: Xy[] = hasWing
    ? [
        [-1, -1],
        [1, -1],
        [1, 0.2],
        [0.2, 0.2],
        [0.2, 1],
        [-1, 1],
      ]
    : [
        [-1, -1],
        [1, -1],
        [1, 1],
        [-1, 1],
      ]
  return corners.map(([ahead, left]) => step(centre, bentHeading, ahead * width * 0.46, left * depth * 0.46))
}

const SQUARE_METRES = 3
const SQUARES_ACROSS = 3000
const STREET_HALF_WIDTH = 8

/** Remembers which ground is taken, in small squares. */
class Ground {
  private readonly taken = new Uint8Array(SQUARES_ACROSS ** 2)

  constructor(streets: Street[]) {
    for (const [a, b] of streets.flatMap(({ line }) => segmentsOf(line))) {
      if (distance(a, HUB) > RINGS.edge) continue
      const road = {
        middle: between(a, b, 0.5),
        heading: headingOf(a, b),
        width: distance(a, b),
        depth: STREET_HALF_WIDTH * 2,
      }
      for (const square of squaresOf(road)) this.taken[square] = 1
    }
  }

  claim(plot: Plot): boolean {
    const { middle, heading, width, depth } = plot
    const corners = [-1, 1].flatMap((ahead) =>
      [-1, 1].map((left) => step(middle, heading, (ahead * width) / 2, (left * depth) / 2)),
    )
    const squares = squaresOf(plot)
    if (squares.some((square) => this.taken[square]) || [middle, ...corners].some(isKeptOpen)) return false
    for (const square of squares) this.taken[square] = 1
    return true
  }
}

function squaresOf({ middle: [x, y], heading, width, depth }: Plot): number[] {
  const [cos, sin] = [Math.cos(heading), Math.sin(heading)]
  const indexOf = (metres: number): number => Math.floor(metres / SQUARE_METRES) + SQUARES_ACROSS / 2
  const lefts = spaced(-depth / 2, depth / 2, SQUARE_METRES)
  const squares: number[] = []
  for (const ahead of spaced(-width / 2, width / 2, SQUARE_METRES)) {
    for (const left of lefts)
      squares.push(indexOf(x + cos * ahead - sin * left) * SQUARES_ACROSS + indexOf(y + sin * ahead + cos * left))
  }
  return squares
}
