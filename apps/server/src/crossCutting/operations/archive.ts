/**
 * A backup is a .tar.gz of `cargo-booking.json` (the header), `rows/TABLE/N.jsonl`, `files/KEY` and, last, `SHA256`:
 * a checksum of the names and contents of all that came before. Every later release has to read this layout.
 */
import { createHash, type Hash } from 'node:crypto'
import { createReadStream, createWriteStream } from 'node:fs'
import { Readable, type Writable } from 'node:stream'
import { buffer } from 'node:stream/consumers'
import { pipeline } from 'node:stream/promises'
import { constants, createGunzip, createGzip } from 'node:zlib'
import { extract, pack } from 'tar-stream'
import { refuseNewerFormat } from '../../infra/database/migrate'
import { SetupError } from '../../infra/settings'
import { headerSchema, type Part, PLAIN_NAME } from './parts'

const LAYOUT = 1
const HEADER = 'cargo-booking.json'
const CHECKSUM = 'SHA256'
/** An entry is held in memory whole, so it has a limit, which is far above any upload or page of rows. */
const LARGEST_ENTRY = 128 * 1024 * 1024

interface Entry {
  name: string
  bytes: Buffer
}

const addTo = (checksum: Hash, { name, bytes }: Entry): Hash =>
  checksum.update(`${name} ${bytes.length}\n`).update(bytes)

function toEntry(part: Part, index: number): Entry {
  if (part.kind === 'file') return { name: `files/${part.key}`, bytes: part.bytes }
  if (part.kind === 'header') {
    return { name: HEADER, bytes: Buffer.from(JSON.stringify({ layout: LAYOUT, ...part.header }, null, 2)) }
  }
  const lines = part.rows.map((row) => `${JSON.stringify(row)}\n`)
  return { name: `rows/${part.table}/${index}.jsonl`, bytes: Buffer.from(lines.join('')) }
}

/** Resolves once the file, which only its owner can read, is on the disk. */
export async function writeArchive(parts: AsyncIterable<Part>, path: string): Promise<void> {
  const tar = pack()
  const add = ({ name, bytes }: Entry): Promise<void> =>
    new Promise((resolve, reject) => {
      tar.entry({ name, mode: 0o600 }, bytes, (error) => (error ? reject(error) : resolve())).on('error', reject)
    })
  async function fill(): Promise<void> {
    const checksum = createHash('sha256')
    let index = 0
    for await (const part of parts) {
      const entry = toEntry(part, index++)
      addTo(checksum, entry)
      await add(entry)
    }
    await add({ name: CHECKSUM, bytes: Buffer.from(checksum.digest('hex')) })
    tar.finalize()
  }
  const filling = fill().catch((error: Error) => tar.destroy(error))
  // The fastest compression will do: most of a market's bytes are photos, which do not compress.
  const gzip = createGzip({ level: constants.Z_BEST_SPEED, chunkSize: 256 * 1024 })
  const file = createWriteStream(path, { flags: 'wx', mode: 0o600, flush: true })
  await pipeline(Readable.from(tar as AsyncIterable<Buffer>, { objectMode: false }), gzip, file).finally(() => filling)
}

async function* entriesOf(path: string): AsyncGenerator<Entry> {
  const tar = extract()
  const reading = pipeline(createReadStream(path), createGunzip({ chunkSize: 256 * 1024 }), tar as unknown as Writable)
  // The loop below meets the same error.
  reading.catch(() => {})
  for await (const entry of tar) {
    const { name, size, type } = entry.header
    if (type !== 'file' || size > LARGEST_ENTRY) throw new Error(`unexpected entry ${name}`)
    yield { name, bytes: await buffer(entry as AsyncIterable<Buffer>) }
  }
  await reading
}

function toHeader({ name, bytes }: Entry, path: string): Part {
  if (name !== HEADER) throw new Error('no header')
  const fields = JSON.parse(String(bytes))
  if (fields.layout > LAYOUT) throw new SetupError(`${path} is from a newer release. Install that one to restore it.`)
  const header = headerSchema.parse(fields)
  refuseNewerFormat(header.migrations, path)
  return { kind: 'header', header }
}

function toPart({ name, bytes }: Entry): Part {
  const [, key = ''] = /^files\/(.+)$/.exec(name) ?? []
  if (PLAIN_NAME.test(key)) return { kind: 'file', key, bytes }
  const [, table] = /^rows\/(\w+)\/\d+\.jsonl$/.exec(name) ?? []
  if (!table) throw new Error(`unexpected entry ${name}`)
  const lines = String(bytes).trimEnd().split('\n')
  return { kind: 'rows', table, rows: lines.map((line) => JSON.parse(line)) }
}

/** Ends without an error only if the whole archive is as it was written. */
export async function* readArchive(path: string): AsyncGenerator<Part> {
  const checksum = createHash('sha256')
  let stage: 'header' | 'contents' | 'end' = 'header'
  try {
    for await (const entry of entriesOf(path)) {
      if (stage === 'end') throw new Error('entries follow its checksum')
      if (stage === 'contents' && entry.name === CHECKSUM) {
        if (String(entry.bytes) !== checksum.digest('hex')) throw new Error('its checksum differs')
        stage = 'end'
        continue
      }
      addTo(checksum, entry)
      yield stage === 'header' ? toHeader(entry, path) : toPart(entry)
      stage = 'contents'
    }
    if (stage !== 'end') throw new Error('it ends early')
  } catch (error) {
    if (error instanceof SetupError) throw error
    const { message, syscall, code } = error as NodeJS.ErrnoException
    if (syscall) throw new SetupError(`Cannot read ${path} (${code}).`)
    if (stage === 'header' && code !== 'Z_BUF_ERROR' && (code !== 'Z_DATA_ERROR' || /header check/.test(message))) {
      throw new SetupError(`${path} is not a file made by "cargo-booking backup".`)
    }
    // A parser's message would quote the data.
    throw new SetupError(
      `${path} is damaged or cut off (${error instanceof SyntaxError ? 'unreadable rows' : message}).`,
    )
  }
}
