import { ApiError } from '@cargo/client'
import { issue, type ProviderProfile } from '@cargo/domain'
import { useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { drafts, useAction } from '../../../data'
import { showToast } from '../../../platform/toast/toast'
import { confirm, showFormErrors, useSchemaForm } from '../../../ui'
import {
  type Application,
  type ApplicationForm,
  type ApplicationInput,
  applicationSchema,
  FIELDS_OF,
  firstStepWith,
  keepsApproval,
  STEPS,
  type Step,
  valuesOf,
} from './application'
import { LostUpload, sendApplication } from './sendApplication'

const DRAFT_KEY = 'verification'

interface Draft {
  values: Partial<ApplicationInput>
  step: Step
}

export interface ApplicationFlow {
  form: ApplicationForm
  step: Step
  hasDraft: boolean
  sending: { busy: boolean; disabled: boolean }
  goTo(step: Step): void
  /** Moves on once this step's fields are right. */
  next(): void
  send(): void
  discard(): void
}

/** The form in its steps. Each change is kept on the phone until it is sent. */
export function useApplicationForm(
  profile: ProviderProfile | null,
  onSent: (profile: ProviderProfile) => void,
  firstStep?: Step,
): ApplicationFlow {
  const { t } = useTranslation()
  const [draft] = useState(() => drafts.read<Draft>(DRAFT_KEY))
  const [hasDraft, setHasDraft] = useState(Boolean(draft))
  const [step, setStep] = useState<Step>(
    firstStep ?? draft?.step ?? (profile?.status === 'rejected' ? 'documents' : 'vehicle'),
  )
  const form = useSchemaForm<ApplicationInput, Application>(applicationSchema, {
    defaultValues: { ...valuesOf(profile), ...draft?.values },
  })

  useEffect(() => {
    const keep = (): void => drafts.write(DRAFT_KEY, { values: form.getValues(), step } satisfies Draft)
    if (drafts.read(DRAFT_KEY)) keep()
    const { unsubscribe } = form.watch((_, { name }) => {
      if (!name) return
      keep()
      setHasDraft(true)
      // "Next" shows errors without submitting, so the form would not clear them by itself.
      if (form.getFieldState(name).invalid) void form.trigger(name)
    })
    return unsubscribe
  }, [form, step])

  // The profile on screen may have been a saved copy. A newer one replaces it, but never what was typed.
  const savedValues = JSON.stringify(valuesOf(profile))
  useEffect(() => {
    if (!drafts.read(DRAFT_KEY)) form.reset(JSON.parse(savedValues))
  }, [form, savedValues])

  function startFrom(saved: ProviderProfile | null): void {
    form.reset(valuesOf(saved))
    drafts.remove(DRAFT_KEY)
    setHasDraft(false)
  }

  const showFirstOf = (fields: string[]): void => setStep(firstStepWith(fields) ?? step)

  function explain(error: unknown): void {
    if (error instanceof LostUpload) {
      const { type, fileUrl } = error.attachment
      const left = form.getValues(type).filter(({ url }) => url !== fileUrl)
      form.setValue(type, left)
      form.setError(type, { message: issue('fileNotYours') })
      showFirstOf([type])
    } else if (error instanceof ApiError && showFormErrors(form, error)) {
      showFirstOf(error.errors.map(({ field }) => field))
    } else throw error
  }

  const sending = useAction(async (application: Application) => {
    const losesApproval = profile?.status === 'approved' && !keepsApproval(profile, application)
    const warning = {
      title: t('verification.newVehicle.title'),
      message: t('verification.newVehicle.confirm'),
      confirmLabel: t('verification.send'),
    }
    if (losesApproval && !(await confirm(warning))) return
    const sent = await sendApplication(application).catch(explain)
    if (!sent) return
    startFrom(sent)
    showToast({ title: t(sent.status === 'approved' ? 'verification.saved' : 'verification.sent'), kind: 'done' })
    onSent(sent)
  })

  return {
    form,
    step,
    hasDraft,
    sending,
    goTo: setStep,
    async next() {
      if (await form.trigger(FIELDS_OF[step], { shouldFocus: true })) setStep(STEPS[STEPS.indexOf(step) + 1] ?? step)
    },
    send: form.handleSubmit(
      (application) => sending.run(application),
      (errors) => showFirstOf(Object.keys(errors)),
    ),
    discard: () => startFrom(profile),
  }
}
