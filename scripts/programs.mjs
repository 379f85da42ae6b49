import { once } from 'node:events'
import { existsSync, mkdtempSync, readdirSync, rmSync } from 'node:fs'
import { createServer } from 'node:net'
import { tmpdir } from 'node:os'
import { delimiter, dirname, join } from 'node:path'

const DEBIAN_POSTGRES = '/usr/lib/postgresql'

/**
 * Looks on the PATH. Ends the process, saying how to get the program, when it is not there.
 * @param {string[]} names
 * @param {string} advice
 * @param {string[]} [firstFolders]
 */
export function findProgram(names, advice, firstFolders = []) {
  const folders = [...firstFolders, ...(process.env.PATH ?? '').split(delimiter)]
  const path = folders.flatMap((folder) => names.map((name) => join(folder, name))).find(existsSync)
  if (path) return path
  console.error(`This needs ${advice}`)
  process.exit(1)
}

/** @type {(name: string) => string} */
const fromCondaForge = (name) => `micromamba create -p DIR -c conda-forge ${name}, then put DIR/bin on the PATH.`

export const findChromium = () =>
  process.env.CHROMIUM_PATH ??
  findProgram(
    ['chromium', 'chromium-browser', 'google-chrome'],
    'Chromium: apt-get install chromium, or set CHROMIUM_PATH.',
  )

/** The folder of PostgreSQL's programs. */
export function findPostgres() {
  const debian = existsSync(DEBIAN_POSTGRES)
    ? readdirSync(DEBIAN_POSTGRES).map((version) => join(DEBIAN_POSTGRES, version, 'bin'))
    : []
  return dirname(findProgram(['initdb'], 'PostgreSQL: apt-get install postgresql', debian))
}

export const findValkey = () => findProgram(['valkey-server'], `Valkey: ${fromCondaForge('valkey-server')}`)

export const findSeaweed = () => findProgram(['weed'], `SeaweedFS: ${fromCondaForge('seaweedfs')}`)

export const findNats = () => findProgram(['nats-server'], 'NATS: apt-get install nats-server', ['/usr/sbin'])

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
export function scratchFolder(beforeRemoval = () => {}, parent = process.env.SCRATCH_DIR ?? tmpdir()) {
  const folder = mkdtempSync(join(parent, 'cargo-'))
  process.setMaxListeners(process.getMaxListeners() + 1)
  process.on('exit', () => {
    beforeRemoval()
    rmSync(folder, { recursive: true, force: true, maxRetries: 5 })
  })
  return folder
}
