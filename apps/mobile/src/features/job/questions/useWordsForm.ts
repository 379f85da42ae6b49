import { questionFormSchema } from '@cargo/domain'
import { useAction } from '../../../data'
import { type DraftForm, showFormErrors, useDraftForm } from '../../../ui'

type Words = { text: string }

interface WordsForm {
  form: DraftForm<Words, Words>
  submit(): void
  busy: boolean
  disabled: boolean
}

/** The form of a question or an answer. A change to `text` is kept under `draftName` until it is sent. */
export function useWordsForm(draftName: string, text: string, send: (body: Words) => Promise<void>): WordsForm {
  const form = useDraftForm<Words, Words>(draftName, questionFormSchema, { text })
  const { run, busy, disabled } = useAction(
    async (body: Words) => {
      await send(body)
      form.draft.forget()
    },
    { onError: (error) => showFormErrors(form, error) },
  )
  return { form, busy, disabled, submit: form.handleSubmit((body) => run(body)) }
}
