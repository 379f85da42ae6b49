import type { Order, Party } from '@cargo/domain'
import { formatPhone } from '@cargo/domain'
import MessageSquare from 'lucide-react-native/icons/message-square'
import Phone from 'lucide-react-native/icons/phone'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { i18n } from '../../../i18n'
import { useAppNavigation } from '../../../navigation/routes'
import { dial } from '../../../platform/links/links'
import { showToast } from '../../../platform/toast/toast'
import { Avatar, Button, NumberPlate, Rating, Stack, Text, useFontScale } from '../../../ui'
import { useFileSource } from '../../shared/uploads/useFileSource'
import { nameOf } from './nameOf'
import { useKeptMessages } from './useKeptMessages'

type Side = 'client' | 'provider'

export const otherSide = (order: Order): Side => (order.viewer === 'client' ? 'provider' : 'client')

export async function call(phone: string): Promise<void> {
  if (!(await dial(phone))) showToast({ title: i18n.t('orders.cannotCall'), message: formatPhone(phone) })
}

interface PersonAvatarProps {
  person: Pick<Party, 'name' | 'photoUrl'>
  size?: number
}

export function PersonAvatar({ person, size }: PersonAvatarProps): ReactElement {
  const { source } = useFileSource(person.photoUrl, { thumb: true })
  return <Avatar name={person.name} photo={source} size={size} />
}

interface PartyCardProps {
  order: Order
  /** The viewer's other side unless given. */
  side?: Side
  /** Adds Call and Chat. */
  contact?: boolean
}

export function PartyCard({ order, side = otherSide(order), contact }: PartyCardProps): ReactElement | null {
  const { t } = useTranslation()
  const fontScale = useFontScale()
  const party = order[side]
  if (!party) return null
  const provider = side === 'provider' && !party.deleted ? order.provider : null
  return (
    <Stack gap="md">
      <Stack row wrap gap="md">
        <PersonAvatar person={party.deleted ? { name: '', photoUrl: null } : party} />
        <Stack grow style={{ minWidth: 96 * fontScale }}>
          <Text variant="strong" numberOfLines={2}>
            {nameOf(party)}
          </Text>
          {provider ? (
            <Rating average={provider.ratingAvg} count={provider.ratingCount} />
          ) : (
            <Text variant="caption" color="inkMuted">
              {t(`common.role.${side}`)}
            </Text>
          )}
        </Stack>
        {provider?.plate ? (
          <Stack>
            <NumberPlate plate={provider.plate} />
          </Stack>
        ) : null}
      </Stack>
      {contact && <ContactButtons order={order} side={side} />}
    </Stack>
  )
}

interface ContactButtonsProps {
  order: Order
  side?: Side
  /** Makes Call the screen's main action. */
  primary?: boolean
}

/** Call and Chat. Both work offline: a call needs no data, and the chat queues messages. */
export function ContactButtons({ order, side = otherSide(order), primary }: ContactButtonsProps): ReactElement | null {
  const { t } = useTranslation()
  const navigation = useAppNavigation()
  const phone = order[side]?.phone
  // A closed chat can still be read.
  const canChat = order.providerId !== null && (order.viewer === 'client' || order.viewer === 'provider')
  useKeptMessages(order, { evenIfRead: order.chatOpen })
  if (!phone && !canChat) return null
  return (
    <Stack row gap="sm">
      {phone ? (
        <Button
          grow
          compact={!primary}
          variant={primary ? 'primary' : 'secondary'}
          icon={Phone}
          label={t('orders.call')}
          onPress={() => call(phone)}
        />
      ) : null}
      {canChat && (
        <Button
          grow
          compact={!primary}
          variant="secondary"
          icon={MessageSquare}
          label={t('orders.chat')}
          badge={order.unreadCount}
          accessibilityLabel={order.unreadCount > 0 ? t('orders.chatUnread', { count: order.unreadCount }) : undefined}
          onPress={() => navigation.navigate('Chat', { orderId: order.id })}
        />
      )}
    </Stack>
  )
}
