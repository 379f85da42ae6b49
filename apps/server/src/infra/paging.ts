import { setImmediate as nextTurn } from 'node:timers/promises'
import type { Page } from '@cargo/domain'
import { fieldRefusal } from './refusal'

/** Makes a page from up to `limit + 1` rows; the extra one shows that more follow. */
export function toPage<Row, Item = Row>(
  rows: Row[],
  limit: number,
  cursorOf: (row: Row) => string,
  view?: (row: Row) => Item,
): Page<Item> {
  const shown = rows.slice(0, limit)
  const last = shown.at(-1)
  return {
    items: view ? shown.map(view) : (shown as unknown as Item[]),
    ...(rows.length > limit && last && { next: cursorOf(last) }),
  }
}

/** Ids are UUIDv7, so they sort by age. */
export const idCursor = ({ id }: { id: string }): string => id

export const timeCursor = (time: number | null, id: string): string => `${time}_${id}`

export function readTimeCursor(cursor: string): [time: number, id: string] {
  const [, time, id] = /^(\d{1,15})_(.+)$/.exec(cursor) ?? []
  if (!time || !id) throw fieldRefusal('cursor', 'invalid')
  return [Number(time), id]
}

/** Reads a long list page by page, and lets other requests run between the pages. `after` is the last row so far. */
export async function* inPages<Row>(
  limit: number,
  load: (after: Row | undefined, limit: number) => Promise<Row[]>,
): AsyncGenerator<Row[]> {
  for (let after: Row | undefined; ; await nextTurn()) {
    const rows = await load(after, limit)
    if (rows.length > 0) yield rows
    if (rows.length < limit) return
    after = rows.at(-1)
  }
}
