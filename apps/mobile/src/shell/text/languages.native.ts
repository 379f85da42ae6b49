// Hermes has no Intl.PluralRules, and i18next would count in English without it.
import 'intl-pluralrules'
import type { Languages } from '../../i18n/types'
import { en } from './en'
import { kk } from './kk'
import { ru } from './ru'

export const languages: Languages = { catalogues: { en: { text: en }, kk: { text: kk }, ru: { text: ru } } }
