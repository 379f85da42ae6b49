import { existsSync } from 'node:fs'
import { rm } from 'node:fs/promises'
import { forgetServices } from '../../infra/cluster/oneMarket'
import { lockData, refuseStrandedData } from '../../infra/cluster/serverLock'
import { makeDataFolder } from '../../infra/dataFolder'
import type { Settings } from '../../infra/settings'
import { readArchive } from './archive'
import { addLegalTexts } from './legalTexts'
import { load } from './load'
import { localData } from './localData'
import { type Contents, counted } from './parts'
import { occupied } from './RowLoader'
import { formatOf, silentLog, withStore } from './store'

/** Reads the whole archive, and writes nothing. */
export async function verifyArchive(file: string, signal?: AbortSignal): Promise<Contents> {
  const { parts, contents } = counted(readArchive(file), signal)
  for await (const _part of parts);
  return contents()
}

/** Loads a backup into an empty database and an empty storage. They need not be of the kind that it came from. */
export async function restore(settings: Settings, file: string, signal?: AbortSignal): Promise<Contents> {
  refuseStrandedData(settings)
  if ((await formatOf(settings)).length > 0) throw occupied(settings.DATABASE_URL ? 'DATABASE_URL' : 'DATA_DIR')
  const contents = await verifyArchive(file, signal)
  await makeDataFolder(settings.DATA_DIR)
  const serverLock = await lockData(settings, silentLog)
  const toBeMade = Object.values(localData(settings.DATA_DIR))
    .filter((paths) => !paths.some((path) => existsSync(path)))
    .flat()
  try {
    await load(counted(readArchive(file), signal).parts, settings)
    await withStore(settings, ({ db }) => forgetServices(db))
  } catch (error) {
    for (const path of toBeMade) await rm(path, { recursive: true, force: true })
    throw error
  } finally {
    await serverLock.release()
  }
  await addLegalTexts(settings.DATA_DIR, contents.header.legalTexts)
  return contents
}
