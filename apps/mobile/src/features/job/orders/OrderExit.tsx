import { canAskForHelp, canCancel, type Order, optionalReasonSchema } from '@cargo/domain'
import { type ReactElement, useState } from 'react'
import { useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { useAction } from '../../../data'
import { api } from '../../../session'
import { Banner, Button, Chip, Dialog, FormField, Stack, showFormErrors, Text, useSchemaForm } from '../../../ui'
import { putOrder } from './resources'

const COMMON_REASONS = {
  client: ['plansChanged', 'foundAnother', 'tooLong'],
  provider: ['breakdown', 'notAsDescribed', 'noAnswer'],
} as const

/** The way out of an order: cancelling, and once the work has started, asking a moderator. */
export function OrderExit({ order }: { order: Order }): ReactElement | null {
  const { t } = useTranslation()
  const [isOpen, setOpen] = useState(false)
  const way = canCancel(order.status) ? 'cancel' : 'help'
  const form = useSchemaForm(optionalReasonSchema, { defaultValues: { reason: '' } })
  const typed = useWatch({ control: form.control, name: 'reason' })
  const send = useAction(
    async (reason: string | null) => {
      const call = way === 'cancel' ? api.cancelOrder : api.askForHelp
      putOrder(await call({ params: { id: order.id }, body: { reason } }))
      setOpen(false)
    },
    { onError: (error) => showFormErrors(form, error) },
  )

  if (way === 'help' && !canAskForHelp(order.status)) return null
  if (way === 'help' && order.helpReason !== null) {
    return <Banner title={t('orders.helpAsked.title')} message={t('orders.helpAsked.message')} />
  }
  const keys = way === 'cancel' ? COMMON_REASONS[order.viewer === 'client' ? 'client' : 'provider'] : []
  const reasons = keys.map((key): string => t(`orders.reasons.${key}`))
  // A stray tap must not replace the person's own words.
  const isOwnWording = !['', ...reasons].includes(typed ?? '')
  const variant = way === 'cancel' ? 'danger' : 'secondary'
  const footer = (
    <>
      <Button
        variant={way === 'cancel' ? 'danger' : 'primary'}
        label={t(`orders.${way}.confirm`)}
        busy={send.busy}
        disabled={send.disabled}
        onPress={form.handleSubmit(({ reason }) => send.run(reason || null))}
      />
      <Button variant="quiet" label={t(`orders.${way}.dismiss`)} onPress={() => setOpen(false)} />
    </>
  )
  return (
    <>
      <Button
        compact
        variant={variant}
        label={t(`orders.${way}.open`)}
        disabled={send.disabled}
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <Dialog title={t(`orders.${way}.title`)} onClose={() => setOpen(false)} footer={footer}>
          <Text>{t(`orders.${way}.message`)}</Text>
          <FormField control={form.control} name="reason" label={t(`orders.${way}.field`)} multiline={way === 'help'} />
          {reasons.length > 0 && (
            <Stack gap="sm">
              {reasons.map((reason) => (
                <Chip
                  key={reason}
                  label={reason}
                  disabled={isOwnWording}
                  onPress={() => form.setValue('reason', reason)}
                />
              ))}
            </Stack>
          )}
        </Dialog>
      )}
    </>
  )
}
