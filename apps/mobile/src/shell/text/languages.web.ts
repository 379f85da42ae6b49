import type { Languages } from '../../i18n/types'

export const languages: Languages = {
  catalogues: {
    en: { fetch: async () => (await import('./en')).en },
    kk: { fetch: async () => (await import('./kk')).kk },
    ru: { fetch: async () => (await import('./ru')).ru },
  },
  announce(language) {
    document.documentElement.lang = language
  },
}
