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

/** Catches a mistyped setting: with `DATABSE_URL`, an empty market would start. Other names may be for other programs. */
function refuseMisspellings(names: string[]): void {
  const complaints = names
    .filter((name) => !SETTING_NAMES.includes(name))
    .flatMap((name) => {
      const meant = SETTING_NAMES.find((setting) => isOneTypoFrom(name.toUpperCase(), setting, false))
      return meant ? [`${name}: there is no such setting. Did you mean ${meant}?`] : []
    })
  if (complaints.length > 0) throw new SetupError(complaints.join('\n'))
}

/** Reads the settings in a folder's `.env` file. */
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
