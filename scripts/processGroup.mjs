import { spawn, spawnSync } from 'node:child_process'
import { once } from 'node:events'

const IS_WINDOWS = process.platform === 'win32'
/** How long a program has to clear up after an interrupt, before it is killed. */
const PATIENCE_MS = 15_000

/**
 * @typedef {object} ProcessGroup
 * @property {import('node:stream').Readable} stdout
 * @property {import('node:stream').Readable} stderr
 * @property {Promise<boolean>} ended Whether the program succeeded.
 * @property {() => Promise<unknown>} stop Does what Ctrl+C would, and waits for the end.
 */

/** @type {(pid: number, signal: NodeJS.Signals) => void} */
function signalGroup(pid, signal) {
  if (IS_WINDOWS) return void spawnSync('taskkill', ['/pid', String(pid), '/t', '/f'])
  try {
    process.kill(-pid, signal)
  } catch (error) {
    // The group is already gone. For one that is just going, macOS answers EPERM.
    if (!['ESRCH', 'EPERM'].includes(/** @type {NodeJS.ErrnoException} */ (error).code ?? '')) throw error
  }
}

/**
 * Starts a program in a process group of its own, so that nothing which it starts outlives it or this process.
 * @param {string[]} commandLine
 * @param {{ cwd: string, env?: Record<string, string | undefined> }} options
 * @returns {ProcessGroup}
 */
export function startGroup([command = '', ...args], { cwd, env }) {
  const child = spawn(command, args, {
    cwd,
    env: { ...process.env, ...env },
    detached: !IS_WINDOWS,
    stdio: ['ignore', 'pipe', 'pipe'],
  })
  let isOver = false
  /** @param {NodeJS.Signals} signal */
  const send = (signal) => void (child.pid && !isOver && signalGroup(child.pid, signal))
  const kill = () => send('SIGKILL')
  const killLater = () => setTimeout(kill, PATIENCE_MS).unref()
  process.setMaxListeners(process.getMaxListeners() + 1).on('exit', kill)
  // The output closes when the last process that shares it ends, so children get time to clear up too.
  child.on('exit', killLater)
  const ended = once(child, 'close').then(([code]) => {
    kill()
    isOver = true
    return code === 0
  })
  return {
    stdout: child.stdout,
    stderr: child.stderr,
    ended,
    stop() {
      send('SIGINT')
      killLater()
      return ended
    },
  }
}

/**
 * Calls back once at Ctrl+C, SIGTERM or the closing of the terminal. npm passes a signal on, so one can arrive twice.
 * @param {() => void} callback
 */
export function onInterrupt(callback) {
  void new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve).on('SIGHUP', resolve)).then(
    callback,
  )
}
