import { ApiError } from '@cargo/client'
import { type DocumentForm, type Locality, type Point, type ProviderProfile, pricedIn } from '@cargo/domain'
import { useEffect, useState } from 'react'
import { useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { type Resource, useAction, useCached } from '../../../data'
import { showToast } from '../../../platform/toast/toast'
import { api } from '../../../session'
import { useAmountsCurrency } from '../../../ui/useAmountsCurrency'
import { type DraftForm, useDraftForm } from '../../../ui/useDraftForm'
import { APPLICATION_DRAFT } from '../../shared/documents/applicationDraft'
import {
  type Application,
  type ApplicationInput,
  applicationSchema,
  bodyOf,
  FIELDS_OF,
  firstStepWith,
  isSavedIn,
  STEPS,
  type Step,
  valuesOf,
} from './application'
import { sendApplication } from './sendApplication'
import { useDocumentUploads } from './useDocumentUploads'

export interface ApplicationFlow {
  form: DraftForm<ApplicationInput, Application>
  step: Step
  /** The rates' currency, once a region has given one. */
  currency: string | undefined
  sending: { busy: boolean; disabled: boolean }
  /** The application waits for its files. */
  isUploading: boolean
  goTo(step: Step): void
  /** Moves on once this step's fields are right. */
  next(): void
  send(): void
}

const regionResource = ({ lat, lng }: Point): Resource<Locality> => ({
  key: ['region', lat, lng],
  fetch: () => api.getLocality({ query: { lat, lng } }),
  refreshOn: 'anyChange',
  keep: true,
})

/** The form in its steps. Each change is kept on the phone until it is sent. */
export function useApplicationForm(
  profile: ProviderProfile | null,
  onSent: (profile: ProviderProfile) => void,
  firstStep?: Step,
): ApplicationFlow {
  const { t } = useTranslation()
  const schema = pricedIn(() => currency, applicationSchema)
  const form = useDraftForm<ApplicationInput, Application>(APPLICATION_DRAFT, schema, valuesOf(profile), {
    isSaved: (values) => profile !== null && isSavedIn(profile, values),
  })
  const { draft } = form
  const leftAt = STEPS.find((step) => draft.hasChanges && step === draft.extras().step)
  const [step, setStep] = useState<Step>(
    firstStep ?? leftAt ?? (profile?.status === 'rejected' ? 'documents' : 'vehicle'),
  )
  useEffect(() => {
    if (draft.hasChanges) draft.keep({ step })
  }, [step, draft.hasChanges])

  // "Next" shows errors without submitting, so the form would not clear them by itself.
  useEffect(() => {
    const watching = form.watch((_, { name, type }) => {
      if (name && type === 'change' && form.getFieldState(name).invalid) void form.trigger(name)
    })
    return watching.unsubscribe
  }, [form])

  const center: Point | undefined = useWatch({ control: form.control, name: 'regionCenter' })
  const { data: region } = useCached(center ? regionResource(center) : null, { shouldRetryOnError: true })
  const currency: string | undefined = useAmountsCurrency(
    form,
    ['shiftRate', 'tripRateFrom'],
    region?.currency,
    profile,
  )

  const showFirstOf = (fields: string[]): void => setStep(firstStepWith(fields) ?? step)

  /** The server names a type of document, or by its place in `sent` an upload that it no longer takes. */
  function explain(error: unknown, sent: DocumentForm[]): null {
    const wrong = (error instanceof ApiError ? error.errors : []).flatMap(({ field, message }) => {
      const [first, second] = field.split('.')
      const lost = first === 'documents' ? sent[Number(second)] : undefined
      const meant = lost?.type ?? (first === 'documents' ? second : first)
      const name = Object.values(FIELDS_OF)
        .flat()
        .find((known) => known === meant)
      if (lost)
        form.setValue(
          lost.type,
          form.getValues(lost.type).filter(({ url }) => url !== lost.fileUrl),
        )
      if (name) form.setError(name, { message })
      return name ?? []
    })
    if (wrong.length === 0) throw error
    showFirstOf(wrong)
    return null
  }

  const sending = useAction(async (application: Application) => {
    const body = { ...bodyOf(application), currency, givesUp: [] }
    const sent = await sendApplication(body, profile?.status === 'approved').catch((error: unknown) =>
      explain(error, body.documents),
    )
    if (!sent) return
    draft.forget()
    showToast({ title: t(sent.status === 'approved' ? 'verification.saved' : 'verification.sent'), kind: 'done' })
    onSent(sent)
  })

  const uploads = useDocumentUploads(form)
  const onInvalid = (errors: object): void => showFirstOf(Object.keys(errors))
  const sendUploaded = form.handleSubmit((application) => sending.run(application), onInvalid)

  return {
    form,
    step,
    currency,
    sending,
    isUploading: uploads.isWaiting,
    goTo: setStep,
    async next() {
      if (await form.trigger(FIELDS_OF[step], { shouldFocus: true })) setStep(STEPS[STEPS.indexOf(step) + 1] ?? step)
    },
    send: form.handleSubmit(async () => (await uploads.settle()) && sendUploaded(), onInvalid),
  }
}
