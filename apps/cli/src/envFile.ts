import { existsSync, readFileSync } from 'node:fs'
import { resolve } from 'node:path'
import { isOneTypoFrom } from '@cargo/domain/search'
import { SETTING_NAMES, SetupError } from '@cargo/server/settings'
import { decodeText, isGarbled, linesOf } from '@cargo/server/textFile'
import { parse } from 'dotenv'

type Values = Record<string, string>

const isSetting = (name: string): boolean => SETTING_NAMES.includes(name)

function readText(path: string): string {
  try {
    return decodeText(readFileSync(path))
  } catch (error) {
    throw new SetupError(`Cannot read ${path} (${(error as NodeJS.ErrnoException).code}).`)
  }
}

/** With `DATABSE_URL`, an empty market would start. Other names may be for other programs. */
const misspellings = (values: Values): string[] =>
  Object.keys(values)
    .filter((name) => !isSetting(name))
    .flatMap((name) => {
      const meant = SETTING_NAMES.find((setting) => isOneTypoFrom(name.toUpperCase(), setting, false))
      return meant ? [`${name}: there is no such setting. Did you mean ${meant}?`] : []
    })

/** The parser passes over a line such as `set PORT=80` or `PORT 80`. It is not quoted, as it may hold a password. */
const skippedSettings = (text: string, values: Values): string[] =>
  linesOf(text).flatMap((line, index) => {
    const statement = line.replace(/#.*/, '').trim()
    const name = statement.replace(/=.*/, '').split(/\W+/).find(isSetting)
    // A name alone gives no value that could be lost.
    if (!name || name in values || name === statement) return []
    return [`${name}: line ${index + 1} of .env does not set it. Write ${name}=value, or start the line with #.`]
  })

const damagedValues = (values: Values): string[] =>
  Object.entries(values)
    .filter(([name]) => isSetting(name))
    .flatMap(([name, value]) => {
      if (isGarbled(value)) return [`${name}: its value is not UTF-8 text. Save .env as UTF-8.`]
      return /^['"`‘“«]/.test(value) ? [`${name}: put the same straight quote on both sides of its value.`] : []
    })

/** Reads the settings in a folder's `.env` file. */
export function readEnvFile(folder: string): Record<string, string | undefined> {
  const path = resolve(folder, '.env')
  if (!existsSync(path)) {
    if (existsSync(`${path}.txt`)) throw new SetupError(`${path}.txt is not read. Rename it to .env.`)
    return {}
  }
  const text = readText(path)
  // PowerShell's `>>` adds lines in UTF-16 to a file in UTF-8, and the parser would see no setting in them.
  if (text.includes('\0')) throw new SetupError(`${path} is not UTF-8 text. Save it as UTF-8.`)
  const values = parse(text)
  const complaints = [...misspellings(values), ...skippedSettings(text, values), ...damagedValues(values)]
  if (complaints.length > 0) throw new SetupError(complaints.join('\n'))
  return values
}
