import { createInstance } from 'i18next'
import { en } from './en'
import { kk } from './kk'
import { ru } from './ru'

export const sharedText = { en, kk, ru }
export type Language = keyof typeof sharedText
export const LANGUAGES = Object.keys(sharedText) as [Language, ...Language[]]
export const DEFAULT_LANGUAGE: Language = 'en'
export const LANGUAGE_NAMES: Record<Language, string> = { en: 'English', kk: 'Қазақша', ru: 'Русский' }

type Leaves<Tree> = {
  [Key in keyof Tree & string]: Tree[Key] extends string ? Key : `${Key}.${Leaves<Tree[Key]>}`
}[keyof Tree & string]

export type SharedTextKey = Leaves<typeof en>
export type TextValues = Record<string, string | number>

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

/** The first supported language among tags such as `ru-KZ`, or in an `Accept-Language` header. */
export function pickLanguage(tags = ''): Language {
  const wanted = tags
    .toLowerCase()
    .split(',')
    .map((tag) => tag.trim().split(/[-_;]/)[0])
  return wanted.find((code): code is Language => LANGUAGES.includes(code as Language)) ?? DEFAULT_LANGUAGE
}
