import { LANGUAGE_NAMES, LANGUAGES, type Language } from '@cargo/domain'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { chooseLanguage, useLanguage } from '../../../i18n'
import { showToast } from '../../../platform/toast/toast'
import { Segmented } from '../../../ui'

const OPTIONS = LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }))

/** Names each language in itself, for someone who cannot read the current one. */
export function LanguageSwitch(): ReactElement {
  const { t } = useTranslation()
  const choose = (language: Language): void => {
    chooseLanguage(language).catch(() => showToast({ title: t('common.unreachable'), kind: 'error' }))
  }
  return <Segmented label={t('common.language')} value={useLanguage()} options={OPTIONS} onChange={choose} />
}
