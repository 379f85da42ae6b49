import { startGroup } from '../processGroup.mjs'
import { ROOT } from '../steps.mjs'

/**
 * @typedef {object} Check
 * @property {string} name
 * @property {string[]} command
 * @property {Record<string, string | undefined>} [env]
 * @property {number} cores How many it keeps busy.
 * @property {string} [after] The name of an earlier check that has to pass first.
 */

/** @typedef {{ outcome: 'passed' | 'FAILED' | 'stopped', ms: number, output: string }} Result */

/** @typedef {{ cores: number, signal: AbortSignal, print: (text: string) => void }} RunOptions */

/** @param {number} ms */
function clockTime(ms) {
  const seconds = Math.round(ms / 1000)
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`
}

/** @type {(name: string, result: Result) => string} */
const section = (name, { outcome, ms, output }) => `\n== ${name}: ${outcome} after ${clockTime(ms)}\n${output.trim()}\n`

/** @type {(check: Check, options: RunOptions) => Promise<Result>} */
async function runCheck({ name, command, env }, { signal, print }) {
  print(`-- ${name}: started`)
  const started = performance.now()
  const group = startGroup(command, { cwd: ROOT, env })
  let output = ''
  for (const stream of [group.stdout, group.stderr]) {
    stream.setEncoding('utf8').on('data', (text) => {
      output += text
    })
  }
  signal.addEventListener('abort', group.stop)
  const hasPassed = await group.ended
  signal.removeEventListener('abort', group.stop)
  /** @type {Result} */
  const result = {
    outcome: signal.aborted ? 'stopped' : hasPassed ? 'passed' : 'FAILED',
    ms: performance.now() - started,
    output,
  }
  print(section(name, result))
  return result
}

/** @type {(checks: Check[], options: RunOptions) => Promise<Map<string, Result>>} */
async function schedule(checks, options) {
  /** @type {Map<string, Result>} */
  const results = new Map()
  /** @type {Map<Check, Promise<unknown>>} */
  const running = new Map()
  /** @param {Check} check */
  const isReady = (check) =>
    !running.has(check) && !results.has(check.name) && (!check.after || results.get(check.after)?.outcome === 'passed')

  for (;;) {
    // Only the first that is ready may start, or small checks would keep taking the cores that a long one waits for.
    const next = options.signal.aborted ? undefined : checks.find(isReady)
    const busy = [...running.keys()].reduce((sum, { cores }) => sum + cores, 0)
    if (next && (running.size === 0 || busy + next.cores <= options.cores)) {
      const finished = runCheck(next, options).then((result) => {
        results.set(next.name, result)
        running.delete(next)
      })
      running.set(next, finished)
    } else if (running.size > 0) await Promise.race(running.values())
    else return results
  }
}

/**
 * Runs checks side by side, starting them in the order given as cores come free. A failure stops only the checks that
 * depend on it, and its output is repeated above the closing table. Returns whether all passed.
 * @type {(checks: Check[], options: RunOptions) => Promise<boolean>}
 */
export async function runChecks(checks, options) {
  const { print, cores } = options
  const started = performance.now()
  const results = await schedule(checks, options)
  for (const [name, result] of results) if (result.outcome === 'FAILED') print(section(name, result))

  const width = Math.max(...checks.map(({ name }) => name.length))
  for (const { name } of checks) {
    const result = results.get(name)
    const ending = result ? `${clockTime(result.ms).padStart(5)}  ${result.outcome}` : '       not run'
    print(`${name.padEnd(width)}  ${ending}`)
  }
  const missed = checks.map(({ name }) => name).filter((name) => results.get(name)?.outcome !== 'passed')
  const verdict = missed.length === 0 ? 'Everything passed' : `Not passed: ${missed.join(', ')}`
  print(`\n${verdict}. It took ${clockTime(performance.now() - started)} on ${cores} ${cores > 1 ? 'cores' : 'core'}.`)
  return missed.length === 0
}
