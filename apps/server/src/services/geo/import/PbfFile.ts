import { type FileHandle, open } from 'node:fs/promises'
import { promisify } from 'node:util'
import { inflate } from 'node:zlib'
import { fileTypeFromBuffer } from 'file-type'
import { parse } from 'osm-pbf-parser-node'
import { PbfReader } from 'pbf'
import { GeoError } from '../GeoError'

export type Tags = Record<string, string>
export type OsmWay = { type: 'way'; id: number; refs: number[]; tags?: Tags }
export type OsmNode = { type: 'node'; id: number; lat: number; lon: number; tags?: Tags }
export type Member = { type: OsmObject['type']; ref: number; role: string }
export type OsmRelation = { type: 'relation'; id: number; members: Member[]; tags?: Tags }
export type OsmObject = OsmNode | OsmWay | OsmRelation

export interface Block {
  type: string
  offset: number
  size: number
}

// The format's own limits.
const MAX_HEADER_BYTES = 64 * 1024
const MAX_BLOCK_BYTES = 32 * 1024 * 1024

const WHAT_TO_USE = 'Use an OpenStreetMap extract in .osm.pbf form, such as one from download.geofabrik.de.'

/**
 * An .osm.pbf file, read a block at a time. The parser's own stream throws outside any promise on a damaged file,
 * so the framing is read here, which also finds a cut-off file before any work is done.
 */
export class PbfFile {
  readonly dataBlocks: Block[] = []

  private constructor(private readonly handle: FileHandle) {}

  static async open(path: string): Promise<PbfFile> {
    const handle = await open(path).catch((error: NodeJS.ErrnoException) => {
      throw new GeoError(error.code === 'ENOENT' ? `There is no file at ${path}.` : `Cannot read it: ${error.message}.`)
    })
    const file = new PbfFile(handle)
    try {
      await file.findBlocks()
      return file
    } catch (error) {
      await handle.close()
      throw error
    }
  }

  async objectsIn(block: Block): Promise<OsmObject[]> {
    return this.decode(block, (bytes) => parse(bytes, { withTags: true }) as OsmObject[])
  }

  blobOf({ offset, size }: Block): Promise<Buffer> {
    return this.read(offset, size)
  }

  close(): Promise<void> {
    return this.handle.close()
  }

  private async findBlocks(): Promise<void> {
    const stats = await this.handle.stat()
    if (!stats.isFile()) throw new GeoError(`That is a folder, not a file. ${WHAT_TO_USE}`)
    const start = await this.read(0, 4096)
    if (start.toString('latin1', 6, 15) !== 'OSMHeader') throw new GeoError(`${await describe(start)} ${WHAT_TO_USE}`)

    const cutOff = new GeoError(
      `The file is cut off after ${stats.size.toLocaleString('en')} bytes. Download it again.`,
    )
    for (let offset = 0; offset < stats.size; ) {
      if (offset + 4 > stats.size) throw cutOff
      const headerSize = (await this.read(offset, 4)).readUInt32BE()
      if (headerSize === 0 || headerSize > MAX_HEADER_BYTES) throw damagedAt(offset)
      if (offset + 4 + headerSize > stats.size) throw cutOff
      const block = readBlockHeader(await this.read(offset + 4, headerSize), offset + 4 + headerSize)
      offset = block.offset + block.size
      if (offset > stats.size) throw cutOff
      if (block.type === 'OSMHeader') await this.refuseHistory(block)
      if (block.type === 'OSMData') this.dataBlocks.push(block)
    }
  }

  private async refuseHistory(header: Block): Promise<void> {
    if (await this.decode(header, (bytes) => bytes.includes('HistoricalInformation'))) {
      throw new GeoError(`The file holds the map's editing history, not its present state. ${WHAT_TO_USE}`)
    }
  }

  private async decode<Result>(block: Block, read: (bytes: Buffer) => Result): Promise<Result> {
    const blob = new PbfReader(await this.blobOf(block))
    try {
      for (let field = blob.nextField(); field; field = blob.nextField()) {
        if (field === 1) return read(Buffer.from(blob.readBytes()))
        if (field === 3) return read(await promisify(inflate)(blob.readBytes(), { maxOutputLength: MAX_BLOCK_BYTES }))
        if (field >= 4 && field <= 7) throw new GeoError(`The file is not compressed with zlib. ${WHAT_TO_USE}`)
      }
    } catch (error) {
      if (error instanceof GeoError) throw error
    }
    throw damagedAt(block.offset)
  }

  private async read(offset: number, size: number): Promise<Buffer> {
    const { buffer, bytesRead } = await this.handle.read(Buffer.alloc(size), 0, size, offset)
    return buffer.subarray(0, bytesRead)
  }
}

const damagedAt = (offset: number): GeoError =>
  new GeoError(`The file is damaged near byte ${offset.toLocaleString('en')}. Download it again.`)

function readBlockHeader(bytes: Buffer, offset: number): Block {
  const block = { type: '', offset, size: 0 }
  try {
    new PbfReader(bytes).readFields((field, _, pbf) => {
      if (field === 1) block.type = pbf.readString()
      if (field === 3) block.size = pbf.readVarint()
    }, block)
  } catch {
    throw damagedAt(offset)
  }
  if (!block.type.startsWith('OSM') || block.size === 0 || block.size > MAX_BLOCK_BYTES) throw damagedAt(offset)
  return block
}

async function describe(start: Buffer): Promise<string> {
  if (start.length === 0) return 'The file is empty.'
  const text = start.toString('utf8')
  if (/<osm[\s>]/.test(text)) return 'The file is OpenStreetMap XML; `osmium cat` converts it.'
  if (/<(!doctype )?html/i.test(text))
    return 'The file is a web page, so the link may lead to a page about the extract.'
  const type = await fileTypeFromBuffer(start).catch(() => undefined)
  return type ? `The file is of another type: ${type.ext.toUpperCase()}.` : 'The file is not OpenStreetMap data.'
}
