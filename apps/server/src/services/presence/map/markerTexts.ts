import { LIMITS, type Marker } from '@cargo/domain'
import { FIELDS, SLOT, withRoomFor } from './record'
import type { Shortlist } from './shortlist'

/** A length, then the JSON and a comma. A marker with the longest numbers takes about 160 bytes. */
const SLOT_BYTES = 192
const WORD = 8
const [OPENING, CLOSING] = ['{"items":[', ']}']
export const MOST_PAGE_BYTES = LIMITS.nearbyMarkers * SLOT_BYTES

/** Each marker's JSON, written once for each change however many people ask, and kept as bytes ready to send. */
export class MarkerTexts {
  private bytes = Buffer.alloc(0)
  private words = new DataView(this.bytes.buffer)

  /** Call it whenever a slot's marker changes. */
  forget(slot: number): void {
    if ((slot + 1) * SLOT_BYTES > this.bytes.length) {
      const { buffer } = withRoomFor(new Uint8Array(this.bytes), (slot + 1) * SLOT_BYTES)
      this.bytes = Buffer.from(buffer)
      this.words = new DataView(buffer)
    }
    this.bytes[slot * SLOT_BYTES] = 0
  }

  /** Writes `{items}` and gives its length. */
  writePage({ size, order, records }: Shortlist, markers: (Marker | null)[], page: Buffer): number {
    const { bytes, words } = this
    const pageWords = new DataView(page.buffer, page.byteOffset, page.length)
    let end = page.write(OPENING, 'latin1')
    for (let rank = 0; rank < size; rank++) {
      const slot = records[(order[rank] as number) * FIELDS + SLOT] as number
      const at = slot * SLOT_BYTES
      bytes[at] ||= bytes.write(`${JSON.stringify(markers[slot])},`, at + 1, SLOT_BYTES - WORD, 'latin1')
      const length = bytes[at] as number
      // Eight bytes at a time: for so few, a call to copy them costs more. ASCII never reads as a NaN, which could change.
      for (let done = 0; done < length; done += WORD)
        pageWords.setFloat64(end + done, words.getFloat64(at + 1 + done, true), true)
      end += length
    }
    const lastComma = size > 0 ? end - 1 : end
    return lastComma + page.write(CLOSING, lastComma, 'latin1')
  }
}
