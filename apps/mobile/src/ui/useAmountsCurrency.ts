import { issue } from '@cargo/domain'
import { useEffect, useEffectEvent, useState } from 'react'
import type { FieldPath, FieldValues, PathValue } from 'react-hook-form'
import type { DraftForm } from './useDraftForm'

/**
 * Keeps a form's amounts from changing currency with its place: it empties them, and says why.
 * `local` is the place's currency, once known. In the currency of `saved`, its amounts return.
 * Gives the currency that the amounts are meant in.
 */
export function useAmountsCurrency<Input extends FieldValues, Output, Name extends FieldPath<Input>>(
  form: DraftForm<Input, Output>,
  names: Name[],
  local: string | undefined,
  saved: (Record<Name, number | null> & { currency: string }) | null | undefined,
  onEmptied?: (name: Name) => void,
): string | undefined {
  const { draft } = form
  const [currency, setCurrency] = useState(() => {
    const kept = draft.extras().currency
    return draft.hasChanges && typeof kept === 'string' ? kept : saved?.currency
  })

  const moveTo = useEffectEvent((next: string) => {
    for (const name of currency && currency !== next ? names : []) {
      const isHome = saved?.currency === next
      const isLost = !isHome && Boolean(form.getValues(name))
      form.setValue(name, String(isHome ? (saved[name] ?? '') : '') as PathValue<Input, Name>)
      if (isLost) {
        form.setError(name, { message: issue('otherCurrency', { currency: next }) })
        onEmptied?.(name)
      } else form.clearErrors(name)
    }
    setCurrency(next)
    if (draft.hasChanges) draft.keep({ currency: next })
  })
  useEffect(() => {
    if (local) moveTo(local)
  }, [local, draft.hasChanges])
  return currency
}
