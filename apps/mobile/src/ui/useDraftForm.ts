import { useEffect } from 'react'
import type { DefaultValues, FieldValues, UseFormReturn } from 'react-hook-form'
import type { z } from 'zod'
import { drafts } from '../data/drafts'
import { useSchemaForm } from './form'

/** A form whose changes outlive its dialog, and the app, until `drafts.remove(name)`. */
export function useDraftForm<Input extends FieldValues, Output>(
  name: string,
  schema: z.ZodType<Output, Input>,
  initial: DefaultValues<Input>,
): UseFormReturn<Input, unknown, Output> {
  const form = useSchemaForm(schema, { defaultValues: { ...initial, ...drafts.read<Partial<Input>>(name) } })
  useEffect(() => form.watch((values, changed) => changed.name && drafts.write(name, values)).unsubscribe, [form, name])
  return form
}
