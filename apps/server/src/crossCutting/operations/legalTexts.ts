import { existsSync } from 'node:fs'
import { mkdir, readdir, readFile, writeFile } from 'node:fs/promises'
import { join } from 'node:path'
import { decodeText } from '../../infra/textFile'
import { legalFolder } from '../pages/legalFiles'
import { PLAIN_NAME } from './parts'

export const listLegalFolder = async (dataDir: string): Promise<string[]> =>
  existsSync(legalFolder(dataDir)) ? readdir(legalFolder(dataDir)) : []

export async function readLegalTexts(dataDir: string): Promise<Record<string, string>> {
  const folder = legalFolder(dataDir)
  const texts: Record<string, string> = {}
  for (const name of await listLegalFolder(dataDir)) {
    if (name.endsWith('.txt') && PLAIN_NAME.test(name)) texts[name] = decodeText(await readFile(join(folder, name)))
  }
  return texts
}

/** An existing file is not overwritten. */
export async function addLegalTexts(dataDir: string, texts: Record<string, string>): Promise<void> {
  const folder = legalFolder(dataDir)
  for (const [name, text] of Object.entries(texts)) {
    await mkdir(folder, { recursive: true })
    if (!existsSync(join(folder, name))) await writeFile(join(folder, name), text)
  }
}
