import { setImmediate as nextTurn } from 'node:timers/promises'
import { inBatches } from './batches'

const ITEMS_PER_TURN = 200

/** `JSON.stringify` for an object that holds long lists, which lets other requests run meanwhile. */
export async function jsonInTurns(object: Record<string, NonNullable<unknown> | null>): Promise<Buffer> {
  const pieces: Buffer[] = []
  const write = (text: string): void => void pieces.push(Buffer.from(text))
  write('{')
  for (const [index, [name, value]] of Object.entries(object).entries()) {
    write(`${index > 0 ? ',' : ''}${JSON.stringify(name)}:`)
    if (!Array.isArray(value) || value.length === 0) {
      write(JSON.stringify(value))
      continue
    }
    let opening = '['
    for (const items of inBatches(value, ITEMS_PER_TURN)) {
      write(opening + JSON.stringify(items).slice(1, -1))
      opening = ','
      await nextTurn()
    }
    write(']')
  }
  write('}')
  return Buffer.concat(pieces)
}
