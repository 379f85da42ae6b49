import fc from 'fast-check'
import { describe, expect, test } from 'vitest'
import { foundPlaceSchema, packPoints } from '../../src'
import { worldCities } from '../../src/geo/cities'
import { createLocalGeocoder, Gazetteer, reversePlace, suggestPlaces } from '../../src/geo/search'
import { isOneTypoFrom } from '../../src/geo/search/spelling'
import { NO_NODE, ROOT, Trie } from '../../src/geo/search/Trie'

const TOWNS = [
  { names: ['Springfield'], lat: 51.12, lng: 71.43 },
  { names: ['Алматы', 'Almaty'], lat: 43.25, lng: 76.92 },
  { names: ['København'], numberLast: true, lat: 55.68, lng: 12.57 },
  { names: ['Shelbyville'], lat: 51.4, lng: 71.9 },
]
const [SPRINGFIELD, ALMATY, COPENHAGEN, SHELBYVILLE] = TOWNS

/** Streets run east, 1.1 km apart, with a house every 0.001°. */
const streetsOf = (town, streets) =>
  streets.map(([names, numbers], row) => {
    const at = (step) => ({ lat: town.lat + row / 100, lng: town.lng + step / 1000 })
    const houses = { numbers: numbers.split(' '), points: packPoints(numbers.split(' ').map((_, step) => at(step))) }
    const lines = [packPoints([at(0), at(30)])]
    return { kind: 'street', names: names.split('|'), town: TOWNS.indexOf(town), ...at(15), lines, houses }
  })

const region = await Gazetteer.from({
  credit: '',
  towns: TOWNS,
  entries: [
    ...streetsOf(SPRINGFIELD, [
      ['Industrial Street', '12 12A 14 120'],
      ['Industrial Avenue', '12'],
      ['5th Avenue', '12'],
      ['12th Avenue', '5'],
      ['Avenue B', '3'],
      ["St Mary's Road", '7'],
    ]),
    ...streetsOf(SHELBYVILLE, [['Industrial Street', '12']]),
    ...streetsOf(ALMATY, [
      ['проспект Абая|Abay Avenue', '10 10Б 10В 10Г 31/1 31 45'],
      ['улица Абая', '10'],
      ['Төле би көшесі', '59'],
      ['улица Жандосова', '6'],
      ['мкр Самал-2', '5 33'],
      ['мкр Самал-5', '2'],
      ['5 микрорайон', '12'],
      ['12 микрорайон', '5'],
      ['улица 8 Марта', '8 20'],
      ['улица Исхакова', '3'],
      ['улица Сатпаева', '76'],
      ['улица Байтурсынова', '68'],
    ]),
    ...streetsOf(COPENHAGEN, [
      ['Sølvgade', '4 4C'],
      ['Gråbrødre Torv', '1'],
      ['Hauptstraße', '9'],
      ['Sønder Boulevard', '20 31-35'],
    ]),
    {
      kind: 'street',
      names: ['улица Жарокова'],
      town: 1,
      ...{ lat: 43.25, lng: 76.9475 },
      lines: [packPoints([43.2437, 43.2555].map((lat) => ({ lat, lng: 76.9475 })))],
    },
    { kind: 'city', names: ['Алматы'], lat: 43.24, lng: 76.94, people: 2_000_000 },
    { kind: 'district', names: ['Медеу'], town: 1, lat: 43.2, lng: 76.98 },
    { kind: 'place', names: ['Magnum'], town: 1, lat: 43.2504, lng: 76.94 },
    { kind: 'place', names: ['Magnum'], town: 1, lat: 43.2804, lng: 76.94 },
    { kind: 'place', names: ['Астана'], town: 1, lat: 43.2504, lng: 76.93 },
  ],
})
const gazetteers = [region, await Gazetteer.from(worldCities)]
const suggest = (text, near) => suggestPlaces(gazetteers, text, near)
const labels = (text, near) => suggest(text, near).map((place) => place.formatted)

