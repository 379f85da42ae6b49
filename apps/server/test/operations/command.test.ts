import { writeFile } from 'node:fs/promises'
import { join } from 'node:path'
import { expect } from 'vitest'
import { version } from '../../../../package.json'
import { freePort } from '../../../../scripts/programs.mjs'
import { readEnvFile } from '../../../cli/src/envFile'
import { readSettings } from '../../src'
import { test } from '../fixtures'
import { command, newFolder } from './places'

async function folderWith(content, name = '.env') {
  const folder = await newFolder()
  await writeFile(join(folder, name), content)
  return folder
}

test('help and the version need no settings, and a wrong command line has its own exit code', async () => {
  const cwd = await folderWith('PORT=eighty\nPROT=80')
  const [help, shown, ...wrong] = await Promise.all(
    [['--help'], ['--version'], ['sevre'], ['backup'], ['geo', 'list', '--all']].map((args) => command(args, { cwd })),
  )
  expect(help).toMatchObject({ code: 0, out: expect.stringMatching(/serve.*doctor.*backup.*restore.*move.*geo/s) })
  expect(shown).toEqual({ code: 0, out: `${version}\n`, err: '' })
  expect(wrong.map(({ code }) => code)).toEqual([2, 2, 2])
  expect(wrong[0].err).toContain('Did you mean serve?')
})

test('a database that is away stops the start with one line, which holds no password', async () => {
  const cwd = await folderWith(`PORT=eighty\nDATABASE_URL=postgres://cargo:hunter2@127.0.0.1:${await freePort()}/cargo`)
  // The environment wins over the file.
  const { code, out, err } = await command(['serve'], { cwd, PORT: '0' })
  expect({ code, out }).toEqual({ code: 1, out: '' })
  expect(err).toMatch(/^DATABASE_URL: .*ECONNREFUSED.*\n$/)
  expect(err).not.toContain('hunter2')
})

test('the doctor lists every wrong setting, and fails', async () => {
  const { code, out } = await command(['doctor'], { cwd: await folderWith('PORT=eighty\nEXPO_BASE_URL=nowhere') })
  expect(code).toBe(1)
  expect(out).toMatch(/^FAULT +Settings +PORT: .*\nFAULT +Settings +EXPO_BASE_URL: /)
})

const SAVED = `\ufeffPORT=8080\r\n\r\n# Модераторы\r\nSMS_RELAY_BODY='To={to}&Body={text} Код'\r\nHOST = ::1 \r\nDOMAIN=cargo.example`

test.for([
  ['UTF-8 with a mark', Buffer.from(SAVED)],
  ['UTF-8', Buffer.from(SAVED.slice(1))],
  ['UTF-16 LE', Buffer.from(SAVED, 'utf16le')],
  ['UTF-16 BE', Buffer.from(SAVED, 'utf16le').swap16()],
])('a .env that Notepad saved as %s is read', async ([, bytes]) => {
  const settings = readSettings(readEnvFile(await folderWith(bytes)))
  expect(settings).toMatchObject({ PORT: 8080, HOST: '::1', SMS_RELAY_BODY: 'To={to}&Body={text} Код' })
})

test.for([
  ['DATABSE_URL=postgres://host/cargo', '.env', /^DATABSE_URL: .*Did you mean DATABASE_URL\?/],
  ['moderator_phones=+77011234567', '.env', /Did you mean MODERATOR_PHONES\?/],
  ['PORT=8080', '.env.txt', /Rename it to \.env/],
])('%s in %s is not passed over', async ([content, name, message]) => {
  const folder = await folderWith(content, name)
  expect(() => readEnvFile(folder)).toThrow(message)
})

test.for(['12/hunter2', 'a?hunter2', '1#hunter2'])('the unescaped password %s is refused unshown', (password) => {
  const read = () => readSettings({ DATABASE_URL: `postgres://cargo:${password}@host/cargo` })
  expect(read).toThrow(/^DATABASE_URL: must be (?!.*hunter2)/)
})

test.for([
  'postgresql://cargo:p%2Fs@s@[::1]:5432/cargo?sslmode=verify-full',
  'postgres://cargo@/cargo?host=/run/postgresql',
  'postgres://localhost',
])('%s is accepted', (DATABASE_URL) => {
  expect(readSettings({ DATABASE_URL })).toMatchObject({ DATABASE_URL })
})
