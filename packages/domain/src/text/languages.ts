export const LANGUAGES = ['en', 'kk', 'ru'] as const
export type Language = (typeof LANGUAGES)[number]
export const DEFAULT_LANGUAGE: Language = 'en'
export const LANGUAGE_NAMES: Record<Language, string> = { en: 'English', kk: 'Қазақша', ru: 'Русский' }

/** The values for a text's placeholders. */
export type TextValues = Record<string, string | number>

/** The first supported language among tags such as `ru-KZ`, or in an `Accept-Language` header. */
export function namedLanguage(tags = ''): Language | undefined {
  const wanted = tags
    .toLowerCase()
    .split(',')
    .map((tag) => tag.trim().split(/[-_;]/)[0])
  return wanted.find((code): code is Language => LANGUAGES.includes(code as Language))
}

export const pickLanguage = (tags?: string): Language => namedLanguage(tags) ?? DEFAULT_LANGUAGE
