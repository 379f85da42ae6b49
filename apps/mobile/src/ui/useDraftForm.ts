import { useEffect, useEffectEvent, useRef, useState } from 'react'
import type { DefaultValues, FieldValues, KeepStateOptions, UseFormProps, UseFormReturn } from 'react-hook-form'
import type { z } from 'zod'
import {
  type Fields,
  type FormDraft,
  formDrafts,
  hasChanges,
  isOutdated,
  isSame,
  NO_DRAFT,
  rebased,
  withBlanks,
  withValues,
} from '../data/formDrafts'
import { useSchemaForm } from './form'

export interface Draft {
  /** The form holds something that is not sent. */
  hasChanges: boolean
  /** A changed field has been saved with another value since, such as from another device. */
  isOutdated: boolean
  /**
   * The `key` for a view around fields that `base` leaves undefined. It changes on `discard` and with the subject,
   * since react-hook-form shows a mounted field's first value in place of `undefined`.
   */
  fieldsKey: number
  /** What `keep` was given, on this visit or an earlier one. */
  extras(): Fields
  /** Stores the form as it stands, with something that is not a field, such as its step. */
  keep(extras?: Fields): void
  /** Ends the draft once it is sent. The fields stay as they are. */
  forget(): void
  /** Ends the draft, and puts the fields back. */
  discard(): void
}

export type DraftForm<Input extends FieldValues, Output> = UseFormReturn<Input, unknown, Output> & { draft: Draft }

interface DraftOptions<Input extends FieldValues> extends Pick<UseFormProps<Input>, 'shouldFocusError'> {
  /** What the app fills in when there is no draft. Neither that nor a `setValue` of these fields starts one. */
  suggested?: Partial<Input>
  /** Whether these values say what `base` says, however they are spelt. By default, whether they parse the same. */
  isSaved?(values: Input): boolean
}

/**
 * A form whose changes outlive its screen, and the app. Show a `DraftNotice` with it.
 * `subject` names what is edited, such as `review.<order id>`. With null, nothing is stored on the device.
 * `base` is what is saved, or the empty form. When it changes, the fields that the person has not changed follow it.
 */
export function useDraftForm<Input extends FieldValues, Output>(
  subject: string | null,
  schema: z.ZodType<Output, Input>,
  base: DefaultValues<Input>,
  { suggested = {}, isSaved, ...options }: DraftOptions<NoInfer<Input>> = {},
): DraftForm<Input, Output> {
  // A mounted field would go on showing an answer that `base` has lost, unless it is given null.
  const blanked = useRef<Fields>(base)
  const valuesWith = (draft: FormDraft): DefaultValues<Input> => ({
    ...base,
    ...blanked.current,
    ...(hasChanges(draft) ? draft.values : suggested),
  })
  const [restored] = useState(() => formDrafts.read(subject, base))
  const form = useSchemaForm(schema, { ...options, defaultValues: valuesWith(restored) })
  // Not state: a keystroke should redraw its field, not the whole form.
  const latest = useRef(restored)
  const [isChanged, setChanged] = useState(hasChanges(restored))
  const [isBehind, setBehind] = useState(isOutdated(restored, base))
  const [fieldsKey, setFieldsKey] = useState(0)

  function store(next: FormDraft): void {
    latest.current = next
    formDrafts.write(subject, next)
    setChanged(hasChanges(next))
    setBehind(isOutdated(next, base))
  }
  function show(next: FormDraft, kept?: KeepStateOptions): void {
    form.reset(valuesWith(next), kept)
    store(next)
  }
  function startFrom(next: FormDraft): void {
    show(next)
    setFieldsKey((key) => key + 1)
  }
  function keep(extras?: Fields): void {
    store({ ...withValues(latest.current, base, form.getValues()), extras: { ...latest.current.extras, ...extras } })
  }

  const onChange = useEffectEvent((name: string, type?: string) => {
    if (type === 'change' || !(name in suggested) || hasChanges(latest.current)) keep()
  })
  useEffect(() => form.watch((_, { name, type }) => name && onChange(name, type)).unsubscribe, [form])

  const baseText = JSON.stringify(base)
  const shown = useRef({ subject, baseText })
  useEffect(() => {
    const before = shown.current
    shown.current = { subject, baseText }
    blanked.current = withBlanks(base, blanked.current)
    if (before.subject !== subject) startFrom(formDrafts.read(subject, base))
    else if (before.baseText !== baseText) {
      show(rebased(latest.current, base), { keepErrors: true, keepIsSubmitted: true })
    }
  })

  function parsesAsBase(values: Input): boolean {
    const saved = schema.safeParse(base)
    return saved.success && isSame(schema.safeParse(values).data, saved.data)
  }
  // A save can arrive though its reply was lost, and then a draft's "95 000" is the 95000 that was saved.
  const endIfSaved = useEffectEvent(() => {
    if (hasChanges(latest.current) && (isSaved ?? parsesAsBase)(form.getValues())) startFrom(NO_DRAFT)
  })
  useEffect(() => endIfSaved(), [subject, baseText])

  const draft: Draft = {
    hasChanges: isChanged,
    isOutdated: isBehind,
    fieldsKey,
    extras: () => latest.current.extras,
    keep,
    forget: () => store(NO_DRAFT),
    discard: () => startFrom(NO_DRAFT),
  }
  // Effects depend on the form, so it must stay the same object.
  return Object.assign(form, { draft })
}
