// Holds the shape that docs/architecture.md draws. Biome sees cycles between files, but not between folders.
import { join } from 'node:path'
import { ROOT } from '../steps.mjs'
import { readImports } from './readImports'
import { findCycles, findUpwardImports } from './rules'

/** Each source folder, with its floors from the highest down where it has them. */
const SOURCES: Record<string, string[] | null> = {
  'apps/server/src': ['index', 'wiring', 'crossCutting', 'market', 'services', 'records', 'infra'],
  'apps/mobile/src': ['shell', 'features', 'navigation', 'map', 'ui', 'data', 'session', 'i18n', 'state', 'platform'],
  'apps/cli/src': null,
  'packages/domain/src': null,
  'packages/client/src': null,
  'demo/src': null,
}

for (const [folder, floors] of Object.entries(SOURCES)) {
  const imports = readImports(join(ROOT, folder))
  const faults = [...findCycles(imports), ...(floors ? findUpwardImports(imports, floors) : [])]
  if (faults.length === 0) continue
  console.error(`In ${folder}:\n${faults.join('\n')}\n`)
  process.exitCode = 1
}
