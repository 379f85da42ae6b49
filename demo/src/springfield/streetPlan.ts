import { type Character, contains, DISTRICTS, type District, fromHub, middleOf, RINGS } from './districts'
import { noise, radians, spaced, step, type Xy } from './geometry'
import { beside, EDGE, RIVER_PARK_HALF_WIDTH, riverY } from './landscape'

export interface Street {
  name: string
  highway: string
  line: Xy[]
  /** Side streets belong to a district; main roads do not. */
  district?: District
}

export const LOW_BRIDGE = { street: 'Station Road', maxheight: '3.2' }
export const WEAK_BRIDGE = { street: 'Mill Road', maxweight: '12' }

const POINT_GAP = 30
/** Lines run a little past the road that they end on, so that they are sure to cross it. */
const OVERSHOOT = 45

function ring(name: string, highway: string, metres: number, gapDegrees: number): Street {
  const line = spaced(gapDegrees / 3, 360 - (gapDegrees * 2) / 3, gapDegrees).map((degrees) => fromHub(degrees, metres))
  return { name, highway, line: [...line, line[0] as Xy] }
}

const radial = (name: string, highway: string, degrees: number): Street => ({
  name,
  highway,
  line: spaced(RINGS.circus - OVERSHOOT, EDGE, POINT_GAP).map((metres) => fromHub(degrees, metres)),
})

const EMBANKMENT = RIVER_PARK_HALF_WIDTH + 14

export const MAIN_ROADS: Street[] = [
  ring('Market Circus', 'secondary', RINGS.circus, 9),
  ring('Park Boulevard', 'secondary', RINGS.inner, 1.5),
  ring('Ring Road', 'primary', RINGS.outer, 0.75),
  radial('Sunrise Avenue', 'primary', 10),
  radial(LOW_BRIDGE.street, 'secondary', 68),
  radial('North Avenue', 'primary', 125),
  radial('College Avenue', 'secondary', 165),
  radial(WEAK_BRIDGE.street, 'secondary', 215),
  radial('Bridge Avenue', 'primary', 295),
  { name: 'Industrial Street', highway: 'tertiary', line: spaced(-490, 2760, POINT_GAP).map((x) => [x, 34]) },
  { name: 'North Embankment', highway: 'tertiary', line: beside(riverY, EMBANKMENT, -3090, 1660) },
  { name: 'South Embankment', highway: 'tertiary', line: beside(riverY, -EMBANKMENT, -3060, 1560) },
]

/** Metres between a district's long streets, and between its cross streets. */
const BLOCKS: Record<Character, [number, number]> = {
  centre: [125, 165],
  flats: [175, 250],
  houses: [140, 260],
  works: [210, 290],
}
const LONG_STREET_TYPES: Record<Character, string> = {
  centre: 'Street',
  flats: 'Street',
  houses: 'Drive',
  works: 'Road',
}

function gridOf(district: District): Street[] {
  const middle = middleOf(district)
  const lines = BLOCKS[district.character].flatMap((gap, across) => {
    const heading = radians(district.grain + across * 90)
    return Array.from({ length: 41 }, (_, index) => {
      const offset = (index - 20 + 0.3 * noise([index, across])) * gap
      const line = spaced(-2100, 2100, POINT_GAP).map((ahead) => step(middle, heading, ahead, offset))
      const first = line.findIndex((spot) => contains(district, spot, OVERSHOOT))
      const last = line.findLastIndex((spot) => contains(district, spot, OVERSHOOT))
      const type = across ? 'Lane' : LONG_STREET_TYPES[district.character]
      return { line: line.slice(first, last + 1), type, isThrough: index === 20 }
    }).filter(({ line }) => line.length > 7)
  })
  return lines.map(({ line, type, isThrough }, index) => ({
    name: `${district.words[index % district.words.length]} ${index < district.words.length ? type : 'Way'}`,
    highway: isThrough ? 'tertiary' : 'residential',
    line,
    district,
  }))
}

export const plannedStreets = (): Street[] => [...MAIN_ROADS, ...DISTRICTS.flatMap(gridOf)]
