import { toast } from 'burnt'
import { Platform } from 'react-native'
import { banners } from './banners'
import type { Toast } from './types'

/** About what fits burnt's one line of 260 pt on iOS, and can be read in its 2 s on Android. */
const SHORT_TITLE = 28
const SECONDS = 5

let problemShownAt = 0

function hasProblem(): boolean {
  const { outcome } = banners.get()
  return outcome !== undefined && outcome.kind !== 'done'
}

/** Says what came of an action: in a toast if a glance is enough and missing it does no harm, or else in a banner. */
export function showToast({ title, message, kind = 'info' }: Toast): void {
  hideReadProblem()
  const isDone = kind === 'done'
  // A success asks nothing of the reader, so it needs the banner only where a toast would cut it.
  const fits = !message && (title.length <= SHORT_TITLE || (isDone && Platform.OS !== 'ios'))
  if (fits && kind !== 'error') {
    toast({ title, from: 'top', preset: isDone ? 'done' : 'none', duration: isDone ? 3 : SECONDS })
  } else if (!isDone) {
    problemShownAt = Date.now()
    banners.show('outcome', { title, message, kind })
  } else if (!hasProblem()) {
    banners.show('outcome', { title, message, kind }, SECONDS * 1000)
  }
}

/** The user has tried again, so the last problem is old. A success leaves by itself. */
export function hideProblem(): void {
  if (hasProblem()) banners.hide('outcome')
}

/** Spares a problem that has only just appeared: a screen can change, or another action end, without the user. */
export function hideReadProblem(): void {
  if (Date.now() - problemShownAt >= SECONDS * 1000) hideProblem()
}
