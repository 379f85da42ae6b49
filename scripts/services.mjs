// Throw-away PostgreSQL, Valkey and S3 on loopback, for tests, benchmarks and the fault run. They end with this process.
import { execFileSync, spawn } from 'node:child_process'
import { once } from 'node:events'
import { chownSync, closeSync, openSync, readFileSync, writeFileSync } from 'node:fs'
import { join } from 'node:path'
import { setTimeout as delay } from 'node:timers/promises'
import { AwsClient } from 'aws4fetch'
import { Valkey } from 'iovalkey'
import pg from 'pg'
import { findPostgres, findSeaweed, findValkey, freePort, scratchFolder } from './programs.mjs'

/** PostgreSQL refuses to run as root. */
const NOBODY = 65_534
const START_MS = 90_000

/**
 * @typedef {object} Service
 * @property {string} url
 * @property {() => number[]} pids The main process, while it runs. PostgreSQL's workers are its children.
 * @property {() => Promise<void>} start Again, on the same port and folder.
 * @property {() => Promise<void>} stop
 * @property {() => Promise<void>} kill As a crash would: nothing is written out first.
 */

/**
 * @typedef {object} Recipe
 * @property {string} url
 * @property {string} program
 * @property {string[]} args
 * @property {() => Promise<unknown>} probe Fails until the service answers.
 * @property {{uid: number, gid: number}} [user]
 * @property {NodeJS.Signals} [crashSignal]
 */

/** @type {(prepare: (folder: string) => Recipe, parent?: string) => Promise<Service>} */
async function startService(prepare, parent) {
  /** @type {import('node:child_process').ChildProcess | undefined} */
  let child
  const folder = scratchFolder(() => child?.kill(crashSignal), parent)
  const { url, program, args, probe, user, crashSignal = 'SIGKILL' } = prepare(folder)
  const logFile = join(folder, 'log')
  const isRunning = () => child?.exitCode === null && child.signalCode === null
  const answers = () =>
    probe().then(
      () => true,
      () => false,
    )

  async function start() {
    const log = openSync(logFile, 'a')
    child = spawn(program, args, { ...user, cwd: folder, stdio: ['ignore', log, log] })
    closeSync(log)
    child.unref()
    for (const deadline = Date.now() + START_MS; !(await answers()); await delay(100)) {
      if (isRunning() && Date.now() < deadline) continue
      throw new Error(`${program} did not start:\n${readFileSync(logFile, 'utf8').slice(-2000)}`)
    }
  }

  /** @param {NodeJS.Signals} signal */
  async function end(signal) {
    if (!child || !isRunning()) return
    child.ref()
    child.kill(signal)
    await once(child, 'exit')
  }

  await start()
  const pids = () => (isRunning() && child?.pid ? [child.pid] : [])
  return { url, pids, start, stop: () => end('SIGINT'), kill: () => end(crashSignal) }
}

/**
 * @param {{durable?: boolean, settings?: Record<string, string | number>, parent?: string}} [options] Without `durable`, commits skip the disk.
 */
export async function startPostgres({ durable = false, settings = {}, parent } = {}) {
  const bin = findPostgres()
  const port = await freePort()
  const url = `postgres://postgres@127.0.0.1:${port}/postgres`
  return startService((folder) => {
    const user = process.getuid?.() === 0 ? { uid: NOBODY, gid: NOBODY } : undefined
    if (user) chownSync(folder, user.uid, user.gid)
    const setUp = ['-D', 'data', '--auth=trust', '--username=postgres', '--encoding=UTF8', '--locale=C.UTF-8', '-N']
    execFileSync(join(bin, 'initdb'), setUp, { ...user, cwd: folder })
    const all = { port, unix_socket_directories: '', fsync: durable, max_connections: 300, ...settings }
    return {
      url,
      user,
      program: join(bin, 'postgres'),
      args: ['-D', 'data', '-h', '127.0.0.1', ...Object.entries(all).map(([name, value]) => `--${name}=${value}`)],
      // Ends the workers too, and leaves recovery to the next start.
      crashSignal: 'SIGQUIT',
      async probe() {
        const client = new pg.Client(url)
        await client.connect()
        await client.end()
      },
    }
  }, parent)
}

/** It keeps nothing on disk, so it comes back empty. */
export async function startValkey() {
  const program = findValkey()
  const port = await freePort()
  const url = `redis://127.0.0.1:${port}`
  return startService(() => ({
    url,
    program,
    args: ['--port', String(port), '--bind', '127.0.0.1', '--save', ''],
    async probe() {
      const client = new Valkey(url, { lazyConnect: true, retryStrategy: () => null }).on('error', () => {})
      await client.connect()
      client.disconnect()
    },
  }))
}

/** SeaweedFS, which checks signatures. `url` names a bucket that exists. */
export async function startS3() {
  const program = findSeaweed()
  /** @type {Map<string, number>} */
  const ports = new Map()
  for (const part of ['master', 'volume', 'filer', 's3']) {
    for (const flag of [`${part}.port`, `${part}.port.grpc`]) ports.set(flag, await freePort())
  }
  const credentials = { accessKey: 'cargo', secretKey: 'throw-away' }
  const bucket = `127.0.0.1:${ports.get('s3.port')}/cargo`
  const client = new AwsClient({
    accessKeyId: credentials.accessKey,
    secretAccessKey: credentials.secretKey,
    service: 's3',
    retries: 0,
  })
  return startService((folder) => {
    const identities = [{ name: 'cargo', credentials: [credentials], actions: ['Admin', 'Read', 'Write', 'List'] }]
    writeFileSync(join(folder, 's3.json'), JSON.stringify({ identities }))
    return {
      url: `http://${credentials.accessKey}:${credentials.secretKey}@${bucket}`,
      program,
      args: [
        ...['server', '-dir=.', '-ip=127.0.0.1', '-ip.bind=127.0.0.1', '-s3', '-s3.config=s3.json'],
        ...[
          '-master.volumeSizeLimitMB=256',
          '-volume.max=100',
          '-volume.preStopSeconds=0',
          '-master.telemetry=false',
          '-s3.port.iceberg=0',
        ],
        ...[...ports].map(([flag, port]) => `-${flag}=${port}`),
      ],
      async probe() {
        const send = (/** @type {string} */ method, path = '') =>
          client.fetch(`http://${bucket}${path}`, { method, body: path && 'ready', signal: AbortSignal.timeout(5000) })
        await send('PUT')
        // The first write can slip through before a warm-up of 15 s, which holds up the rest.
        await send('PUT', '/probe')
        if (!(await send('PUT', '/probe')).ok || !(await send('DELETE', '/probe')).ok) throw new Error('Not ready')
      },
    }
  })
}
