import fc from 'fast-check'
import { expect, test } from 'vitest'
import { applyPings, DAY, EMPTY_TRACK, KM_PER_DEGREE, SECOND, toIso } from '../src'

const START = Date.parse('2030-01-01T00:00:00Z')
const latAt = (km) => 50 + km / KM_PER_DEGREE

/** Each batch is `[second received, [km, second taken]…]`, sent without delay unless `sent` says when. */
function trackOf(...batches) {
  return batches.reduce((track, { received, sent = received, pings }) => {
    const batch = {
      pings: pings.map(([km, second]) => ({ lat: latAt(km), lng: 70, at: toIso(START + second * SECOND) })),
      sentAt: toIso(START + sent * SECOND),
    }
    return applyPings(track, batch, START + received * SECOND)
  }, EMPTY_TRACK)
}
const single = (km, second) => ({ received: second, pings: [[km, second]] })

test('motorway speed is believed, and so is a long way after a long silence', () => {
  expect(trackOf(single(0, 0), single(0.4, 10), single(100, 3600)).fix.lat).toBe(latAt(100))
})

test('scattered jumps never add up to a move, but three that agree replace a wrong first fix', () => {
  expect(trackOf(single(0, 0), single(40, 10), single(80, 20), single(40, 30), single(80, 40)).fix.lat).toBe(latAt(0))
  expect(trackOf(single(500, 0), single(0, 10), single(0.1, 20), single(0.2, 30)).fix.lat).toBe(latAt(0.2))
})

test('one jump that is sent three times counts once', () => {
  const repeats = [10, 11, 12].map((received) => ({ received, sent: 10, pings: [[40, 10]] }))
  expect(trackOf(single(0, 0), ...repeats).fix.lat).toBe(latAt(0))
})

test('a phone whose clock is put back keeps reporting', () => {
  const { fix } = trackOf(single(0, 0), { received: 10, sent: -3590, pings: [[0.1, -3590]] })
  expect(fix).toEqual({ lat: latAt(0.1), lng: 70, at: START + 10 * SECOND })
})

test("a receiver's empty answers, at 0, 0 or dated long ago, are no position", () => {
  const at = toIso(START)
  expect(applyPings(EMPTY_TRACK, { pings: [{ lat: 0, lng: 0, at }], sentAt: at }, START).fix).toBeNull()
  expect(trackOf({ received: 0, pings: [[0, (-7000 * DAY) / SECOND]] }).fix).toBeNull()
})

test('requests that overtake each other leave the newest position', () => {
  const seconds = [0, 10, 20, 30, 40]
  const arrivals = fc.shuffledSubarray([...seconds, ...seconds], { minLength: 10 })
  const newestWins = (order) => {
    const batches = order.map((sent, index) => ({ received: 50 + index, sent, pings: [[sent / 200, sent]] }))
    return trackOf(...batches).fix.lat === latAt(0.2)
  }
  fc.assert(fc.property(arrivals, newestWins), { seed: 1 })
})
