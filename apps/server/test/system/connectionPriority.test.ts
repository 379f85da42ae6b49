import { EventEmitter } from 'node:events'
import { expect, onTestFinished, test, vi } from 'vitest'
import { prioritiseConnections } from '../../src/infra/http/connectionPriority'

test('while connections arrive, requests pass a few at a time and in order, and otherwise at once', async () => {
  vi.useFakeTimers({ toFake: ['performance'] })
  onTestFinished(() => vi.useRealTimers())
  const server = new EventEmitter()
  const yieldToConnections = prioritiseConnections(server)
  async function orderOfWork() {
    const seen = []
    const requests = [1, 2, 3, 4, 5, 6].map((number) => yieldToConnections().then(() => seen.push(number)))
    await Promise.all([...requests, new Promise(setImmediate).then(() => seen.push('other'))])
    return seen
  }

  server.emit('connection')
  expect(await orderOfWork()).toEqual([1, 2, 3, 4, 'other', 5, 6])
  vi.advanceTimersByTime(20)
  expect(await orderOfWork()).toEqual([1, 2, 3, 4, 5, 6, 'other'])
})
