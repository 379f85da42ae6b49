import { SECOND } from '@cargo/domain'
import { expect, onTestFinished, test, vi } from 'vitest'
import { startMarket } from '../fixtures'
import { until } from '../support'

test('a socket that answers nothing is dropped, and one that answers stays', async () => {
  vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] })
  onTestFinished(() => vi.useRealTimers())
  const client = await (await startMarket()).client()
  const [alive, silent] = [await client.connect(), await client.connect()]
  silent.socket.pause()
  for (let check = 0; check < 3; check++) {
    vi.advanceTimersByTime(30 * SECOND)
    expect(await alive.settle()).toBe('heartbeat')
  }
  silent.socket.resume()
  expect(await until(() => silent.closeCode)).toBe(1006)
})
