import { mkdtempSync, rmSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import NativeEnvironment from '@react-native/jest-preset/jest/react-native-env.js'
import Sqlite from 'libsql'
import sharp from 'sharp'
import { tsImport } from 'tsx/esm/api'
import { WebSocket } from 'ws'

let serverKit

/**
 * Gives a function that cancels the sandbox's timers, and any that it starts afterwards, as closing an app does. Jest's
 * Node environment leaves them running. SWR never cancels its own, which last up to 3 s, and the client pauses between
 * retries, so a worker would outlive the half second that Jest gives it to exit.
 */
function trackTimers(sandbox) {
  const timers = []
  let isClosed = false
  for (const name of ['setTimeout', 'setInterval']) {
    const start = sandbox[name]
    sandbox[name] = (...args) => {
      const timer = start(...args)
      if (isClosed) clearTimeout(timer)
      else timers.push(timer)
      return timer
    }
  }
  return () => {
    isClosed = true
    for (const timer of timers.splice(0)) clearTimeout(timer)
  }
}

/**
 * Hands the tests, as `host`, what has to load outside React Native's sandbox. A file that starts with
 * `@withServer` in a doc comment gets a real server of its own, before the app reads the server's address.
 */
export default class PhoneEnvironment extends NativeEnvironment {
  constructor(config, context) {
    super(config, context)
    this.needsServer = 'withServer' in context.docblockPragmas
    this.cancelTimers = trackTimers(this.global)
  }

  async setup() {
    await super.setup()
    const newFolder = () => mkdtempSync(join(tmpdir(), 'cargo-phone-'))
    this.host = { cacheDir: newFolder(), documentDir: newFolder(), fetch, sharp, Sqlite, WebSocket }
    this.global.host = this.host
    if (!this.needsServer) return
    serverKit ??= await tsImport('@cargo/server/testing', import.meta.url)
    Object.assign(this.host, serverKit, { market: await serverKit.Market.start() })
    this.global.process.env.EXPO_PUBLIC_SERVER_URL = this.host.market.url
  }

  async teardown() {
    this.cancelTimers()
    for (const folder of [this.host.cacheDir, this.host.documentDir]) rmSync(folder, { recursive: true, force: true })
    await super.teardown()
    await this.host.market?.stop()
    // V8 would let finished sandboxes pile up past 1 GB. On a busy machine, freeing that much at exit also takes a
    // worker more than its half second.
    globalThis.gc?.()
  }
}
