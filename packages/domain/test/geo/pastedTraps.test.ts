import { expect, test } from 'vitest'
import { readPasted } from '../../src'

const PLACE = { lat: 43.2389, lng: 76.8897 }
const YARD = 'https://www.google.com/maps/place/Yard/@43.2389,76.8897,13z/data=!3d43.3!4d76.95'

test.each([
  'yandex.com.tr/harita/?pt=76.8897,43.2389',
  '2gis.ae/dubai/geo/76.8897,43.2389',
  'geo:43.2389, 76.8897',
  'https://maps.google.com/?q=43.2389, 76.8897',
  'https://yandex.kz/maps/?mode=whatshere&rtext=43.3,76.95~43.1,76.1&whatshere[point]=76.8897,43.2389',
  'https://2gis.kz/almaty/routeSearch/rsType/car/to/76.8897,43.2389╎Yard╎123',
  'POINT(76.8897 43.2389)',
  'Point (43.2389, 76.8897)',
  '{"type":"Point","coordinates":[76.8897,43.2389]}',
  '43.2389 северной широты, 76.8897 восточной долготы',
  'склад 43.2389 с 76.8897 в',
])('%s marks the place', (text) => {
  expect(readPasted(text).pin).toEqual(PLACE)
})

test.each(['33.8688, 70.6693 (S, W)', '33.8688 151.2093 [ю. ш.]'])('%s is not read without its sides', (text) => {
  expect(readPasted(text)).toMatchObject({ unread: 'coordinates' })
  expect(readPasted(text).pin).toBeUndefined()
})

test.each(['\u201133.8688, 151.2093', '—33.8688, 151.2093', 'южная широта 33.8688, восточная долгота 151.2093'])(
  '%s is south',
  (text) => expect(readPasted(text).pin).toEqual({ lat: -33.8688, lng: 151.2093 }),
)

test.each([
  'www.google.fr/maps/@43.2389,76.8897,13z',
  'yandex.az/maps/?ll=76.8897,43.2389&z=12',
  `${YARD}!3d43.25!4d7`,
  `${YARD}!3d43.25!4d76.8…`,
  `${YARD}!3d43.2`,
])('%s is only a view', (text) => {
  const { pin, view } = readPasted(text)
  expect({ pin, view }).toEqual({ view: PLACE })
})

test.each([
  ['https://maps.google.com/?q=43.2389,76.8…', 'link'],
  ['https://maps.google.com/?q=43.2389,76.8...', 'link'],
  ['@43.2389,76.8897,13z', 'coordinates'],
  ['Склад 43.23, 76.88', 'coordinates'],
])('%s gives no pin, and says so', (text, unread) => {
  expect(readPasted(text)).toMatchObject({ unread, words: '' })
})

test.each([
  'Абая 10, время: 10.30 12.30',
  'Абая 10, с 10.00 18.00',
  'Абая 10, с 06.01 в 12.30',
  'Абая 10, 06.01.27 10.30',
  'Абая 10, шкаф 1.80 0.60',
  'Абая 10, тел 8.701.2345678',
  'Абая: 10,12 14,16',
  'Calle Mayor 5, 2º 3º',
  'Calle Mayor 5, 3° E',
  'Via Roma 5,2° piano',
])('%s is plain words', (text) => {
  expect(readPasted(text)).toEqual({ words: text, remark: '', hasLink: false })
})

test.each(['6.52, 3.37', 'Coordinates: 6.52, 3.37'])('%s is a point, though its numbers are small', (text) => {
  expect(readPasted(text).pin).toEqual({ lat: 6.52, lng: 3.37 })
})
