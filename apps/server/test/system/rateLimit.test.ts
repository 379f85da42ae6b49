import { SECOND } from '@cargo/domain'
import { expect, onTestFinished, test, vi } from 'vitest'

import { localRateLimiter } from '../../src/infra/rateLimit'

test("a key's allowance holds for its whole window, whenever that began, and then starts afresh", async () => {
  vi.useFakeTimers({ toFake: ['performance'] })
  onTestFinished(() => vi.useRealTimers())
  const limiter = localRateLimiter({ name: 'test', uses: 2, perSeconds: 60 })
  const use = (...keys) => Promise.all(keys.map(limiter))
  await use('early')
  vi.advanceTimersByTime(50 * SECOND)
  expect(await use('late', 'late', 'late', 'other')).toEqual([0, 0, 60 * SECOND, 0])
  vi.advanceTimersByTime(59 * SECOND)
  expect(await use('late')).toEqual([SECOND])
  vi.advanceTimersByTime(SECOND)
  expect(await use('late', 'late', 'late')).toEqual([0, 0, 60 * SECOND])
})
