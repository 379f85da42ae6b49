import { LIMITS, type Order } from '@cargo/domain'
import MessageCircleQuestion from 'lucide-react-native/icons/message-circle-question-mark'
import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { revalidate } from '../../../data'
import { api } from '../../../session'
import { Button, Dialog, DraftNotice, FormField, Text } from '../../../ui'
import { questionsResource } from './useQuestions'
import { useWordsForm } from './useWordsForm'

function AskDialog({ order, onClose }: { order: Order; onClose(): void }): ReactElement {
  const { t } = useTranslation()
  const { form, submit, ...state } = useWordsForm(`question.${order.id}`, '', async (body) => {
    await api.askQuestion({ params: { id: order.id }, body })
    await revalidate(questionsResource(order))
    onClose()
  })
  return (
    <Dialog
      title={t('questions.ask')}
      onClose={onClose}
      footer={<Button label={t('questions.askSend')} onPress={submit} {...state} />}
    >
      <DraftNotice draft={form.draft} />
      <FormField
        autoFocus
        multiline
        control={form.control}
        name="text"
        label={t('questions.askField')}
        hint={t('questions.askHint')}
      />
    </Dialog>
  )
}

export function AskButton({ order, askedCount }: { order: Order; askedCount: number }): ReactElement {
  const { t } = useTranslation()
  const [isAsking, setAsking] = useState(false)
  const limit = LIMITS.questionsPerProviderPerOrder
  return (
    <>
      {askedCount < limit ? (
        <Button
          compact
          variant="secondary"
          icon={MessageCircleQuestion}
          label={t('questions.ask')}
          onPress={() => setAsking(true)}
        />
      ) : (
        <Text variant="caption" color="inkMuted">
          {t('questions.askLimit', { limit })}
        </Text>
      )}
      {isAsking && <AskDialog order={order} onClose={() => setAsking(false)} />}
    </>
  )
}
