import type { ReactElement } from 'react'
import type { z } from 'zod'
import { useAction } from '../../data'
import { Button, Chip, Dialog, DraftNotice, FormField, Stack, showFormErrors, useDraftForm } from '../../ui'

interface Reasoned {
  reason?: string | null
}

interface ReasonDialogProps<Body extends Reasoned> {
  visible: boolean
  /** Names the draft. A moderator's reasons have none, since words about other people are not kept on the device. */
  subject?: string
  text: { title: string; field: string; hint: string; confirm: string }
  schema: z.ZodType<Body, Reasoned>
  /** Ready sentences, each added to the reason by a tap. */
  presets?: { label: string; text: string }[]
  onSend(body: Body): Promise<unknown>
  onClose(): void
}

/** It stays mounted while closed, so that a typed reason is still there when it opens again. */
export function ReasonDialog<Body extends Reasoned>(props: ReasonDialogProps<Body>): ReactElement | null {
  const { visible, subject = null, text, schema, presets = [], onSend, onClose } = props
  const form = useDraftForm(subject, schema, { reason: '' })
  const send = useAction(
    async (body: Body) => {
      await onSend(body)
      form.draft.discard()
      onClose()
    },
    { onError: (error) => showFormErrors(form, error) },
  )
  if (!visible) return null

  function add(sentence: string): void {
    const typed = form.getValues('reason') ?? ''
    if (!typed.includes(sentence)) form.setValue('reason', `${typed} ${sentence}`.trim(), { shouldValidate: true })
  }
  const footer = (
    <Button
      variant="danger"
      label={text.confirm}
      busy={send.busy}
      disabled={send.disabled}
      onPress={form.handleSubmit((body) => send.run(body))}
    />
  )
  return (
    <Dialog title={text.title} footer={footer} onClose={onClose}>
      <DraftNotice draft={form.draft} />
      <FormField multiline control={form.control} name="reason" label={text.field} hint={text.hint} />
      {presets.length > 0 && (
        <Stack row wrap gap="sm">
          {presets.map((preset) => (
            <Chip key={preset.label} grow label={preset.label} onPress={() => add(preset.text)} />
          ))}
        </Stack>
      )}
    </Dialog>
  )
}
