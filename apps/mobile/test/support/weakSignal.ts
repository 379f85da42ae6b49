import { existsSync, readdirSync } from 'node:fs'
import { join } from 'node:path'

const UNSENT = join(host.documentDir, 'unsent')

export const unsentOnPhone = () => (existsSync(UNSENT) ? readdirSync(UNSENT) : [])

const workingFetch = globalThis.fetch

afterEach(mendUploads)

/** Runs `before` ahead of each upload, while the small calls work as usual. */
function interceptUploads(before) {
  globalThis.fetch = async (url, init) => {
    if (init?.body instanceof FormData) await before()
    return workingFetch(url, init)
  }
}

export function mendUploads() {
  globalThis.fetch = workingFetch
}

export const failUploads = () => interceptUploads(() => Promise.reject(new TypeError('Network request failed')))

/** Uploads hang until the returned function is called. */
export function stallUploads() {
  let release
  const released = new Promise((resolve) => {
    release = resolve
  })
  interceptUploads(() => released)
  return release
}
