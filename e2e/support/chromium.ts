import { existsSync } from 'node:fs'
import { delimiter, join } from 'node:path'

const NAMES = ['chromium', 'chromium-browser', 'google-chrome']

export function findChromium(): string {
  const folders = (process.env.PATH ?? '').split(delimiter)
  const onPath = NAMES.flatMap((name) => folders.map((folder) => join(folder, name))).find(existsSync)
  const found = process.env.CHROMIUM_PATH ?? onPath
  if (!found) throw new Error('The browser tests need Chromium. Install it, or set CHROMIUM_PATH to its executable.')
  return found
}
