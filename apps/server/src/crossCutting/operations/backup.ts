import { randomUUID } from 'node:crypto'
import { existsSync } from 'node:fs'
import { rename, rm } from 'node:fs/promises'
import { refuseStrandedData } from '../../infra/cluster/serverLock'
import { describeDatabase } from '../../infra/database/unusableDatabase'
import { type Settings, SetupError } from '../../infra/settings'
import { openStorage } from '../../infra/storage'
import { writeArchive } from './archive'
import { type Contents, counted } from './parts'
import { snapshot } from './snapshot'
import { formatOf, withStore } from './store'

const ATTEMPTS = 3

export interface Copy extends Contents {
  /** How many files the rows name that were not in storage. */
  missing: number
}

/** An account was erased between the reading of its rows and of its files. */
class Overtaken extends Error {}

function takeCopy(settings: Settings, path: string, isLastAttempt: boolean, signal?: AbortSignal): Promise<Copy> {
  return withStore(settings, async (store) => {
    let missing = 0
    function onMissing(wasErased: boolean): void {
      if (wasErased && !isLastAttempt) throw new Overtaken()
      missing++
    }
    const source = { ...store, dataDir: settings.DATA_DIR, storage: openStorage(settings), onMissing }
    const { parts, contents } = counted(snapshot(source), signal)
    await writeArchive(parts, path)
    return { ...contents(), missing }
  })
}

/** Safe while servers run. The file appears only when it is whole. */
export async function backup(settings: Settings, file: string, signal?: AbortSignal): Promise<Copy> {
  if (existsSync(file)) throw new SetupError(`${file} already exists. Name a new file for the backup.`)
  refuseStrandedData(settings)
  if ((await formatOf(settings)).length === 0) {
    throw new SetupError(
      `There is no market to back up: looked for ${describeDatabase(settings)}. Run this beside .env.`,
    )
  }
  for (let attempt = 1; ; attempt++) {
    const draft = `${file}.${randomUUID().slice(0, 8)}.partial`
    try {
      const copy = await takeCopy(settings, draft, attempt === ATTEMPTS, signal)
      await rename(draft, file)
      return copy
    } catch (error) {
      await rm(draft, { force: true }).catch(() => {})
      const { path, syscall, code } = error as NodeJS.ErrnoException
      if (path === draft || syscall === 'write') throw new SetupError(`Cannot write ${file} (${code}).`)
      if (!(error instanceof Overtaken)) throw error
    }
  }
}
