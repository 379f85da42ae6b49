import { resolve } from 'node:path'
import { expect } from 'vitest'
import { readSettings, SetupError } from '../../src'
import { test } from '../fixtures'

const RELAY = { SMS_RELAY_URL: 'https://relay.example/send', PHONE_COUNTRIES: 'KZ' }

test('the defaults are private to this machine and sit above real use', () => {
  const settings = readSettings({ PORT: '', SMS_RELAY_URL: ' ' })
  expect(settings).toMatchObject({
    PORT: 3000,
    HOST: '127.0.0.1',
    DATA_DIR: resolve('data'),
    CODES_PER_IP_HOUR: 30,
    MODERATOR_PHONES: [],
    TRUSTED_PROXIES: [],
  })
  expect(settings.CODES_PER_DAY).toBeGreaterThanOrEqual(2000)
})

test('lists are read as operators type them', () => {
  expect(
    readSettings({ PHONE_COUNTRIES: 'kz, uz,', MODERATOR_PHONES: '8 701 234-56-78, +998 90 123 45 67' }),
  ).toMatchObject({
    PHONE_COUNTRIES: ['KZ', 'UZ'],
    MODERATOR_PHONES: ['+77012345678', '+998901234567'],
  })
})

test.for([
  [{ PORT: 'eighty' }, /^PORT: must be a number/],
  [{ PORT: '70000' }, /^PORT: /],
  [{ DATABASE_URL: 'mysql://host/db' }, /^DATABASE_URL: .*postgres/],
  [{ PHONE_COUNTRIES: 'Kazakhstan' }, /^PHONE_COUNTRIES: .*two-letter/],
  [{ MODERATOR_PHONES: '12345' }, /^MODERATOR_PHONES: "12345"/],
  [{ MODERATOR_PHONES: '+998901234567', PHONE_COUNTRIES: 'KZ' }, /^MODERATOR_PHONES: .*PHONE_COUNTRIES/],
  [{ CODES_PER_IP_HOUR: '0' }, /^CODES_PER_IP_HOUR: /],
  [{ TRUSTED_PROXIES: 'yes' }, /^TRUSTED_PROXIES: /],
  [{ ...RELAY, PHONE_COUNTRIES: '' }, /^PHONE_COUNTRIES: is required/],
  [{ ...RELAY, SMS_RELAY_URL: 'relay.example' }, /^SMS_RELAY_URL: .*http/],
  [{ ...RELAY, SMS_RELAY_HEADERS: 'Authorization: x' }, /^SMS_RELAY_HEADERS: .*JSON/],
  [{ ...RELAY, SMS_RELAY_HEADERS: '{"Api Key": "x"}' }, /^SMS_RELAY_HEADERS: /],
  [{ ...RELAY, SMS_RELAY_METHOD: 'GET' }, /^SMS_RELAY_URL: .*\{to\} and \{text\}/],
  [{ ...RELAY, SMS_RELAY_BODY: 'To={to}&Body={message}' }, /^SMS_RELAY_BODY: .*\{to\} and \{text\}/],
  [{ PORT: 'x', EXPO_BASE_URL: 'x' }, /^PORT: .*\nEXPO_BASE_URL: /],
])('%j is refused at start, by name', ([environment, message]) => {
  expect(() => readSettings(environment)).toThrow(SetupError)
  expect(() => readSettings(environment)).toThrow(message)
})
