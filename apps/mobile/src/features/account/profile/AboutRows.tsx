import ExternalLink from 'lucide-react-native/icons/external-link'
import FileText from 'lucide-react-native/icons/file-text'
import Lock from 'lucide-react-native/icons/lock'
import Mail from 'lucide-react-native/icons/mail'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Icon, Row, Section } from '../../../ui'
import { openPublicPage, useHasContact } from '../publicPages'

const PAGES = [
  ['contact', Mail],
  ['terms', FileText],
  ['privacy', Lock],
] as const

export function AboutRows(): ReactElement {
  const { t } = useTranslation()
  const hasContact = useHasContact()
  return (
    <Section rows title={t('profile.about')}>
      {PAGES.filter(([page]) => hasContact || page !== 'contact').map(([page, icon]) => (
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
