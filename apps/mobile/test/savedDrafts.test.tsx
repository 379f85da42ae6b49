import { renderHook } from '@testing-library/react-native'
import { z } from 'zod'
import '../index'
import { drafts } from '../src/data'
import { useDraftForm } from '../src/ui'

jest.mock('../src/data/drafts', () => {
  const { saved } = require('../src/platform/cache/saved')
  return { drafts: saved }
})

const schema = z.object({ text: z.string().trim().min(1) })

test.each([
  ['On time', false],
  ['Late', true],
])('with "%s" saved meanwhile, whether a draft of "On time " is unsent: %s', (text, isUnsent) => {
  drafts.write('review', { values: { text: 'On time ' }, basedOn: { text: '' } })
  const { result, rerender } = renderHook((base) => useDraftForm('review', schema, base), {
    initialProps: { text: '' },
  })
  expect(result.current.draft.hasChanges).toBe(true)
  rerender({ text })
  expect([result.current.draft.hasChanges, drafts.read('review') !== undefined]).toEqual([isUnsent, isUnsent])
})
