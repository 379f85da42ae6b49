import { revalidate, revalidateAll, revalidateChanged, watch } from '../src/data/freshness'

const stops = []
afterEach(() => {
  for (const stop of stops.splice(0)) stop()
})

const FEED = { key: ['feed'], refreshOn: 'anyChange' }
const ofOrder = (name, id) => ({ key: [name, id], refreshOn: { order: id } })
const callsOf = (spies) => spies.map((spy) => spy.mock.calls.length)

function watching(resource, refresh = async () => {}) {
  const spy = jest.fn(refresh)
  stops.push(watch(resource, spy))
  return spy
}

test('news of one order refetches that order and the lists, and leaves other orders alone', async () => {
  const spies = [ofOrder('order', 'a'), ofOrder('offers', 'a'), ofOrder('order', 'b'), FEED].map((resource) =>
    watching(resource),
  )
  await revalidateChanged({ orderId: 'a' })
  expect(callsOf(spies)).toEqual([1, 1, 0, 1])
  await revalidateChanged({ orderId: 'b', onlyFeed: true })
  expect(callsOf(spies)).toEqual([1, 1, 1, 1])
})

test('catching up refetches what follows changes, and nothing else', async () => {
  const lookups = ['mount', 'never'].map((refreshOn) => ({ key: [refreshOn], refreshOn }))
  const spies = [ofOrder('order', 'a'), FEED, ...lookups].map((resource) => watching(resource))
  await revalidateAll()
  expect(callsOf(spies)).toEqual([1, 1, 0, 0])
})

test('a burst of news during a slow request costs one more request, however many screens show the data', async () => {
  let answer
  const slow = new Promise((resolve) => {
    answer = resolve
  })
  const spies = [watching(FEED, () => slow), watching(FEED, () => slow)]
  const burst = Array.from({ length: 20 }, () => revalidate(FEED))
  answer()
  await Promise.all(burst)
  expect(spies.flatMap((spy) => spy.mock.calls)).toHaveLength(2)
})

test('a failed request does not stop later ones', async () => {
  const spy = watching(FEED, () => Promise.reject(new Error('no signal')))
  await revalidateAll()
  await revalidateAll()
  expect(spy).toHaveBeenCalledTimes(2)
})
