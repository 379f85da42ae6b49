/**
 * A region is a folder `NAME@TIME-PID` and, beside it, a manifest of the same name. Only a folder with a manifest is
 * served, and of two with one name the later wins, so the one rename that puts a manifest in place is the whole switch.
 */
import { existsSync, readdirSync, readFileSync } from 'node:fs'
import { cp, mkdir, rename, rm, writeFile } from 'node:fs/promises'
import { basename, dirname, join, resolve } from 'node:path'
import { pointSchema } from '@cargo/domain'
import { z } from 'zod'
import { GeoError } from '../GeoError'

/** Raise it when a region's files change in a way that older or newer code cannot read. */
const FORMAT = 1
const ID = /^(?<name>[^@]+)@(?<time>\d+)-(?<pid>\d+)$/

const countNames = [
  ...['nodes', 'ways', 'incompleteWays', 'roads', 'heightLimits', 'weightLimits'],
  ...['streets', 'addresses', 'places', 'settlements', 'buildings', 'tiles'],
] as const

const manifestSchema = z.object({
  format: z.literal(FORMAT),
  importedAt: z.iso.datetime(),
  bounds: z.tuple([z.number(), z.number(), z.number(), z.number()]),
  /** Its largest city, or else where its roads are thickest. */
  centre: pointSchema,
  counts: z.record(z.enum(countNames), z.int()),
  noRoutesBecause: z.string().optional(),
})
type Manifest = z.infer<typeof manifestSchema>

export type RegionFacts = Omit<Manifest, 'format' | 'importedAt'>
export type Region = Manifest & { name: string; folder: string }

const rootOf = (dataDir: string): string => resolve(dataDir, 'geo')
const manifestOf = (folder: string): string => `${folder}.json`
const partsOf = (folder: string): Record<string, string | undefined> => ID.exec(basename(folder))?.groups ?? {}

export const regionNameOf = (folder: string): string => partsOf(folder).name ?? ''

/** The folders to serve, one for each name. It reads one small directory, so it can run on every request. */
export function servedFolders(dataDir: string): string[] {
  const newest = new Map(publishedIn(rootOf(dataDir)).map((folder) => [regionNameOf(folder), folder]))
  return [...newest.values()]
}

export function readRegion(folder: string): Region {
  const name = regionNameOf(folder)
  try {
    return { ...manifestSchema.parse(JSON.parse(readFileSync(manifestOf(folder), 'utf8'))), name, folder }
  } catch (cause) {
    throw new GeoError(`The region "${name}" is damaged or from another version. Import it again.`, { cause })
  }
}

/** Makes an empty folder for an import, after clearing what killed imports left behind. */
export async function reserveFolder(dataDir: string, name: string): Promise<string> {
  const root = rootOf(dataDir)
  await mkdir(root, { recursive: true })
  const folders = entriesOf(root).filter((path) => ID.test(basename(path)))
  for (const folder of folders) {
    if (!isRunning(Number(partsOf(folder).pid)) && !existsSync(manifestOf(folder))) await discard(folder)
  }
  // Later than every other folder, even if the clock has been set back.
  const time = Math.max(Date.now(), ...folders.map((folder) => Number(partsOf(folder).time) + 1))
  const folder = join(root, `${name}@${time}-${process.pid}`)
  await mkdir(folder)
  return folder
}

export async function publishRegion(folder: string, facts: RegionFacts): Promise<Region> {
  const manifest: Manifest = { ...facts, format: FORMAT, importedAt: new Date().toISOString() }
  const draft = join(folder, 'manifest.draft')
  await writeFile(draft, JSON.stringify(manifest, null, 2), { flush: true })
  await rename(draft, manifestOf(folder))
  const name = regionNameOf(folder)
  for (const older of versionsOf(dirname(folder), name).slice(0, -1)) await discard(older)
  return { ...manifest, name, folder }
}

export async function copyRegion(region: Region, dataDir: string): Promise<Region> {
  const { name, folder: source, ...facts } = region
  const folder = await reserveFolder(dataDir, name)
  await cp(source, folder, { recursive: true })
  return publishRegion(folder, facts)
}

export async function removeRegion(dataDir: string, name: string): Promise<void> {
  const versions = versionsOf(rootOf(dataDir), name.toLowerCase())
  if (versions.length === 0) throw new GeoError(`There is no region named "${name}". \`geo list\` shows the names.`)
  for (const folder of versions) await discard(folder)
}

const entriesOf = (root: string): string[] =>
  existsSync(root) ? readdirSync(root).map((entry) => join(root, entry)) : []

/** Oldest first within each name. */
const publishedIn = (root: string): string[] =>
  entriesOf(root)
    .filter((path) => path.endsWith('.json'))
    .map((path) => path.slice(0, -'.json'.length))
    .filter((folder) => ID.test(basename(folder)))
    .sort()

const versionsOf = (root: string, name: string): string[] =>
  publishedIn(root).filter((folder) => regionNameOf(folder) === name)

async function discard(folder: string): Promise<void> {
  await rm(manifestOf(folder), { force: true })
  // Windows keeps files that a server has open. A later import clears them.
  await rm(folder, { recursive: true, force: true }).catch(() => {})
}

function isRunning(pid: number): boolean {
  try {
    return process.kill(pid, 0)
  } catch (error) {
    return (error as NodeJS.ErrnoException).code === 'EPERM'
  }
}
