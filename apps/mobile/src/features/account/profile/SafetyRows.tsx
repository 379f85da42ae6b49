import { toIso } from '@cargo/domain'
import Ban from 'lucide-react-native/icons/ban'
import Download from 'lucide-react-native/icons/download'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useAction } from '../../../data'
import { useAppNavigation } from '../../../navigation/routes'
import { files } from '../../../platform/files/files'
import { api } from '../../../session'
import { serverNow } from '../../../state/clock'
import { Icon, Row, Section } from '../../../ui'

async function exportData(): Promise<void> {
  const [day] = toIso(serverNow()).split('T')
  await files.exportFile(
    `cargo-booking-${day}.json`,
    JSON.stringify(await api.exportData(), null, 2),
    'application/json',
  )
}

export function SafetyRows(): ReactElement {
  const { t } = useTranslation()
  const navigation = useAppNavigation()
  const save = useAction(exportData)
  return (
    <Section rows title={t('profile.safety')}>
      <Row
        title={t('safety.blocked.title')}
        leading={<Icon as={Ban} />}
        onPress={() => navigation.navigate('Blocked')}
      />
      <Row
        title={t('profile.export')}
        subtitle={t(save.busy ? 'profile.exporting' : 'profile.exportHint')}
        leading={<Icon as={Download} color={save.disabled ? 'inkMuted' : 'ink'} />}
        trailing={null}
        disabled={save.disabled || save.busy}
        onPress={save.run}
      />
    </Section>
  )
}
