import { execFile } from 'node:child_process'
import { readdirSync, readFileSync, statSync } from 'node:fs'
import { createRequire } from 'node:module'
import { join } from 'node:path'
import { promisify } from 'node:util'
import { scratchFolder } from './programs.mjs'
import { EXPO_ENV, ROOT } from './steps.mjs'

const SCRIPT_ENDING = /(\.module)?\.[cm]?js$/

/** Hermes's compiler has no build for Linux on Arm. */
const HAS_COMPILER = !(process.platform === 'linux' && process.arch === 'arm64')
const APP = join(ROOT, 'apps/mobile')

/**
 * The packages of which a bundle holds one file in two module formats. Two copies share no state and no React context.
 * @param {string[]} sources
 */
function doubledPackages(sources) {
  const stems = sources.filter((path) => SCRIPT_ENDING.test(path)).map((path) => path.replace(SCRIPT_ENDING, ''))
  const twice = stems.filter((stem, index) => stems.indexOf(stem) !== index)
  return [...new Set(twice.flatMap((stem) => /.*node_modules\/((@[^/]+\/)?[^/]+)/.exec(stem)?.[1] ?? []))]
}

/** Makes a release bundle for each phone. Without Hermes's compiler, `bytes` is null. */
export async function exportForPhones() {
  const folder = scratchFolder()
  const expo = createRequire(join(APP, 'package.json')).resolve('expo/bin/cli')
  const options = ['--output-dir', folder, '--source-maps', ...(HAS_COMPILER ? [] : ['--no-bytecode'])]
  await promisify(execFile)(process.execPath, [expo, 'export', '-p', 'ios', '-p', 'android', ...options], {
    cwd: APP,
    env: { ...process.env, ...EXPO_ENV, EXPO_PUBLIC_SERVER_URL: 'https://127.0.0.1' },
  })
  return ['android', 'ios'].map((platform) => {
    const scripts = join(folder, '_expo/static/js', platform)
    const map = join(scripts, readdirSync(scripts).find((name) => name.endsWith('.map')) ?? '')
    return {
      platform,
      bytes: HAS_COMPILER ? statSync(map.replace(/\.map$/, '')).size : null,
      doubled: doubledPackages(JSON.parse(readFileSync(map, 'utf8')).sources),
    }
  })
}
