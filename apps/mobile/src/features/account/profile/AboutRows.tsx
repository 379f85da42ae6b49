import ExternalLink from 'lucide-react-native/icons/external-link'
import FileText from 'lucide-react-native/icons/file-text'
import Lock from 'lucide-react-native/icons/lock'
import Mail from 'lucide-react-native/icons/mail'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Icon, Row, Section } from '../../../ui'
import { openPublicPage } from '../publicPages'

const PAGES = [
  ['contact', Mail],
  ['terms', FileText],
  ['privacy', Lock],
] as const

export function AboutRows(): ReactElement {
  const { t } = useTranslation()
  return (
    <Section rows title={t('profile.about')}>
      {PAGES.map(([page, icon]) => (
        <Row
          key={page}
          title={t(`page.${page}`)}
          leading={<Icon as={icon} />}
          trailing={<Icon as={ExternalLink} size={20} color="inkMuted" />}
          onPress={() => openPublicPage(page)}
        />
      ))}
    </Section>
  )
}
