import { act, fireEvent, render, screen } from '@testing-library/react-native'
import { z } from 'zod'
import '../index'
import { drafts } from '../src/data'
import { DraftNotice, FormField, useDraftForm } from '../src/ui'

jest.mock('../src/data/drafts', () => {
  const { saved } = require('../src/platform/cache/saved')
  return { drafts: saved }
})

const schema = z.object({ rate: z.string().optional(), plate: z.string() })
const SAVED = { rate: '90000', plate: 'A1' }
let form

function Form({ subject = 'van', base = SAVED, suggested }) {
  form = useDraftForm(subject, schema, base, { suggested })
  return (
    <>
      <DraftNotice draft={form.draft} />
      <FormField control={form.control} name="rate" label="Rate" />
      <FormField control={form.control} name="plate" label="Plate" />
    </>
  )
}

const type = (label, text) => fireEvent.changeText(screen.getByLabelText(label), text)
const shown = () => ['Rate', 'Plate'].map((label) => screen.getByLabelText(label).props.value)
const isMarked = () => screen.queryByText('Draft, not sent yet') !== null
function reopen(props) {
  screen.unmount()
  render(<Form {...props} />)
}

beforeEach(() => {
  drafts.remove('van')
  render(<Form />)
})

test('an abandoned change comes back marked as unsent, and can be discarded', () => {
  type('Rate', '9')
  expect(isMarked()).toBe(false)
  reopen()
  expect([isMarked(), ...shown()]).toEqual([true, '9', 'A1'])
  fireEvent.press(screen.getByRole('button', { name: 'Discard' }))
  expect([isMarked(), ...shown()]).toEqual([false, '90000', 'A1'])
  expect(drafts.read('van')).toBeUndefined()
  type('Plate', 'B2')
  expect(isMarked()).toBe(false)
  expect(drafts.read('van')).toEqual({ values: { plate: 'B2' }, basedOn: { plate: 'A1' } })
})

test('a change that is typed back leaves no draft', () => {
  type('Rate', '9')
  type('Rate', '90000')
  expect(drafts.read('van')).toBeUndefined()
})

test('untouched fields follow what is saved, and a clash is pointed out', () => {
  type('Rate', '9')
  screen.rerender(<Form base={{ ...SAVED, plate: 'B2' }} />)
  expect([isMarked(), ...shown()]).toEqual([false, '9', 'B2'])
  reopen({ base: { rate: '70000', plate: 'C3' } })
  expect(shown()).toEqual(['9', 'C3'])
  expect(screen.getByText('The saved version has changed since.')).toBeTruthy()
})

test('a change that was saved after all is not called unsent', () => {
  type('Rate', '9')
  reopen({ base: { ...SAVED, rate: '9' } })
  expect(isMarked()).toBe(false)
})

test('a cleared field stays cleared', () => {
  act(() => form.setValue('rate', undefined))
  reopen()
  expect(shown()).toEqual(['', 'A1'])
})

test('each subject has a draft of its own', () => {
  type('Rate', '9')
  screen.rerender(<Form subject="crane" />)
  expect(shown()).toEqual(['90000', 'A1'])
  screen.rerender(<Form />)
  expect(shown()).toEqual(['9', 'A1'])
})

test('a suggestion starts no draft, and never overrides one', () => {
  reopen({ suggested: { plate: 'S1' } })
  act(() => form.setValue('plate', 'S2'))
  expect(drafts.read('van')).toBeUndefined()
  type('Rate', '9')
  reopen({ suggested: { plate: 'S3' } })
  expect(shown()).toEqual(['9', 'S2'])
})

test.each([
  [{ rate: '9', plate: 'A1' }, {}],
  [{ values: { rate: '9', plate: 'A1' }, step: 'rates' }, { step: 'rates' }],
])('a draft of an earlier release opens: %j', (stored, extras) => {
  drafts.write('van', stored)
  reopen()
  expect([isMarked(), ...shown()]).toEqual([true, '9', 'A1'])
  expect(form.draft.extras()).toEqual(extras)
})
