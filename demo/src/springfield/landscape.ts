import type { Tags } from '@cargo/server/geo'
import { distance, headingOf, noise, radians, spaced, step, type Xy } from './geometry'

/** The river, the railway and the main roads run on this far, so that they leave the screen rather than stop. */
export const EDGE = 11_000

export const riverY = (x: number): number => -560 - 0.16 * x + 230 * Math.sin(x / 850 + 0.6)
export const railY = (x: number): number => 1850 - 0.3 * x

/** A line beside the river or the railway, from one `x` to another. */
export const beside = (course: (x: number) => number, north: number, from = -EDGE, to = EDGE): Xy[] =>
  spaced(from, to, 30).map((x) => [x, course(x) + north])

export const gapTo = (course: (x: number) => number, [x, y]: Xy): number => Math.abs(y - course(x))

export const RIVER_PARK_HALF_WIDTH = 88
export const riverHalfWidth = (x: number): number => 40 + 9 * Math.sin(x / 310)

interface OpenSpace {
  centre: Xy
  radius: number
  tags: Tags
}

const park = (name: string, centre: Xy, radius: number): OpenSpace => ({
  centre,
  radius,
  tags: { leisure: 'park', name },
})
const wood = (name: string, centre: Xy, radius: number): OpenSpace => ({
  centre,
  radius,
  tags: { natural: 'wood', name },
})
const lake = (name: string, centre: Xy, radius: number): OpenSpace => ({
  centre,
  radius,
  tags: { natural: 'water', name },
})
const site = (name: string, landuse: string, centre: Xy, radius: number): OpenSpace => ({
  centre,
  radius,
  tags: { landuse, name },
})

export const OPEN_SPACES: OpenSpace[] = [
  park('Market Gardens', [-620, 380], 88),
  park('Jubilee Park', [40, 950], 170),
  park('Abbey Green', [-1330, 130], 130),
  park('Founders Park', [-2000, 1500], 330),
  lake('Swan Pond', [-2040, 1470], 130),
  park('Southbank Common', [-700, -1450], 270),
  lake('Mill Pond', [-640, -1480], 80),
  site('Hillside Cemetery', 'cemetery', [-620, 2470], 180),
  site('Eastfield Allotments', 'allotments', [850, 1150], 170),
  site('Greystone Quarry', 'quarry', [3150, -150], 380),
  wood('Foxhollow Wood', [1650, 2950], 720),
  wood('Westwood', [-3650, -750], 620),
  wood('Badger Copse', [1150, -2650], 520),
  lake('Heron Lake', [2250, -2050], 470),
  wood('Northgate Wood', [-3250, 2250], 380),
]

/** Nameless woods, meadows and ponds around the town. */
export const COUNTRYSIDE: OpenSpace[] = spaced(-EDGE, EDGE, 1500)
  .flatMap((x) => spaced(-EDGE, EDGE, 1500).map((y): Xy => [x + 900 * noise([x, y]), y + 900 * noise([x, y], 1)]))
  .filter((spot) => distance(spot, [-400, 200]) > 4700 && distance(spot, [0, 0]) < EDGE)
  .filter((spot) => gapTo(riverY, spot) > 900 && noise(spot) < 0.5)
  .map((centre) => {
    const size = noise(centre, 2)
    const natural = size < 0.12 ? 'water' : 'wood'
    return {
      centre,
      radius: 160 + 560 * size,
      tags: size > 0.5 && size < 0.75 ? { landuse: 'meadow' } : ({ natural } as Tags),
    }
  })

function reachOf({ centre, radius }: OpenSpace, heading: number): number {
  const phase = noise(centre) * 6
  return (
    radius *
    (1 + 0.16 * Math.sin(2 * heading + phase) + 0.11 * Math.sin(3 * heading - phase) + 0.04 * Math.sin(5 * heading))
  )
}

export const outlineOf = (space: OpenSpace): Xy[] =>
  spaced(0, 354, 6)
    .map(radians)
    .map((heading) => step(space.centre, heading, reachOf(space, heading)))

/** Whether side streets and buildings keep off this spot. */
export const isKeptOpen = (spot: Xy): boolean =>
  gapTo(riverY, spot) < RIVER_PARK_HALF_WIDTH ||
  gapTo(railY, spot) < 24 ||
  OPEN_SPACES.some((space) => {
    const gap = distance(space.centre, spot)
    return gap < space.radius * 1.4 && gap < reachOf(space, headingOf(space.centre, spot)) + 8
  })
