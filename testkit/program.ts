import { spawn } from 'node:child_process'
import { once } from 'node:events'
import { createInterface, type Interface } from 'node:readline'

export interface Program {
  pid: number
  /** Waits for a line of output that matches, and gives its first group. */
  nextLine(pattern: RegExp): Promise<string>
  /** Emits each `line` of output. */
  output: Interface
  /** The exit code, or null if a signal ended the program. */
  exited: Promise<number | null>
  stop(signal?: NodeJS.Signals): Promise<number | null>
}

/** Output that nobody asks for is dropped after this many lines, so that a talkative program never blocks. */
const LINES_KEPT = 1000

/** A child process that ends with this one. */
export function startProgram(
  command: string,
  args: string[],
  options: { cwd?: string; env?: Record<string, string | undefined> } = {},
): Program {
  const child = spawn(command, args, { ...options, stdio: ['ignore', 'pipe', 'inherit'] })
  const kill = (): boolean => child.kill('SIGKILL')
  process.setMaxListeners(process.getMaxListeners() + 1).on('exit', kill)
  const closed = once(child, 'close').then(() => void process.off('exit', kill))
  const exited = closed.then(() => child.exitCode)
  const unread: string[] = []
  const output = createInterface(child.stdout).on('line', (line) => {
    if (unread.push(line) > LINES_KEPT) unread.shift()
  })
  return {
    pid: child.pid ?? 0,
    async nextLine(pattern) {
      const passed: string[] = []
      while (unread.length > 0 || (await Promise.race([once(output, 'line'), closed]))) {
        const line = unread.shift() ?? ''
        const found = pattern.exec(line)?.[1]
        if (found) return found
        passed.push(line)
      }
      throw new Error(`${[command, ...args].join(' ')} stopped:\n${passed.join('\n')}`)
    },
    output,
    exited,
    stop(signal) {
      child.kill(signal)
      return exited
    },
  }
}
