import { useIsFocused } from '@react-navigation/native'
import Truck from 'lucide-react-native/icons/truck'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useAppNavigation } from '../../../navigation/routes'
import { Icon, Row, Text } from '../../../ui'
import { hasApplicationDraft } from '../../shared/documents/applicationDraft'

export function VehicleRow(): ReactElement {
  const { t } = useTranslation()
  const navigation = useAppNavigation()
  // Coming back from the form reads the draft again.
  const hasDraft = useIsFocused() && hasApplicationDraft()
  return (
    <Row title={t('profile.vehicle')} leading={<Icon as={Truck} />} onPress={() => navigation.navigate('Verification')}>
      {hasDraft && <Text variant="caption">{t('common.draft.title')}</Text>}
    </Row>
  )
}
