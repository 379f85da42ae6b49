import type { Order, Question } from '@cargo/domain'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { revalidate } from '../../../data'
import { showToast } from '../../../platform/toast/toast'
import { api } from '../../../session'
import { Banner, Button, Chip, Dialog, DraftNotice, FormField, Stack, Text } from '../../../ui'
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
  const { id, answer, earlierAnswer } = question
  const { form, submit, ...state } = useWordsForm(`answer.${id}`, answer ?? earlierAnswer ?? '', async ({ text }) => {
    await api.answerQuestion({ params: { id }, body: { text, replaces: answer } })
    await revalidate(questionsResource(order))
    showToast({ title: t('questions.answerSent'), kind: 'done' })
    onClose()
  })
  const usualAnswers = USUAL_ANSWERS.map((name): string => t(`questions.${name}`))
  // A stray tap must not replace the person's own words.
  const isOwnWording = !['', ...usualAnswers].includes(form.watch('text'))
  return (
    <Dialog
      title={t('questions.answerTitle')}
      onClose={onClose}
      footer={<Button label={t('questions.answerSend')} onPress={submit} {...state} />}
    >
      <Text variant="strong">{question.text}</Text>
      {answer !== null && <Banner message={t('questions.correctHint')} />}
      {earlierAnswer ? <Banner message={t('questions.recheck')} /> : null}
      <Stack row wrap gap="sm">
        {usualAnswers.map((usual) => (
          <Chip
            key={usual}
            grow
            label={usual}
            disabled={isOwnWording}
            onPress={() => form.setValue('text', usual, { shouldValidate: true })}
          />
        ))}
      </Stack>
      <DraftNotice draft={form.draft} />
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
