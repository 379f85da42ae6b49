// Hermes has no Intl.PluralRules, and i18next would count in English without it.
import 'intl-pluralrules'
import { en } from '../../i18n/en'
import { kk } from '../../i18n/kk'
import { ru } from '../../i18n/ru'
import type { Languages } from './types'

export const languages: Languages = { catalogues: { en: { text: en }, kk: { text: kk }, ru: { text: ru } } }
