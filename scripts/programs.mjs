import { execFileSync } from 'node:child_process'
import { once } from 'node:events'
import { chownSync, existsSync, mkdtempSync, readdirSync, rmSync } from 'node:fs'
import { createServer } from 'node:net'
import { tmpdir } from 'node:os'
import { delimiter, dirname, join } from 'node:path'

const DEBIAN_POSTGRES = '/usr/lib/postgresql'
/** PostgreSQL refuses to run as root. */
const NOBODY = 65_534

/**
 * @param {string[]} names
 * @param {string} advice
 * @param {string[]} [firstFolders]
 */
function findProgram(names, advice, firstFolders = []) {
  const folders = [...firstFolders, ...(process.env.PATH ?? '').split(delimiter)]
  const path = folders.flatMap((folder) => names.map((name) => join(folder, name))).find(existsSync)
  if (path) return path
  console.error(`The full tests need ${advice}`)
  process.exit(1)
}

export const findChromium = () =>
  process.env.CHROMIUM_PATH ??
  findProgram(
    ['chromium', 'chromium-browser', 'google-chrome'],
    'Chromium: apt-get install chromium, or set CHROMIUM_PATH.',
  )

export function findPostgres() {
  const debian = existsSync(DEBIAN_POSTGRES)
    ? readdirSync(DEBIAN_POSTGRES).map((version) => join(DEBIAN_POSTGRES, version, 'bin'))
    : []
  return dirname(findProgram(['initdb'], 'PostgreSQL: apt-get install postgresql, or set DATABASE_URL.', debian))
}

export async function freePort() {
  const server = createServer().listen(0, '127.0.0.1')
  await once(server, 'listening')
  const { port } = /** @type {import('node:net').AddressInfo} */ (server.address())
  await once(server.close(), 'close')
  return port
}

/**
 * A folder that goes when this process ends.
 * @param {() => void} [beforeRemoval]
 */
export function scratchFolder(beforeRemoval = () => {}) {
  const folder = mkdtempSync(join(tmpdir(), 'cargo-'))
  process.on('exit', () => {
    beforeRemoval()
    rmSync(folder, { recursive: true, force: true })
  })
  return folder
}

/**
 * Starts a throw-away PostgreSQL that stops with this process, and gives its address.
 * @param {string} bin
 */
export async function startPostgres(bin) {
  const folder = scratchFolder(() => run('pg_ctl', ['stop', '--mode=immediate']))
  const user = process.getuid?.() === 0 ? { uid: NOBODY, gid: NOBODY } : undefined
  if (user) chownSync(folder, user.uid, user.gid)
  /** @type {(program: string, args: string[]) => void} */
  const run = (program, args) =>
    void execFileSync(join(bin, program), ['-D', join(folder, 'data'), ...args], { ...user, cwd: folder })
  const port = await freePort()
  run('initdb', ['--auth=trust', '--username=postgres', '--encoding=UTF8', '--no-locale', '--no-sync'])
  const options = `-p ${port} -h 127.0.0.1 -k "${folder}" -c fsync=off -c max_connections=300`
  run('pg_ctl', ['start', '--wait', '--log', join(folder, 'log'), '-o', options])
  return `postgres://postgres@127.0.0.1:${port}/postgres`
}
