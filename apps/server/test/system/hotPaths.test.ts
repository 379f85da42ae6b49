import { SECOND } from '@cargo/domain'
import { expect, onTestFinished, test, vi } from 'vitest'
import { gathered } from '../../src/infra/gathered'
import { localRateLimiter } from '../../src/infra/rateLimit'
import { turnstile } from '../../src/infra/turnstile'

test("a key's allowance holds for its whole window, whenever that began, and then starts afresh", () => {
  vi.useFakeTimers({ toFake: ['performance'] })
  onTestFinished(() => vi.useRealTimers())
  const use = localRateLimiter({ name: 'test', uses: 2, perSeconds: 60 })
  use('early')
  vi.advanceTimersByTime(50 * SECOND)
  expect([use('late'), use('late'), use('late'), use('other')]).toEqual([0, 0, 60 * SECOND, 0])
  vi.advanceTimersByTime(59 * SECOND)
  expect(use('late')).toBe(SECOND)
  vi.advanceTimersByTime(SECOND)
  expect([use('late'), use('late'), use('late')]).toEqual([0, 0, 60 * SECOND])
})

test('look-ups made together share queries, each gets its own answer, and a failure is not kept', async () => {
  const loadAll = vi.fn(async (keys) => new Map(keys.filter((key) => key > 0).map((key) => [key, -key])))
  const load = gathered(loadAll)
  const keys = Array.from({ length: 300 }, (_, key) => key)
  expect(await Promise.all(keys.map(load))).toEqual([undefined, ...keys.slice(1).map((key) => -key)])
  expect(loadAll.mock.calls.map(([asked]) => asked.length)).toEqual([256, 44])
  loadAll.mockRejectedValueOnce(new Error('Away'))
  await expect(load(1)).rejects.toThrow('Away')
  expect(await load(1)).toBe(-1)
})

test('a turnstile lets a few through at once, and the rest in order while other work goes on', async () => {
  const pass = turnstile(2)
  const seen = []
  const all = [1, 2, 3, 4, 5].map(async (number) => {
    await pass()
    seen.push(number)
  })
  setImmediate(() => seen.push('other'))
  await Promise.all(all)
  expect(seen).toEqual([1, 2, 3, 4, 'other', 5])
})
