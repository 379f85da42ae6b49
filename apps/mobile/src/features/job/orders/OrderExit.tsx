import { canAskForHelp, type Order } from '@cargo/domain'
import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useOnline } from '../../../data'
import { Banner, Button } from '../../../ui'
import { ExitDialog, wayOutOf } from './ExitDialog'

/** For a screen where the button moves about, and whose dialog must stay open when it does. */
export function ExitButton({ order, onPress }: { order: Order; onPress(): void }): ReactElement | null {
  const { t } = useTranslation()
  const online = useOnline()
  const way = wayOutOf(order)
  if (way === 'help' && !canAskForHelp(order.status)) return null
  if (way === 'help' && order.helpReason !== null) {
    return <Banner title={t('orders.helpAsked.title')} message={t('orders.helpAsked.message')} />
  }
  const variant = way === 'cancel' ? 'danger' : 'secondary'
  return <Button compact variant={variant} label={t(`orders.${way}.open`)} disabled={!online} onPress={onPress} />
}

/** The way out of an order: cancelling, and once the work has started, asking a moderator. */
export function OrderExit({ order }: { order: Order }): ReactElement {
  const [isOpen, setOpen] = useState(false)
  return (
    <>
      <ExitButton order={order} onPress={() => setOpen(true)} />
      {isOpen && <ExitDialog order={order} onClose={() => setOpen(false)} />}
    </>
  )
}
