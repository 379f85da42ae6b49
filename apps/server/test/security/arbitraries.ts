import fc from 'fast-check'

/** JSON that `JSON.stringify` cannot write. */
const RAW = 'raw:'
export const toJson = (value) => JSON.stringify(value)?.replace(/"raw:([^"]*)"/g, '$1')

/** Half a surrogate pair goes as the bytes that a careless client would send. */
export const toUrlPart = (value) =>
  (typeof value === 'string' ? value.replace(RAW, '') : JSON.stringify(value)).replace(/[^\w.-]/gu, (character) =>
    /^[\ud800-\udfff]$/u.test(character) ? '%ED%A0%80' : encodeURIComponent(character),
  )

const ODD_TEXT = [
  ...['', ' ', '\0', 'a\0b', '\ud800', 'a\udc00b', '\u202e', '\uffff', '🚚'.repeat(40), 'İß', 'x'.repeat(3000), '\r\n'],
  ...["'", '"', '\\', '%', '_', '*', '(', '[', '$&', '{{price}}', '$t(price.perShift)', 'issue:[', '<b>', '../..'],
  ...[
    '__proto__',
    'constructor',
    'toString',
    'null',
    'NaN',
    'Infinity',
    '-0',
    '1e400',
    '٣',
    '9'.repeat(30),
    '+7',
    '#1',
  ],
]
const ODD_NUMBERS = [
  0,
  -1,
  0.5,
  1e-320,
  90,
  -180,
  2 ** 31,
  -(2 ** 31) - 1,
  2 ** 53 - 1,
  2 ** 63,
  1e308,
  `${RAW}1e999`,
  `${RAW}-0`,
]
const ODD_TIMES = ['0000-01-01T00:00:00Z', '1969-12-31T23:59:59Z', '9999-12-31T23:59:59-23:59', '2027-02-30T00:00:00Z']
const ODD_CURSORS = [
  '0',
  '-',
  '_',
  '1_',
  '0_x',
  '999999999999999_x',
  `${'9'.repeat(40)}_x`,
  '-1_-1',
  'null_x',
  'NaN_NaN',
  '1_2_3',
]
const ODD_SHAPES = [
  null,
  true,
  [],
  {},
  [null],
  [[]],
  { toString: 1 },
  { length: 1e9 },
  `${RAW}${'['.repeat(3000)}${']'.repeat(3000)}`,
]

const anyOf = (values) => fc.constantFrom(...values)
export const oddValue = fc.oneof(...[ODD_TEXT, ODD_NUMBERS, ODD_TIMES, ODD_CURSORS, ODD_SHAPES].map(anyOf))

function validNumber({ type, minimum = -100, maximum = 1000, description = '' }, name, { town }) {
  // Amounts are also taken as typed text, so their bounds stand in words.
  const [, low = minimum, high = maximum] = /from (-?[\d.]+) to ([\d.]+)/i.exec(description) ?? []
  const [min, max] = [Number(low), Number(high)]
  const isWhole = type === 'integer' || description.includes('whole')
  const within = isWhole ? fc.integer({ min, max }) : fc.double({ min, max, noNaN: true })
  const axis = /(lat|lng)$/i.exec(name)?.[1].toLowerCase()
  if (!axis) return fc.oneof(anyOf([min, max, Math.max(min, 1)]), within)
  return fc.oneof(fc.constant(town[axis]), anyOf(axis === 'lat' ? [-90, 0, 90, 89.9999] : [-180, 0, 180, 179.9999]))
}

function validText({ format, pattern, minLength = 0, maxLength = 60 }, name, known) {
  if (format === 'uuid') return anyOf(known.ids)
  if (format === 'date-time') return anyOf([...known.times, ...ODD_TIMES])
  if (format === 'date') return anyOf([...known.times, ...ODD_TIMES].map((time) => time.slice(0, 10)))
  if (name === 'cursor') return anyOf([...ODD_CURSORS, ...known.ids])
  if (pattern?.includes('files')) return anyOf(known.fileUrls)
  if (pattern) return fc.stringMatching(new RegExp(pattern))
  const padded = anyOf(ODD_TEXT).map((odd) => odd.slice(0, maxLength).padEnd(minLength + 1, 'a'))
  return fc.oneof(padded, fc.string({ unit: 'binary', minLength, maxLength }))
}

