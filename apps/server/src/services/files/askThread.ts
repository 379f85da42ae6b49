import { once } from 'node:events'
import { createRequire } from 'node:module'
import { Worker } from 'node:worker_threads'

interface Task {
  /** Its `workerData` holds `input`, and the package's path as `library`. */
  script: string
  packageName: string
  input: object
  /** How much the process may grow meanwhile. A thread's own limits do not count buffers. */
  mostBytes?: number
}

const TIMEOUT_MS = 60_000
const WATCH_EVERY_MS = 20

/** Runs a script in a thread that ends with its first message, so a slow library stalls no request and keeps no memory. */
export async function askThread<Answer>({ script, packageName, input, mostBytes = Infinity }: Task): Promise<Answer> {
  const workerData = { ...input, library: createRequire(import.meta.url).resolve(packageName) }
  const ceiling = process.memoryUsage.rss() + mostBytes
  const deadline = performance.now() + TIMEOUT_MS
  const worker = new Worker(script, { eval: true, execArgv: [], workerData, stdout: true, stderr: true })
  const limits = new AbortController()
  const watch = setInterval(() => {
    if (process.memoryUsage.rss() > ceiling || performance.now() > deadline) limits.abort()
  }, WATCH_EVERY_MS)
  try {
    const [answer] = (await once(worker, 'message', { signal: limits.signal })) as [Answer]
    return answer
  } finally {
    clearInterval(watch)
    await worker.terminate()
  }
}
