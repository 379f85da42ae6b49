/**
 * Each row has currency codes, the sign that they are shown with, and a pattern for their other spellings in lower case
 * with no dots or spaces. A currency with no sign here is shown by its code.
 *
 * `Intl` cannot give the signs: Hermes ignores `narrowSymbol`, and browsers use signs that fonts lack. A sign here must
 * be in Unicode 7, which the oldest supported Android knows, and in the font of receipts.
 */
const ROWS: [codes: string, sign: string, spellings?: string][] = [
  ['KZT', '₸', '〒|тн?г|tg|(казах[а-я]+)?те[нң]г[еиа]|te[nń]ge'],
  ['RUB', '₽', 'rur|рос[а-я]*руб[а-я]*'],
  ['RUB BYN', '', '[рpr]|руб(л[а-я]+)?|ro?ub(les?)?'],
  ['BYN', '', 'br|бел[а-я]*руб[а-я]*'],
  ['KGS', 'сом', '\u20c0'],
  ['KGS TJS', '', 'с|сом(а|ов)?|soms?'],
  ['TJS', '', 'смн|сомон[иӣ]|somoni'],
  ['UZS', '', "с[уў]м(а|ов)?|s(u|o['ʻ‘’`u]?)ms?"],
  ['USD', '', 'долл[а-я]*сша|usdollars?|ақшдоллары'],
  [
    'USD ARS AUD BBD BMD BND BSD BZD CAD CLP COP CUP DOP FJD GYD HKD JMD KYD LRD MXN NAD NZD SBD SGD SRD TTD TWD UYU XCD',
    '$',
    'dollars?|bucks|долл?(ар(а|ов)?)?|бакс(а|ов)?',
  ],
  ['MXN ARS CLP COP CUP DOP PHP UYU', '', 'pesos?|песо'],
  ['EUR', '€', 'e|euro[as]?|е[ву]ро'],
  ['GBP FKP GIP SHP SSP SYP', '£'],
  ['GBP EGP FKP GIP LBP SDG SHP SSP SYP', '', '£|pounds?|фунт(а|ов)?'],
  ['EGP', 'E£'],
  ['LBP', 'L£'],
  ['UAH', '₴', 'грн|грив[а-яі]+|hryvnias?'],
  ['CNY', '¥', '元|rmb|yuan|юан[а-я]+'],
  ['JPY', '¥', '円|yen|[ий]ен[аы]?'],
  ['KRW KPW', '₩', '원|won|вон'],
  ['INR', '₹'],
  ['PKR LKR MUR NPR', 'Rs'],
  ['INR PKR LKR MUR NPR', '', 'rs|rupees?|рупи[а-я]'],
  ['TRY', '₺', 'tl|lira|лир[аы]?'],
  ['AZN', '₼'],
  ['AZN TMT', '', 'manat|манат(а|ов)?'],
  ['GEL', '', '[₾ლ]|lari|лари'],
  ['AMD', '', '֏|drams?|драм(а|ов)?'],
  ['MNT', '₮', 'тугрик(а|ов)?|төгрөг'],
  ['SEK DKK ISK NOK', 'kr'],
  ['SEK CZK DKK ISK NOK', '', 'kron(a|er?|or)|крон[аы]?'],
  ['CZK', 'Kč', 'kc|korun'],
  ['PLN', 'zł', 'z[lł](oty(ch)?)?|злот[а-я]+'],
  ['HUF', 'Ft', 'forint'],
  ['RON MDL', 'lei', 'ле(й|я|ев)'],
  ['CHF XAF XOF', '', 'fr(ancs?|anken)?|франк(а|ов)?'],
  ['XAF XOF', 'FCFA', 'cfa'],
  ['AED MAD', '', 'dhs?|dirhams?|дирхам(а|ов)?'],
  ['RSD BHD DZD IQD JOD KWD LYD TND', '', 'din(ar[as]?)?|дин(ар(а|ов)?)?'],
  ['ILS', '₪', 'nis|shekels?|шекел[а-я]+'],
  ['BRL', 'R$', 'rea(l|is)'],
  ['THB', '฿', 'baht|бат'],
  ['VND', '₫', 'đ|dong'],
  ['NGN', '₦', 'naira'],
  ['ZAR', 'R', 'rand'],
  ['IDR', 'Rp', 'rupiah'],
  ['MYR', 'RM', 'ringgit'],
  ['PHP', '₱'],
  ['CRC', '₡'],
  ['GHS', 'GH₵', '₵'],
  ['LAK', '₭'],
  ['NIO', 'C$'],
  ['PYG', '₲'],
  ['AFN', '', '؋'],
  ['BDT', '', '৳|tk|taka'],
  ['KHR', '', '៛'],
  ['KES', '', 'kshs?'],
  ['TWD', '', 'nt\\$'],
  ['ALL ANG AOA AWG BAM BIF BOB BTN BWP CDF CVE DJF ERN ETB GMD GNF GTQ HNL HTG IRR KMF LSL MGA MKD MMK', ''],
  ['MOP MRU MVR MWK MZN OMR PAB PEN PGK QAR RWF SAR SCR SLE SOS STN SZL TOP TZS UGX VES VUV WST XCG XPF', ''],
  ['YER ZMW ZWG', ''],
]

/** The same on every platform. English text gets the code in place of a Cyrillic word. */
export function currencySign(currency: string, locale: string): string {
  const sign = ROWS.find(([codes, sign]) => sign && codes.includes(currency))?.[1] ?? currency
  return locale.startsWith('en') && /[а-я]/.test(sign) ? currency : sign
}

/** The currencies that a sign, word or code can stand for, the likeliest first. */
export function currenciesSpelt(typed: string): string[] {
  const bare = typed.replace(/[.\s]/g, '')
  const word = bare.toLowerCase()
  return ROWS.flatMap(([codes, sign, spellings]) => {
    const isSpelt = (sign && word === sign.toLowerCase()) || (spellings && new RegExp(`^(${spellings})$`).test(word))
    // The start of a code narrows a shared sign, as in "US$" and "A$".
    const narrowed = (code: string): string[] => (sign ? [code[0] + sign, code.slice(0, 2) + sign, code + sign] : [])
    return codes.split(' ').filter((code) => isSpelt || [code, ...narrowed(code)].includes(bare.toUpperCase()))
  })
}