/** Values that the JSON Schema allows, with its edges and the scene's real ids, times and files among them. */
function validValue(schema, name, known) {
  const choices = schema.anyOf ?? schema.oneOf
  if (choices) return fc.oneof(...choices.map((choice) => validValue(choice, name, known)))
  if (schema.allOf) return validValue(Object.assign({ ...schema, allOf: undefined }, ...schema.allOf), name, known)
  if (schema.enum || 'const' in schema) return anyOf(schema.enum ?? [schema.const])
  const [type] = [schema.type].flat()
  if (type === 'object') {
    const fields = Object.entries(schema.properties ?? {}).map(([key, field]) => [key, validValue(field, key, known)])
    return fc.record(Object.fromEntries(fields), { requiredKeys: schema.required ?? [] })
  }
  if (type === 'array')
    return fc.array(validValue(schema.items, name, known), { maxLength: Math.min(schema.maxItems ?? 5, 5) })
  if (type === 'string') return validText(schema, name, known)
  if (type === 'number' || type === 'integer') return validNumber(schema, name, known)
  return type === 'boolean' ? fc.boolean() : fc.constant(null)
}

/** `value`, which works as it is, with one part of it, at any depth, made anew from the schema, made odd or left out. */
export function changed(value, schema, name, known) {
  const whole = fc.oneof(
    { arbitrary: validValue(schema, name, known), weight: 6 },
    { arbitrary: oddValue, weight: 3 },
    { arbitrary: fc.constant(undefined), weight: 1 },
  )
  const { properties, items } = schema.anyOf?.[0] ?? schema
  const parts = Object.entries(properties ?? (items ? [items] : {}))
  if (parts.length === 0) return whole
  const base = value === undefined ? validValue(schema.anyOf?.[0] ?? schema, name, known) : fc.constant(value)
  const inPart = fc
    .tuple(base, anyOf(parts))
    .chain(([start, [key, part]]) =>
      changed(start[key], part, key, known).map((next) => Object.assign(structuredClone(start), { [key]: next })),
    )
  return fc.oneof({ arbitrary: inPart, weight: 4 }, { arbitrary: whole, weight: 1 })
}

export const oddHeaders = fc.record(
  {
    'accept-language': anyOf(['kk', 'ru;q=x', '__proto__', ',;,', 'ÿ']),
    'idempotency-key': anyOf(['same', 'ÿ', 'x'.repeat(200), 'x'.repeat(201)]),
    'app-version': anyOf(['1', '9'.repeat(400), 'x.y']),
    'content-type': anyOf([
      'application/json; charset=utf-16',
      'multipart/form-data',
      ';',
      'application/x-www-form-urlencoded',
    ]),
    'accept-encoding': anyOf(['identity', 'gzip;q=0', '*;q=x']),
    range: anyOf(['bytes=9999999-', 'bytes=x']),
    'if-match': fc.constant('"x"'),
  },
  { requiredKeys: [] },
)

/** What a database refuses or mangles if it gets that far. */
const UNSTORABLE = ['not storable \0 \ud800', 2 ** 53 - 1]

/** Chance may miss a field, so each one in turn also gets these. */
export function withEachFieldSpoilt(value, schema, name, known) {
  const shape = schema.anyOf?.[0] ?? schema
  const parts = Object.entries(shape.properties ?? (shape.items ? [shape.items] : {}))
  if (!shape.properties && !shape.items) return shape.enum || shape.format ? [] : UNSTORABLE
  const base = value ?? fc.sample(validValue(shape, name, known), { seed: 1, numRuns: 1 })[0]
  return parts.flatMap(([key, part]) =>
    withEachFieldSpoilt(base[key], part, key, known).map((next) =>
      Object.assign(structuredClone(base), { [key]: next }),
    ),
  )
}
