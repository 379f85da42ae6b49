import type { ShareText } from './types'

export const shareText: ShareText = async (text) => {
  try {
    await navigator.share({ text })
    return 'shared'
  } catch (error) {
    // Closing the sheet is a choice, not a failure.
    if (error instanceof DOMException && error.name === 'AbortError') return 'shared'
  }
  try {
    await navigator.clipboard.writeText(text)
    return 'copied'
  } catch {
    return 'failed'
  }
}
