import { revalidate, revalidateChanged, watch } from '../src/data/freshness'

const stops = []
afterEach(() => {
  for (const stop of stops.splice(0)) stop()
})

function watching(key, refresh = async () => {}) {
  const spy = jest.fn(refresh)
  stops.push(watch(key, spy))
  return spy
}

test('news of one order refetches that order and the lists, and leaves other orders alone', async () => {
  const spies = [['order', 'a'], ['offers', 'a'], ['order', 'b'], ['orders']].map((key) => watching(key))
  await revalidateChanged('a')
  expect(spies.map((spy) => spy.mock.calls.length)).toEqual([1, 1, 0, 1])
})

test('a burst of news during a slow request costs one more request, however many screens show the data', async () => {
  let answer
  const slow = new Promise((resolve) => {
    answer = resolve
  })
  const spies = [watching(['feed'], () => slow), watching(['feed'], () => slow)]
  const burst = Array.from({ length: 20 }, () => revalidate('feed'))
  answer()
  await Promise.all(burst)
  expect(spies.flatMap((spy) => spy.mock.calls)).toHaveLength(2)
})

test('a failed request does not stop later ones', async () => {
  const spy = watching(['feed'], () => Promise.reject(new Error('no signal')))
  await revalidate()
  await revalidate()
  expect(spy).toHaveBeenCalledTimes(2)
})
