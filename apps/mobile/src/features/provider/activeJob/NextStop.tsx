import { formatPhone, headingOf, type Order } from '@cargo/domain'
import Phone from 'lucide-react-native/icons/phone'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Button, Plate, Text } from '../../../ui'
import { call } from '../../job/orders'

/** Whom to find at the place that the driver is at or heading for, and how to get in. */
export function NextStop({ order }: { order: Order }): ReactElement | null {
  const { t } = useTranslation()
  const { contactName, contactPhone, note } = headingOf(order)?.place ?? order.pickup
  if (!contactName && !contactPhone && !note) return null
  const phone = formatPhone(contactPhone)
  return (
    <Plate gap="sm" role="group" aria-label={t('activeJob.stop.here')}>
      {note ? <Text selectable>{note}</Text> : null}
      {contactName ? <Text variant="strong">{contactName}</Text> : null}
      {contactPhone ? (
        <Button
          compact
          variant="secondary"
          icon={Phone}
          label={phone}
          accessibilityLabel={t('activeJob.stop.call', { contact: `${contactName} ${phone}`.trim() })}
          onPress={() => call(contactPhone)}
        />
      ) : null}
    </Plate>
  )
}
