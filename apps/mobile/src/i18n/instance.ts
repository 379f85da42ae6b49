import { ApiError, NetworkError } from '@cargo/client'
import { DEFAULT_LANGUAGE, LANGUAGES, type Language, pickLanguage, SECOND } from '@cargo/domain'
import { getLocales } from 'expo-localization'
import { createInstance } from 'i18next'
import { initReactI18next, useTranslation } from 'react-i18next'
import { saved } from '../platform/cache/saved'
import { createStore } from '../state/store'
import type { Languages } from './types'

/** The choice belongs to the device, so it outlasts a sign-out. */
const CHOICE_KEY = 'language'
const RETRY_MS = 2 * SECOND

const phoneTags = (): string[] => getLocales().map(({ languageTag }) => languageTag)

/** The latest choice, whose text may still be on its way. */
let wanted = pickLanguage([saved.read<string>(CHOICE_KEY), ...phoneTags()].join())

export const i18n = createInstance({
  lng: wanted,
  fallbackLng: DEFAULT_LANGUAGE,
  resources: {},
  initAsync: false,
  // React shows the result as text, never as markup.
  interpolation: { escapeValue: false },
})
void i18n.use(initReactI18next).init()

let languages: Languages | undefined

/** False while the web app fetches its first text. */
export const hasText = createStore(true)

/** Gives i18next the features' text, which is collected above this floor. Call it once, before any text is shown. */
export function provideText(provided: Languages): void {
  languages = provided
  hasText.set('text' in provided.catalogues[wanted])
  for (const language of LANGUAGES) {
    const catalogue = provided.catalogues[language]
    if ('text' in catalogue) i18n.addResourceBundle(language, 'translation', catalogue.text)
  }
}

async function fetchText(language: Language): Promise<void> {
  const catalogue = languages?.catalogues[language]
  if (catalogue && 'fetch' in catalogue) i18n.addResourceBundle(language, 'translation', await catalogue.fetch())
}

async function show(language: Language): Promise<void> {
  await fetchText(language)
  if (language !== wanted) return
  await i18n.changeLanguage(language)
  languages?.announce?.(language)
}

/** Call it after Expo has set up the web's chunk loader. If the text cannot be fetched, English is used. */
export async function loadText(): Promise<void> {
  try {
    await show(wanted).catch(() => fetchText(DEFAULT_LANGUAGE))
    hasText.set(true)
  } catch {
    // Nothing can be shown without any text.
    await new Promise((resolve) => setTimeout(resolve, RETRY_MS))
    await loadText()
  }
}

/** Rejects, and changes nothing, when the language's text cannot be fetched. */
export async function chooseLanguage(language: Language): Promise<void> {
  wanted = language
  await show(language)
  saved.write(CHOICE_KEY, currentLanguage())
}

export const currentLanguage = (): Language => pickLanguage(i18n.language)

export const useLanguage = (): Language => pickLanguage(useTranslation().i18n.language)

/** The phone's own variant of a language, such as `en-GB`, which decides how dates and numbers are written. */
export function localeOf(language: Language): string {
  // Chromium has no Kazakh formats. Numbers, money and the clock are written as in Russian.
  if (language === 'kk') return 'ru-KZ'
  const tag = phoneTags().find((candidate) => candidate.split('-')[0] === language)
  // Some systems add endings that `Intl` refuses, as in "en-US@posix".
  return tag?.match(/^[a-z]+-[A-Z]{2}\b/)?.[0] ?? language
}

/** What to tell someone about a failed call. */
export function errorMessage(error: unknown): string {
  if (error instanceof ApiError) return error.errors[0]?.message ?? error.message
  return i18n.t(error instanceof NetworkError ? 'common.unreachable' : 'common.failed')
}
