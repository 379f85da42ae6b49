import { expect, test } from 'vitest'
import { completeAddress, goesNowhere, KM_PER_DEGREE, splitAddress } from '../../src'

test.for([
  ['Толе би 59, кв 12, подъезд 2', 'Толе би 59', 'кв 12, подъезд 2'],
  ['Толе би 59 кв.12 под.2 эт.5', 'Толе би 59', 'кв.12 под.2 эт.5'],
  ['толе би 59кв12', 'толе би 59', 'кв12'],
  ['ТОЛЕ БИ 59А КВ №12', 'ТОЛЕ БИ 59А', 'КВ №12'],
  ['Абая 10 2 подъезд 5 этаж', 'Абая 10', '2 подъезд 5 этаж'],
  ['Абая 10 2 подъезд кв 7', 'Абая 10', '2 подъезд кв 7'],
  ['ул. Абая, 10 кв 5', 'ул. Абая, 10', 'кв 5'],
  ['ул. Абая, 10, 2-й подьезд', 'ул. Абая, 10', '2-й подьезд'],
  ['Аксай 3 15 подъезд 2 этаж 5', 'Аксай 3 15', 'подъезд 2 этаж 5'],
  ['Аксай 3, 15 кв 4', 'Аксай 3, 15', 'кв 4'],
  ['Аксай 3, 15 вход со двора', 'Аксай 3, 15', 'вход со двора'],
  ['8 марта 22 подъезд со двора', '8 марта 22', 'подъезд со двора'],
  ['Аксай 3 дом 15 подъезд со двора', 'Аксай 3 дом 15', 'подъезд со двора'],
  ['мкр Аксай 3, подъезд 2, дом 15', 'мкр Аксай 3, дом 15', 'подъезд 2'],
  ['Абая 10 вход со двора', 'Абая 10', 'вход со двора'],
  ['Абая 10, синие ворота', 'Абая 10', 'синие ворота'],
  ['Абая 10 (кв 5, домофон 5К)', 'Абая 10', 'кв 5, домофон 5К'],
  ['мкр Шугыла 341/5, кв 7, позвонить заранее', 'мкр Шугыла 341/5', 'кв 7, позвонить заранее'],
  ['ЖК Нурлы Тау офис 301', 'ЖК Нурлы Тау', 'офис 301'],
  ['ТЦ Мега 2 этаж', 'ТЦ Мега', '2 этаж'],
  ['Алматы, кв 12, Толе би 59', 'Алматы, Толе би 59', 'кв 12'],
  ['Төле би 59, 12-пәтер, 2-кіреберіс', 'Төле би 59', '12-пәтер, 2-кіреберіс'],
  ['Абай көшесі 10 үй 5 пәтер 3 қабат', 'Абай көшесі 10 үй', '5 пәтер 3 қабат'],
  ['Абай 10 патер 5', 'Абай 10', 'патер 5'],
  ['Tole bi 59 kv 12', 'Tole bi 59', 'kv 12'],
  ['Flat 4, 12 Industrial Street', '12 Industrial Street', 'Flat 4'],
  ['Flat B, 3rd floor, 12 Industrial Street', '12 Industrial Street', 'Flat B, 3rd floor'],
  ['12 Industrial Street Apt #4B', '12 Industrial Street', 'Apt #4B'],
  ['12 Golden Gate Avenue, back door', '12 Golden Gate Avenue', 'back door'],
  ['The depot, gate 2', 'The depot', 'gate 2'],
])('"%s" is an address and a note', ([typed, address, note]) => {
  expect(splitAddress(typed)).toEqual({ address, note })
  expect(splitAddress(address)).toEqual({ address, note: '' })
})

test.for([
  'мкр Шугыла 341/5',
  'квартал 5, дом 3',
  'Темиртау, 12 кв-л, 3',
  'Подгорная 5',
  'Красные Ворота 5',
  'Karl Johans gate 22',
  '12 Golden Gate Avenue',
  '5 Post Office Road',
  '7 Gate Street',
  'Springfield, 7 Gate Street',
  'Blue gate behind the silo',
  'кв 12',
  'https://localhost/map?ll=43.2,76.9&floor=2',
  '',
])('"%s" has no note in it', (typed) => {
  expect(splitAddress(typed)).toEqual({ address: typed, note: '' })
})

test.for([
  ['сатп 22', 'street', 'ул. Сатпаева', 'ул. Сатпаева, 22', ''],
  ['сатп 22а кв 4', 'street', 'ул. Сатпаева, Алматы', 'ул. Сатпаева, 22а, Алматы', 'кв 4'],
  ['050013 сатп 22 корпус 1 алматы', 'street', 'ул. Сатпаева, Алматы', 'ул. Сатпаева, 22 корпус 1, Алматы', ''],
  ['сатп 22к1', 'street', 'ул. Сатпаева', 'ул. Сатпаева, 22к1', ''],
  ['сатп', 'street', 'ул. Сатпаева', 'ул. Сатпаева', ''],
  ['8 мар', 'street', 'ул. 8 Марта', 'ул. 8 Марта', ''],
  ['8 марта 8', 'street', 'ул. 8 Марта', 'ул. 8 Марта, 8', ''],
  ['шугыла 341/5', 'district', 'мкр Шугыла', 'мкр Шугыла, 341/5', ''],
  ['самал 2-33', 'district', 'мкр Самал-2', 'мкр Самал-2, 33', ''],
  ['9999 indus', 'street', 'Industrial Street, Springfield', '9999 Industrial Street, Springfield', ''],
  ['10 5th av', 'street', '5th Avenue', '10 5th Avenue', ''],
  ['solvg 7', 'street', 'Sølvgade, København', 'Sølvgade 7, København', ''],
  ['Толе би 59, кв 12, Алматы', 'house', 'ул. Толе би, 59, Алматы', 'ул. Толе би, 59, Алматы', 'кв 12'],
  ['Толе би 59-12', 'house', 'ул. Толе би, 59', 'ул. Толе би, 59', '59-12'],
  ['Толе би 59-1', 'house', 'ул. Толе би, 59/1', 'ул. Толе би, 59/1', ''],
  ['Алматы Абая 10 кв 5', 'city', 'Almaty', 'Алматы Абая 10', 'кв 5'],
  ['алма', 'city', 'Almaty', 'Almaty', ''],
])('"%s" completes the chosen %s "%s"', ([typed, kind, formatted, address, note]) => {
  const found = { formatted, kind, approximate: kind !== 'house', lat: 43, lng: 76 }
  expect(completeAddress(found, typed)).toEqual({ address, note })
})

test('a trip goes nowhere if it ends where it starts, with no stop', () => {
  const at = (address, metres) => ({ address, lat: 43 + metres / 1000 / KM_PER_DEGREE, lng: 76 })
  const pickup = at('Abay 10', 0)
  expect(goesNowhere({ pickup, dropoff: at('Other words', 5) })).toBe(true)
  expect(goesNowhere({ pickup, dropoff: at('abay 10', 90) })).toBe(true)
  expect(goesNowhere({ pickup, dropoff: at('Abay 12', 60) })).toBe(false)
  expect(goesNowhere({ pickup: at('Almaty', 0), dropoff: at('Almaty', 3000) })).toBe(false)
  expect(goesNowhere({ pickup, stops: [at('The depot', 3000)], dropoff: pickup })).toBe(false)
  expect(goesNowhere({ pickup, dropoff: null })).toBe(false)
})
