import { createReadStream, createWriteStream } from 'node:fs'
import { join } from 'node:path'
import { createInterface } from 'node:readline'
import { pipeline } from 'node:stream/promises'
import type { GazetteerData, GazetteerEntry, GazetteerTown } from '@cargo/domain'
import { Gazetteer } from '@cargo/domain/search'
import { OSM_CREDIT } from './cityGazetteer'

// One JSON value to a line, so that neither writing nor reading handles a whole country at once.
const fileIn = (folder: string): string => join(folder, 'gazetteer.ndjson')

/** Towns are numbered in the order in which they appear. */
export type GazetteerLine = GazetteerEntry | GazetteerTown

export async function writeGazetteer(folder: string, lines: Iterable<GazetteerLine>): Promise<void> {
  function* text(): Generator<string> {
    for (const line of lines) yield `${JSON.stringify(line)}\n`
  }
  await pipeline(text, createWriteStream(fileIn(folder)))
}

/** Reads and indexes a region a little at a time, so a running server keeps answering. */
export async function loadGazetteer(folder: string): Promise<Gazetteer> {
  const data: GazetteerData = { credit: OSM_CREDIT, towns: [], entries: [] }
  for await (const text of createInterface({ input: createReadStream(fileIn(folder)) })) {
    const line: GazetteerLine = JSON.parse(text)
    if ('kind' in line) data.entries.push(line)
    else data.towns.push(line)
  }
  return Gazetteer.from(data)
}
