import { statSync } from 'node:fs'
import { regionNameOf, servedFolders } from '@cargo/server/geo'
import {
  backup,
  type Contents,
  isOutage,
  move,
  restore,
  S3Error,
  unusableDatabase,
  verifyArchive,
} from '@cargo/server/operations'
import { type Settings, SetupError } from '@cargo/server/settings'
import { interruptible } from './lifetime'
import { count, describePlaces } from './wording'

const sizeOf = ({ rows, files }: Contents): string => `${count(rows, 'row')} and ${count(files, 'file')}`
const originOf = ({ header }: Contents): string => `taken at ${header.takenAt} by release ${header.release}`

/** Names the setting behind a store that fails part of the way through. */
const run = <Result>(settings: Settings, work: (signal: AbortSignal) => Promise<Result>): Promise<Result> =>
  interruptible(work).catch((error: unknown) => {
    if (error instanceof S3Error) throw new SetupError(`S3_URL: ${error.message}`)
    const isDatabase = error instanceof Error && !('syscall' in error) && (isOutage(error) || 'severity' in error)
    throw isDatabase ? unusableDatabase(settings, error) : error
  })

function warnOfMissing(missing: number): void {
  if (missing > 0) console.error(`Left out ${count(missing, 'file')} not in storage: still being uploaded, or lost.`)
}

export async function backUp(settings: Settings, file: string): Promise<void> {
  const copy = await run(settings, (signal) => backup(settings, file, signal))
  warnOfMissing(copy.missing)
  console.log(`Wrote ${sizeOf(copy)} to ${file} (${(statSync(file).size / 1e6).toFixed(1)} MB).`)
  console.log("It holds people's documents and the market's keys. Keep it private, and off this machine.")
}

export async function checkBackup(file: string): Promise<void> {
  const contents = await verifyArchive(file)
  console.log(`${file} is whole: ${sizeOf(contents)}, ${originOf(contents)}.`)
}

export async function restoreBackup(settings: Settings, file: string): Promise<void> {
  const contents = await run(settings, (signal) => restore(settings, file, signal))
  console.log(`Restored and verified ${sizeOf(contents)}, ${originOf(contents)}.`)
  console.log(`They are in ${describePlaces(settings)}.`)
  const present = servedFolders(settings.DATA_DIR).map(regionNameOf)
  const absent = contents.header.regions.filter((name) => !present.includes(name))
  if (absent.length > 0) console.log(`Streets are not in a backup. Run "geo import" again for: ${absent.join(', ')}.`)
}

export async function moveMarket(settings: Settings): Promise<void> {
  const moved = await run(settings, (signal) => move(settings, signal))
  warnOfMissing(moved.missing)
  console.log(`Moved and verified ${sizeOf(moved)}. The market is now in ${describePlaces(settings)}.`)
  console.log(`The old copy is in ${moved.setAside}. Delete it once the market runs: erasure no longer reaches it.`)
}
