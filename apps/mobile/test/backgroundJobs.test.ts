import { applyPings, EMPTY_TRACK, HOUR, MINUTE, SECOND } from '@cargo/domain'
import { gps } from 'expo-location'
import { AppState } from 'react-native'
import { PositionReporter } from '../src/features/provider/positionReporting/PositionReporter'
import { deviceLocation } from '../src/platform/location/location'

/** What Android 16 allows an active app's jobs in an hour. */
const JOB_QUOTA_MS = 20 * MINUTE

/** No send ends until the test answers it, as when the signal is weak and the app's timers are stopped. */
function onWeakSignal() {
  const phone = { sends: [], saved: [] }
  phone.reporter = new PositionReporter((batch) => new Promise((answer) => phone.sends.push({ batch, answer })), {
    read: () => phone.saved,
    write: (saved) => Object.assign(phone, { saved }),
  })
  phone.read = (lat, time = Date.now()) => void phone.reporter.record([{ lat, lng: 71, time, speed: 10 }])
  phone.sent = () => phone.sends.map(({ batch }) => batch.pings.map(({ lat }) => lat))
  return phone
}

const pass = (ms) => jest.advanceTimersByTimeAsync(ms)

beforeEach(() => jest.useFakeTimers())
afterEach(() => jest.useRealTimers())

test("an hour of sends that hang stays within Android's quota for jobs, and loses no position", async () => {
  const phone = onWeakSignal()
  AppState.currentState = 'active'
  gps.permission = 'precise'
  deviceLocation.onReport((readings) => phone.reporter.record(readings))
  await deviceLocation.startReporting({ title: 'Sharing your position', body: '' })

  const { timeInterval } = gps.task.options
  const jobs = []
  for (let passed = 0; passed < HOUR; passed += timeInterval) {
    const job = { start: Date.now(), end: Number.POSITIVE_INFINITY }
    jobs.push(job)
    void gps.report({ lat: 51, lng: 71 }).then(() => Object.assign(job, { end: Date.now() }))
    await pass(timeInterval)
  }
  expect(jobs.reduce((held, { start, end }) => held + end - start, 0)).toBeLessThan(JOB_QUOTA_MS)
  expect(jobs).toHaveLength(360)
  expect(phone.saved).toHaveLength(360)
})

test('a ping is saved before anything is awaited', () => {
  const phone = onWeakSignal()
  phone.read(51)
  expect(phone.saved).toMatchObject([{ lat: 51 }])
})

test('a send that hangs expires by the clock, and its late arrival moves nobody back', async () => {
  const phone = onWeakSignal()
  for (const lat of [51, 51.001, 51.002]) {
    jest.setSystemTime(Date.now() + 10 * SECOND)
    phone.read(lat)
  }
  expect(phone.sent()).toEqual([[51], [51, 51.001, 51.002]])

  const [expired, current] = phone.sends
  const track = applyPings(EMPTY_TRACK, current.batch, Date.now())
  expect(applyPings(track, expired.batch, Date.now() + 9 * SECOND).fix).toEqual(track.fix)

  expired.answer()
  await pass(0)
  void phone.reporter.flush()
  expect(phone.sends).toHaveLength(2)
  current.answer()
  await pass(0)
  expect(phone.saved).toEqual([])
})

test('readings that were taken 10 s apart are all sent, however unevenly their jobs start', async () => {
  const phone = onWeakSignal()
  const start = Date.now()
  for (const [index, delay] of [3000, 0, 1500, 200].entries()) {
    const takenAt = start + index * 10 * SECOND
    jest.setSystemTime(takenAt + delay)
    phone.read(index, takenAt)
    phone.sends.at(-1).answer()
    await pass(0)
  }
  expect(phone.sent()).toEqual([[0], [1], [2], [3]])
})
