import { fork } from 'node:child_process'
import { once } from 'node:events'
import { createInterface } from 'node:readline'
import { Kysely } from 'kysely'
import { openEngine } from '../../src/infra/database/engines'
import { createLog } from '../../src/infra/monitoring/log'
import { Market } from '../support'

/** Past this, V8 ends the process. */
const HEAP_MB = 192

/** A market whose server is a process of its own with little heap. Its clock cannot be moved. `server.peakMb()` is all the memory that it has ever held. */
export async function startCappedMarket(settings) {
  const logs = []
  async function launch(parsed, { environment }) {
    const child = fork(new URL('serverProcess.ts', import.meta.url), {
      execArgv: ['--import', 'tsx', `--max-old-space-size=${HEAP_MB}`],
      env: { ...environment, LOG_LEVEL: 'warn' },
      stdio: ['ignore', 'pipe', 'inherit', 'ipc'],
    })
    createInterface(child.stdout).on('line', (line) => logs.push(JSON.parse(line)))
    const ended = once(child, 'exit')
    const died = ended.then(([code, signal]) => Promise.reject(new Error(`The server ended with ${signal ?? code}`)))
    const hear = async () => (await Promise.race([once(child, 'message'), died]))[0]
    const { url } = await hear()
    const db = new Kysely({ dialect: openEngine(parsed, createLog('silent')).dialect })
    return {
      url,
      context: { db },
      async peakMb() {
        child.send('peak')
        return (await hear()).peakMb
      },
      async stop() {
        await db.destroy()
        if (child.connected) child.disconnect()
        await ended
      },
    }
  }
  return Object.assign(await Market.start({ settings, launch }), { logs })
}
