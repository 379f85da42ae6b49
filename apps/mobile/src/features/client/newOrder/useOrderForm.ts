import { ApiError, hasCode, newIdempotencyKey } from '@cargo/client'
import { goesNowhere, type Order, type OrderForm, type OrderFormInput, pricedIn, scheduleIssue } from '@cargo/domain'
import { useEffect, useEffectEvent, useState } from 'react'
import { useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { drafts, useAction } from '../../../data'
import { errorMessage } from '../../../i18n'
import { api } from '../../../session'
import { serverNow } from '../../../state/clock'
import { confirm, type Draft, showFormErrors, useDraftForm } from '../../../ui'
import { useAmountsCurrency } from '../../../ui/useAmountsCurrency'
import { putOrder } from '../../job/orders'
import { loadLocality, useLocality } from '../../shared/places/useLocality'
import { useAttachments } from '../../shared/uploads/useAttachments'
import {
  changesTo,
  isSavedIn,
  type OrderFormState,
  type Purpose,
  savedValues,
  shownOrderSchema,
  suggestedValues,
} from './orderValues'
import { usePickupPrefill } from './usePickupPrefill'

interface OrderFormOptions {
  purpose: Purpose
  onSaved(order: Order): void
  /** Brings a field into view: by default, the first one with an error. */
  reveal(name?: keyof OrderFormInput): void
}

export interface OrderFormControls {
  form: OrderFormState
  draft: Draft
  isFindingPickup: boolean
  /** The order waits for its photos. */
  isUploading: boolean
  submit(): void
  busy: boolean
  disabled: boolean
  /** A failure that belongs to no field. */
  failure: string | null
}

function draftSubject(purpose: Purpose): string {
  if (purpose.type === 'new') return 'order'
  const subject = `order.${purpose.type}.${purpose.source.id}`
  // Earlier releases kept a draft for each revision.
  drafts.rename(`${subject}.${purpose.source.revision}`, subject)
  return subject
}

/** The key stays with the draft, so that posting again after a lost reply or a killed app makes no second order. */
async function post(body: OrderForm, draft: Draft): Promise<Order> {
  const { mayBePosted } = draft.extras()
  const idempotencyKey = String(draft.extras().idempotencyKey ?? newIdempotencyKey())
  draft.keep({ idempotencyKey, mayBePosted: true })
  try {
    return await api.createOrder({ body, idempotencyKey })
  } catch (error) {
    if (error instanceof ApiError && error.status < 500) draft.keep({ mayBePosted })
    throw error
  }
}

export function useOrderForm({ purpose, onSaved, reveal }: OrderFormOptions): OrderFormControls {
  const { t } = useTranslation()
  const [subject] = useState(() => draftSubject(purpose))
  const [failure, setFailure] = useState<string | null>(null)
  const schema = pricedIn(() => currency, shownOrderSchema)
  const form = useDraftForm<OrderFormInput, OrderForm>(subject, schema, savedValues(purpose), {
    suggested: suggestedValues(purpose, serverNow()),
    isSaved: (values) => purpose.type === 'edit' && isSavedIn(purpose.source, values),
    // The screen scrolls to the first error itself, since most fields here cannot take focus.
    shouldFocusError: false,
  })
  const { draft } = form
  const source = purpose.type === 'edit' || purpose.type === 'repeat' ? purpose.source : undefined
  const locality = useLocality(useWatch({ control: form.control, name: 'pickup' }))
  const currency: string | undefined = useAmountsCurrency(form, ['clientPrice'], locality?.currency, source, reveal)
  const onInvalid = (): void => reveal()

  async function save(values: OrderForm): Promise<void> {
    const changes = purpose.type === 'edit' ? changesTo(purpose.source, values) : values
    const lateness =
      changes.scheduledAt && scheduleIssue(Date.parse(changes.scheduledAt), serverNow(), locality?.timeZone)
    if (lateness) {
      form.setError('scheduledAt', { message: lateness })
      return onInvalid()
    }
    // On a weak signal the form may still show the last pickup's currency. The answer empties the price.
    const isPricedMove = changes.pickup && values.clientPrice && currency
    if (isPricedMove && (await loadLocality(values.pickup)).currency !== currency) return
    if ((changes.pickup || changes.stops || changes.dropoff) && goesNowhere(values)) {
      const question = { title: t('places.same.title'), message: values.pickup.address }
      if (!(await confirm({ ...question, confirmLabel: t('places.same.confirm') }))) return
    }
    const order =
      purpose.type === 'edit'
        ? await api.editOrder({ params: { id: purpose.source.id }, body: changes })
        : await post(values, draft)
    draft.forget()
    putOrder(order)
    onSaved(order)
  }

  function onError(error: unknown): true {
    if (hasCode(error, 'idempotency_key_reused')) {
      // An earlier attempt did arrive, and the draft has changed since.
      draft.keep({ idempotencyKey: newIdempotencyKey() })
      setFailure(t('newOrder.alreadyPosted'))
    } else if (showFormErrors(form, error)) onInvalid()
    else setFailure(errorMessage(error))
    return true
  }
  const { run, busy, disabled } = useAction(save, { onError })

  const photos = (): string[] => form.getValues('photoUrls') ?? []
  const uploads = useAttachments({
    urls: photos,
    replace: (sent) =>
      form.setValue(
        'photoUrls',
        photos().flatMap((url) => sent(url) ?? []),
      ),
  })
  /** The form is read again after the wait, since it may have been edited meanwhile. */
  async function saveWithPhotos(): Promise<void> {
    if (await uploads.settle()) await form.handleSubmit((values) => run(values), onInvalid)()
    else reveal('photoUrls')
  }

  // A quick user presses the button before the pickup has filled in, and has done nothing wrong.
  const isFindingPickup = usePickupPrefill(form)
  const [isWaiting, setWaiting] = useState(false)
  function submit(): void {
    setFailure(null)
    setWaiting(isFindingPickup)
    if (!isFindingPickup) void form.handleSubmit(saveWithPhotos, onInvalid)()
  }
  const resume = useEffectEvent(submit)
  useEffect(() => {
    if (isWaiting && !isFindingPickup) resume()
  }, [isWaiting, isFindingPickup])

  return {
    form,
    draft,
    isFindingPickup,
    isUploading: uploads.isWaiting,
    submit,
    busy: busy || isWaiting || uploads.isWaiting,
    disabled,
    failure,
  }
}
