import { existsSync, readFileSync } from 'node:fs'
import { resolve } from 'node:path'
import { isOneTypoFrom } from '@cargo/domain/search'
import { SETTING_NAMES, SetupError } from '@cargo/server/settings'
import { decodeText, isGarbled, linesOf } from '@cargo/server/textFile'
import { parse } from 'dotenv'

type Values = Record<string, string>

const NEXT_SETTING = `\\n[ \\t]*(?:export )?(?:${SETTING_NAMES.join('|')}) *=`
/** A line, or several if a quote that opens its value closes before the next setting. */
const STATEMENT = new RegExp(`^[^#=\\n]+=[ \\t]*(['"\`])(?:(?!${NEXT_SETTING})[\\s\\S])*?\\1.*|^.+`, 'gm')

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

/** dotenv gets one statement at a time, since it would take the line after a heading such as `Database:` for a value. */
function readStatement(statement: string, line: number): { values: Values; complaint?: string } {
  const [name, parsed = ''] = Object.entries(parse(statement))[0] ?? []
  if (!name) return { values: {}, complaint: skippedSetting(statement, line) }
  // Only `\n` is an escape, so that "D:\rigs" stays a path.
  const value = parsed.replaceAll('\r', '\\r')
  const complaint = isSetting(name) ? damagedValue(statement, name, value) : skippedSetting(statement, line)
  return { values: { [name]: value }, complaint }
}

/** The parser passes over a line such as `set PORT=80` or `PORT 80`. It is not quoted, as it may hold a password. */
function skippedSetting(statement: string, line: number): string | undefined {
  const words = statement.replace(/(#|^\s*(;|\/\/)).*/s, '').trim()
  const name = words.replace(/=.*/s, '').split(/\W+/).find(isSetting)
  // A name alone gives no value that could be lost.
  if (!name || name === words) return undefined
  return `${name}: line ${line} of .env does not set it. Write ${name}=value, or start the line with #.`
}

function damagedValue(statement: string, name: string, value: string): string | undefined {
  if (isGarbled(value)) return `${name}: its value is not UTF-8 text. Save .env as UTF-8.`
  const isAsWritten = /=\s*(.)/.exec(statement)?.[1] === value.charAt(0)
  const keptQuote = isAsWritten && /^['"`]|^[‘“«].*[’”»]$/.test(value)
  return keptQuote ? `${name}: put the same straight quote on both sides of its value.` : undefined
}

/** Reads the settings in a folder's `.env` file. */
export function readEnvFile(folder: string): Record<string, string | undefined> {
  const path = resolve(folder, '.env')
  if (!existsSync(path)) {
    if (existsSync(`${path}.txt`)) throw new SetupError(`${path}.txt is not read. Rename it to .env.`)
    return {}
  }
  const text = linesOf(readText(path)).join('\n')
  // PowerShell's `>>` adds lines in UTF-16 to a file in UTF-8, and the parser would see no setting in them.
  if (text.includes('\0')) throw new SetupError(`${path} is not UTF-8 text. Save it as UTF-8.`)
  const statements = Array.from(text.matchAll(STATEMENT), ({ 0: statement, index }) =>
    readStatement(statement, linesOf(text.slice(0, index)).length),
  )
  const values: Values = Object.assign({}, ...statements.map((statement) => statement.values))
  const complaints = [...misspellings(values), ...statements.flatMap(({ complaint }) => complaint ?? [])]
  if (complaints.length > 0) throw new SetupError(complaints.join('\n'))
  return values
}
