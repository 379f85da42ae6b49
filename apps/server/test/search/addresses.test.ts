import { completeAddress, gazetteerDataSchema, LANGUAGES, splitAddress } from '@cargo/domain'
import { Gazetteer, housePoints, suggestPlaces } from '@cargo/domain/search'
import fc from 'fast-check'
import { describe, expect, test } from 'vitest'
import { survey } from '../../../../testkit/search/survey'
import { createPlaceSearch, localityAt } from '../../src/services/geo/search'

const MOSCOW = { lat: 55.76, lng: 37.63 }
const HELSINKI = { lat: 60.17, lng: 24.94 }
const ALMATY = { lat: 43.25, lng: 76.92 }

/** Rows are 550 m apart, and steps along them about 60 m. */
const at = (town, row, step) => ({ lat: town.lat + row / 200, lng: town.lng + step / 1000 })
const node = (tags, point) => ({ tags, shape: 'point', points: [point] })
const street = (town, row, name, numbers, tags = {}) => [
  { tags: { highway: 'residential', name }, shape: 'line', points: [at(town, row, 0), at(town, row, 20)] },
  ...numbers.map((number, step) =>
    node({ 'addr:street': name, 'addr:housenumber': number, ...tags }, at(town, row, step)),
  ),
]
const build = async (features) => (await survey(async (add) => features.map(add))).gazetteer

const MYASNITSKAYA =
  '13|13 с2|13 с20|8/2|24/7 с2|26А с4|6-8 с1|21/8 с6-7|30/1/2 с2|12 к7А|вл2|5 к2 с3|7, стр. 4|9 литБ|10В|15|15Г'
const region = await build([
  ...street(MOSCOW, 0, 'Мясницкая улица', MYASNITSKAYA.split('|')),
  ...street(MOSCOW, 1, 'Малый Златоустинский переулок', ['6 с2', '10'], { 'addr:city': 'г. Москва' }),
  ...street(MOSCOW, 2, 'Большой Златоустинский переулок', ['6 с2'], { 'addr:city': 'Moscow' }),
  ...street(MOSCOW, 3, 'Малый Козловский переулок', ['3'], { 'addr:city': 'Басманный район' }),
  ...street(MOSCOW, 4, '2-я улица С. Разина', ['13', '13 с2']),
  node({ amenity: 'cafe', name: 'Ромашка' }, at(MOSCOW, 0.05, 0)),
  node({ amenity: 'cafe', name: 'Ромашка' }, at(MOSCOW, 0.05, 14)),
  node({ amenity: 'cafe', name: 'Ромашка' }, at(MOSCOW, 3.05, 0)),
  ...Array.from({ length: 40 }, (_, index) =>
    node({ shop: 'food', name: 'Добрый Повар' }, at(MOSCOW, -2 - (index % 5), index * 2)),
  ),
  node({ shop: 'food', name: 'Добрый Повар' }, at(MOSCOW, 4.05, 0)),
  node({ tourism: 'hotel', name: 'Дом на Мясницкой' }, at(MOSCOW, 0.05, 8)),
  node({ amenity: 'parking', name: 'Парковка Мясницкая' }, at(MOSCOW, 0.05, 6)),
  node({ amenity: 'bar', name: "Longitude 7° 26' Bar" }, at(HELSINKI, 0.05, 0)),
  ...street(MOSCOW, 1.12, 'Кривоколенный переулок', []),
  node({ shop: 'gift', name: 'Iматрешки' }, at(MOSCOW, 1.1, 1)),
  ...street(HELSINKI, 0, 'Mikonkatu', ['9', '11', '11 A', '15 C']),
  node({ place: 'city', name: 'Алматы' }, ALMATY),
  node({ place: 'village', name: 'Қызылту', 'name:ru': 'Кызыл Ту' }, at(ALMATY, 30, 100)),
  ...street(ALMATY, 0, 'проспект Абая', ['10', '31', '31/1']),
])
const search = createPlaceSearch(() => [region])
const first = async (text, near = MOSCOW, language = undefined) => (await search.suggest(text, near, language))[0]

