import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { expect, onTestFinished } from 'vitest'
import { readSettings, startServer } from '../../src'
import { test } from '../fixtures'

const DATABASE_URL = 'postgres://cargo@127.0.0.1:1/cargo'
const S3_URL = 'http://key:secret@127.0.0.1:1/cargo'
const VALKEY_URL = 'redis://127.0.0.1:1'

test('a second server on the same data is refused, and starts once the first has stopped', async ({ market }) => {
  const second = () => startServer(readSettings({ ...market.settings, PORT: '0', LOG_LEVEL: 'silent' }))
  await expect(second()).rejects.toThrow(/^DATA(_DIR|BASE_URL): a server is already running/)
  await market.restart(async () => (await second()).stop())
  expect(await market.anonymous.health()).toEqual({ ok: true })
})

test('Valkey without a shared database or shared files is refused', () => {
  expect(() => readSettings({ VALKEY_URL, S3_URL })).toThrow(/^DATABASE_URL: is required with VALKEY_URL/)
  expect(() => readSettings({ VALKEY_URL, DATABASE_URL })).toThrow(/^S3_URL: is required with VALKEY_URL/)
  expect(() => readSettings({ S3_URL: 'https://s3.example.com/cargo' })).toThrow(/^S3_URL: must be https:\/\/KEY/)
  expect(readSettings({ DATABASE_URL, S3_URL, VALKEY_URL: 'valkeys://host' }).VALKEY_URL).toBe('rediss://host')
})

test('settings that would leave the folder’s market behind are refused', async () => {
  const DATA_DIR = await mkdtemp(join(tmpdir(), 'cargo-test-'))
  onTestFinished(() => rm(DATA_DIR, { recursive: true }))
  await writeFile(join(DATA_DIR, 'cargo.sqlite'), '')
  await mkdir(join(DATA_DIR, 'files'))
  await expect(startServer(readSettings({ DATA_DIR, DATABASE_URL }))).rejects.toThrow(/^DATABASE_URL: .*move/)
  await expect(startServer(readSettings({ DATA_DIR, S3_URL }))).rejects.toThrow(/^S3_URL: .*move/)
})
