import { chmodSync } from 'node:fs'
import { scratchFolder } from './programs.mjs'

/** Vitest kills its workers, so they cannot remove their scratch folders. This puts those inside one that does go. */
export function setup() {
  const folder = scratchFolder()
  // Under root, PostgreSQL runs as another user, who has to reach its folder.
  chmodSync(folder, 0o711)
  process.env.SCRATCH_DIR = folder
}
