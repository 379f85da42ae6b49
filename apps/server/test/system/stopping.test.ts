import { spawn } from 'node:child_process'
import { once } from 'node:events'
import { mkdir, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { text } from 'node:stream/consumers'
import { expect, onTestFinished, test } from 'vitest'

const fromHere = (path) => new URL(path, import.meta.url)

/** Takes the place of the build and the server, under the project's own npm scripts. */
const PROGRAM = `
import { createRequire } from 'node:module'
const require = createRequire('${import.meta.url}')
require('tsx/cjs')
require('../../../cli/src/lifetime.ts').stopOnSignal(async () => console.log('stopped'))
setTimeout(() => {}, 20_000)
console.error('ready')`

test.for(['start', 'demo'])('SIGTERM to `npm run %s` alone stops the program cleanly', async (script) => {
  const cwd = await mkdtemp(join(tmpdir(), 'cargo-stop-'))
  onTestFinished(() => rm(cwd, { recursive: true }))
  const { scripts } = JSON.parse(await readFile(fromHere('../../../../package.json'), 'utf8'))
  await mkdir(join(cwd, 'scripts'))
  await writeFile(join(cwd, 'package.json'), JSON.stringify({ scripts }))
  await writeFile(join(cwd, 'scripts/run.mjs'), PROGRAM)
  const npm = spawn('npm', ['run', '--silent', script], { cwd })
  const output = text(npm.stdout)
  expect(String(await once(npm.stderr, 'data'))).toBe('ready\n')
  npm.kill('SIGTERM')
  expect(await output).toBe('stopped\n')
})
