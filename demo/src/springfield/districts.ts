import { distance, headingOf, radians, spaced, step, type Xy } from './geometry'

/** The town is laid out in wedges between two ring roads and six roads that leave Market Circus. */
export const HUB: Xy = [-620, 380]
export const RINGS = { circus: 130, inner: 1150, outer: 2450, edge: 3500 }

export type Character = 'centre' | 'flats' | 'houses' | 'works'

export interface District {
  name: string
  character: Character
  /** Degrees anticlockwise from east. */
  wedge: [from: number, to: number]
  band: [inner: number, outer: number]
  /** The heading of its long streets. */
  grain: number
  /** The first words of its streets' names. */
  words: string[]
}

const INNER: District['band'] = [RINGS.circus, RINGS.inner]
const MIDDLE: District['band'] = [RINGS.inner, RINGS.outer]
const OUTER: District['band'] = [RINGS.outer, RINGS.edge]

type Row = [string, Character, District['wedge'], District['band'], grain: number, words: string]

const ROWS: Row[] = [
  [
    'Old Town',
    'centre',
    [10, 125],
    INNER,
    68,
    'Baker Cooper Mason Weaver Tanner Chandler Draper Glover Saddler Potter Miller Brewer Fletcher Mercer Cutler Dyer Farrier Goldsmith Joiner Porter Skinner Tailor Vintner Carter',
  ],
  [
    'Abbey Quarter',
    'centre',
    [125, 215],
    INNER,
    165,
    'Chapel Cloister Priory Minster Belfry Candle Pilgrim Bishop Friar Vestry Steeple Chantry Deacon Temple Crown Castle Tower Guild Charter Herald Lantern Fountain Scholar Library',
  ],
  [
    'Riverside',
    'flats',
    [215, 295],
    INNER,
    178,
    'Ferry Anchor Barge Wharf Lock Weir Harbour Mariner Rope Compass Beacon Jetty Keel Rudder Sail Pilot Galley Helm Mast Tiller',
  ],
  [
    'Foundry Quarter',
    'works',
    [295, 370],
    INNER,
    0,
    'Foundry Forge Anvil Furnace Rivet Copper Bronze Bellows Crucible Hammer Ingot Smelter',
  ],
  [
    'Eastfield',
    'flats',
    [10, 68],
    MIDDLE,
    40,
    'Barley Wheat Clover Harvest Orchard Meadow Pasture Granary Plough Sickle Thresher Hayloft Paddock Furrow Rye Millet Flax Sheaf Stile Dairy',
  ],
  [
    'Northgate',
    'houses',
    [68, 125],
    MIDDLE,
    163,
    'Oak Elm Birch Maple Cedar Willow Aspen Rowan Chestnut Poplar Linden Hazel Alder Larch Spruce Walnut Juniper Sycamore Hawthorn Cypress Holly Beech',
  ],
  [
    'College Hill',
    'flats',
    [125, 165],
    MIDDLE,
    145,
    'Comet Orbit Meteor Saturn Jupiter Venus Mercury Neptune Polaris Aurora Zenith Eclipse Galaxy Nebula Equinox Solstice Orion Vega',
  ],
  [
    'Westbrook',
    'houses',
    [165, 215],
    MIDDLE,
    105,
    'Robin Finch Heron Swallow Kestrel Falcon Sparrow Linnet Plover Curlew Magpie Osprey Starling Thrush Wren Skylark Nightingale Kingfisher Pelican Raven Swift Dove Puffin Teal',
  ],
  [
    'Southbank',
    'flats',
    [215, 295],
    MIDDLE,
    172,
    'Amber Coral Garnet Jasper Opal Pearl Quartz Ruby Topaz Emerald Sapphire Crystal Marble Granite Slate Flint Onyx Agate Jade Basalt Beryl Cobalt Mica Pumice Shale Zircon',
  ],
  [
    'Freight Yards',
    'works',
    [295, 370],
    MIDDLE,
    0,
    'Depot Cargo Pallet Gantry Turbine Piston Boiler Cement Timber Gravel Cable Dynamo Girder Kiln Silo Tanker Wagon Winch Engine Diesel',
  ],
  [
    'Highfield',
    'houses',
    [92, 125],
    OUTER,
    20,
    'Summit Ridge Valley Glen Heath Moor Crest Cliff Dale Fell Knoll Prospect Upland Vista Canyon Glacier Tundra Prairie',
  ],
  [
    'Rosedale',
    'houses',
    [215, 258],
    OUTER,
    148,
    'Rose Tulip Daisy Violet Lilac Jasmine Poppy Iris Lavender Primrose Bluebell Heather Marigold Peony Aster Crocus Dahlia Lupin Orchid Snowdrop Camellia Lotus',
  ],
  [
    'Sunnyside',
    'houses',
    [-2, 30],
    OUTER,
    100,
    'Apple Cherry Plum Peach Apricot Quince Damson Mulberry Almond Olive Lemon Melon Currant Bramble Medlar Citron Raisin Pear',
  ],
]

export const DISTRICTS: District[] = ROWS.map(([name, character, wedge, band, grain, words]) => ({
  name,
  character,
  wedge,
  band,
  grain,
  words: words.split(' '),
}))

export const fromHub = (degrees: number, metres: number): Xy => step(HUB, radians(degrees), metres)

export const middleOf = ({ wedge, band }: District): Xy => fromHub((wedge[0] + wedge[1]) / 2, (band[0] + band[1]) / 2)

export function contains({ wedge: [from, to], band: [inner, outer] }: District, spot: Xy, marginMetres = 0): boolean {
  const reach = distance(HUB, spot)
  if (reach < inner - marginMetres || reach > outer + marginMetres) return false
  const margin = marginMetres / reach
  const turned = (headingOf(HUB, spot) - radians(from) + margin + 4 * Math.PI) % (2 * Math.PI)
  return turned <= radians(to - from) + 2 * margin
}

export const districtAt = (spot: Xy): District | undefined => DISTRICTS.find((district) => contains(district, spot))

export const borderOf = ({ wedge: [from, to], band: [inner, outer] }: District): Xy[] => [
  ...spaced(from, to, 2).map((degrees) => fromHub(degrees, outer)),
  ...spaced(outer, inner, 60)
    .slice(1, -1)
    .map((metres) => fromHub(to, metres)),
  ...spaced(to, from, 2).map((degrees) => fromHub(degrees, inner)),
  ...spaced(inner, outer, 60)
    .slice(1, -1)
    .map((metres) => fromHub(from, metres)),
]
