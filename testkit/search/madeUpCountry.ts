import type { Point } from '@cargo/domain'
import type { OsmFeature } from '../../apps/server/src/services/geo/import/osmFeature'
import type { Random } from '../random'
import { ROMANISATIONS } from './typing'

const SYLLABLES =
  'а ба бе бай бұл ва го гүл да дос е жа жол за и ка қа қыз ке ло ма мұ на нұр о өр па ра ри са се сәт та ті то у фа ха ча шы ян'.split(
    ' ',
  )
const ENDINGS = ['ова', 'ева', 'ина', 'ская', 'ұлы', 'бек', 'ай', '']
const HOUSES_PER_STREET = 40
const BLOCK_DEGREES = 0.004
const TOWNS_PER_ROW = 25

const capital = (word: string): string => word.charAt(0).toUpperCase() + word.slice(1)

/**
 * Towns from one of 2,500 streets down to villages, half in Cyrillic and half in Latin letters.
 * As in a real country, a few street names are in nearly every town, and most are rare.
 */
export function makeUpCountry(addresses: number, random: Random, add: (feature: OsmFeature) => void): void {
  const word = (): string =>
    Array.from({ length: 2 + random.below(3) }, () => random.pick(SYLLABLES)).join('') + random.pick(ENDINGS)
  const names = Array.from({ length: Math.ceil(addresses / 20) }, () =>
    random.next() < 0.25 ? [word(), word()] : [word()],
  )
  let left = addresses
  for (let rank = 0; left > 0; rank++) {
    const spell = (text: string): string => capital(rank % 2 ? (ROMANISATIONS[1]?.(text) ?? text) : text)
    const town = spell(word())
    const corner = { lat: 44 + Math.floor(rank / TOWNS_PER_ROW) * 0.3, lng: 60 + (rank % TOWNS_PER_ROW) * 0.4 }
    const streets = Math.ceil(Math.max(20, addresses / 400 / (rank + 1)))
    const side = Math.ceil(Math.sqrt(streets))
    const centre = { lat: corner.lat + (side * BLOCK_DEGREES) / 2, lng: corner.lng + (side * BLOCK_DEGREES) / 2 }
    add({ tags: { place: 'town', name: town, population: `${streets * 400}` }, shape: 'point', points: [centre] })
    const taken = new Set<string[]>()
    while (taken.size < Math.min(streets, names.length / 2) && left > 0) {
      const words = names[Math.floor(names.length * random.next() ** 4)] as string[]
      if (taken.has(words)) continue
      const [row, column] = [Math.floor(taken.size / side), taken.size % side]
      taken.add(words)
      const name = words.map(spell).join(' ')
      const forms =
        rank % 2
          ? ['# Street', '# Street', '# Road', '# Avenue']
          : ['улица #', '# көшесі', 'проспект #', `мкр #-${1 + random.below(4)}`]
      const start = { lat: corner.lat + row * BLOCK_DEGREES, lng: corner.lng + column * BLOCK_DEGREES }
      const count = Math.min(left, HOUSES_PER_STREET)
      addStreet(
        { name: random.pick(forms).replace('#', name), town, start, count, letters: rank % 2 ? 'AB' : 'аб' },
        random,
        add,
      )
      left -= count
    }
  }
}

interface Street {
  name: string
  town: string
  start: Point
  count: number
  letters: string
}

function addStreet(
  { name, town, start, count, letters }: Street,
  random: Random,
  add: (feature: OsmFeature) => void,
): void {
  const along = (share: number): Point => ({ lat: start.lat, lng: start.lng + share * 0.9 * BLOCK_DEGREES })
  for (const from of [0, 0.5])
    add({ tags: { highway: 'residential', name }, shape: 'line', points: [along(from), along(from + 0.5)] })
  for (let house = 1; house <= count; house++) {
    const number = `${house}${random.next() < 0.15 ? random.pick([...letters, '/1', '/2']) : ''}`
    add({
      tags: { 'addr:street': name, 'addr:housenumber': number, 'addr:city': town },
      shape: 'point',
      points: [along(house / count)],
    })
  }
}
