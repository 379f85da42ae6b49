import { canCancel, type Order, optionalReasonSchema } from '@cargo/domain'
import { type ReactElement, useState } from 'react'
import { useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { useAction } from '../../../data'
import { api } from '../../../session'
import {
  Banner,
  Button,
  Chip,
  Dialog,
  DraftNotice,
  FormField,
  Stack,
  showFormErrors,
  Text,
  useDraftForm,
} from '../../../ui'
import { putOrder } from './resources'

const COMMON_REASONS = {
  client: ['plansChanged', 'foundAnother', 'tooLong'],
  provider: ['breakdown', 'notAsDescribed', 'noAnswer'],
} as const

export const wayOutOf = (order: Order): 'cancel' | 'help' => (canCancel(order.status) ? 'cancel' : 'help')

/** It keeps the purpose that it opened with. If the work starts meanwhile, it says so and lets the person choose. */
export function ExitDialog({ order, onClose }: { order: Order; onClose(): void }): ReactElement {
  const { t } = useTranslation()
  const [way, setWay] = useState(wayOutOf(order))
  const isTooLate = way !== wayOutOf(order)
  const form = useDraftForm(`exit.${order.id}`, optionalReasonSchema, { reason: '' })
  const typed = useWatch({ control: form.control, name: 'reason' })
  const send = useAction(
    async (reason: string | null) => {
      const call = way === 'cancel' ? api.cancelOrder : api.askForHelp
      putOrder(await call({ params: { id: order.id }, body: { reason } }))
      form.draft.forget()
      onClose()
    },
    { onError: (error) => showFormErrors(form, error) },
  )

  const keys = way === 'cancel' ? COMMON_REASONS[order.viewer === 'client' ? 'client' : 'provider'] : []
  const reasons = keys.map((key): string => t(`orders.reasons.${key}`))
  // A stray tap must not replace the person's own words.
  const isOwnWording = !['', ...reasons].includes(typed ?? '')
  const footer = (
    <>
      <Button
        variant={way === 'cancel' ? 'danger' : 'primary'}
        label={t(`orders.${way}.confirm`)}
        busy={send.busy}
        disabled={send.disabled || isTooLate}
        onPress={form.handleSubmit(({ reason }) => send.run(reason || null))}
      />
      <Button variant="quiet" label={t(`orders.${way}.dismiss`)} onPress={onClose} />
    </>
  )
  return (
    <Dialog title={t(`orders.${way}.title`)} onClose={onClose} footer={footer}>
      {isTooLate ? (
        <Banner
          title={t('orders.cancel.tooLate')}
          message={t('orders.help.message')}
          action={{ label: t('orders.help.open'), onPress: () => setWay('help') }}
        />
      ) : (
        <Text>{t(`orders.${way}.message`)}</Text>
      )}
      <DraftNotice draft={form.draft} />
      <FormField control={form.control} name="reason" label={t(`orders.${way}.field`)} multiline={way === 'help'} />
      {reasons.length > 0 && (
        <Stack gap="sm">
          {reasons.map((reason) => (
            <Chip
              key={reason}
              label={reason}
              disabled={isOwnWording || isTooLate}
              onPress={() => form.setValue('reason', reason)}
            />
          ))}
        </Stack>
      )}
    </Dialog>
  )
}
