import type { Order, Question } from '@cargo/domain'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { revalidate } from '../../../data'
import { showToast } from '../../../platform/toast/toast'
import { api } from '../../../session'
import { Button, Chip, Dialog, FormField, Stack, Text } from '../../../ui'
import { questionsResource } from './useQuestions'
import { useWordsForm } from './useWordsForm'

const USUAL_ANSWERS = ['yes', 'no', 'unknown'] as const

interface AnswerDialogProps {
  order: Order
  question: Question
  onClose(): void
}

export function AnswerDialog({ order, question, onClose }: AnswerDialogProps): ReactElement {
  const { t } = useTranslation()
  const { form, submit, ...state } = useWordsForm(`answer.${question.id}`, async (body) => {
    await api.answerQuestion({ params: { id: question.id }, body })
    await revalidate(questionsResource(order))
    showToast({ title: t('questions.answerSent'), kind: 'done' })
    onClose()
  })
  const isEmpty = form.watch('text') === ''
  return (
    <Dialog
      title={t('questions.answerTitle')}
      onClose={onClose}
      footer={<Button label={t('questions.answerSend')} onPress={submit} {...state} />}
    >
      <Text variant="strong">{question.text}</Text>
      <Stack row wrap gap="sm">
        {USUAL_ANSWERS.map((name) => (
          <Chip
            key={name}
            grow
            label={t(`questions.${name}`)}
            disabled={!isEmpty}
            onPress={() => form.setValue('text', t(`questions.${name}`), { shouldValidate: true })}
          />
        ))}
      </Stack>
      <FormField
        multiline
        control={form.control}
        name="text"
        label={t('questions.answerField')}
        hint={t('questions.answerHint')}
      />
    </Dialog>
  )
}
