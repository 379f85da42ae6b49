import { handoverCodeSchema, LIMITS, type Order } from '@cargo/domain'
import { useEffect, useRef } from 'react'
import { z } from 'zod'
import { type DraftForm, useDraftForm } from '../../../ui'

const codeSchema = z.object({ code: handoverCodeSchema })

export type CodeForm = DraftForm<z.input<typeof codeSchema>, z.output<typeof codeSchema>>

/** The provider's try at the hand-over code. It starts afresh when the client makes a new code. */
export function useCodeForm(order: Order): CodeForm {
  const form = useDraftForm(`code.${order.id}`, codeSchema, { code: '' })
  const isUntried = order.wantsCode && order.codeTriesLeft === LIMITS.handoverTries
  const wasUntried = useRef(isUntried)
  useEffect(() => {
    if (isUntried && !wasUntried.current) form.draft.discard()
    wasUntried.current = isUntried
  }, [form, isUntried])
  return form
}
