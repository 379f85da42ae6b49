import { questionFormSchema } from '@cargo/domain'
import type { UseFormReturn } from 'react-hook-form'
import { drafts, useAction } from '../../../data'
import { showFormErrors, useDraftForm } from '../../../ui'

type Words = { text: string }

interface WordsForm {
  form: UseFormReturn<Words>
  submit(): void
  busy: boolean
  disabled: boolean
}

/** The form of a question or an answer. What is typed is kept under `draftName` until it is sent. */
export function useWordsForm(draftName: string, send: (body: Words) => Promise<void>): WordsForm {
  const form = useDraftForm<Words, Words>(draftName, questionFormSchema, { text: '' })
  const { run, busy, disabled } = useAction(
    async (body: Words) => {
      await send(body)
      drafts.remove(draftName)
    },
    { onError: (error) => showFormErrors(form, error) },
  )
  return { form, busy, disabled, submit: form.handleSubmit((body) => run(body)) }
}
