import { questionFormSchema } from '@cargo/domain'
import { useEffect } from 'react'
import type { UseFormReturn } from 'react-hook-form'
import { drafts, useAction } from '../../data'
import { showFormErrors, useSchemaForm } from '../../ui'

type Words = { text: string }

interface WordsForm {
  form: UseFormReturn<Words>
  submit(): void
  busy: boolean
  disabled: boolean
}

/** The form of a question or an answer. What is typed is kept under `draftName` until it is sent. */
export function useWordsForm(draftName: string, send: (body: Words) => Promise<void>): WordsForm {
  const form = useSchemaForm<Words, Words>(questionFormSchema, {
    defaultValues: { text: drafts.read<string>(draftName) ?? '' },
  })
  useEffect(
    () => form.watch(({ text }, { name }) => name && drafts.write(draftName, text)).unsubscribe,
    [form, draftName],
  )
  const { run, busy, disabled } = useAction(
    async (body: Words) => {
      await send(body)
      drafts.remove(draftName)
    },
    { onError: (error) => showFormErrors(form, error) },
  )
  return { form, busy, disabled, submit: form.handleSubmit((body) => run(body)) }
}
