import { contract } from '@cargo/domain'
import { keychain } from 'expo-secure-store'
import { cache } from '../src/platform/cache/cache'
// What version 0.1.0 stored for a moderator who also drives, after a look at their own job and at the desk.
import { ofOthers, stored } from './support/releasedStore.json'
import { signal } from './support/signal'

const { id } = stored['personal/user']
const UNTOUCHED = {
  language: 'en',
  config: stored.config,
  'personal/user': stored['personal/user'],
  [`personal/drafts/${id}/newOrder`]: { values: { description: 'Half typed' } },
  [`personal/drafts/${id}/chat/outbox`]: [{ key: 'k', orderId: 'o', text: 'Not sent yet' }],
}
const OF_ANOTHER_USER = Object.entries(stored)
  .filter(([key]) => key.startsWith('personal/replies/'))
  .map(([key, value]) => [key.replace(id, 'earlier-user'), value])

const store = (entries) => {
  for (const [key, value] of entries) cache.set(key, JSON.stringify(value))
}
const storedText = () =>
  cache
    .keys()
    .map((key) => key + cache.get(key))
    .join('\n')
const leftOfOthers = () => ofOthers.filter((text) => storedText().includes(text))

store([...Object.entries({ ...stored, ...UNTOUCHED }), ...OF_ANOTHER_USER])
keychain.set('tokens', JSON.stringify({ sessionToken: 'session', refreshToken: 'refresh' }))
signal.set(false)
const heldBefore = leftOfOthers()

// The app reads its storage as it loads.
const { openApp, press, see } = require('./support/app')
const { upgradeCopies } = require('../src/data/upgradeCopies')
const { deviceCopies } = require('../src/data/deviceCopies')

function expectTodaysShapes() {
  const copy = (...key) => deviceCopies(id).read({ key, keep: true })
  const [jobs] = copy('orders', 'provider', 'active')
  const orderId = jobs.items[0].id
  const replies = {
    listOrders: jobs,
    getOrder: copy('order', orderId),
    getProfile: copy('provider').profile,
    listProof: copy('proof', orderId),
    listQuestions: { items: copy('questions', orderId), nextCursor: null },
    listMessages: copy('messages', orderId)[0],
  }
  for (const [call, reply] of Object.entries(replies))
    expect([call, contract[call].reply.safeParse(reply).error]).toEqual([call, undefined])
}

test('an upgrade clears moderation data, and the running job still opens without signal', async () => {
  expect(heldBefore).toEqual(expect.arrayContaining(['Waiting Driver', '+77012000001', 'Never came', 'Rocky ground']))
  expect(leftOfOthers()).toEqual([])
  expect(storedText()).not.toContain('earlier-user')
  for (const [key, value] of Object.entries(UNTOUCHED)) expect(JSON.parse(cache.get(key))).toEqual(value)
  expectTodaysShapes()

  await openApp()
  await press(/12 Industrial Street/)
  await see('Lift my own job')
  await press(/^Chat/)
  await see('At the north gate')
})

test('it is cleared when nobody is signed in, too', () => {
  store(OF_ANOTHER_USER)
  upgradeCopies()
  expect(cache.keys().sort()).toEqual(['config', 'language'])
})
