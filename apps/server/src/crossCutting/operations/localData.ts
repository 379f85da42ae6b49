import { sqliteFileIn } from '../../infra/database/engines'
import { filesFolderIn } from '../../infra/storage'

/** The paths that hold a market's rows and uploads while they are in the data folder. */
export const localData = (dataDir: string): { rows: string[]; files: string[] } => ({
  rows: ['', '-wal', '-shm'].map((ending) => sqliteFileIn(dataDir) + ending),
  files: [filesFolderIn(dataDir)],
})
