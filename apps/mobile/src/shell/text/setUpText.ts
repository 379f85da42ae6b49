import { provideText } from '../../i18n'
import type { en } from './en'
import { languages } from './languages'

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en }
  }
}

provideText(languages)