describe.each([
  [
    '12 Industrial Street, Springfield',
    SPRINGFIELD,
    '12 Industrial Street, Springfield|INDUSTRIAL ST. 12|springfield industrial str 12|12 industrail street|12 ndustrial st|12 Industr|12 Indus|Flat 4, 12 Industrial Street|12 Industrial St #14|12 Industrial Street 010000|индустриал стрит 12|12 Industrial Stret',
  ],
  ['12A Industrial Street, Springfield', SPRINGFIELD, '12a industrial st|industrial street 12 а|12-A Industrial St'],
  ['12 Industrial Avenue, Springfield', SPRINGFIELD, '12 industrial ave'],
  ['12 Industrial Street, Shelbyville', SPRINGFIELD, '12 Industrial Street, Shelbyville|12 industrial st shelb'],
  ['12 5th Avenue, Springfield', SPRINGFIELD, '12 5th ave|5th avenue 12'],
  ['5 12th Avenue, Springfield', SPRINGFIELD, '5 12th ave'],
  ['3 Avenue B, Springfield', SPRINGFIELD, '3 avenue b'],
  ["7 St Mary's Road, Springfield", SPRINGFIELD, '7 saint marys rd'],
  [
    'проспект Абая, 10, Алматы',
    ALMATY,
    'пр-т Абая 10|Абая пр., д.10, кв.45|prospekt abaya 10|Абай даңғылы, 10 үй, 45 пәтер|пр Абая10|пр. Абая 10-45|пр. Абая 10 г. Алматы|10 Abay Ave|пр абая 10 кв|пр абая 10, 2 подъезд, 3 этаж',
  ],
  ['проспект Абая, 10Б, Алматы', ALMATY, 'абая 10б|abaya 10b|Абая 10 "Б"'],
  ['проспект Абая, 10В, Алматы', ALMATY, 'абая 10в|abaya 10v'],
  ['проспект Абая, 31/1, Алматы', ALMATY, 'абая 31/1|абая 31-1|абая 31 / 1|абая 31к1|абая 31, корпус 1'],
  ['улица Абая, 10, Алматы', ALMATY, 'ул. Абая 10|Абая көшесі 10|Abaya street 10'],
  ['Төле би көшесі, 59, Алматы', ALMATY, 'толе би 59|ул. Толеби, 59|Tole Bi 59|töle bi köşesi 59'],
  ['улица Жандосова, 6, Алматы', ALMATY, 'Джандосова 6|Zhandosov 6|jandosova 6|Жандсоова 6'],
  ['улица Исхакова, 3, Алматы', ALMATY, 'iskhakova 3'],
  ['мкр Самал-2, 5, Алматы', ALMATY, 'самал 2 5|Самал-2, д. 5|samal2 5|5 самал-2|микрорайон Самал-2 дом 5'],
  ['мкр Самал-5, 2, Алматы', ALMATY, 'самал 5 2|Самал-5 ш/а, 2 үй'],
  ['5 микрорайон, 12, Алматы', ALMATY, '5 мкр 12|мкр 5, 12|5-й мкр-н, дом 12|дом 12, 5 мкр'],
  ['улица 8 Марта, 8, Алматы', ALMATY, '8 марта 8|8-го Марта, 8'],
  ['Sølvgade 4, København', COPENHAGEN, 'solvgade 4|Soelvgade 4|солвгаде 4|Sølvgade 4, 1307 København K'],
  ['Sølvgade 4C, København', COPENHAGEN, 'Sølvgade 4с'],
  ['Gråbrødre Torv 1, København', COPENHAGEN, 'Graabroedre torv 1|grabrodretorv 1'],
  ['Hauptstraße 9, København', COPENHAGEN, 'hauptstr. 9|Haupt Strasse 9|Haupt-Str. 9|Hauptstraeß 9'],
  ['Медеу, Алматы', ALMATY, 'медеу|Medeu'],
  ['Astana, Kazakhstan', ALMATY, 'Astana|Астана|нур-султан|Абая 10, Астана|улица Кенесары хана 40 Астана'],
  ['Oral, Kazakhstan', ALMATY, 'Уральск'],
])('%s', (expected, near, typed) => {
  test.each(typed.split('|'))('is first for "%s"', (text) => expect(labels(text, near)[0]).toBe(expected))
})

test('a house comes with its own point', () => {
  expect(suggest('12 Industrial Street')[0]).toEqual({
    formatted: '12 Industrial Street, Springfield',
    lat: 51.12,
    lng: 71.43,
    kind: 'house',
    approximate: false,
  })
})

test('of two namesakes, the nearer is first', () => {
  expect(labels('12 industrial st', SHELBYVILLE).slice(0, 2)).toEqual([
    '12 Industrial Street, Shelbyville',
    '12 Industrial Street, Springfield',
  ])
  expect(labels('magnum', { lat: 43.29, lng: 76.94 }).slice(0, 2)).toEqual([
    'Magnum, улица Жандосова, Алматы',
    'Magnum, проспект Абая, Алматы',
  ])
})

test.each(['16 Industrial Street', '14b Industrial Street'])('"%s" gives its street, beside number 14', (text) => {
  expect(suggest(text, SPRINGFIELD)[0]).toEqual({
    formatted: 'Industrial Street, Springfield',
    lat: 51.12,
    lng: 71.432,
    kind: 'street',
    approximate: true,
  })
})

