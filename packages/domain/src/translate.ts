// The shared text in every language, for the server. It is left out of the package's index, because the web app
// fetches one language at a time.
import { createInstance } from 'i18next'
import { readIssue } from './input/issue'
import { formatPrice, type PricedOrder } from './orders/price'
import { en } from './text/en'
import { kk } from './text/kk'
import { DEFAULT_LANGUAGE, LANGUAGES, type Language, type TextValues } from './text/languages'
import { ru } from './text/ru'

const sharedText = { en, kk, ru }

type Leaves<Tree> = {
  [Key in keyof Tree & string]: Tree[Key] extends string ? Key : `${Key}.${Leaves<Tree[Key]>}`
}[keyof Tree & string]

export type SharedTextKey = Leaves<typeof en>

const i18n = createInstance({
  resources: Object.fromEntries(LANGUAGES.map((language) => [language, { translation: sharedText[language] }])),
  fallbackLng: DEFAULT_LANGUAGE,
  initAsync: false,
  // The result is plain text, never markup.
  interpolation: { escapeValue: false },
})
void i18n.init()

// The app narrows i18next's key types to its own catalogue, so this instance is typed here.
const lookUp = i18n.t as unknown as (key: string, options: { lng: string; replace: TextValues }) => string

export const translate = (language: Language, key: SharedTextKey, values: TextValues = {}): string =>
  lookUp(key, { lng: language, replace: values })

export const describeIssue = (language: Language, message: string): string => translate(language, ...readIssue(message))

export const describePrice = (price: number, order: PricedOrder, language: Language): string =>
  formatPrice(price, order, language, (values) => translate(language, 'price.perShift', values))
