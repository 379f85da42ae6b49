/** A `note` is something that a public market should have. A `fault` stops some part of it from working. */
export interface Finding {
  level: 'ok' | 'note' | 'fault'
  text: string
  advice?: string
}

export const ok = (text: string): Finding => ({ level: 'ok', text })
export const note = (text: string, advice: string): Finding => ({ level: 'note', text, advice })
export const fault = (text: string, advice?: string): Finding => ({ level: 'fault', text, advice })

/** The innermost cause, which for a failed fetch is the one that says anything. */
export function reasonOf(error: unknown): string {
  const { message, code, cause } = error as NodeJS.ErrnoException
  return cause ? reasonOf(cause) : message || String(code)
}
