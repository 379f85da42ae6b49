/**
 * `JSON.stringify` for an object that holds long lists, written an item at a time and off the heap. As one string, a
 * long chat history would take over 100 MB of heap, which ends a server that has little.
 */
export function jsonBuffer(object: Record<string, NonNullable<unknown> | null>): Buffer {
  const pieces: Buffer[] = []
  const write = (text: string): void => void pieces.push(Buffer.from(text))
  write('{')
  for (const [index, [name, value]] of Object.entries(object).entries()) {
    write(`${index > 0 ? ',' : ''}${JSON.stringify(name)}:`)
    if (Array.isArray(value)) {
      write('[')
      for (const [at, item] of value.entries()) write((at > 0 ? ',' : '') + JSON.stringify(item))
      write(']')
    } else write(JSON.stringify(value))
  }
  write('}')
  return Buffer.concat(pieces)
}
