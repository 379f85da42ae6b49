import { mkdir, readFile, writeFile } from 'node:fs/promises'
import { dirname, join } from 'node:path'
import { parseEnv } from 'node:util'
import { expect } from 'vitest'
import { freePort } from '../../../../scripts/programs.mjs'
import { readEnvFile } from '../../../cli/src/envFile'
import { readLegalTexts } from '../../src/crossCutting/operations/legalTexts'
import { test } from '../fixtures'
import { send } from '../support'
import { command, findings, newFolder } from './places'

const DATABASE_URL = 'postgres://cargo:hunter2@127.0.0.1/cargo?sslmode=verify-full'
/** "Условия" in Windows-1251. */
const LEGACY = Buffer.from('d3f1ebeee2e8ff', 'hex')

async function write(folder, name, ...parts) {
  await mkdir(dirname(join(folder, name)), { recursive: true })
  await writeFile(join(folder, name), parts)
  return folder
}

const readEnv = async (...parts) => readEnvFile(await write(await newFolder(), '.env', ...parts))

const page = async (market, path) =>
  String((await send(market.url + path, { headers: { 'accept-language': 'ru' } })).body)

test.for([
  '  # The database',
  '\t# PORT=1',
  "# It's ours",
  '   ',
  'The database',
  '[database]',
  'LOG_LEVEL',
  'HOST=',
  'Database:',
  '; HOST=::1',
  '// HOST=::1',
])('the line %j in .env leaves its neighbours alone', async (line) => {
  for (const end of ['\n', '\r\n', '\r']) {
    const values = await readEnv(['export PORT = 80 # HOST', line, `  DATABASE_URL=${DATABASE_URL}`, line].join(end))
    expect(values).toMatchObject({ PORT: '80', DATABASE_URL })
  }
})

test('a value may be JSON or span lines, and a comment may be in any encoding', async () => {
  const [body, headers] = ['{"to": "{to}", "text": "{text}"}', '{\n  "Key": "a#b$c"\n}']
  expect(await readEnv('# ', LEGACY, `\nSMS_RELAY_BODY=${body}\nSMS_RELAY_HEADERS='${headers}'`)).toEqual({
    SMS_RELAY_BODY: body,
    SMS_RELAY_HEADERS: headers,
  })
})

test.for([
  `SMS_RELAY_BODY='"Cargo": {text} #1'`,
  `SMS_RELAY_BODY='«Груз» {text}' # or 'Cargo'`,
  `SMS_RELAY_BODY='{\n  "PORT": 2, "text": "{text}\\n"\n}'`,
  `SMS_RELAY_BODY='<sms\n  to="{to}">{text}</sms>'`,
  `EXPO_ACCESS_TOKEN='a#b\\'\n# It is the owners'\nPORT=80`,
  'SMS_RELAY_BODY=«Груз» {text}',
  'DATA_DIR="D:\\rigs"',
])('%j gives the settings that the first release read from it', async (text) => {
  expect(await readEnv(text)).toEqual(parseEnv(text))
})

test.for([
  ['no =', [`DATABASE_URL ${DATABASE_URL}`], /^DATABASE_URL: line 2 (?!.*hunter2)/],
  ["cmd's set", [`set DATABASE_URL=${DATABASE_URL}`], /^DATABASE_URL: line 2 /],
  ["PowerShell's $env", [`$env:DATABASE_URL = "${DATABASE_URL}"`], /^DATABASE_URL: line 2 /],
  ['a quote that closes a line late', [`APP_ID="app\nDATABASE_URL=${DATABASE_URL}"`], /^APP_ID: .*quote/],
  ['an unclosed quote', ['DATA_DIR="/srv/market'], /^DATA_DIR: .*quote/],
  ['curly quotes', ['DATA_DIR=“/srv/market”'], /^DATA_DIR: .*quote/],
  ['another encoding', ['DATA_DIR=/srv/', LEGACY], /^DATA_DIR: .*UTF-8/],
  ['two encodings', [Buffer.from(`DATABASE_URL=${DATABASE_URL}`, 'utf16le')], /\.env is not UTF-8/],
])('a setting with %s stops the start', async ([, parts, message]) => {
  await expect(readEnv('PORT=80\n', ...parts)).rejects.toThrow(message)
})

test.for(['utf8', 'utf16le'])(
  'terms that Notepad saved as %s are published and backed up',
  async (encoding, { market }) => {
    await write(market.dataDir, 'legal/terms.txt', Buffer.from('\ufeffУсловия\r\n\r\nҚағида', encoding))
    expect(await page(market, '/terms')).toContain('<p>Условия</p><p>Қағида</p>')
    expect(await readLegalTexts(market.dataDir)).toEqual({ 'terms.txt': 'Условия\r\n\r\nҚағида' })
  },
)

test('a text that cannot be read is not published, and the doctor names it', async ({ market }) => {
  await write(market.dataDir, 'legal/terms.txt', 'Lawful cargo only')
  await write(market.dataDir, 'legal/terms.ru.txt', '1.\n', LEGACY)
  await write(market.dataDir, 'legal/terms.kz.txt', 'Қағида')
  await write(market.dataDir, 'legal/privacy.txt', Buffer.from('No mark', 'utf16le'))
  expect(await page(market, '/terms')).toContain('<p>Lawful cargo only</p>')
  expect(String((await send(`${market.url}/privacy`)).body)).toContain('has not published')
  const found = await findings({ ...market.settings, CONTACT_PHONE: '+77011234567' })
  expect(found.filter(({ subject }) => subject === 'Pages').map(({ level, text }) => `${level}: ${text}`)).toEqual([
    expect.stringMatching(/^fault: .*terms\.ru\.txt .*line 2 .*Save it as UTF-8/),
    expect.stringMatching(/^fault: .*privacy\.txt .*line 1 /),
    'note: /privacy is empty',
    'note: no page shows terms.kz.txt',
  ])
})

test('the start names a text that cannot be read, and goes on to the database', async () => {
  const cwd = await write(await newFolder(), 'data/legal/terms.txt', LEGACY)
  const { err } = await command(['serve'], { cwd, DATABASE_URL: `postgres://127.0.0.1:${await freePort()}/cargo` })
  expect(err).toMatch(/terms\.txt is not published: line 1 .*\nDATABASE_URL: /)
})

test("Compose gives IPv6 users their own addresses, and trusts Caddy on each of the network's ranges", async () => {
  const compose = await readFile(new URL('../../../../deploy/compose.yaml', import.meta.url), 'utf8')
  const subnets = [...compose.matchAll(/subnet: (\S+)/g)].map(([, subnet]) => subnet)
  expect(subnets).toContainEqual(expect.stringMatching(/^fd.*::\/64$/))
  expect(compose).toContain('enable_ipv6: true')
  expect(compose).toContain(`TRUSTED_PROXIES: ${subnets.join(',')}\n`)
})
