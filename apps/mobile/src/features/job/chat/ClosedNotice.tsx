import { isContactOpen, type Order } from '@cargo/domain'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Banner, useNow } from '../../../ui'
import { personOn, useHasBlocked, useUnblock } from '../safety'

/** Says why nothing can be written, without telling anyone that they were blocked. */
export function ClosedNotice({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation()
  const person = personOn(order)
  const hasBlocked = useHasBlocked(person?.userId)
  const unblock = useUnblock()
  const now = useNow()
  const endedAt = order.endedAt === null ? null : Date.parse(order.endedAt)
  if (!isContactOpen({ ...order, endedAt }, now)) return <Banner tone="neutral" message={t('chat.closed')} />
  if (person && hasBlocked) {
    const action = { label: t('safety.unblock.action'), onPress: () => unblock.run(person.userId) }
    return <Banner tone="neutral" message={t('safety.chat.youBlocked')} action={action} />
  }
  return <Banner tone="neutral" message={t(endedAt === null ? 'safety.chat.canCall' : 'problem.chat_closed')} />
}
