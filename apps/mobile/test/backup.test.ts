import { mkdirSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs'
import { join } from 'node:path'
import { Platform } from 'react-native'
import { stored } from './support/releasedStore.json'

const IS_IOS = Platform.OS === 'ios'
const REPLY = 'personal/replies/chat'
const DRAFT = 'personal/drafts/newOrder'

/** Looks at every byte, as a backup would. */
const holds = (folder, text) =>
  readdirSync(folder, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .some(({ parentPath, name }) => readFileSync(join(parentPath, name)).includes(text))

const empty = (folder) => rmSync(join(folder, 'SQLite'), { recursive: true, force: true })

function startApp() {
  jest.resetModules()
  return require('../src/platform/cache/saved').saved
}

function storeAsReleased(values) {
  jest.resetModules()
  const { Storage } = require('expo-sqlite/kv-store')
  for (const [key, value] of Object.entries(values)) Storage.setItemSync(key, JSON.stringify(value))
}

beforeEach(() => [host.cacheDir, host.documentDir].forEach(empty))

test('a reply stays out of the folder that iCloud backs up, and a draft outlives an emptied cache', () => {
  const saved = startApp()
  saved.write(REPLY, 'The gate code is 4711')
  saved.write(DRAFT, 'Half typed')
  expect(holds(host.documentDir, '4711')).toBe(!IS_IOS)
  expect(startApp().read(REPLY)).toBe('The gate code is 4711')

  empty(host.cacheDir)
  expect(startApp().keys('personal/').sort()).toEqual(IS_IOS ? [DRAFT] : [DRAFT, REPLY])
})

test('all that version 0.1.0 stored is carried over, and no byte of its copies is left for iCloud', () => {
  const released = { ...stored, [DRAFT]: 'Half typed', 'personal/gazetteer': 'Abay Avenue '.repeat(5000) }
  storeAsReleased(released)
  const copied = ['At the north gate', 'Lift my own job', 'Abay Avenue']
  const inDocuments = () => copied.filter((text) => holds(host.documentDir, text))
  expect(inDocuments()).toEqual(copied)

  const saved = startApp()
  expect(Object.fromEntries(saved.keys('').map((key) => [key, saved.read(key)]))).toEqual(released)
  expect(inDocuments()).toEqual(IS_IOS ? [] : copied)
})

test('a damaged file of copies loses no draft, and does not hinder a sign-out', () => {
  storeAsReleased({ [REPLY]: 'The gate code is 4711', [DRAFT]: 'Half typed' })
  mkdirSync(join(host.cacheDir, 'SQLite'))
  writeFileSync(join(host.cacheDir, 'SQLite/copies'), 'No database. '.repeat(100))

  const saved = startApp()
  expect(saved.keys('personal/drafts/').map(saved.read)).toEqual(['Half typed'])
  saved.removeAll('personal/')
  expect([saved.read(DRAFT), saved.read(REPLY)]).toEqual([undefined, undefined])
})
