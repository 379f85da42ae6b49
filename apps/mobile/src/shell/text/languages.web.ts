import type { Languages } from '../../i18n/types'
import { en } from './en'

export const languages: Languages = {
  catalogues: {
    en: { text: en },
    kk: { fetch: async () => (await import('./kk')).kk },
    ru: { fetch: async () => (await import('./ru')).ru },
  },
  announce(language) {
    document.documentElement.lang = language
  },
}
