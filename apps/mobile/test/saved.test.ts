import { cache } from '../src/platform/cache/cache'
import { PERSONAL, REPLIES, saved } from '../src/platform/cache/saved'

afterEach(() => jest.restoreAllMocks())

test('when storage is full, copies of replies make way for a draft', () => {
  saved.write(`${REPLIES}orders`, ['an order'])
  saved.write(`${PERSONAL}earlier`, 'kept')
  jest.spyOn(cache, 'set').mockImplementationOnce(() => {
    throw new Error('full')
  })
  saved.write(`${PERSONAL}draft`, 'typed')
  expect(saved.keys(PERSONAL).map(saved.read).sort()).toEqual(['kept', 'typed'])
})

test('a damaged value reads as missing', () => {
  cache.set('damaged', '{"half":')
  expect(saved.read('damaged')).toBeUndefined()
})