describe.each([
  [
    '13 с20',
    '13 стр. 20|13с20|13 с 20|д. 13, строение 20|13стр20|13 c20|13 str. 20|13s20|13 stroyeniye 20|13, bldg 20|13 с20 кв 5|13 с20-5',
  ],
  [
    '13 с2',
    '13, 2 строение|13 (стр. 2)|13 строние 2|13 стр. 2, помещ. 4|дом 13 стр.2, вход со двора|13с2 под.2 эт.5, домофон 5К',
  ],
  [
    '13 с20',
    '13 стр 20 подъезд со двора|13 стр 20 этаж второй|13 с 20 офис А|13 building #20|13 стр-20|13 cтр 20|13 блок 20|зд. 13 стр: 20',
  ],
  ['13', '13|13-5|13, 101000|13 2 подъезд 5 этаж|13 офис А5'],
  ['15Г', '15 г|15, Г|15 (Г)'],
  ['26А с4', '26ас4|26 а стр 4|26-А, стр. 4|26 «А» с4|26as4'],
  ['12 к7А', '12 корпус 7а|12к7а|12, корп. 7 А|12 korpus 7a|12k7a'],
  ['5 к2 с3', '5к2с3|5, корп. 2, стр. 3'],
  ['7, стр. 4', '7с4'],
  ['вл2', 'владение 2|вл. 2|vl 2'],
  ['9 литБ', '9 литера Б|9, лит. Б|9б|9 lit. B'],
  ['10В', '10 литер В|10B|10v'],
  ['24/7 с2', '24/7с2|24 дробь 7 стр 2|24-7 с2|24\\7 с2'],
  ['30/1/2 с2', '30 / 1 / 2 стр. 2'],
  ['6-8 с1', '6–8 стр 1|6 - 8 с1|6/8 с1|8 с1'],
  ['21/8 с6-7', '21/8 стр. 6-7|21/8 с7'],
])('Мясницкая, %s', (number, spellings) => {
  test.each(spellings.split('|'))('is first and exact for "%s"', async (typed) => {
    const house = { formatted: `Мясницкая улица, ${number}, Москва`, kind: 'house', approximate: false }
    for (const text of [`Мясницкая ${typed}`, `Москва, ул. Мясницкая, ${typed}`, `Myasnitskaya ${typed}, Moscow`]) {
      expect(await first(text), text).toMatchObject(house)
    }
  })
})

test.each([
  ['13 Myasnitskaya Street, building 20', 'Мясницкая улица, 13 с20, Москва'],
  ['13с20 Мясницкая', 'Мясницкая улица, 13 с20, Москва'],
  ['Разина 13 с 2', '2-я улица С. Разина, 13 с2, Москва'],
  ['Б. Златоустинский переулок 6с2', 'Большой Златоустинский переулок, 6 с2, Москва'],
  ['Златоустинский Б. пер., 6с2', 'Большой Златоустинский переулок, 6 с2, Москва'],
  ['B.Zlatoustinskiy 6s2', 'Большой Златоустинский переулок, 6 с2, Москва'],
  ['М Златоустинский 6с2', 'Малый Златоустинский переулок, 6 с2, Москва'],
  ['Абая 31 корпус 1', 'проспект Абая, 31/1, Алматы'],
  ['Мясницкая 13 г Москва', 'Мясницкая улица, 13, Москва'],
  ["Longitude 7° 26' Bar", "Longitude 7° 26' Bar, Mikonkatu, Helsinki"],
  ['Mikonkatu 11 A, 2. tv', 'Mikonkatu 11 A, Helsinki'],
  ['Mikonkatu 9 B 12', 'Mikonkatu 9, Helsinki'],
  ['Mikonkatu 9B12, 00100 Helsinki', 'Mikonkatu 9, Helsinki'],
  ['Mikonkatu 9 C 12', 'Mikonkatu 9, Helsinki'],
  ['Mikonkatu 11 A 9', 'Mikonkatu 11 A, Helsinki'],
  ['Mikonkatu 15 C 3', 'Mikonkatu 15 C, Helsinki'],
])('"%s" is exactly %s', async (text, formatted) => {
  expect(await first(text)).toMatchObject({ formatted, approximate: false })
})

