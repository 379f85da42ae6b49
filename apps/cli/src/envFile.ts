import { existsSync, readFileSync } from 'node:fs'
import { resolve } from 'node:path'
import { parseEnv } from 'node:util'
import { isOneTypoFrom } from '@cargo/domain/search'
import { SETTING_NAMES, SetupError } from '@cargo/server/settings'

function readText(path: string): string {
  try {
    const bytes = readFileSync(path)
    // Notepad and PowerShell start a file with a mark of its encoding, which the decoder drops.
    const encoding = { fffe: 'utf-16le', feff: 'utf-16be' }[bytes.toString('hex', 0, 2)] ?? 'utf-8'
    return new TextDecoder(encoding).decode(bytes)
  } catch (error) {
    throw new SetupError(`Cannot read ${path} (${(error as NodeJS.ErrnoException).code}).`)
  }
}

/** Unnoticed, `DATABSE_URL` would start an empty market. Other names may be meant for other programs. */
function refuseMisspellings(names: string[]): void {
  const complaints = names
    .filter((name) => !SETTING_NAMES.includes(name))
    .flatMap((name) => {
      const meant = SETTING_NAMES.find((setting) => isOneTypoFrom(name.toUpperCase(), setting, false))
      return meant ? [`${name}: there is no such setting. Did you mean ${meant}?`] : []
    })
  if (complaints.length > 0) throw new SetupError(complaints.join('\n'))
}

/** What `.env` in a folder sets. */
export function readEnvFile(folder: string): Record<string, string | undefined> {
  const path = resolve(folder, '.env')
  if (!existsSync(path)) {
    if (existsSync(`${path}.txt`)) throw new SetupError(`${path}.txt is not read. Rename it to .env.`)
    return {}
  }
  const values = parseEnv(readText(path)) as Record<string, string>
  refuseMisspellings(Object.keys(values))
  return values
}
