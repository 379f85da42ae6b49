// The index stores each marker as a record of five integers, side by side in one array, which a search reads
// far faster than scattered objects. These constants are the fields' offsets in a record.

/** Longitude and latitude, in steps of the 100 m grid that markers are rounded to. */
export const EAST = 0
export const NORTH = 1
/** Where `MarkerMap` keeps the whole marker. Another may take the slot once it is hidden. */
export const SLOT = 2
/** The 32 bits of the marker's id. */
export const KEY = 3
/** Rises when the marker changes in any way other than moving. */
export const REVISION = 4
export const FIELDS = 5

export function copyRecord(from: Int32Array, at: number, to: Int32Array, toAt: number): void {
  to[toAt + EAST] = from[at + EAST] as number
  to[toAt + NORTH] = from[at + NORTH] as number
  to[toAt + SLOT] = from[at + SLOT] as number
  to[toAt + KEY] = from[at + KEY] as number
  to[toAt + REVISION] = from[at + REVISION] as number
}

/** Gives the array itself if it is long enough, or else a longer copy. */
export function withRoomFor<Numbers extends Int32Array | Float64Array | Uint8Array>(
  numbers: Numbers,
  length: number,
): Numbers {
  if (length <= numbers.length) return numbers
  const longer = new (numbers.constructor as new (length: number) => Numbers)(2 * length)
  longer.set(numbers)
  return longer
}
