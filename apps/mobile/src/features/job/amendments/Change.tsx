import ArrowRight from 'lucide-react-native/icons/arrow-right'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Icon, Stack, space, Text } from '../../../ui'

interface ChangeProps {
  label: string
  from: string
  to: string
  large?: boolean
}

/** An old value beside its new one. */
export function Change({ label, from, to, large }: ChangeProps): ReactElement {
  const { t } = useTranslation()
  return (
    <Stack accessible role="group" aria-label={t('amendments.fromTo', { label, from, to })}>
      <Text variant="label" color="inkMuted">
        {label}
      </Text>
      <Stack row wrap style={{ columnGap: space.sm }}>
        <Text variant={large ? 'figure' : 'body'} color="inkMuted">
          {from}
        </Text>
        <Icon as={ArrowRight} size={18} />
        <Text variant={large ? 'figure' : 'strong'}>{to}</Text>
      </Stack>
    </Stack>
  )
}
