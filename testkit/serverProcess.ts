import { symlinkSync, writeFileSync } from 'node:fs'
import { join } from 'node:path'
import { bundleServer } from '../scripts/bundles.mjs'
import { scratchFolder } from '../scripts/programs.mjs'
import { ROOT } from '../scripts/steps.mjs'
import { type Program, startProgram } from './program'

/** The server's environment. It inherits nothing, so a developer's own settings cannot reach it. */
export type ServerSettings = Record<string, string | undefined> & { DATA_DIR: string }

export interface ServerProcess extends Program {
  url: string
  /** The sign-in code that the server prints next. */
  nextCode(): Promise<string>
}

/** A scratch folder in which a bundle finds the project's packages. */
export function bundleFolder(): string {
  const folder = scratchFolder()
  symlinkSync(join(ROOT, 'node_modules'), join(folder, 'node_modules'))
  writeFileSync(join(folder, 'package.json'), '{"type": "module"}')
  return folder
}

let built: Promise<string> | undefined

/** The path of the `cargo-booking` command, bundled once a run, exactly as for a release. */
export function builtCommand(): Promise<string> {
  built ??= (async () => {
    const folder = bundleFolder()
    await bundleServer(folder)
    return join(folder, 'cli.js')
  })()
  return built
}

/** A fresh data folder, a free port, and an allowance of requests that a benchmark stays within. */
export const scratchSettings = (more: Record<string, string | undefined> = {}): ServerSettings => ({
  DATA_DIR: scratchFolder(),
  PORT: '0',
  REQUESTS_PER_MINUTE: '1000000',
  ...more,
})

/** The real server, in a process of its own. With PROFILE_DIR set, it leaves a CPU profile there when it stops. */
export async function startServerProcess(settings: ServerSettings): Promise<ServerProcess> {
  const { PROFILE_DIR } = process.env
  const profiling = PROFILE_DIR ? ['--cpu-prof', `--cpu-prof-dir=${PROFILE_DIR}`] : []
  const program = startProgram(process.execPath, [...profiling, await builtCommand(), 'serve'], {
    env: settings,
    cwd: settings.DATA_DIR,
  })
  const url = await program.nextLine(/(http:\S+)\/app\//)
  return { ...program, url, nextCode: () => program.nextLine(/^Text to \S+ (\d{6})/) }
}
