import { ApiError, NetworkError } from '@cargo/client'
import { applyPings, EMPTY_TRACK, HOUR, LIMITS, SECOND } from '@cargo/domain'
import { PositionReporter } from '../src/features/provider/positionReporting/PositionReporter'

const START = Date.UTC(2030, 0, 1)

function vehicle(shelved = []) {
  const state = { now: START, failure: null, batches: [], shelved }
  const reporter = new PositionReporter(
    async (batch) => {
      if (state.failure) throw state.failure
      state.batches.push(batch)
    },
    { read: () => state.shelved, write: (pings) => Object.assign(state, { shelved: pings }) },
    () => state.now,
  )
  const reading = (speed = 10) => ({ lat: 51 + (state.now - START) / 1e7, lng: 71, time: state.now, speed })
  /** Each second the heartbeat fires, and so does the receiver unless it is silent. */
  async function pass(seconds, { isSilent = false } = {}) {
    for (let second = 0; second < seconds; second++) {
      if (!isSilent) await reporter.record([reading()])
      await reporter.beat()
      state.now += SECOND
    }
  }
  const sentSeconds = () => state.batches.map(({ pings }) => pings.map(({ at }) => (Date.parse(at) - START) / SECOND))
  return { state, reporter, reading, pass, sentSeconds }
}

test('a phone that reports every second sends every 10 s', async () => {
  const { pass, sentSeconds } = vehicle()
  await pass(35)
  expect(sentSeconds()).toEqual([[0], [10], [20], [30]])
})

test('a reading that comes slightly early does not cost an interval', async () => {
  const { state, reporter, reading } = vehicle()
  for (const gap of [0, 9900, 10_050, 9800]) {
    state.now += gap
    await reporter.record([reading()])
  }
  expect(state.batches).toHaveLength(4)
})

test.each([0, null])('a parked vehicle with speed %s keeps pinging after its phone goes silent', async (speed) => {
  const { state, reporter, reading, pass } = vehicle()
  await reporter.record([reading(speed)])
  await pass(181, { isSilent: true })
  expect(state.batches).toHaveLength(19)
  expect(state.batches.at(-1).pings).toEqual([{ lat: 51, lng: 71, at: new Date(START + 180 * SECOND).toISOString() }])
})

test('a vehicle that enters a tunnel sends its last position once, and then nothing', async () => {
  const { pass, sentSeconds } = vehicle()
  await pass(5)
  await pass(120, { isSilent: true })
  expect(sentSeconds()).toEqual([[0], [10]])
})

test('positions gathered without signal go up in one batch, once', async () => {
  const { state, pass, sentSeconds } = vehicle()
  state.failure = new NetworkError()
  await pass(40)
  state.failure = null
  await pass(11)
  expect(sentSeconds()).toEqual([[0, 10, 20, 30, 40], [50]])
})

test('a long outage keeps the newest positions that one batch can hold', async () => {
  const { state, reporter, pass, sentSeconds } = vehicle()
  state.failure = new NetworkError()
  await pass((LIMITS.pingsPerBatch + 5) * 10)
  state.failure = null
  await reporter.flush()
  expect(sentSeconds()[0]).toHaveLength(LIMITS.pingsPerBatch)
  expect(sentSeconds()[0][0]).toBe(50)
})

test.each([
  [400, [[10]]],
  [429, [[0, 10]]],
  [500, [[0, 10]]],
])('after a %i, only a batch that can still be accepted is kept', async (status, expected) => {
  const { state, pass, sentSeconds } = vehicle()
  state.failure = new ApiError({ status, title: '', code: 'internal' })
  await pass(10)
  state.failure = null
  await pass(1)
  expect(sentSeconds()).toEqual(expected)
})

test('readings that the system delivers together are thinned and keep their spacing', async () => {
  const { state, reporter, reading, sentSeconds } = vehicle()
  const readings = Array.from({ length: 7 }, (_, index) => ({ ...reading(), time: START + index * 5 * SECOND }))
  state.now += 30 * SECOND
  await reporter.record(readings)
  expect(sentSeconds()).toEqual([[0, 10, 20, 30]])
})

test.each([HOUR, -HOUR])("a phone whose clock is %i ms off the satellites' is seen as current", async (error) => {
  const { state, reporter, reading } = vehicle()
  await reporter.record([{ ...reading(), time: START - error }])
  const receivedAt = START - error
  expect(applyPings(EMPTY_TRACK, state.batches[0], receivedAt).fix).toEqual({ lat: 51, lng: 71, at: receivedAt })
})

test('setting the clock back does not stop the pings', async () => {
  const { state, pass } = vehicle()
  await pass(1)
  state.now -= HOUR
  await pass(11)
  expect(state.batches).toHaveLength(3)
})

test('nothing from before a reset is ever sent', async () => {
  const { state, reporter, reading, pass } = vehicle()
  state.failure = new NetworkError()
  await reporter.record([reading(0)])
  reporter.reset()
  state.failure = null
  await reporter.flush()
  await pass(30, { isSilent: true })
  expect(state.batches).toEqual([])
})

test('positions that were unsent when the app was killed go up after its next start, once', async () => {
  const killed = vehicle()
  await killed.pass(15)
  killed.state.failure = new NetworkError()
  await killed.pass(25)

  const { state, pass, sentSeconds } = vehicle(killed.state.shelved)
  state.now += 60 * SECOND
  await pass(15)
  expect(sentSeconds()).toEqual([[20, 30, 60], [70]])
  expect(state.shelved).toEqual([])
})

test('going off duty also forgets the positions that were saved', async () => {
  const { state, reporter, pass } = vehicle()
  state.failure = new NetworkError()
  await pass(15)
  expect(state.shelved).toHaveLength(2)
  reporter.reset()
  expect(state.shelved).toEqual([])
})
