import { type ReportForm, reportFormSchema } from '@cargo/domain'
import { useState } from 'react'
import { useAction } from '../../../data'
import { api } from '../../../session'
import { type DraftForm, showFormErrors, useDraftForm } from '../../../ui'
import type { Reportable } from './target'

const reasonSchema = reportFormSchema.pick({ reason: true })
type Reason = Pick<ReportForm, 'reason'>

export interface Reporting {
  form: DraftForm<Reason, Reason>
  subject: ReportForm['subject']
  start(about: Reportable): void
  submit(): void
  busy: boolean
  disabled: boolean
}

/** What is typed is kept for each thing reported, until it is sent. */
export function useReportForm(onSent: () => void): Reporting {
  const [about, start] = useState<Reportable | null>(null)
  const form = useDraftForm(about && `report.${about.subjectId}`, reasonSchema, { reason: '' })
  const { run, busy, disabled } = useAction(
    async (body: ReportForm) => {
      await api.createReport({ body })
      form.draft.forget()
      onSent()
    },
    { onError: (error) => showFormErrors(form, error) },
  )
  return {
    form,
    busy,
    disabled,
    start,
    subject: about?.subject ?? 'user',
    submit: form.handleSubmit(({ reason }) => about && run({ ...about, reason })),
  }
}
