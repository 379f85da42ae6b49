import { DateTime } from 'luxon'

function startText() {
  jest.resetModules()
  require('../src/shell/text/setUpText')
  return require('../src/i18n')
}

test('Russian counts right on an engine without plural rules', async () => {
  const { chooseLanguage, i18n } = startText()
  await chooseLanguage('ru')
  const counted = [1, 2, 5, 11, 21, 24].map((count) => i18n.t('orders.shifts', { count }))
  expect(counted).toEqual(['1 смена', '2 смены', '5 смен', '11 смен', '21 смена', '24 смены'])
})

test('Kazakh dates and figures agree with an engine that has the data', () => {
  const format = startText().formatFor('kk')
  const styles = {
    weekday: { weekday: 'short' },
    day: { day: 'numeric', month: 'short' },
    month: { month: 'long', year: 'numeric' },
  }
  const plain = (text) => text.replace(/\s/g, ' ')
  for (let week = 0; week < 52; week++) {
    const date = DateTime.utc(2030, 1, 1, { locale: 'kk' }).plus({ days: week * 8 })
    for (const [style, options] of Object.entries(styles)) {
      expect(format.calendar(date.toMillis(), style, 'utc')).toBe(plain(date.toLocaleString(options)))
    }
  }
  expect([format.money(25_000, 'KZT'), format.weight(1500), format.minutes(95)].map(plain)).toEqual([
    '25 000 ₸',
    '1,5 т',
    '1 сағ 35 мин',
  ])
})