test.each([
  ['Мясницкая 13 стр. 99', 'Мясницкая улица, Москва'],
  ['Myasnitskaya 13 c 99', 'Мясницкая улица, Москва'],
  ['Мясницкая 13 м', 'Мясницкая улица, Москва'],
  ['Мясницкая 13 б 5', 'Мясницкая улица, Москва'],
  ['Мясницкая 10Б', 'Мясницкая улица, Москва'],
  ['Мясницкая 13, Б', 'Мясницкая улица, 13, Москва'],
  ['Мясницкая 13, к. Б', 'Мясницкая улица, 13, Москва'],
  ['Мясницкая 15 г Москва', 'Мясницкая улица, 15Г, Москва'],
  ['Мясницкая 8 - 2 кв', 'Мясницкая улица, 8/2, Москва'],
  ['Малый Златоустинский 10 стр II', 'Малый Златоустинский переулок, 10, Москва'],
  ['Мясницкая 7', 'Мясницкая улица, Москва'],
  ['Мясницкая 13 корпус 2', 'Мясницкая улица, 13 с2, Москва'],
  ['Мясницкая 13 20', 'Мясницкая улица, 13 с20, Москва'],
  ['Мясницкая 8 к2', 'Мясницкая улица, 8/2, Москва'],
  ['Мясницкая 24 стр 2', 'Мясницкая улица, 24/7 с2, Москва'],
  ['Мясницкая 13 ангар 4', 'Мясницкая улица, 13, Москва'],
  ['Мясницкая 13, кв 5, Ёлкино', 'Мясницкая улица, 13, Москва'],
  ['Мясницкая площадь 13', 'Мясницкая улица, 13, Москва'],
  ['Б. Златоустинский 10', 'Большой Златоустинский переулок, Москва'],
  ['Б. Козловский 3', 'Малый Козловский переулок, 3, Москва'],
  ['Ромашка Тверская', 'Ромашка, Мясницкая улица, Москва'],
  ['Mikonkatu 11 B 9', 'Mikonkatu 11, Helsinki'],
])('"%s" is only near %s', async (text, formatted) => {
  expect(await first(text)).toMatchObject({ formatted, approximate: true })
})

test.each([
  ['Мясницкая 13 строение 99, кв 5', 'Мясницкая улица, 13 строение 99, Москва', 'кв 5'],
  ['Мясницкая 13, кв 5, стр. 99', 'Мясницкая улица, 13, стр. 99, Москва', 'кв 5'],
  ['Мясницкая вл. 40 лит. А', 'Мясницкая улица, вл. 40 лит. А, Москва', ''],
  ['Мясницкая 13 стр. 20', 'Мясницкая улица, 13 с20, Москва', ''],
  ['Мясницкая 13 корпус 2', 'Мясницкая улица, 13 с2, Москва', 'Мясницкая 13 корпус 2'],
  ['Мясницкая 13 ангар 4, кв 5', 'Мясницкая улица, 13, Москва', 'Мясницкая 13 ангар 4, кв 5'],
  ['Ромашка Мясницкая 13с2', 'Ромашка, Мясницкая улица, 13с2, Москва', ''],
  ['Iматрешки, Малый Златоустинский 10', 'Iматрешки, Малый Златоустинский переулок, 10, Москва', ''],
  ['Мясницкая 13 стр 99 офис', 'Мясницкая улица, 13 стр 99, Москва', 'офис'],
  ['Мясницкая 13 «Б»', 'Мясницкая улица, 13 «Б», Москва', ''],
  ['Мясницкая 13 Б Москва', 'Мясницкая улица, 13 Б, Москва', ''],
  ['Абая 10 блок Б', 'проспект Абая, 10 блок Б, Алматы', ''],
  ['Mikonkatu 9, Bât. B', 'Mikonkatu 9, Helsinki', 'Bât. B'],
  ['Mikonkatu 9 B 12', 'Mikonkatu 9, Helsinki', '9 B 12'],
])('choosing the answer to "%s" drops nothing that was typed', async (text, address, note) => {
  expect(completeAddress(await first(text), text)).toEqual({ address, note })
  expect(splitAddress(address)).toEqual({ address, note: '' })
})

test.each([
  ['Ромашка Малый Козловский переулок', 3.05, 0],
  ['М. Козловский пер., Ромашка', 3.05, 0],
  ['Ромашка, Мясницкая улица, 13', 0.05, 0],
  ['Ромашка, Мясницкая улица, 10В, Москва', 0.05, 14],
  ['Дом на Мясницкой, Мясницкая улица', 0.05, 8],
  ['Парковка Мясницкая, Мясницкая улица, Москва', 0.05, 6],
  ['Добрый повар на Разина', 4.05, 0],
])('"%s" is the branch at that address', async (text, row, step) => {
  const { lat, lng } = at(MOSCOW, row, step)
  const place = { kind: 'place', approximate: false, lat: expect.closeTo(lat, 4), lng: expect.closeTo(lng, 4) }
  expect(await first(text, at(MOSCOW, -5, 40))).toMatchObject(place)
})

