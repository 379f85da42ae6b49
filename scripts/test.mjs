// Runs the quick checks, which need only Node; with --full, every check; or else the checks that the arguments name.
import { availableParallelism } from 'node:os'
import { listChecks } from './checks/checkList.mjs'
import { runChecks } from './checks/runChecks.mjs'
import { onInterrupt } from './processGroup.mjs'
import { findChromium, findPostgres, findSeaweed, findValkey } from './programs.mjs'
import { install } from './steps.mjs'

/** @param {string} complaint */
function refuse(complaint) {
  console.error(complaint)
  process.exit(2)
}

// A container may be allowed fewer cores than it can see.
const cores = Number(process.env.TEST_CORES || availableParallelism())
if (!Number.isInteger(cores) || cores < 1) refuse('TEST_CORES must be a whole number from 1.')

const all = listChecks(cores)
const isFull = process.argv.includes('--full')
const names = process.argv.slice(2).filter((word) => word !== '--full')
const known = all.map(({ name }) => name)
const unknown = names.find((name) => !known.includes(name))
if (unknown) refuse(`There is no check named "${unknown}". The checks are: ${known.join(', ')}.`)

const asked = all.filter(({ name, isQuick }) => (names.length > 0 ? names.includes(name) : isFull || isQuick))
const checks = all.filter((check) => asked.includes(check) || asked.some(({ after }) => after === check.name))

// Looked for first, so that nobody waits minutes to hear what is missing.
if (isFull) for (const find of [findChromium, findPostgres, findValkey, findSeaweed]) find()
await install()

const stopper = new AbortController()
onInterrupt(() => stopper.abort())
process.exitCode = (await runChecks(checks, { cores, signal: stopper.signal, print: console.log })) ? 0 : 1
