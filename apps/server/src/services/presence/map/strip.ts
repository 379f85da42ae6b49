import { copyRecord, EAST, FIELDS, SLOT, withRoomFor } from './record'

/** The records of one band of latitude, from west to east. */
export class Strip {
  records = new Int32Array(0)
  /** How much of `records` is in use. Like every offset here, it counts integers, of which a record has `FIELDS`. */
  length = 0

  /** The offset of the first record at or east of a longitude. */
  firstFrom(east: number): number {
    let low = 0
    let high = (this.length / FIELDS) | 0
    while (low < high) {
      const middle = (low + high) >>> 1
      if ((this.records[middle * FIELDS + EAST] as number) < east) low = middle + 1
      else high = middle
    }
    return low * FIELDS
  }

  add(record: Int32Array): void {
    const at = this.firstFrom(record[EAST] as number)
    this.records = withRoomFor(this.records, this.length + FIELDS)
    this.records.copyWithin(at + FIELDS, at, this.length)
    this.length += FIELDS
    copyRecord(record, 0, this.records, at)
  }

  remove(slot: number, east: number): void {
    const at = this.offsetOf(slot, east)
    this.records.copyWithin(at, at + FIELDS, this.length)
    this.length -= FIELDS
  }

  /** Shifts only the records between the old offset and the new. */
  replace(record: Int32Array, eastBefore: number): void {
    const from = this.offsetOf(record[SLOT] as number, eastBefore)
    const next = this.firstFrom(record[EAST] as number)
    const to = next > from ? next - FIELDS : next
    if (to > from) this.records.copyWithin(from, from + FIELDS, next)
    else if (to < from) this.records.copyWithin(to + FIELDS, to, from)
    copyRecord(record, 0, this.records, to)
  }

  private offsetOf(slot: number, east: number): number {
    let at = this.firstFrom(east)
    while (at < this.length && this.records[at + SLOT] !== slot) at += FIELDS
    return at
  }
}
