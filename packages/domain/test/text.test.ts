import { describe, expect, test } from 'vitest'
import { formatPhone, LANGUAGES } from '../src'
import { translate } from '../src/translate'

const PLURAL_FORM = /_(zero|one|two|few|many|other)$/

/** The app's catalogue holds the shared text too. */
const textOf = async (language) =>
  flatten((await import(`../../../apps/mobile/src/shell/text/${language}.ts`))[language])

function flatten(tree, prefix = '') {
  return Object.entries(tree).flatMap(([name, branch]) =>
    typeof branch === 'string' ? [[prefix + name, branch]] : flatten(branch, `${prefix}${name}.`),
  )
}

const placeholdersOf = (text) => [...new Set(text.match(/{{.*?}}/g))].sort()

/** Each key that a language needs, with its placeholders. A plural takes those of the English `other`. */
function neededBy(language, english) {
  const forms = new Intl.PluralRules(language).resolvedOptions().pluralCategories
  return english.flatMap(([key, text]) => {
    if (!PLURAL_FORM.test(key)) return [[key, placeholdersOf(text)]]
    return key.endsWith('_other') ? forms.map((form) => [key.replace(/other$/, form), placeholdersOf(text)]) : []
  })
}

describe.each(LANGUAGES.filter((language) => language !== 'en'))('%s', (language) => {
  test('has exactly the English keys and placeholders, in each of its plural forms', async () => {
    const found = (await textOf(language)).map(([key, text]) => [key, placeholdersOf(text)])
    expect(Object.fromEntries(found)).toEqual(Object.fromEntries(neededBy(language, await textOf('en'))))
  })

  test('leaves nothing empty or in English', async () => {
    const english = new Set((await textOf('en')).map(([, text]) => text))
    const hasWords = (text) => /[a-z]/.test(text.replace(/{{.*?}}|Cargo Booking/g, ''))
    expect((await textOf(language)).filter(([, text]) => !text || (english.has(text) && hasWords(text)))).toEqual([])
  })
})

test.each(LANGUAGES)('the code in %s starts a text that fits one UCS-2 segment', (language) => {
  const text = translate(language, 'sms.code', { code: '123456' })
  expect(text).toMatch(/^123456 /)
  expect(text.length).toBeLessThanOrEqual(70)
})

test.each([
  ['+77012345678', '+7 701 234 56 78'],
  ['+12025550123', '+1 202 555 0123'],
  ['+998901234567', '+998 901 234 567'],
  ['+447911123456', '+44 791 112 3456'],
  ['+4520123456', '+45 201 234 56'],
  ['87172550011', '8 717 255 00 11'],
  ['2501234', '250 1234'],
  ['not a number', 'not a number'],
  [null, ''],
])('the number %s reads as "%s"', (phone, shown) => {
  expect(formatPhone(phone).replaceAll('\u00a0', ' ')).toBe(shown)
})
