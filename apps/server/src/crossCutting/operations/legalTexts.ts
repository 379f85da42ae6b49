import { existsSync } from 'node:fs'
import { mkdir, readdir, readFile, writeFile } from 'node:fs/promises'
import { join } from 'node:path'
import { PLAIN_NAME } from './parts'

const folderIn = (dataDir: string): string => join(dataDir, 'legal')

export async function readLegalTexts(dataDir: string): Promise<Record<string, string>> {
  const folder = folderIn(dataDir)
  const texts: Record<string, string> = {}
  for (const name of existsSync(folder) ? await readdir(folder) : []) {
    if (name.endsWith('.txt') && PLAIN_NAME.test(name)) texts[name] = await readFile(join(folder, name), 'utf8')
  }
  return texts
}

/** An existing file is not overwritten. */
export async function addLegalTexts(dataDir: string, texts: Record<string, string>): Promise<void> {
  const folder = folderIn(dataDir)
  for (const [name, text] of Object.entries(texts)) {
    await mkdir(folder, { recursive: true })
    if (!existsSync(join(folder, name))) await writeFile(join(folder, name), text)
  }
}
