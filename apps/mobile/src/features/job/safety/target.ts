import type { Order, ReportForm } from '@cargo/domain'
import { i18n } from '../../../i18n'
import { whileSignedIn } from '../../../session'
import { createStore } from '../../../state/store'
import { nameOf, otherSide } from '../orders'

export type Reportable = Pick<ReportForm, 'subject' | 'subjectId' | 'orderId'>

/** Someone who can be reported or blocked, where they were met. */
export interface SafetyTarget {
  /** Null for an anonymous author. Then only their text can be reported. */
  userId: string | null
  name: string
  /** The order on which they were met. */
  orderId?: string
  /** The person's content that can be reported here. */
  content?: Reportable
  /** A chat that holds messages of theirs. */
  chatOrderId?: string
}

/** Kept outside the screens, so that a report being typed outlives the offer or order that it is about. */
export const openTarget = createStore<SafetyTarget | null>(null)
whileSignedIn(() => () => openTarget.set(null))

/** The other side of an order. Null while there is none, and once their account is deleted. */
export function personOn(order: Order): (SafetyTarget & { userId: string }) | null {
  const side = otherSide(order)
  const userId = order[`${side}Id`]
  const party = order[side]
  if (userId === null || party?.deleted || order.viewer === 'moderator') return null
  return { userId, orderId: order.id, name: party ? nameOf(party) : i18n.t('common.role.client') }
}

/** The other side of an order, with all their content that can be reported from its screen. */
export function targetOn(order: Order): SafetyTarget | null {
  const person = personOn(order)
  return (
    person && {
      ...person,
      content: order.viewer === 'client' ? undefined : { subject: 'order', subjectId: order.id },
      chatOrderId: order.providerId === null ? undefined : order.id,
    }
  )
}
