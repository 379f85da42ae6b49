import { delimiter } from 'node:path'
import { EXPO_ENV, NPM } from '../steps.mjs'

/** @typedef {import('./runChecks.mjs').Check & { isQuick?: boolean }} ListedCheck `npm test` runs the quick ones. */

const NODE = process.execPath

/** @type {(script: string, ...args: string[]) => string[]} */
const npmRun = (script, ...args) => [...NPM, 'run', '--silent', script, '--', ...args]

/** @type {(...args: string[]) => string[]} */
const npx = (...args) => [...NPM, 'exec', '--', ...args]

/**
 * Every check, longest first, so that no long one is left to run alone at the end.
 * @param {number} machineCores
 * @returns {ListedCheck[]}
 */
export function listChecks(machineCores) {
  // A check with workers of its own gets half of the machine, so two of them run at a time.
  const half = Math.max(1, Math.floor(machineCores / 2))
  // The server's tests spend a third of their time waiting for the disk, a socket or a timer.
  const vitestWorkers = `--maxWorkers=${Math.floor(half * 1.5)}`
  // Each of Jest's workers transforms the app for itself while the cache is cold, so more of them gain nothing.
  const jestWorkers = Math.min(half, 4)
  const { DATABASE_URL, TEST_DATABASE_URL = DATABASE_URL, OTHER_NODES } = process.env
  // Node 20 collects its young garbage every 16 MB, which is too often for Babel and for a server started in each test.
  const roomyHeap = { NODE_OPTIONS: `--max-semi-space-size=64 ${process.env.NODE_OPTIONS ?? ''}` }
  const onSqlite = { ...roomyHeap, DATABASE_URL: '' }
  /** @param {string} source */
  const checkPackage = (source) => [NODE, 'scripts/checkPackage.mjs', source, ...(OTHER_NODES?.split(delimiter) ?? [])]

  return [
    { name: 'build', command: npmRun('build'), cores: half },
    {
      name: 'browser',
      command: npx('playwright', 'test', `--workers=${half}`),
      env: onSqlite,
      cores: half,
      after: 'build',
    },
    { name: 'vitest', command: npx('vitest', 'run', vitestWorkers), env: onSqlite, cores: half, isQuick: true },
    { name: 'postgres', command: npmRun('test:postgres', vitestWorkers), env: roomyHeap, cores: half },
    {
      name: 'jest',
      command: [...NPM, 'test', '--silent', '-w', '@cargo/mobile', '--', `--maxWorkers=${jestWorkers}`],
      env: { ...EXPO_ENV, ...onSqlite },
      cores: jestWorkers,
      isQuick: true,
    },
    { name: 'phone-bundles', command: [NODE, 'scripts/checkPhoneBundles.mjs'], env: roomyHeap, cores: half },
    { name: 'faults', command: npmRun('faults'), cores: Math.min(half, 2) },
    // The first of these reuses the build's cache, and the second packs the build itself.
    { name: 'git-install', command: checkPackage('git'), cores: 1, after: 'build' },
    { name: 'packed-file', command: checkPackage('packed'), cores: 1, after: 'build' },
    { name: 'cluster', command: npmRun('test:cluster', `--maxWorkers=${half}`), env: { TEST_DATABASE_URL }, cores: 1 },
    { name: 'types', command: npmRun('types'), cores: 1, isQuick: true },
    { name: 'lint', command: npmRun('lint'), cores: 1, isQuick: true },
    { name: 'cities', command: npx('tsx', 'scripts/generateCities.ts', '--check'), cores: 1 },
  ]
}
