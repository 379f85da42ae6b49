import { isHireUnderWay, type Order } from '@cargo/domain'
import Share2 from 'lucide-react-native/icons/share-2'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useAction } from '../../../data'
import { api } from '../../../session'
import { Button, Icon, Plate, Stack, Text } from '../../../ui'
import { useSettled } from '../../../ui/useSettled'
import { putOrder } from '../../job/orders'
import { useShifts } from '../../job/shifts/useShifts'

function SharingChoice({ order, isInShift }: { order: Order; isInShift: boolean }): ReactElement {
  const { t } = useTranslation()
  const { id, offShift } = order
  // A second tap would undo the first.
  const isSettled = useSettled(String(offShift))
  const flip = useAction(async () => putOrder(await api.shareLocation({ params: { id }, body: { shared: offShift } })))
  return (
    <>
      <Stack>
        <Text variant="strong">{t(offShift ? 'sharing.hidden' : 'sharing.shared')}</Text>
        {offShift && !isInShift && (
          <Text variant="caption" color="inkMuted">
            {t('sharing.hiddenHint')}
          </Text>
        )}
      </Stack>
      <Button
        compact
        variant="secondary"
        label={t(offShift ? 'sharing.share' : 'sharing.stop')}
        busy={flip.busy}
        disabled={flip.disabled || !isSettled}
        onPress={flip.run}
      />
    </>
  )
}

/** Tells the provider of a tracking link. Outside a hire's shifts, it lets them share their position or hide it. */
export function SharingNotice({ order }: { order: Order }): ReactElement | null {
  const { t } = useTranslation()
  const { sheet } = useShifts(order)
  const isInShift = sheet?.some(({ endedAt }) => endedAt === null)
  const hasChoice = isHireUnderWay(order) && (order.offShift || isInShift === false)
  if (!hasChoice && !order.hasLink) return null
  return (
    <Plate gap="sm">
      {hasChoice && <SharingChoice order={order} isInShift={isInShift === true} />}
      {order.hasLink && (
        <Stack row gap="md">
          <Icon as={Share2} />
          <Stack grow>
            <Text variant="caption">{t('sharing.link')}</Text>
          </Stack>
        </Stack>
      )}
    </Plate>
  )
}
