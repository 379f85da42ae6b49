import { createHash } from 'node:crypto'
import { readdirSync, statSync } from 'node:fs'
import { mkdir, mkdtemp, rename, rm, writeFile } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { fileURLToPath } from 'node:url'
import { copyRegion, IMPORTER_FOLDER, importRegion, type Region, readRegion, servedFolders } from '@cargo/server/geo'
import { springfieldPbf } from './toOsm'

const REGION_NAME = 'springfield-sample'

let imported: Promise<Region> | undefined

/** Adds the sample town to a data folder. It is imported once, in the system's temporary folder, and copied from there. */
export async function installSpringfield(dataDir: string): Promise<void> {
  imported ??= importOnce()
  await copyRegion(await imported, dataDir)
}

async function importOnce(): Promise<Region> {
  const parent = join(tmpdir(), `cargo-booking-sample-${process.getuid?.() ?? 'town'}`)
  const cache = join(parent, cacheKey())
  if (servedFolders(cache).length === 0) {
    await mkdir(parent, { recursive: true, mode: 0o700 })
    const dataDir = await mkdtemp(`${cache}-`)
    try {
      const source = join(dataDir, 'springfield.osm.pbf')
      await writeFile(source, springfieldPbf())
      await importRegion({ dataDir, source, name: REGION_NAME })
      await rename(dataDir, cache)
    } catch (error) {
      // Another process may have finished first, which is as good.
      if (servedFolders(cache).length === 0) throw error
    } finally {
      await rm(dataDir, { recursive: true, force: true })
    }
  }
  return readRegion(servedFolders(cache)[0] as string)
}

/** Changes with the generator's or the importer's code, and daily, since systems thin out old temporary files. */
function cacheKey(): string {
  const hash = createHash('sha256').update(new Date().toDateString())
  for (const folder of [new URL('.', import.meta.url), IMPORTER_FOLDER].map((url) => fileURLToPath(url))) {
    for (const file of readdirSync(folder, { recursive: true, encoding: 'utf8' })) {
      hash.update(`${file} ${statSync(join(folder, file), { throwIfNoEntry: false })?.mtimeMs}`)
    }
  }
  return hash.digest('hex').slice(0, 16)
}
