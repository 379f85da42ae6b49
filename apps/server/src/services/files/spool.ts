import { randomUUID } from 'node:crypto'
import { open, rm } from 'node:fs/promises'
import { join } from 'node:path'

export interface Spool {
  append(chunk: Buffer): Promise<void>
  read(): Promise<Buffer>
}

/** Somewhere for an upload to arrive and wait without taking memory. The file has no name, so a crash leaves nothing. */
export async function withSpool<Result>(folder: string, work: (spool: Spool) => Promise<Result>): Promise<Result> {
  const path = join(folder, `.upload-${randomUUID()}`)
  const file = await open(path, 'wx+', 0o600)
  try {
    await rm(path)
    return await work({
      append: (chunk) => file.appendFile(chunk),
      async read() {
        const { size } = await file.stat()
        return (await file.read(Buffer.alloc(size), 0, size, 0)).buffer
      },
    })
  } finally {
    await file.close()
  }
}
