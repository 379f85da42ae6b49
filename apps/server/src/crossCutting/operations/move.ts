import { existsSync } from 'node:fs'
import { mkdtemp, rename } from 'node:fs/promises'
import { basename, join } from 'node:path'
import { lockData, type ServerLock } from '../../infra/cluster/serverLock'
import { sqliteFileIn } from '../../infra/database/engines'
import { type Settings, SetupError } from '../../infra/settings'
import { filesFolderIn, openStorage } from '../../infra/storage'
import type { Copy } from './backup'
import { load } from './load'
import { localData } from './localData'
import { counted } from './parts'
import { snapshot } from './snapshot'
import { formatOf, silentLog, withStore } from './store'

export interface Move extends Copy {
  /** The folder where the original data is kept, unchanged. */
  setAside: string
}

async function setAside(dataDir: string, paths: string[]): Promise<string> {
  const folder = await mkdtemp(join(dataDir, 'before-move-'))
  for (const path of paths) if (existsSync(path)) await rename(path, join(folder, basename(path)))
  return folder
}

/** Carries the data folder's database to DATABASE_URL and its uploads to S3_URL, whichever of the two are set. */
export async function move(settings: Settings, signal?: AbortSignal): Promise<Move> {
  const { DATA_DIR, DATABASE_URL, S3_URL } = settings
  if (!DATABASE_URL && !S3_URL) throw new SetupError('Set DATABASE_URL and S3_URL to say where the market should go.')
  const wanted = {
    rows: Boolean(DATABASE_URL) && existsSync(sqliteFileIn(DATA_DIR)),
    files: Boolean(S3_URL) && existsSync(filesFolderIn(DATA_DIR)),
  }
  const from = wanted.rows ? { ...settings, DATABASE_URL: undefined } : settings
  if (!(wanted.rows || wanted.files) || (await formatOf(from)).length === 0) {
    throw new SetupError(`DATA_DIR: ${DATA_DIR} holds nothing to move.`)
  }
  const locks: ServerLock[] = []
  try {
    for (const place of new Set([from, settings])) locks.push(await lockData(place, silentLog))
    const copy = await withStore(from, async (store) => {
      let missing = 0
      const storage = wanted.files ? openStorage({ DATA_DIR }) : undefined
      const source = { ...store, dataDir: DATA_DIR, storage, onMissing: () => void missing++ }
      const { parts, contents } = counted(snapshot(source), signal)
      await load(parts, settings, wanted)
      return { ...contents(), ...(!wanted.rows && { rows: 0 }), missing }
    })
    const { rows, files } = localData(DATA_DIR)
    const moved = [...(wanted.files ? files : []), ...(wanted.rows ? rows : [])]
    return { ...copy, setAside: await setAside(DATA_DIR, moved) }
  } finally {
    for (const serverLock of locks) await serverLock.release()
  }
}
