// The scripts here run before anything is installed, so they are JavaScript and use only Node.
import { spawnSync } from 'node:child_process'
import { createHash } from 'node:crypto'
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs'
import { dirname, join } from 'node:path'
import { fileURLToPath } from 'node:url'

export const ROOT = fileURLToPath(new URL('..', import.meta.url))

/** Expo's tools need no network or account for what this project asks of them. */
export const EXPO_ENV = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' }

/** The start of a command line that runs npm. On Windows, only a shell could start it by its name. */
export const NPM = process.env.npm_execpath ? [process.execPath, process.env.npm_execpath] : ['npm']

/**
 * Runs npm, and ends this process if it fails. A quiet run shows its output only then.
 * @param {string[]} args
 * @param {{ cwd?: string, env?: Record<string, string | undefined>, quiet?: boolean }} [options]
 * @returns {string}
 */
export function npm(args, { cwd = ROOT, env = {}, quiet = false } = {}) {
  const [command = '', ...before] = NPM
  const result = spawnSync(command, [...before, ...args], {
    cwd,
    env: { ...process.env, ...env },
    stdio: quiet ? 'pipe' : 'inherit',
    encoding: 'utf8',
  })
  if (result.status === 0) return result.stdout ?? ''
  console.error(result.stdout ?? '', result.stderr ?? '', `\nFailed: npm ${args.join(' ')}`)
  process.exit(result.status ?? 1)
}

/** @param {string | Buffer} content */
export const digest = (content) => createHash('sha256').update(content).digest('hex')

/**
 * Does a step unless it was last done for the same inputs. Progress goes to stderr, clear of a command's own output.
 * @param {{ label: string, stamp: string, inputs: string }} step
 * @param {() => Promise<unknown> | unknown} work
 */
export async function unlessDone({ label, stamp, inputs }, work) {
  const path = join(ROOT, stamp)
  if (existsSync(path) && readFileSync(path, 'utf8') === inputs) return
  const started = Date.now()
  console.error(`${label}…`)
  await work()
  mkdirSync(dirname(path), { recursive: true })
  writeFileSync(path, inputs)
  console.error(`  done in ${Math.ceil((Date.now() - started) / 1000)} s`)
}

export function install() {
  const inputs = digest(readFileSync(join(ROOT, 'package-lock.json')))
  const verb = existsSync(join(ROOT, 'node_modules')) ? ['install', '--no-save'] : ['ci']
  return unlessDone(
    { label: 'Installing dependencies (about a minute)', stamp: 'node_modules/.installed', inputs },
    () =>
      npm([...verb, '--include=dev', '--no-audit', '--no-fund', '--no-dry-run', '--loglevel=error'], { quiet: true }),
  )
}
