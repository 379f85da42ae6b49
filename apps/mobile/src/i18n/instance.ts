import { ApiError, NetworkError } from '@cargo/client'
import { DEFAULT_LANGUAGE, type Language, pickLanguage } from '@cargo/domain'
import { getLocales } from 'expo-localization'
import { createInstance } from 'i18next'
import { initReactI18next } from 'react-i18next'
import { en } from './en'

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en }
  }
}

const phoneTags = (): string[] => getLocales().map(({ languageTag }) => languageTag)

export const i18n = createInstance({
  lng: pickLanguage(phoneTags().join()),
  fallbackLng: DEFAULT_LANGUAGE,
  resources: { en: { translation: en } } satisfies Record<Language, unknown>,
  initAsync: false,
  // React shows the result as text, never as markup.
  interpolation: { escapeValue: false },
})
void i18n.use(initReactI18next).init()

export const currentLanguage = (): Language => pickLanguage(i18n.language)

/** The phone's own variant of a language, such as `en-GB`, which decides how dates and numbers are written. */
export function localeOf(language: Language): string {
  const tag = phoneTags().find((candidate) => candidate.split('-')[0] === language)
  // Some systems add endings that `Intl` refuses, as in "en-US@posix".
  return tag?.match(/^[a-z]+-[A-Z]{2}\b/)?.[0] ?? language
}

/** What to tell someone about a failed call. */
export function errorMessage(error: unknown): string {
  if (error instanceof ApiError) return error.errors[0]?.message ?? error.message
  return i18n.t(error instanceof NetworkError ? 'common.unreachable' : 'common.failed')
}
