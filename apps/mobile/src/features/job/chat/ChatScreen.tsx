import { type Order, statusWord } from '@cargo/domain'
import MessageSquare from 'lucide-react-native/icons/message-square'
import Phone from 'lucide-react-native/icons/phone'
import { type ReactElement, type Ref, useRef } from 'react'
import { useTranslation } from 'react-i18next'
import { FlatList } from 'react-native'
import type { ScreenProps } from '../../../navigation/routes'
import { columnStyle, EmptyState, ErrorState, IconButton, LoadingState, Screen, scrolling, space } from '../../../ui'
import { call, nameOf, OrderLoader, otherSide } from '../orders'
import { MoreButton, personOn } from '../safety'
import { SuspensionNotice } from '../safety/SuspensionNotice'
import { Bubble, UnsentBubble } from './Bubble'
import { ClosedNotice } from './ClosedNotice'
import { Composer } from './Composer'
import { type Line, useConversation } from './useConversation'

interface MessagesProps {
  order: Order
  otherName: string
  listRef: Ref<FlatList<Line>>
}

function Messages({ order, otherName, listRef }: MessagesProps): ReactElement {
  const { t } = useTranslation()
  const { lines, list } = useConversation(order)
  const pending = list.error ? <ErrorState error={list.error} onRetry={list.refresh} /> : <LoadingState />
  if (lines.length === 0) {
    if (list.isLoading) return pending
    const message = order.chatOpen ? t('chat.empty.message') : undefined
    return <EmptyState icon={MessageSquare} title={t('chat.empty.title')} message={message} />
  }
  return (
    <FlatList
      ref={listRef}
      inverted
      role="log"
      aria-label={t('chat.title')}
      data={lines}
      initialNumToRender={15}
      renderItem={({ item }) =>
        'message' in item ? (
          <Bubble message={item.message} otherName={otherName} other={personOn(order)} timeZone={order.timeZone} />
        ) : (
          <UnsentBubble unsent={item.unsent} />
        )
      }
      onEndReached={list.loadMore}
      ListFooterComponent={list.hasMore ? pending : null}
      {...scrolling}
      contentContainerStyle={[columnStyle, { paddingHorizontal: space.lg, paddingVertical: space.sm }]}
    />
  )
}

function Chat({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation()
  const other = order[otherSide(order)]
  const name = other ? nameOf(other) : t('chat.title')
  const phone = other?.phone
  const list = useRef<FlatList<Line>>(null)
  const showNewest = (): void => list.current?.scrollToOffset({ offset: 0, animated: false })
  return (
    <Screen
      title={name}
      subtitle={`${t(`vehicle.${order.vehicleKind}`)} · ${t(`status.${statusWord(order)}`)}`}
      back
      scroll={false}
      actions={
        <>
          {phone ? (
            <IconButton icon={Phone} variant="bar" label={t('orders.call')} onPress={() => call(phone)} />
          ) : null}
          <MoreButton inHeader target={personOn(order)} />
        </>
      }
      footer={order.chatOpen ? <Composer order={order} onSend={showNewest} /> : <ClosedNotice order={order} />}
    >
      <SuspensionNotice order={order} style={[columnStyle, { padding: space.lg }]} />
      <Messages order={order} otherName={name} listRef={list} />
    </Screen>
  )
}

export const ChatScreen = ({ route }: ScreenProps<'Chat'>): ReactElement => (
  <OrderLoader orderId={route.params.orderId}>{(order) => <Chat key={order.id} order={order} />}</OrderLoader>
)