describe("a town's name", () => {
  test.each([
    [undefined, 'Москва'],
    ['ru', 'Москва'],
    ['kk', 'Москва'],
    ['en', 'Moscow'],
  ])('is one for a whole region in language %s, however its houses are tagged', async (language, town) => {
    for (const row of [0, 1, 2, 3]) {
      expect((await search.reverse(at(MOSCOW, row, 0), language)).formatted).toMatch(new RegExp(`, ${town}$`))
    }
  })

  test('is in the letters of the streets when the file names no town', async () => {
    const untagged = await build(street(MOSCOW, 0, 'Мясницкая улица', ['13']))
    expect(suggestPlaces([untagged], 'Мясницкая 13')[0].formatted).toBe('Мясницкая улица, 13, Москва')
  })

  test.each([
    ['Абая 10', 'en', 'проспект Абая, 10, Almaty'],
    ['Алматы', 'en', 'Almaty'],
    ['Almaty', 'ru', 'Алматы'],
    ['Кызылту', 'en', 'Kyzyltu'],
    ['Кызылту', 'ru', 'Кызыл Ту'],
    ['Кызылту', 'kk', 'Қызылту'],
    ['Шымкент', 'en', 'Shymkent, Kazakhstan'],
    ['Hrodna', 'ru', 'Гродно, Беларусь'],
    ['Уральск', 'ru', 'Уральск, Казахстан'],
    ['Shevchenko', 'en', 'Aktau, Kazakhstan'],
    ['Shymkent', 'ru', 'Шымкент, Казахстан'],
    ['Shymkent', 'kk', 'Шымкент, Қазақстан'],
  ])('for "%s" in %s is %s', async (text, language, formatted) => {
    expect((await first(text, ALMATY, language)).formatted).toBe(formatted)
  })

  test('is the same in a locality, with or without an import', () => {
    for (const regions of [[], [region]]) {
      expect(LANGUAGES.map((language) => localityAt(ALMATY, regions, language).city)).toEqual([
        'Almaty',
        'Алматы',
        'Алматы',
      ])
    }
  })

  test('reaches the offline file, and is romanised from a file that has no labels', async () => {
    const file = JSON.stringify(await search.cityGazetteer(MOSCOW))
    const labelIn = async (data) =>
      suggestPlaces([await Gazetteer.from(gazetteerDataSchema.parse(data))], 'Мясницкая 13 стр 2', MOSCOW, 'en')[0]
        .formatted
    expect(await labelIn(JSON.parse(file))).toBe('Мясницкая улица, 13 с2, Moscow')
    const older = JSON.parse(file, (key, value) => (key === 'labels' ? undefined : value))
    expect(await labelIn(older)).toBe('Мясницкая улица, 13 с2, Moskva')
  })
})

test('every address in any import is first for its own label, in each language', async () => {
  const digits = fc.integer({ min: 1, max: 12 }).map(String)
  const joint = fc.constantFrom(...'/|-| с| к|с|, стр. | корпус | c| B | блок | кв |.| '.split('|'))
  const ending = fc.constantFrom('', '', ...'А|Б|В|B| b| г|-И| bis|BC| литА| уч| гараж'.split('|'))
  const number = fc
    .tuple(fc.constantFrom('', '', '', 'вл', 'к'), digits, fc.array(fc.tuple(joint, digits), { maxLength: 2 }), ending)
    .map((pieces) => pieces.flat(2).join(''))
  const name = fc.constantFrom(
    ...'улица Мира|проспект Мира|Б. Полянка|Малая Полянка|улица 8 Марта|5 микрорайон|мкр Самал-2|мкр Самал|2-я Линия|площадь Красные Ворота|улица Строителей|Avenue B|5th Street|S 5th Street|Mikonkatu|Hauptstraße'.split(
      '|',
    ),
  )
  const streets = fc.uniqueArray(fc.tuple(name, fc.array(number, { maxLength: 12 })), { selector: ([key]) => key })
  const check = fc.asyncProperty(
    fc.constantFrom(MOSCOW, HELSINKI),
    streets,
    fc.constantFrom(undefined, ...LANGUAGES),
    async (town, rows, language) => {
      const imported = await build(rows.flatMap(([called, numbers], row) => street(town, row, called, numbers)))
      const places = createPlaceSearch(() => [imported])
      for (const point of imported.data.entries.flatMap((entry) => housePoints(entry))) {
        const house = await places.reverse(point, language)
        expect((await places.suggest(house.formatted, town, language))[0]).toEqual(house)
      }
    },
  )
  await fc.assert(check, {
    seed: 1,
    numRuns: 100,
    examples: [
      [
        MOSCOW,
        [
          ['S 5th Street', ['7 B 1 с1']],
          ['5th Street', []],
        ],
        'en',
      ],
    ],
  })
})
