import { execFile } from 'node:child_process'
import { existsSync } from 'node:fs'
import { rm } from 'node:fs/promises'
import { dirname, join } from 'node:path'
import { promisify } from 'node:util'
import { GeoError } from '../GeoError'
import { findValhalla, valhallaConfig } from './valhalla'

const run = promisify(execFile)

/** Builds Valhalla's graph in the region's folder. Where Valhalla cannot run at all, returns the reason instead. */
export async function buildRoadGraph(
  writeRoads: (file: string) => Promise<void>,
  folder: string,
  signal?: AbortSignal,
): Promise<string | undefined> {
  const entry = findValhalla()
  if (!entry) return 'the optional package @valhallajs/valhallajs is not installed'
  const builder = join(dirname(entry), process.platform, process.arch, 'valhalla_build_tiles')
  if (!existsSync(builder)) return `Valhalla has no build for ${process.platform} on ${process.arch}`
  try {
    await run(builder, ['--version'])
  } catch (error) {
    return `Valhalla does not start here (${causeOf(error)})`
  }
  const file = join(folder, 'roads.osm.pbf')
  await writeRoads(file)
  try {
    const config = JSON.stringify(valhallaConfig(folder))
    await run(builder, ['--inline-config', config, file], { signal, cwd: folder, maxBuffer: 64 * 1024 * 1024 })
    return undefined
  } catch (error) {
    throw new GeoError(`Valhalla could not build the routes: ${causeOf(error)}`)
  } finally {
    await rm(file)
  }
}

function causeOf(error: unknown): string {
  const { stderr, signal, code } = error as { stderr?: string; signal?: string; code?: unknown }
  if (signal === 'SIGKILL') return 'it was killed, perhaps for lack of memory'
  return stderr?.trim().split('\n').at(-1)?.trim() || `it ended with ${signal ?? code}`
}
