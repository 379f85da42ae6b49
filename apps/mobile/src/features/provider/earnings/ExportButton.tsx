import Download from 'lucide-react-native/icons/download'
import { DateTime } from 'luxon'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useAction } from '../../../data'
import { localeOf, useLanguage } from '../../../i18n'
import { serverNow } from '../../../state/clock'
import { IconButton } from '../../../ui'
import { saveFromServer } from '../../shared/uploads/saveFromServer'

const saveEarnings = (locale: string): Promise<void> =>
  saveFromServer(
    `/provider/earnings.csv?locale=${locale}`,
    `earnings-${DateTime.fromMillis(serverNow()).toISODate()}.csv`,
    'text/csv',
  )

export function ExportButton(): ReactElement {
  const { t } = useTranslation()
  const locale = localeOf(useLanguage())
  const save = useAction(saveEarnings)
  return (
    <IconButton
      variant="bar"
      icon={Download}
      label={t('earnings.export')}
      disabled={save.disabled || save.busy}
      onPress={() => save.run(locale)}
    />
  )
}
