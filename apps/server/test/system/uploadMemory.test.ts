import { LIMITS } from '@cargo/domain'
import sharp from 'sharp'
import { expect, test } from 'vitest'
import { prepareUpload } from '../../src/files/prepareUpload'
import { outcome, times } from '../fixtures'

const blank = (side) => sharp({ create: { width: side, height: side, channels: 3, background: 'grey' } })

test('a 52-megapixel photo is taken, unless its decoder would hold all of it in memory', async () => {
  const photo = (progressive) => blank(7200).jpeg({ progressive, optimiseCoding: false }).toBuffer()
  expect(await outcome(prepareUpload(await photo(false)))).toBe('ok')
  expect(await outcome(prepareUpload(await photo(true)))).toBe('image_too_large')
})

test('photos that would overfill the queue are told to come back, and are taken when they do', async () => {
  const largest = Buffer.concat([await blank(8).jpeg().toBuffer()], LIMITS.fileBytes)
  const outcomes = await times(50, () => outcome(prepareUpload(largest)))
  expect(new Set(outcomes)).toEqual(new Set(['ok', 'rate_limited']))
  expect(await outcome(prepareUpload(largest))).toBe('ok')
})
