import { type ReportForm, reportFormSchema } from '@cargo/domain'
import { useEffect } from 'react'
import type { UseFormReturn } from 'react-hook-form'
import { drafts, useAction } from '../../../data'
import { api } from '../../../session'
import { showFormErrors, useSchemaForm } from '../../../ui'
import type { Reportable } from './target'

export interface Reporting {
  form: UseFormReturn<ReportForm>
  start(about: Reportable): void
  submit(): void
  busy: boolean
  disabled: boolean
}

const draftName = (subjectId: string | undefined): string => `report.${subjectId}`

/** What is typed is kept for each thing reported, until it is sent. */
export function useReportForm(onSent: () => void): Reporting {
  const form = useSchemaForm<ReportForm, ReportForm>(reportFormSchema)
  useEffect(
    () =>
      form.watch(({ subjectId, reason }, { name }) => name && drafts.write(draftName(subjectId), reason)).unsubscribe,
    [form],
  )
  const { run, busy, disabled } = useAction(
    async (body: ReportForm) => {
      await api.createReport({ body })
      drafts.remove(draftName(body.subjectId))
      onSent()
    },
    { onError: (error) => showFormErrors(form, error) },
  )
  return {
    form,
    busy,
    disabled,
    start: (about) => form.reset({ ...about, reason: drafts.read<string>(draftName(about.subjectId)) ?? '' }),
    submit: form.handleSubmit((body) => run(body)),
  }
}
