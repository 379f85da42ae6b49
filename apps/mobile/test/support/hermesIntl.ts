// Cuts Node's `Intl` down to what Hermes has on both platforms, by doc/IntlAPIs.md and lib/Platform/Intl in its
// repository.

const SERVICES = ['Collator', 'DateTimeFormat', 'NumberFormat', 'getCanonicalLocales']
for (const name of Object.getOwnPropertyNames(Intl)) if (!SERVICES.includes(name)) delete Intl[name]

function limit(name, { methods, options, adapt = (given) => given }) {
  const Full = Intl[name]
  for (const method of ['formatRange', 'formatRangeToParts', ...methods]) delete Full.prototype[method]
  const ignored = Object.fromEntries(options.map((option) => [option, undefined]))
  const create = (locales, given) => new Full(locales, adapt({ ...given, ...ignored }))
  Intl[name] = new Proxy(Full, { construct: (_, args) => create(...args), apply: (_, _this, args) => create(...args) })
}

limit('NumberFormat', {
  methods: ['formatToParts'],
  options: ['notation', 'compactDisplay', 'signDisplay'],
  adapt: (given) => (given.currencyDisplay === 'narrowSymbol' ? { ...given, currencyDisplay: 'symbol' } : given),
})
limit('DateTimeFormat', {
  methods: [],
  options: ['numberingSystem', 'formatMatcher', 'dayPeriod', 'fractionalSecondDigits'],
})
