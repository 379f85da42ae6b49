import type { ReactElement } from 'react'
import type { z } from 'zod'
import { useAction } from '../../data'
import { Button, Chip, Dialog, FormField, Stack, showFormErrors, useSchemaForm } from '../../ui'

interface Reasoned {
  reason?: string | null
}

interface ReasonDialogProps<Body extends Reasoned> {
  visible: boolean
  text: { title: string; field: string; hint: string; confirm: string }
  schema: z.ZodType<Body, Reasoned>
  /** Ready sentences, each added to the reason by a tap. */
  presets?: { label: string; text: string }[]
  onSend(body: Body): Promise<unknown>
  onClose(): void
}

/** It stays mounted while closed, so that a typed reason is still there when it opens again. */
export function ReasonDialog<Body extends Reasoned>(props: ReasonDialogProps<Body>): ReactElement | null {
  const { visible, text, schema, presets = [], onSend, onClose } = props
  const form = useSchemaForm(schema, { defaultValues: { reason: '' } })
  const send = useAction(onSend, { onError: (error) => showFormErrors(form, error) })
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
      onPress={form.handleSubmit(async (body) => (await send.run(body)) && onClose())}
    />
  )
  return (
    <Dialog title={text.title} footer={footer} onClose={onClose}>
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
