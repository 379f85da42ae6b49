import type { Page } from '@cargo/domain'
import { fieldRefusal } from './refusal'

/** Makes a page from up to `limit + 1` rows; the extra one shows that more follow. */
export function toPage<Row, Item>(
  rows: Row[],
  limit: number,
  cursorOf: (row: Row) => string,
  view: (row: Row) => Item,
): Page<Item> {
  const shown = rows.slice(0, limit)
  const last = shown.at(-1)
  return { items: shown.map(view), ...(rows.length > limit && last && { next: cursorOf(last) }) }
}

/** Ids are UUIDv7, so they sort by age. */
export const idCursor = ({ id }: { id: string }): string => id

export const timeCursor = (time: number | null, id: string): string => `${time}_${id}`

export function readTimeCursor(cursor: string): [time: number, id: string] {
  const [, time, id] = /^(\d{1,15})_(.+)$/.exec(cursor) ?? []
  if (!time || !id) throw fieldRefusal('cursor', 'invalid')
  return [Number(time), id]
}
