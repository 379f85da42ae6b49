import { useRef, useState } from 'react'
import { errorMessage } from '../i18n'
import { hideProblem, showToast } from '../platform/toast/toast'
import { useOnline } from './connection'
import { revalidateAll } from './freshness'

interface ActionOptions {
  /** Return true when the error was shown in another way, such as beside a field. Otherwise it becomes a toast. */
  onError?(error: unknown): unknown
}

export interface WriteAction<Input extends unknown[]> {
  /** Never rejects; says whether the write went through. A second tap while the first runs does nothing. */
  run(...input: Input): Promise<boolean>
  busy: boolean
  /** There is no connection. */
  disabled: boolean
}

/** A write to the server, for a button. What is on screen is fetched again afterwards, since a refusal may mean that it is stale. */
export function useAction<Input extends unknown[]>(
  write: (...input: Input) => Promise<unknown>,
  { onError }: ActionOptions = {},
): WriteAction<Input> {
  const online = useOnline()
  const running = useRef(false)
  const [busy, setBusy] = useState(false)

  async function run(...input: Input): Promise<boolean> {
    if (running.current) return false
    running.current = true
    setBusy(true)
    hideProblem()
    try {
      await write(...input)
      return true
    } catch (error) {
      if (onError?.(error) !== true) showToast({ kind: 'error', title: errorMessage(error) })
      return false
    } finally {
      running.current = false
      setBusy(false)
      void revalidateAll()
    }
  }

  return { run, busy, disabled: !online }
}
