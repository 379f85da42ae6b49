import { setImmediate as nextTurn } from 'node:timers/promises'
import { expect, test } from 'vitest'
import { FairQueue } from '../../src/infra/fairQueue'
import { createRouter } from '../../src/services/geo/roads/router'
import { outcome, times } from '../fixtures'
import { north, TOWN } from '../support'

test("someone's backlog waits behind a newcomer, and work that fails gives its place back", async () => {
  const queue = new FairQueue({ atOnce: 1, mostPerUser: 3 })
  const served = []
  const ask = (userId) => outcome(queue.run(userId, () => nextTurn().then(() => served.push(userId))))
  expect(await Promise.all([...'aaaab'].map(ask))).toEqual(['ok', 'ok', 'ok', 'rate_limited', 'ok'])
  expect(served.join('')).toBe('abaa')
  await times(3, () => outcome(queue.run('a', () => Promise.reject({ code: 'failed' }))))
  expect(await ask('a')).toBe('ok')
})

test("one person's flood of routes gets estimates, and holds one place in the roads' queue", async () => {
  const load = { now: 0, most: 0 }
  async function route() {
    load.most = Math.max(load.most, ++load.now)
    await nextTurn()
    load.now--
    return { km: 1, seconds: 60, shape: '' }
  }
  const eta = createRouter(() => [{ folder: 'world', bounds: [-180, -90, 180, 90], counts: {}, roads: { route } }])
  const flood = times(300, async (index) => (await eta(TOWN, north(1 + index), 'van', 'flooder')).source)
  expect((await eta(TOWN, north(0.5), 'van', 'neighbour')).source).toBe('road')
  expect((await flood).filter((source) => source === 'road')).toHaveLength(20)
  expect(load.most).toBe(2)
})
