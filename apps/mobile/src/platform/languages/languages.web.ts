import { en } from '../../i18n/en'
import type { Languages } from './types'

export const languages: Languages = {
  catalogues: {
    en: { text: en },
    kk: { fetch: async () => (await import('../../i18n/kk')).kk },
    ru: { fetch: async () => (await import('../../i18n/ru')).ru },
  },
  announce(language) {
    document.documentElement.lang = language
  },
}
