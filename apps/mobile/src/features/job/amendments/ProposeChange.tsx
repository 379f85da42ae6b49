import {
  type AmendmentForm,
  amendmentFormSchema,
  amountIn,
  canProposeChange,
  knownZone,
  type Order,
  pricedIn,
  totalAfter,
} from '@cargo/domain'
import Pencil from 'lucide-react-native/icons/pencil'
import { type ReactElement, useState } from 'react'
import { useController, useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { revalidate, useAction } from '../../../data'
import { useFormat } from '../../../i18n'
import { api } from '../../../session'
import { serverNow } from '../../../state/clock'
import {
  Banner,
  Button,
  Dialog,
  DraftNotice,
  FieldError,
  FormField,
  fieldMessage,
  Segmented,
  Stack,
  showFormErrors,
  Text,
  useDraftForm,
} from '../../../ui'
import { DayAndTime } from '../startTime/DayAndTime'
import { tomorrowMorning } from '../startTime/startTime'
import { Change } from './Change'
import { amendmentsResource } from './useAmendments'

interface NewStartProps {
  order: Order
  start: string | null | undefined
  onChange(start: string | null): void
}

function NewStart({ order, start, onChange }: NewStartProps): ReactElement {
  const { t } = useTranslation()
  const zone = knownZone(order.timeZone)
  const isAhead = Date.parse(order.scheduledAt) > serverNow()
  const suggested = isAhead ? order.scheduledAt : tomorrowMorning(zone, serverNow())
  return (
    <Stack gap="sm">
      <Segmented
        label={t('amendments.start')}
        value={Boolean(start)}
        options={[
          { value: false, label: t('amendments.form.sameTime') },
          { value: true, label: t('amendments.form.newTime') },
        ]}
        onChange={(isNew) => onChange(isNew ? (start ?? suggested) : null)}
      />
      {start ? <DayAndTime start={start} zone={zone} onChange={onChange} /> : null}
    </Stack>
  )
}

export function ProposeChange({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation()
  const format = useFormat()
  const [isOpen, setOpen] = useState(false)
  const schema = pricedIn(order.currency, amendmentFormSchema)
  const form = useDraftForm(`amendment.${order.id}`, schema, { price: '', scheduledAt: null, reason: '' })
  const start = useController({ control: form.control, name: 'scheduledAt' })
  const price = amountIn(order.currency, useWatch({ control: form.control, name: 'price' }))
  const canMove = order.status === 'assigned'
  const propose = useAction(
    async (body: AmendmentForm) => {
      await api.proposeAmendment({ params: { id: order.id }, body })
      await revalidate(amendmentsResource(order))
      setOpen(false)
      form.draft.discard()
    },
    { onError: (error) => showFormErrors(form, error) },
  )
  const send = form.handleSubmit((body) => propose.run(body))
  // The provider may have set off since the new time was chosen.
  const isTooLate = !canMove && Boolean(start.field.value)

  const money = (amount: number): string => format.money(amount, order.currency)
  const footer = (
    <>
      {price && order.bill ? (
        <Change
          large
          label={t('amendments.total')}
          from={money(order.bill.total)}
          to={money(totalAfter(order, { price }))}
        />
      ) : null}
      <Button
        label={t('amendments.form.send')}
        busy={propose.busy}
        disabled={propose.disabled || isTooLate}
        onPress={send}
      />
    </>
  )
  return (
    <>
      {canProposeChange(order) && (
        <Button
          compact
          variant="secondary"
          icon={Pencil}
          label={t('amendments.form.open')}
          disabled={propose.disabled}
          onPress={() => setOpen(true)}
        />
      )}
      {isOpen && (
        <Dialog title={t('amendments.form.open')} footer={footer} onClose={() => setOpen(false)}>
          <Text>{t('amendments.form.intro')}</Text>
          <DraftNotice draft={form.draft} />
          <FormField
            control={form.control}
            name="price"
            keypad="number"
            label={t(`amendments.form.price.${order.pricingMode}`)}
            hint={t('amendments.form.priceNow', { price: money(order.agreedPrice ?? 0) })}
            suffix={format.currencySign(order.currency)}
          />
          {canMove && <NewStart order={order} start={start.field.value} onChange={start.field.onChange} />}
          {isTooLate && (
            <Banner
              message={t('amendments.form.tooLate')}
              action={{ label: t('amendments.form.sameTime'), onPress: () => start.field.onChange(null) }}
            />
          )}
          {start.fieldState.error && <FieldError message={fieldMessage(start.fieldState.error)} />}
          <FormField multiline control={form.control} name="reason" label={t('amendments.form.reason')} />
        </Dialog>
      )}
    </>
  )
}
