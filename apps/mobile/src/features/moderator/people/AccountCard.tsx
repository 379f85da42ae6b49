import { type Account, formatPhone } from '@cargo/domain'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import Phone from 'lucide-react-native/icons/phone'
import type { ReactElement, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { useAppNavigation } from '../../../navigation/routes'
import { Icon, IconButton, Plate, Stack, space, Tappable, Text } from '../../../ui'
import { call } from '../../job/orders'
import { accountName } from '../accountName'

/** Opens the person's page. The number is written out, since a desk computer cannot dial. */
export function AccountCard({ person, children }: { person: Account; children?: ReactNode }): ReactElement {
  const { t } = useTranslation()
  const navigation = useAppNavigation()
  const name = accountName(person)
  const { phone } = person
  return (
    <Plate row>
      <Tappable
        style={{ flex: 1, justifyContent: 'center', gap: space.xs }}
        onPress={() => navigation.push('Person', { userId: person.id })}
      >
        <Stack row>
          <Text variant="strong" style={{ flexShrink: 1 }}>
            {name}
          </Text>
          <Icon as={ChevronRight} size={20} color="inkMuted" />
        </Stack>
        {phone && (
          <Text variant="caption" color="inkMuted">
            {formatPhone(phone)}
          </Text>
        )}
        {children}
      </Tappable>
      {phone && (
        <IconButton
          icon={Phone}
          variant="plate"
          label={t('moderation.report.call', { name })}
          onPress={() => call(phone)}
        />
      )}
    </Plate>
  )
}
