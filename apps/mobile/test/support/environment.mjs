import { mkdtempSync, rmSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import NativeEnvironment from '@react-native/jest-preset/jest/react-native-env.js'
import sharp from 'sharp'
import { WebSocket } from 'ws'

/** Hands the tests, as `host`, what has to load outside React Native's sandbox. */
export default class PhoneEnvironment extends NativeEnvironment {
  async setup() {
    await super.setup()
    this.cacheDir = mkdtempSync(join(tmpdir(), 'cargo-phone-'))
    this.global.host = { cacheDir: this.cacheDir, fetch, sharp, WebSocket }
  }

  async teardown() {
    rmSync(this.cacheDir, { recursive: true, force: true })
    await super.teardown()
  }
}
