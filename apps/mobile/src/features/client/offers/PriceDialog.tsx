import { counterFormSchema, type Order, type PriceFormSchema, pricedIn } from '@cargo/domain'
import type { ReactElement } from 'react'
import { useWatch } from 'react-hook-form'
import { useAction } from '../../../data'
import { useFormat } from '../../../i18n'
import { Button, Chip, Dialog, DraftNotice, FormField, Stack, showFormErrors, useDraftForm } from '../../../ui'
import { ShiftTotal } from '../newOrder/ShiftTotal'

/** Prices at these multiples of one, rounded as people round them. */
export function stepsFrom(price: number, factors: number[]): number[] {
  const step = 10 ** Math.max(0, String(price).length - 2)
  return [...new Set(factors.map((factor) => Math.round((price * factor) / step) * step))]
}

interface PriceDialogProps {
  order: Order
  /** A price that was typed and not sent is kept under this name. */
  draftName: string
  title: string
  label: string
  hint?: string
  action: string
  schema?: PriceFormSchema
  /** The first is filled in. */
  suggestions: number[]
  onSave(price: number): Promise<void>
  onClose(): void
}

/** Where a client names a price: to all providers, or to one. */
export function PriceDialog(props: PriceDialogProps): ReactElement {
  const {
    order,
    draftName,
    title,
    label,
    hint,
    action,
    schema = pricedIn(order.currency, counterFormSchema),
    suggestions,
    onSave,
    onClose,
  } = props
  const format = useFormat()
  const form = useDraftForm(draftName, schema, { price: '' }, { suggested: { price: String(suggestions[0] ?? '') } })
  const typed = useWatch({ control: form.control, name: 'price' })
  const save = useAction(
    async (price: number) => {
      await onSave(price)
      form.draft.forget()
      onClose()
    },
    { onError: (error) => showFormErrors(form, error) },
  )
  const submit = form.handleSubmit(({ price }) => save.run(price))
  return (
    <Dialog
      title={title}
      onClose={onClose}
      footer={<Button label={action} busy={save.busy} disabled={save.disabled} onPress={submit} />}
    >
      <DraftNotice draft={form.draft} />
      <FormField
        selectTextOnFocus
        control={form.control}
        name="price"
        keypad="number"
        label={label}
        hint={hint}
        suffix={format.currencySign(order.currency)}
        onSubmitEditing={submit}
      />
      <Stack row wrap gap="sm">
        {suggestions.map((amount) => (
          <Chip
            key={amount}
            grow
            label={format.money(amount, order.currency)}
            selected={typed === String(amount)}
            onPress={() => form.setValue('price', String(amount), { shouldValidate: true })}
          />
        ))}
      </Stack>
      <ShiftTotal typed={typed} currency={order.currency} shiftCount={order.shiftCount} />
    </Dialog>
  )
}
