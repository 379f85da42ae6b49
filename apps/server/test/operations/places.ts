import { spawn } from 'node:child_process'
import { once } from 'node:events'
import { existsSync, readdirSync } from 'node:fs'
import { mkdtemp, rm } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { text } from 'node:stream/consumers'
import { onTestFinished } from 'vitest'
import { builtCommand } from '../../../../testkit/serverProcess'
import { readSettings } from '../../src'
import { examine } from '../../src/crossCutting/operations/doctor/examine'
import { createDatabase } from '../support/database'

export async function newFolder() {
  const folder = await mkdtemp(join(tmpdir(), 'cargo-test-'))
  onTestFinished(() => rm(folder, { recursive: true, force: true }))
  return folder
}

/** The settings of an installation that has never started. */
export async function newPlace() {
  const database = await createDatabase()
  onTestFinished(database.drop)
  return { PORT: '0', DATA_DIR: join(await newFolder(), 'data'), DATABASE_URL: database.url }
}

export const namesIn = (folder) => (existsSync(folder) ? readdirSync(folder).sort() : [])

/** Runs `cargo-booking` in a folder, with only these settings. */
export async function command(args, { cwd, ...env }) {
  const child = spawn(process.execPath, [await builtCommand(), ...args], { cwd, env })
  onTestFinished(() => void child.kill())
  const [out, err, [code]] = await Promise.all([text(child.stdout), text(child.stderr), once(child, 'close')])
  return { code, out, err }
}

/** What the doctor finds. */
export async function findings(environment, phone) {
  if (!environment.EXPO_BASE_URL) throw new Error('Name a stand-in for the push service')
  const found = []
  for await (const finding of examine(() => readSettings(environment), phone)) found.push(finding)
  return found
}
