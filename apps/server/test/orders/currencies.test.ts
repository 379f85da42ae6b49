import { createRequire } from 'node:module'
import { amountIn, currencySign, formatMoney, LANGUAGES } from '@cargo/domain'
import countryToCurrency from 'country-to-currency'
import { openSync } from 'fontkit'
import { expect } from 'vitest'
import { fieldErrors, test } from '../fixtures'

const BISHKEK = { address: 'Chuy Avenue 1', lat: 42.8746, lng: 74.5698 }
const CURRENCIES = [...new Set(Object.values(countryToCurrency))]

test('every money field takes its own currency, and refuses another by name', async ({ market }) => {
  const [client, provider] = [await market.client(), await market.provider()]
  async function tried(field, own, send) {
    for (const [typed, name] of Object.entries({ $200: 'USD', '20000 руб': 'RUB' })) {
      const errors = await fieldErrors(send({ [field]: typed }))
      expect(errors).toEqual({ [field]: `This is in ${name}. Enter the price in KZT` })
    }
    return send({ [field]: own })
  }

  const documents = provider.documents.map(({ type, fileUrl }) => ({ type, fileUrl }))
  for (const save of [provider.api.saveProfile, provider.api.saveApplication]) {
    for (const field of ['shiftRate', 'tripRateFrom']) {
      const saved = await tried(field, '70 000 тг', (rate) =>
        save({ body: { ...provider.profile, documents, ...rate } }),
      )
      expect(saved[field]).toBe(70_000)
    }
  }

  const order = await tried('clientPrice', 'KZT 20,000', (price) => client.order(price))
  expect(order.clientPrice).toBe(20_000)
  const edit = (body) => client.api.editOrder({ params: order, body })
  expect((await tried('clientPrice', '21000 теңге', edit)).clientPrice).toBe(21_000)

  const bid = (terms) => provider.api.makeOffer({ params: order, body: { price: 30_000, ...terms } })
  expect((await tried('hourlyRate', '₸5,000', bid)).hourlyRate).toBe(5000)
  const offer = await tried('price', '25 000 ₸', bid)
  expect(offer.price).toBe(25_000)
  const counter = (body) => client.api.counterOffer({ params: offer, body })
  expect((await tried('price', '24000 kzt', counter)).counter.price).toBe(24_000)

  await client.accept(offer)
  const amend = (price) => provider.api.proposeAmendment({ params: order, body: { reason: 'More work', ...price } })
  expect((await tried('price', '26.000 тг.', amend)).price).toBe(26_000)
})

test('a price sent with a new pickup is in that pickup’s currency', async ({ market }) => {
  const client = await market.client()
  const params = await client.order({ clientPrice: 20_000 })
  const move = (clientPrice) => client.api.editOrder({ params, body: { pickup: BISHKEK, clientPrice } })
  expect(await fieldErrors(move('4000 тг'))).toEqual({ clientPrice: 'This is in KZT. Enter the price in KGS' })
  expect(await fieldErrors(move())).toEqual({ clientPrice: 'The currency has changed. Enter this in KGS' })
  expect(await move('4000 сом')).toMatchObject({ clientPrice: 4000, currency: 'KGS' })
})

test('in every country, a price reads back from its code and from the way that it is shown', () => {
  for (const currency of CURRENCIES) {
    const shown = LANGUAGES.map((language) => formatMoney(20_000, currency, language))
    for (const typed of [`${currency} 20000`, ...shown]) expect(amountIn(currency, typed), typed).toBe(20_000)
  }
})

test('no sign is newer than Unicode 7, or missing from the font of receipts', () => {
  const font = openSync(createRequire(import.meta.url).resolve('@expo-google-fonts/inter/700Bold/Inter_700Bold.ttf'))
  const signs = CURRENCIES.flatMap((currency) => LANGUAGES.map((language) => currencySign(currency, language))).join('')
  // Currency signs are numbered in the order of their arrival, and the rouble's was the last in Unicode 7.
  expect([...signs].filter((sign) => sign > '₽' || !font.hasGlyphForCodePoint(sign.codePointAt(0)))).toEqual([])
})
