import { hasCode, newIdempotencyKey } from '@cargo/client'
import {
  type Order,
  type OrderChanges,
  type OrderForm,
  type OrderFormInput,
  scheduleIssue,
  type VehicleKind,
} from '@cargo/domain'
import { useEffect, useEffectEvent, useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { drafts, useAction } from '../../../data'
import { errorMessage } from '../../../i18n'
import { api } from '../../../session'
import { serverNow } from '../../../state/clock'
import { showFormErrors, useSchemaForm } from '../../../ui'
import { putOrder } from '../../job/orders'
import {
  changesTo,
  type OrderFormState,
  type OrderValues,
  type Purpose,
  shownOrderSchema,
  startingValues,
} from './orderValues'
import { usePickupPrefill } from './usePickupPrefill'

interface Draft {
  values: OrderValues
  /** Stays with the draft, so that posting again after a lost reply or a killed app makes no second order. */
  idempotencyKey: string
}

interface OrderFormOptions {
  purpose: Purpose
  vehicleKind?: VehicleKind
  onSaved(order: Order): void
  onInvalid(): void
}

export interface OrderFormControls {
  form: OrderFormState
  isRestored: boolean
  isFindingPickup: boolean
  startOver(): void
  submit(): void
  busy: boolean
  disabled: boolean
  /** A failure that belongs to no field. */
  failure: string | null
}

const draftName = (purpose: Purpose): string =>
  purpose.type === 'new' ? 'order' : `order.${purpose.type}.${purpose.source.id}.${purpose.source.revision}`

/** The hand-over code has its own call, since it can change during the job. It is sent first, so the new revision has it. */
async function saveEdit(order: Order, changes: OrderChanges, wantsCode: boolean): Promise<Order> {
  const params = { id: order.id }
  if (order.wantsCode !== wantsCode) await api.setHandoverCode({ params, body: { wantsCode } })
  return api.editOrder({ params, body: changes })
}

export function useOrderForm({ purpose, vehicleKind, onSaved, onInvalid }: OrderFormOptions): OrderFormControls {
  const { t } = useTranslation()
  const [name] = useState(() => draftName(purpose))
  const [restored, setRestored] = useState(() => drafts.read<Draft>(name))
  const [failure, setFailure] = useState<string | null>(null)
  const idempotencyKey = useRef(restored?.idempotencyKey ?? newIdempotencyKey())
  const isSaved = useRef(false)
  const withKind = (values: OrderValues): OrderValues => (vehicleKind ? { ...values, vehicleKind } : values)
  const form = useSchemaForm<OrderFormInput, OrderForm>(shownOrderSchema, {
    defaultValues: withKind(restored?.values ?? startingValues(purpose, serverNow())),
    // The screen scrolls to the first error itself, since most fields here cannot take focus.
    shouldFocusError: false,
  })

  function keepDraft(): void {
    if (isSaved.current) return
    drafts.write(name, { values: form.getValues(), idempotencyKey: idempotencyKey.current } satisfies Draft)
  }
  const onChange = useEffectEvent((type?: string) => type === 'change' && keepDraft())
  // Only the user's own changes start a draft: a prefilled pickup would be stale by the next visit.
  useEffect(() => form.watch((_, { type }) => onChange(type)).unsubscribe, [form])

  async function save(values: OrderForm): Promise<void> {
    const changes = purpose.type === 'edit' ? changesTo(purpose.source, values) : values
    const lateness = changes.scheduledAt && scheduleIssue(Date.parse(changes.scheduledAt), serverNow())
    if (lateness) {
      form.setError('scheduledAt', { message: lateness })
      return onInvalid()
    }
    keepDraft()
    const order =
      purpose.type === 'edit'
        ? await saveEdit(purpose.source, changes, Boolean(values.wantsCode))
        : await api.createOrder({ body: values, idempotencyKey: idempotencyKey.current })
    isSaved.current = true
    drafts.remove(name)
    putOrder(order)
    onSaved(order)
  }

  function onError(error: unknown): true {
    if (hasCode(error, 'idempotency_key_reused')) {
      // An earlier attempt did arrive, and the draft has changed since.
      idempotencyKey.current = newIdempotencyKey()
      keepDraft()
      setFailure(t('newOrder.alreadyPosted'))
    } else if (showFormErrors(form, error)) onInvalid()
    else setFailure(errorMessage(error))
    return true
  }
  const { run, busy, disabled } = useAction(save, { onError })

  // A quick user presses the button before the pickup has filled in, and has done nothing wrong.
  const isFindingPickup = usePickupPrefill(form)
  const [isWaiting, setWaiting] = useState(false)
  function submit(): void {
    setFailure(null)
    setWaiting(isFindingPickup)
    if (!isFindingPickup) void form.handleSubmit((values) => run(values), onInvalid)()
  }
  const resume = useEffectEvent(submit)
  useEffect(() => {
    if (isWaiting && !isFindingPickup) resume()
  }, [isWaiting, isFindingPickup])

  function startOver(): void {
    drafts.remove(name)
    idempotencyKey.current = newIdempotencyKey()
    setRestored(undefined)
    form.reset(withKind(startingValues(purpose, serverNow())))
  }

  return {
    form,
    isRestored: Boolean(restored),
    isFindingPickup,
    startOver,
    submit,
    busy: busy || isWaiting,
    disabled,
    failure,
  }
}
