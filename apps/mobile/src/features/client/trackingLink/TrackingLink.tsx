import type { Order } from '@cargo/domain'
import Share2 from 'lucide-react-native/icons/share-2'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useAction } from '../../../data'
import { shareText } from '../../../platform/share/share'
import { showToast } from '../../../platform/toast/toast'
import { api, serverUrl } from '../../../session'
import { Button, confirm, Plate, Stack, Text } from '../../../ui'
import { putOrder } from '../../job/orders'

/** A link for whoever receives the load. One tap makes it and passes it on. */
export function TrackingLink({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation()
  const params = { id: order.id }
  const { sharePath } = order

  async function send(path: string): Promise<void> {
    const outcome = await shareText(serverUrl + path)
    if (outcome !== 'shared')
      showToast({ kind: outcome === 'copied' ? 'done' : 'info', title: t(`trackingLink.${outcome}`) })
  }
  const make = useAction(async () => {
    const shared = await api.shareOrder({ params })
    putOrder(shared)
    if (shared.sharePath) void send(shared.sharePath)
  })
  const revoke = useAction(async () => {
    const isMeant = await confirm({
      title: t('trackingLink.revoking.title'),
      message: t('trackingLink.revoking.message'),
      confirmLabel: t('trackingLink.revoking.confirm'),
      cancelLabel: t('common.back'),
      danger: true,
    })
    if (isMeant) putOrder(await api.unshareOrder({ params }))
  })

  if (!sharePath) {
    return (
      <Button
        compact
        variant="secondary"
        icon={Share2}
        label={t('trackingLink.make')}
        busy={make.busy}
        disabled={make.disabled}
        onPress={make.run}
      />
    )
  }
  return (
    <Plate gap="sm" role="group" aria-label={t('trackingLink.title')}>
      <Text variant="label" color="inkMuted" heading>
        {t('trackingLink.title')}
      </Text>
      <Text variant="caption" selectable>
        {serverUrl + sharePath}
      </Text>
      <Text variant="caption" color="inkMuted">
        {t('trackingLink.hint')}
      </Text>
      <Stack row gap="sm">
        <Button
          grow
          compact
          variant="secondary"
          icon={Share2}
          label={t('trackingLink.send')}
          onPress={() => send(sharePath)}
        />
        <Button
          grow
          compact
          variant="danger"
          label={t('trackingLink.revoke')}
          busy={revoke.busy}
          disabled={revoke.disabled}
          onPress={revoke.run}
        />
      </Stack>
    </Plate>
  )
}
