import { drafts } from './drafts'

export type Fields = Record<string, unknown>

/** What a person changed in a form and has not sent. */
export interface FormDraft {
  /** The changed fields only, so that the others follow what is saved. */
  values: Fields
  /** What each of them held before it was changed. */
  basedOn: Fields
  /** What the form must remember besides its fields. */
  extras: Fields
}

export const NO_DRAFT: FormDraft = { values: {}, basedOn: {}, extras: {} }

const isObject = (value: unknown): value is Fields => typeof value === 'object' && value !== null

const keysOf = (one: Fields, other: Fields): string[] => Object.keys({ ...one, ...other })

/** An empty field is the same however it is spelt. */
export function isSame(one: unknown, other: unknown): boolean {
  if (!isObject(one) || !isObject(other)) return (one ?? '') === (other ?? '')
  return keysOf(one, other).every((key) => isSame(one[key], other[key]))
}

/** JSON drops a field that was cleared to `undefined`, so its name may be in `basedOn` alone. */
const changedNames = ({ values, basedOn }: FormDraft): string[] => keysOf(values, basedOn)

export const hasChanges = (draft: FormDraft): boolean => changedNames(draft).length > 0

/** Whether sending the draft would overwrite something that was saved after it began. */
export const isOutdated = (draft: FormDraft, base: Fields): boolean =>
  changedNames(draft).some((name) => !isSame(draft.basedOn[name], base[name]))

/** The draft of a form that now shows `shown`. */
export function withValues(draft: FormDraft, base: Fields, shown: Fields): FormDraft {
  const changed = Object.entries(shown).filter(([name, value]) => !isSame(value, base[name]))
  const before = { ...base, ...draft.basedOn }
  return {
    values: Object.fromEntries(changed),
    basedOn: Object.fromEntries(changed.map(([name]) => [name, before[name] ?? null])),
    extras: draft.extras,
  }
}

/** Drops the changes that `base` already has, as it does after a save whose reply was lost. */
export const rebased = (draft: FormDraft, base: Fields): FormDraft =>
  withValues(draft, base, Object.fromEntries(changedNames(draft).map((name) => [name, draft.values[name]])))

/** `values`, with null for each answer in a group, such as a floor, that only `before` has. */
export function withBlanks(values: Fields, before: Fields): Fields {
  const isGroup = (value: unknown): value is Fields => isObject(value) && !Array.isArray(value)
  const blanked = (value: unknown, old: unknown): unknown =>
    isGroup(value) && isGroup(old)
      ? { ...Object.fromEntries(Object.keys(old).map((name) => [name, null])), ...value }
      : value
  return Object.fromEntries(Object.entries(values).map(([name, value]) => [name, blanked(value, before[name])]))
}

export const formDrafts = {
  /** Earlier releases stored every field and no `basedOn`, bare or under `values`, or a lone field as its text. */
  read(subject: string | null, base: Fields): FormDraft {
    const stored = subject && drafts.read<unknown>(subject)
    const [lone = ''] = Object.keys(base)
    if (typeof stored === 'string') return withValues(NO_DRAFT, base, { [lone]: stored })
    if (!isObject(stored)) return NO_DRAFT
    const { values, basedOn, ...extras } = stored
    if (!isObject(values)) return rebased({ ...NO_DRAFT, values: stored }, base)
    return rebased({ values, basedOn: isObject(basedOn) ? basedOn : {}, extras }, base)
  },

  write(subject: string | null, draft: FormDraft): void {
    if (!subject) return
    const { values, basedOn, extras } = draft
    if (hasChanges(draft) || Object.keys(extras).length > 0) drafts.write(subject, { ...extras, values, basedOn })
    else drafts.remove(subject)
  },
}
