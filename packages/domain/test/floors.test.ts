import { expect, test } from 'vitest'
import { detailsFormSchema, issue } from '../src'

const floor = detailsFormSchema.shape.pickupFloor

test.for(['3', '3rd', '3rd floor', 'Floor 3', '3-й', '3ий', '3 этаж', '3-й эт.', '3-қабат', '3-ші қабат'])(
  '"%s" is the third floor',
  (typed) => expect(floor.parse(typed)).toBe(3),
)

test('a basement keeps its sign', () => expect(floor.parse('-1st')).toBe(-1))

test.for(['third', '3-4', '3/9', 'th'])('"%s" is answered with the range of floors', (typed) => {
  expect(floor.safeParse(typed).error.issues).toMatchObject([{ message: issue('outOfRange', { min: -5, max: 120 }) }])
})
