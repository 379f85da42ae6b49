import { execFileSync, spawnSync } from 'node:child_process'
import { rm, statfs, writeFile } from 'node:fs/promises'
import { join } from 'node:path'
import { scratchFolder } from '../../scripts/programs.mjs'

/** A way to make writes fail for want of room. Neither one fills the machine's own disk. */
export interface Disk {
  method: string
  fill(): Promise<void>
  free(): Promise<void>
}

const VOLUME_BYTES = 384 * 2 ** 20
const CHUNK = Buffer.alloc(2 ** 20, 1)

/** A small volume in memory, over a scratch folder, until this process ends. Null where mounting is refused. */
export function mountVolume(): (Disk & { folder: string }) | null {
  let isMounted = false
  const folder = scratchFolder(() => isMounted && spawnSync('umount', ['--lazy', folder]))
  isMounted = spawnSync('mount', ['-t', 'tmpfs', '-o', `size=${VOLUME_BYTES},mode=711`, 'tmpfs', folder]).status === 0
  if (!isMounted) return null
  const ballast = join(folder, 'ballast')
  return {
    folder,
    method: 'a full volume',
    async fill() {
      const { blocks, bsize } = await statfs(folder)
      if (blocks * bsize !== VOLUME_BYTES) throw new Error(`${folder} is not the run's own volume`)
      await writeFile(ballast, Array<Buffer>(VOLUME_BYTES / CHUNK.length).fill(CHUNK)).catch((error) => {
        if (error.code !== 'ENOSPC') throw error
      })
    },
    free: () => rm(ballast),
  }
}

/** Lets one process write no further than the first byte of any file. Null without Linux's `prlimit`. */
export function fileSizeLimit(pid: () => number): Disk | null {
  if (spawnSync('prlimit', ['--version']).status !== 0) return null
  const limit = async (bytes: string): Promise<void> =>
    void execFileSync('prlimit', ['--pid', String(pid()), `--fsize=${bytes}:`])
  return { method: 'a file size limit', fill: () => limit('1'), free: () => limit('unlimited') }
}