test('a number that is still being typed also offers longer ones', () => {
  expect(labels('industrial street 12', SPRINGFIELD)).toContain('120 Industrial Street, Springfield')
})

test.each(['Almaty', 'Алматы'])('"%s" lists the city once, as the region names it', (text) => {
  const cities = suggest(text, ALMATY).filter(({ kind, lat }) => kind === 'city' && Math.abs(lat - 43.25) < 0.1)
  expect(cities).toMatchObject([{ formatted: 'Алматы', approximate: true }])
})

test.each(['', ' ,. ', 'qqqzzz', 'Qwxz yard', 'https://maps.app.goo.gl/Almaty'])('"%s" finds nothing', (text) => {
  expect(suggest(text, ALMATY)).toEqual([])
})

test('far cities that only start like the text do not follow a street nearby', () => {
  expect(labels('Indus', SPRINGFIELD).filter((label) => !label.startsWith('Industrial'))).toEqual([])
  expect(labels('Spring', undefined)).toContain('Springfield, United States')
})

test('with no position, the start of a metropolis comes before a small town of that whole name', async () => {
  const alma = { kind: 'city', names: ['Alma'], lat: 48.55, lng: -71.65, people: 30_000 }
  const towns = await Gazetteer.from({ ...worldCities, entries: [...worldCities.entries, alma] })
  const first = (text, near) => suggestPlaces([towns], text, near)[0].formatted
  expect(['alma', 'алма', 'алмат'].map((text) => first(text))).toEqual(Array(3).fill('Almaty, Kazakhstan'))
  expect(first('alma', alma)).toBe('Alma')
})

test('a whole address lists no town that is named like its street', async () => {
  const town = { kind: 'city', names: ['Сатпаева'], lat: 43.3, lng: 77, people: 70_000 }
  const towns = await Gazetteer.from({ credit: '', towns: [], entries: [town] })
  const kinds = (text) => suggestPlaces([region, towns], text, ALMATY).map(({ kind }) => kind)
  expect(kinds('Сатпаева 76')).toEqual(['house'])
  expect(kinds('Сатпаева 900')).toEqual(['street', 'city'])
})

test('the trie gives the ids of a term, and of all that start with it', () => {
  // "a" and "с" share a bit in a node's mask.
  const term = fc.string({ unit: fc.constantFrom('a', 'b', 'с'), minLength: 1, maxLength: 4 })
  return fc.assert(
    fc.asyncProperty(fc.uniqueArray(term), term, async (terms, text) => {
      terms.sort()
      const trie = await Trie.from(terms, (one) => [terms.indexOf(one)])
      const node = trie.follow(ROOT, text, 0)
      const upTo = (end) => (node === NO_NODE ? [] : trie.ids.slice(trie.idsStart(node), end).map((id) => terms[id]))
      expect(upTo(trie.ownIdsEnd(node))).toEqual(terms.filter((one) => one === text))
      expect(upTo(trie.idsEnd(node))).toEqual(terms.filter((one) => one.startsWith(text)))
    }),
    { seed: 1 },
  )
})

test('any text and position give a short, valid list without duplicates', () => {
  const word = fc.constantFrom(...'абая 10 ул. самал-2 industrial st кв / , 12a № 5 ъ constructor 43.2'.split(' '))
  const text = fc.oneof(
    fc.string({ unit: 'binary', maxLength: 300 }),
    fc.array(word, { maxLength: 40 }).map((words) => words.join(' ')),
  )
  const degrees = (limit) => fc.double({ min: -limit, max: limit, noNaN: true })
  const check = fc.property(text, fc.record({ lat: degrees(90), lng: degrees(180) }), (typed, near) => {
    const found = foundPlaceSchema.array().max(8).parse(suggest(typed, near))
    expect(new Set(found.map((place) => place.formatted)).size).toBe(found.length)
    foundPlaceSchema.parse(reversePlace(gazetteers, near))
  })
  fc.assert(check, { seed: 1, numRuns: 400 })
})

test('every single typo in a name is forgiven', () => {
  const name = 'жандосова'
  for (let at = 0; at < name.length; at++) {
    const [before, here, after] = [name.slice(0, at), name[at], name.slice(at + 1)]
    for (const rest of [after, `щ${after}`, `щ${here}${after}`, after.slice(0, 1) + here + after.slice(1)]) {
      expect(labels(`${before}${rest} 6`, ALMATY)[0], before + rest).toBe('улица Жандосова, 6, Алматы')
    }
  }
  expect(isOneTypoFrom('жондосава', name, false)).toBe(false)
})

