import type { ImportStep, ReportProgress } from '@cargo/server/geo'

const STEP_NAMES: Record<ImportStep, string> = {
  download: 'Downloading',
  nodes: 'Reading nodes',
  ways: 'Reading streets and buildings',
  search: 'Indexing addresses',
  map: 'Cutting the map',
  roads: 'Building routes',
}

const REDRAW_MS = 200
const LOG_EVERY_MS = 10_000

/** On a terminal, one line for each step, rewritten in place. In a log, a line for each step and every 10 s. */
export function progressPrinter(out: NodeJS.WriteStream): { report: ReportProgress; end(): void } {
  let current: { step: ImportStep; started: number; fraction?: number } | undefined

  function print(): void {
    if (!current) return
    const share = current.fraction ? ` ${Math.floor(current.fraction * 100)}%` : ''
    const seconds = Math.floor((performance.now() - current.started) / 1000)
    const line = `${STEP_NAMES[current.step]}…${share}${seconds > 0 ? ` (${seconds} s)` : ''}`
    out.write(out.isTTY ? `\r${line}\x1b[K` : `${line}\n`)
  }
  const timer = setInterval(print, out.isTTY ? REDRAW_MS : LOG_EVERY_MS)

  return {
    report(step, fraction) {
      if (current?.step === step) {
        current.fraction = fraction
        return
      }
      if (current && out.isTTY) out.write(`\r${STEP_NAMES[current.step]}… done\x1b[K\n`)
      current = { step, started: performance.now() }
      print()
    },
    end() {
      clearInterval(timer)
      if (current && out.isTTY) out.write('\r\x1b[K')
    },
  }
}
