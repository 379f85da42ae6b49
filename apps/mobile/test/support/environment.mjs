import { mkdtempSync, rmSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import NativeEnvironment from '@react-native/jest-preset/jest/react-native-env.js'
import sharp from 'sharp'
import { tsImport } from 'tsx/esm/api'
import { WebSocket } from 'ws'

let serverKit

/**
 * Hands the tests, as `host`, what has to load outside React Native's sandbox. A file that starts with
 * `@withServer` in a doc comment gets a real server of its own, before the app reads the server's address.
 */
export default class PhoneEnvironment extends NativeEnvironment {
  constructor(config, context) {
    super(config, context)
    this.needsServer = 'withServer' in context.docblockPragmas
  }

  async setup() {
    await super.setup()
    this.host = { cacheDir: mkdtempSync(join(tmpdir(), 'cargo-phone-')), fetch, sharp, WebSocket }
    this.global.host = this.host
    if (!this.needsServer) return
    serverKit ??= await tsImport('@cargo/server/testing', import.meta.url)
    Object.assign(this.host, serverKit, { market: await serverKit.Market.start() })
    this.global.process.env.EXPO_PUBLIC_SERVER_URL = this.host.market.url
  }

  async teardown() {
    rmSync(this.host.cacheDir, { recursive: true, force: true })
    await super.teardown()
    await this.host.market?.stop()
  }
}
