import type { Order, Question } from '@cargo/domain'
import CornerDownRight from 'lucide-react-native/icons/corner-down-right'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { i18n } from '../../../i18n'
import { useUser } from '../../../session'
import { Button, Icon, Stack, space, Text } from '../../../ui'
import { MoreButton, personOn, type SafetyTarget } from '../safety'

/** The client reports a question. A provider reports its answer, or until there is one, another's question. */
function targetOf(question: Question, order: Order, isOwn: boolean): SafetyTarget | null {
  const content = { subject: 'question', subjectId: question.id } as const
  if (order.viewer === 'moderator') return null
  if (order.viewer !== 'client' && question.answer !== null) {
    const client = personOn(order)
    return client && { ...client, content }
  }
  return isOwn
    ? null
    : { userId: question.providerId, orderId: order.id, name: i18n.t('common.role.provider'), content }
}

interface QuestionItemProps {
  question: Question
  order: Order
  onAnswer?(question: Question): void
}

export function QuestionItem({ question, order, onAnswer }: QuestionItemProps): ReactElement {
  const { t } = useTranslation()
  const isOwn = question.providerId === useUser().id
  const { text, answer } = question
  const way = answer === null ? 'answer' : 'correct'
  const reported = order.viewer === 'client' ? text : (answer ?? text)
  return (
    <Stack gap="sm">
      <Stack row gap="md" style={{ alignItems: 'flex-start' }}>
        <Stack grow gap="xs">
          {isOwn && (
            <Text variant="caption" color="inkMuted">
              {t('questions.yours')}
            </Text>
          )}
          <Text variant="strong">{text}</Text>
          {(answer !== null || !onAnswer) && (
            <Stack row gap="sm" style={{ alignItems: 'flex-start' }}>
              <Icon as={CornerDownRight} size={18} color="inkMuted" />
              <Text color={answer === null ? 'inkMuted' : 'ink'} style={{ flex: 1 }}>
                {answer ?? t('questions.waiting')}
              </Text>
            </Stack>
          )}
        </Stack>
        <Stack style={{ margin: -space.md }}>
          <MoreButton target={targetOf(question, order, isOwn)} label={t('questions.report', { text: reported })} />
        </Stack>
      </Stack>
      {onAnswer && (
        <Button
          compact
          variant={answer === null ? 'secondary' : 'quiet'}
          label={t(`questions.${way}`)}
          accessibilityLabel={t(`questions.${way}Named`, { question: text })}
          onPress={() => onAnswer(question)}
        />
      )}
    </Stack>
  )
}
