import { expect } from 'vitest'
import { readSettings } from '../src'
import { startMarket, test } from './fixtures'

const FINGERPRINT = Array(32).fill('AB').join(':')

test('the server vouches for the operator’s phone apps, for the web app’s links only', async () => {
  const settings = {
    APP_ID: 'kz.example.cargo',
    ANDROID_FINGERPRINTS: FINGERPRINT.toLowerCase(),
    APPLE_TEAM_ID: 'ABCDE12345',
  }
  const { url } = await startMarket({ settings })
  async function read(name) {
    const response = await fetch(`${url}/.well-known/${name}`, { redirect: 'error' })
    expect(response.headers.get('content-type')).toMatch(/^application\/json/)
    return response.json()
  }
  expect(await read('assetlinks.json')).toMatchObject([
    { target: { package_name: 'kz.example.cargo', sha256_cert_fingerprints: [FINGERPRINT] } },
  ])
  expect((await read('apple-app-site-association')).applinks.details).toEqual([
    { appIDs: ['ABCDE12345.kz.example.cargo'], components: [{ '/': '/app/*' }] },
  ])
})

test('a SHA-1 fingerprint, which the consoles show beside the right one, stops the start', () => {
  expect(() => readSettings({ ANDROID_FINGERPRINTS: FINGERPRINT.slice(0, 59) })).toThrow(
    /ANDROID_FINGERPRINTS.*SHA-256/,
  )
})