describe('pasted coordinates and links', () => {
  test.each([
    '43.2389, 76.8897',
    '(43.2389 76.8897)',
    '43,2389, 76,8897',
    '43.2389° N, 76.8897° E',
    'N 43.2389 E 76.8897',
    '76.8897E 43.2389N',
    `43°14'20.0"N 76°53'22.9"E`,
    'geo:43.2389,76.8897?z=17',
    'geo:0,0?q=43.2389,76.8897(Yard)',
    'https://www.google.com/maps/@43.2389,76.8897,17z',
    'https://www.google.com/maps/place/Yard/@43.1,76.1,17z/data=!3m1!8m2!3d43.2389!4d76.8897',
    'Come here: https://maps.google.com/maps?q=43.2389%2C76.8897&z=17&hl=%D',
    'https://yandex.kz/maps/162/almaty/?ll=76.8897%2C43.2389&z=16',
    'https://yandex.ru/maps/?ll=76.1%2C43.1&whatshere%5Bpoint%5D=76.8897%2C43.2389',
    'https://2gis.kz/almaty/geo/9430047375018115/76.8897%2C43.2389?m=76.1%2C43.1%2F17',
    'https://2gis.kz/almaty?m=76.8897%2C43.2389%2F17',
    'https://www.openstreetmap.org/?mlat=43.2389&mlon=76.8897#map=12/43.1/76.1',
    'https://www.openstreetmap.org/#map=17/43.2389/76.8897',
    'https://maps.apple.com/?ll=43.2389,76.8897&q=Yard',
  ])('%s is a pin', (text) => {
    expect(suggest(text)).toMatchObject([
      { kind: 'pin', lat: expect.closeTo(43.2389, 4), lng: expect.closeTo(76.8897, 4) },
    ])
  })

  test('south and west are negative, and a pin at a house takes its address', () => {
    expect(labels('33.9 S, 70.6 W')).toEqual(['-33.90000, -70.60000'])
    expect(labels('-0.5, -70.6')).toEqual(['-0.50000, -70.60000'])
    expect(labels('51.12, 71.43')).toEqual(['12 Industrial Street, Springfield'])
  })

  test.each(['5, 12', '5,12', '95.5, 10.5', 'абая 10,5'])('"%s" is not a pin', (text) => {
    expect(suggest(text).map((place) => place.kind)).not.toContain('pin')
  })
})

test.each([
  [51.1201, 71.4301, 'house', '12 Industrial Street, Springfield'],
  [51.121, 71.45, 'street', 'Industrial Street, Springfield'],
  [43.22, 76.85, 'city', 'Алматы'],
  [42.87, 74.6, 'city', 'Bishkek, Kyrgyzstan'],
  [0, -140, 'pin', '0.00000, -140.00000'],
])('the local geocoder names %d, %d by its %s', async (lat, lng, kind, formatted) => {
  expect(await createLocalGeocoder(() => gazetteers).reverse(lat, lng)).toMatchObject({ formatted, kind, lat, lng })
})

test.each([
  ['Сәтбаев көшесі 76', ALMATY, 'улица Сатпаева, 76, Алматы'],
  ['Байтұрсынұлы 68', ALMATY, 'улица Байтурсынова, 68, Алматы'],
  ['пр абая 31 дробь 1', ALMATY, 'проспект Абая, 31/1, Алматы'],
  ['пр абая 45 уг. Жарокова', ALMATY, 'проспект Абая, 45, Алматы'],
  ['f,fz 45', ALMATY, 'проспект Абая, 45, Алматы'],
  ['12 r. industrial', SPRINGFIELD, '12 Industrial Street, Springfield'],
  ['Sdr. Boulevard 20', COPENHAGEN, 'Sønder Boulevard 20, København'],
  ['Sønder Boulevard 33', COPENHAGEN, 'Sønder Boulevard 31-35, København'],
  ['Sønder Boulevard 32', COPENHAGEN, 'Sønder Boulevard, København'],
  ['Sølvgade 4, Bât. B', COPENHAGEN, 'Sølvgade 4, København'],
])('%s is read as locals mean it', (text, near, label) => {
  expect(labels(text, near)[0]).toBe(label)
})

test.each([
  'абая угол жарокова',
  'Абая-Жарокова',
  'на Абая возле Жарокова',
  'на пересечении пр. Абая и ул. Жарокова',
  'abaya / zharokova',
])('%s is the point where the two streets cross', (text) => {
  expect(suggest(text, ALMATY)[0]).toMatchObject({
    formatted: 'проспект Абая / улица Жарокова, Алматы',
    lat: expect.closeTo(43.25, 3),
    lng: expect.closeTo(76.9475, 3),
  })
})

test('streets that do not meet have no crossroads', () => {
  expect(labels('жандосова угол жарокова', ALMATY).join()).not.toContain('/')
})
