import { handoverCodeSchema, type Order } from '@cargo/domain'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { z } from 'zod'
import { drafts, useAction } from '../../../data'
import { api } from '../../../session'
import { Banner, Button, Dialog, FormField, showFormErrors, Text, useDraftForm } from '../../../ui'
import { putOrder } from '../orders'

const codeSchema = z.object({ code: handoverCodeSchema })

/** Completes a job that has a hand-over code. */
export function CodeDialog({ order, onClose }: { order: Order; onClose(): void }): ReactElement {
  const { t } = useTranslation()
  const draftName = `code.${order.id}`
  const form = useDraftForm(draftName, codeSchema, { code: '' })
  const complete = useAction(
    async (code: string) => {
      putOrder(await api.setStatus({ params: { id: order.id }, body: { status: 'completed', code } }))
      drafts.remove(draftName)
    },
    { onError: (error) => showFormErrors(form, error) },
  )
  const send = form.handleSubmit(({ code }) => complete.run(code))

  if (order.codeTriesLeft === 0) {
    return (
      <Dialog title={t('proof.code.title')} onClose={onClose}>
        <Banner tone="stop" message={t('problem.handover_locked')} />
      </Dialog>
    )
  }
  const footer = (
    <Button label={t('proof.entry.send')} busy={complete.busy} disabled={complete.disabled} onPress={send} />
  )
  return (
    <Dialog title={t('proof.code.title')} footer={footer} onClose={onClose}>
      <Text>{t('proof.entry.intro')}</Text>
      <FormField
        autoFocus
        selectTextOnFocus
        control={form.control}
        name="code"
        keypad="number"
        label={t('proof.entry.field')}
        returnKeyType="send"
        onSubmitEditing={() => send()}
      />
      <Text variant="strong" aria-live="polite">
        {t('proof.code.triesLeft', { count: order.codeTriesLeft })}
      </Text>
    </Dialog>
  )
}
