import { billOnCompletion, isCodeSpent, type Order, outstandingOn, SECOND } from '@cargo/domain'
import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useAction } from '../../../data'
import { useFormat } from '../../../i18n'
import { Button, Dialog, ErrorState, LoadingState, Stack, showFormErrors, Text, useNow } from '../../../ui'
import { UnsettledLines } from '../bill/UnsettledLines'
import { TimesDialog } from '../shifts/TimesDialog'
import { useShifts } from '../shifts/useShifts'
import { CodeEntry } from './CodeEntry'
import { OutstandingItem } from './OutstandingItem'
import { useCodeForm } from './useCodeForm'

const TICK_MS = 5 * SECOND

interface CompletionDialogProps {
  order: Order
  /** The words for a completion that needs no code. */
  text: { title: string; message: string; confirm: string; dismiss: string }
  onComplete(code?: string): Promise<void>
  onClose(): void
}

/** The last step of a job, for its provider or a moderator: all that is outstanding, and the code if one is needed. */
export function CompletionDialog({ order, text, onComplete, onClose }: CompletionDialogProps): ReactElement {
  const { t } = useTranslation()
  const format = useFormat()
  const now = useNow(TICK_MS)
  const form = useCodeForm(order)
  const { sheet, error, refresh } = useShifts(order)
  const [correctedDay, setCorrectedDay] = useState<number | null>(null)
  const complete = useAction(
    async (code?: string) => {
      // A code that was tried must not come back, since the client may replace it meanwhile.
      form.draft.forget()
      await onComplete(code)
      onClose()
    },
    { onError: (refusal) => showFormErrors(form, refusal) },
  )

  const corrected = sheet?.find(({ day, status }) => day === correctedDay && status === 'running')
  if (corrected) {
    return (
      <TimesDialog ending order={order} day={corrected.day} shift={corrected} onClose={() => setCorrectedDay(null)} />
    )
  }

  const isKnown = order.shiftCount === null || sheet !== undefined
  const outstanding = isKnown ? outstandingOn(order, sheet ?? [], now) : []
  const bill = billOnCompletion(order, sheet ?? [], now)
  const needsCode = order.wantsCode && order.viewer === 'provider'
  const canSend = isKnown && !complete.disabled && !(needsCode && isCodeSpent(order))
  function send(): void {
    if (canSend) void (needsCode ? form.handleSubmit(({ code }) => complete.run(code))() : complete.run())
  }
  const footer = (
    <>
      <Button
        label={needsCode ? t('proof.entry.send') : text.confirm}
        busy={complete.busy}
        disabled={!canSend}
        onPress={send}
      />
      {!needsCode && <Button variant="quiet" label={text.dismiss} onPress={onClose} />}
    </>
  )
  return (
    <Dialog
      title={needsCode && outstanding.length === 0 ? t('proof.code.title') : text.title}
      footer={footer}
      onClose={onClose}
    >
      {!isKnown && (error ? <ErrorState error={error} onRetry={refresh} /> : <LoadingState />)}
      {outstanding.length > 0 && (
        <Stack gap="sm">
          <Stack>
            <Text variant="figure">{format.money(bill.total, order.currency)}</Text>
            <UnsettledLines amounts={bill} currency={order.currency} />
          </Stack>
          {outstanding.map((item) => (
            <OutstandingItem key={item.kind} order={order} item={item} onCorrect={setCorrectedDay} />
          ))}
        </Stack>
      )}
      {needsCode ? (
        // The keyboard would cover what is outstanding.
        <CodeEntry
          form={form}
          triesLeft={order.codeTriesLeft}
          autoFocus={isKnown && outstanding.length === 0}
          onSubmit={send}
        />
      ) : (
        <Text>{text.message}</Text>
      )}
    </Dialog>
  )
}
