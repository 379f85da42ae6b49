import { mkdirSync, writeFileSync } from 'node:fs'
import { dirname, join } from 'node:path'
import { expect, test } from 'vitest'
import { readImports } from '../imports/readImports'
import { findCycles, findUpwardImports } from '../imports/rules'
import { scratchFolder } from '../programs.mjs'

function importsOf(files) {
  const folder = scratchFolder()
  for (const [path, source] of Object.entries(files)) {
    mkdirSync(dirname(join(folder, path)), { recursive: true })
    writeFileSync(join(folder, path), source)
  }
  return readImports(folder)
}

test.for([
  ["import { one } from '../a/one'", 1],
  ["import { type One, one } from '../a/one'", 1],
  ["import '../a'", 1],
  ["export { one } from '../a/one'", 1],
  ["export * from '../a/one'", 1],
  ["export const load = () => import('../a/one')", 1],
  ["import type { One } from '../a/one'", 0],
  ["export type { One } from '../a/one'", 0],
  ["import { one } from 'a/one'", 0],
])('folders that meet through other files: %s makes %i cycles', ([source, count]) => {
  const imports = importsOf({ 'deep/a/two.ts': "import '../b/three'", 'deep/b/four.web.tsx': source })
  expect(findCycles(imports)).toHaveLength(count)
})

test('a cycle through three folders is reported with its imports', () => {
  const imports = importsOf({ 'a/x.ts': "import '../b/y'", 'b/x.ts': "import '../c/y'", 'c/x.ts': "import '../a/y'" })
  expect(findCycles(imports)).toEqual([
    'Import cycle: a → b → c → a\n  a/x imports b/y\n  b/x imports c/y\n  c/x imports a/y',
  ])
})

test('not even a type is imported from a higher floor, and every entry is a floor', () => {
  const imports = importsOf({ 'top/x.ts': "import '../low/y'", 'low/x.ts': "import type { Y } from '../top/y'" })
  expect(findUpwardImports(imports, ['top', 'low'])).toEqual(['Upward: low/x imports top/y'])
  expect(findUpwardImports(imports, ['top'])).toEqual(['Not a floor: low'])
})
