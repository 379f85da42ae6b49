import { readFile } from 'node:fs/promises'
import { join } from 'node:path'
import { LANGUAGES, type Language } from '@cargo/domain'
import { decodeText, isGarbled, linesOf } from '../../infra/textFile'

export const LEGAL_PAGES = ['terms', 'privacy'] as const
export type LegalPage = (typeof LEGAL_PAGES)[number]

export const legalFolder = (dataDir: string): string => join(dataDir, 'legal')

const filesOf = (page: LegalPage): string[] => [`${page}.txt`, ...LANGUAGES.map((code) => `${page}.${code}.txt`)]

export const LEGAL_FILES = LEGAL_PAGES.flatMap(filesOf)

/** A missing file has neither text nor a fault. */
async function read(dataDir: string, file: string): Promise<{ text?: string; fault?: string }> {
  const path = join(legalFolder(dataDir), file)
  try {
    const lines = linesOf(decodeText(await readFile(path)))
    const garbled = lines.findIndex(isGarbled)
    if (garbled === -1) return { text: lines.join('\n').trim() }
    return { fault: `${path} is not published: line ${garbled + 1} is not UTF-8 text. Save it as UTF-8.` }
  } catch (error) {
    const { code } = error as NodeJS.ErrnoException
    return code === 'ENOENT' ? {} : { fault: `${path} is not published: it cannot be read (${code}).` }
  }
}

/** The operator's text in the reader's language if there is one, or else in whichever there is. */
export async function legalText(dataDir: string, page: LegalPage, language: Language): Promise<string | undefined> {
  for (const file of new Set([`${page}.${language}.txt`, ...filesOf(page)])) {
    const { text } = await read(dataDir, file)
    if (text) return text
  }
  return undefined
}

/** A sentence for the operator about each file that cannot be published. */
export async function legalTextFaults(dataDir: string): Promise<string[]> {
  const results = await Promise.all(LEGAL_FILES.map((file) => read(dataDir, file)))
  return results.flatMap(({ fault }) => fault ?? [])
}
