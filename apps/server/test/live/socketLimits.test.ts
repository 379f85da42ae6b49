import { channels } from '@cargo/domain'
import { expect } from 'vitest'
import { test } from '../fixtures'
import { until } from '../support'

test('a frame may have 4 KB', async ({ market }) => {
  const socket = await (await market.client()).connect()
  socket.socket.send('{"type":"heartbeat"}'.padEnd(4096))
  expect(await socket.settle()).toBe('heartbeat')
  socket.socket.send('{"type":"heartbeat"}'.padEnd(4097))
  expect(await until(() => socket.closeCode)).toBe(1009)
})

test('a socket may send 1,000 frames between checks', async ({ market }) => {
  const socket = await (await market.client()).connect()
  // Signing in was the first, and settling is the last.
  for (let count = 0; count < 998; count++) socket.send({ type: 'unsubscribe', channel: 'none' })
  expect(await socket.settle()).toBe('heartbeat')
  expect([await socket.settle(), socket.closeCode]).toEqual(['closed', 1008])
})

test('a socket may hold 100 subscriptions', async ({ market }) => {
  const [clients, provider] = [[], await market.provider()]
  const socket = await provider.connect()
  const answers = []
  for (let count = 0; count < 101; count++) {
    if (count % 20 === 0) clients.push(await market.client())
    answers.push(await socket.subscribe(channels.order((await clients.at(-1).order()).id)))
  }
  expect(answers).toEqual([...Array(100).fill('subscribed'), 'refused'])
})

test("a user's 51st socket replaces the oldest", async ({ market }) => {
  const client = await market.client()
  const sockets = []
  for (let count = 0; count < 51; count++) sockets.push(await client.connect())
  await until(() => sockets[0].closeCode)
  expect(await sockets[1].settle()).toBe('heartbeat')
})
