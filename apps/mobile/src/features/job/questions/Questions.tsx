import type { Order, Question } from '@cargo/domain'
import { Fragment, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useOnline } from '../../../data'
import { useUser } from '../../../session'
import { Banner, Plate, Rule, Section } from '../../../ui'
import { AskButton } from './AskButton'
import { QuestionItem } from './QuestionItem'
import { useQuestions } from './useQuestions'

interface QuestionsProps {
  order: Order
  /** For the client of an open order. */
  onAnswer?(question: Question): void
}

/** Takes no room until something is asked. Once the order closes, the answers stay as part of what was agreed. */
export function Questions({ order, onAnswer }: QuestionsProps): ReactElement {
  const { t } = useTranslation()
  const { id: userId } = useUser()
  const isOnline = useOnline()
  const { questions, error, refresh } = useQuestions(order)
  const isOpen = order.status === 'open'
  const shown = questions.filter(({ answer }) => isOpen || answer !== null)
  return (
    <>
      {shown.length > 0 && (
        <Section title={t('questions.title')}>
          <Plate>
            {shown.map((question, index) => (
              <Fragment key={question.id}>
                {index > 0 && <Rule />}
                <QuestionItem question={question} order={order} onAnswer={onAnswer} />
              </Fragment>
            ))}
          </Plate>
        </Section>
      )}
      {isOpen && isOnline && Boolean(error) && (
        <Banner tone="stop" title={t('questions.failed')} action={{ label: t('common.retry'), onPress: refresh }} />
      )}
      {isOpen && order.viewer === 'bidder' && (
        <AskButton order={order} askedCount={questions.filter(({ providerId }) => providerId === userId).length} />
      )}
    </>
  )
}
