import type { Message } from '@cargo/domain'
import Check from 'lucide-react-native/icons/check'
import Clock from 'lucide-react-native/icons/clock'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useOnline } from '../../../data'
import { useFormat } from '../../../i18n'
import { useUser } from '../../../session'
import { serverNow } from '../../../state/clock'
import { Button, FieldError, Icon, makeStyles, radius, Stack, space, Text } from '../../../ui'
import { MoreButton, type SafetyTarget } from '../safety'
import { chatOutbox, type QueuedMessage } from './outbox'

interface BubbleProps {
  message: Message
  otherName: string
  /** Null when there is nobody left to report. */
  other: SafetyTarget | null
  timeZone: string
}

export function Bubble({ message, otherName, other, timeZone }: BubbleProps): ReactElement {
  const styles = useStyles()
  const { t } = useTranslation()
  const format = useFormat()
  const { id, senderId, hidden, sentAt } = message
  const text = hidden ? t('safety.hidden.message') : message.text
  const mine = senderId === useUser().id
  const isToday = format.date(sentAt, timeZone) === format.date(serverNow(), timeZone)
  const time = isToday ? format.time(sentAt, timeZone) : format.dateTime(sentAt, timeZone)
  const bubble = (
    <View
      accessible
      role="article"
      aria-label={t(mine ? 'chat.mine' : 'chat.theirs', { name: otherName, time, text })}
      style={[styles.bubble, mine && styles.mine, hidden && styles.hidden]}
    >
      <Text selectable={!hidden} color={hidden ? 'inkMuted' : 'ink'} style={hidden && styles.hiddenText}>
        {text}
      </Text>
      <Stack row gap="xs" style={styles.note}>
        <Text variant="caption" color="inkMuted">
          {time}
        </Text>
        {mine && <Icon as={Check} size={14} color="inkMuted" />}
      </Stack>
    </View>
  )
  if (mine || hidden || !other) return bubble
  return (
    <Stack row>
      {bubble}
      <MoreButton
        target={{ ...other, content: { subject: 'message', subjectId: id } }}
        label={t('safety.moreAboutMessage', { time })}
      />
    </Stack>
  )
}

export function UnsentBubble({ unsent: { key, text, refusal } }: { unsent: QueuedMessage }): ReactElement {
  const styles = useStyles()
  const { t } = useTranslation()
  const online = useOnline()
  return (
    <View role="article" style={[styles.bubble, styles.mine, styles.unsent]}>
      <Text selectable>{text}</Text>
      {refusal ? (
        <Stack gap="sm">
          <FieldError message={refusal} />
          <Stack row wrap gap="sm">
            <Button compact variant="secondary" label={t('chat.sendAgain')} onPress={() => chatOutbox.retry(key)} />
            <Button compact variant="danger" label={t('chat.discard')} onPress={() => chatOutbox.discard(key)} />
          </Stack>
        </Stack>
      ) : (
        <Stack row gap="xs" style={styles.note}>
          <Text variant="caption" color="inkMuted">
            {t(online ? 'chat.sending' : 'chat.waiting')}
          </Text>
          <Icon as={Clock} size={14} color="inkMuted" />
        </Stack>
      )}
    </View>
  )
}

const useStyles = makeStyles((colors) => ({
  bubble: {
    alignSelf: 'flex-start',
    flexShrink: 1,
    maxWidth: '85%',
    marginVertical: space.xs,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderWidth: 1,
    borderRadius: radius,
    borderColor: colors.rule,
    backgroundColor: colors.surface,
  },
  mine: { alignSelf: 'flex-end', backgroundColor: colors.noticeSoft },
  hidden: { backgroundColor: 'transparent' },
  hiddenText: { fontStyle: 'italic' },
  unsent: { borderStyle: 'dashed', borderColor: colors.outline },
  note: { alignSelf: 'flex-end' },
}))
