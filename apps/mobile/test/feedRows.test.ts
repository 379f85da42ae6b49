import { withOrder } from '../src/features/provider/feed/withOrder'

const pagesOf = (hasMore) => [
  { items: [{ id: '8' }, { id: '6' }], next: '6' },
  { items: [{ id: '4' }, { id: '2' }], ...(hasMore && { next: '2' }) },
]
const idsIn = (pages) => pages.map(({ items }) => items.map(({ id }) => id).join('')).join(' ')

test.each([
  ['9', true, '986 42'],
  ['6', true, '86 42'],
  ['5', true, '86 542'],
  ['1', false, '86 421'],
  ['1', true, '86 42'],
])('order %s takes its place once (more pages: %s)', (id, hasMore, expected) => {
  expect(idsIn(withOrder(pagesOf(hasMore), id, { id }))).toBe(expected)
})

test('an order that has gone leaves its page, and an empty feed takes its first order', () => {
  expect(idsIn(withOrder(pagesOf(true), '4'))).toBe('86 2')
  expect(idsIn(withOrder([{ items: [] }], '4', { id: '4' }))).toBe('4')
})
