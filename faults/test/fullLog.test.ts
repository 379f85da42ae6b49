import { spawn } from 'node:child_process'
import { once } from 'node:events'
import { existsSync, openSync } from 'node:fs'
import { send, until } from '@cargo/server/testing'
import { expect, onTestFinished, test } from 'vitest'
import { freePort } from '../../scripts/programs.mjs'
import { builtCommand, scratchSettings } from '../../testkit/serverProcess'

/** Linux's device on which every write fails for want of room. */
const FULL = '/dev/full'

test.runIf(existsSync(FULL))('a server whose log is on a full disk goes on serving, and stops cleanly', async () => {
  const env = scratchSettings({ PORT: String(await freePort()), LOG_LEVEL: 'info' })
  const stdio = ['ignore', openSync(FULL, 'w'), 'inherit']
  const server = spawn(process.execPath, [await builtCommand(), 'serve'], { env, cwd: env.DATA_DIR, stdio })
  onTestFinished(() => server.kill('SIGKILL'))
  const url = `http://127.0.0.1:${env.PORT}`
  await until(() => send(`${url}/health`).catch(() => null), 'the start', { everyMs: 100 })
  for (const phone of ['+77012345678', '+77012345679']) {
    expect((await send(`${url}/auth/code`, { method: 'POST', body: { phone } })).status).toBe(200)
  }
  server.kill('SIGTERM')
  expect(await once(server, 'exit')).toEqual([0, null])
})
