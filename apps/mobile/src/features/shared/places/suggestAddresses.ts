import { type FoundPlace, type Point, readPasted, splitAddress } from '@cargo/domain'
import { geocoder } from './geocoder'

/** The whole text goes first, since a town may follow the flat. If its note hides the house, the address goes alone. */
export async function suggestAddresses(text: string, near: Point | undefined): Promise<FoundPlace[]> {
  const { address, note } = splitAddress(readPasted(text).words)
  if (!note) return geocoder.suggest(text, near)
  const [whole, bare] = await Promise.all([geocoder.suggest(text, near), geocoder.suggest(address, near)])
  return whole.some(({ kind }) => kind !== 'city') || bare.length === 0 ? whole : bare
}
