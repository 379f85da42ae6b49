import { formatMoney, LANGUAGES } from '@cargo/domain'
import currencies from 'country-to-currency'
import { expect } from 'vitest'
import { BOLD, REGULAR } from '../../src/crossCutting/receipts/fonts'
import { printable } from '../../src/crossCutting/receipts/printable'
import { test } from '../fixtures'
import { receiptText } from './reading'

test('a receipt spells out what its font lacks, and names a currency by its code', async ({ market }) => {
  const at = { lat: 23.81, lng: 90.41 }
  const { client, provider, order } = await market.job({
    client: await market.client({ name: '王小明' }),
    provider: await market.provider({ name: 'Արամ Պետրոսյան', at }),
    pickup: { ...at, address: 'რუსთაველი 12' },
    description: 'Диван 🚚 राहुल 김민준 محمد',
  })
  await provider.advance(order, 'enRoute', 'loading', 'completed')
  const text = await receiptText(client, order)
  for (const part of ['WangXiaoMing', 'Aram Petrosyan', 'rustaveli 12', 'Диван :truck: rahul GimMinJun mhmd']) {
    expect(text).toContain(part)
  }
  expect(text).toContain('TOTAL BDT 20,000')
})

test.for([
  ['Әғқң Nguyễn Ωμέγα № 5 → ₸ € ₽', 'Әғқң Nguyễn Ωμέγα № 5 → ₸ € ₽'],
  ['Андрей'.normalize('NFD'), 'Андрей'],
  ['\u200fAli\u202c\u0007\r\n\vKhan', 'Ali Khan'],
  ['Հարություն Ուզունյան', "Harut'yun Uzunyan"],
  ['👍🏽 🇰🇿 1️⃣', ':thumbsup: KZ 1'],
  ['𝓐𝓷𝓷𝓪 ５', 'Anna 5'],
  ['\ue000\uffff', '??'],
])('%j is printed as %j', ([text, printed]) => {
  expect(printable(text)).toBe(printed)
})

test('no character of Unicode is drawn as a box, in either weight', () => {
  const everything = Array.from({ length: 0x110000 }, (_, code) => String.fromCodePoint(code)).join(' ')
  const printed = [...new Set(printable(everything))]
  for (const font of [REGULAR, BOLD]) {
    expect(printed.filter((character) => font.glyphForCodePoint(character.codePointAt(0)).id === 0)).toEqual([])
  }
})

test('no currency sign is left to be spelt out', () => {
  for (const currency of new Set(Object.values(currencies))) {
    for (const language of LANGUAGES) {
      const money = formatMoney(20_000, currency, language)
      expect(printable(money)).toBe(money)
    }
  }
})
