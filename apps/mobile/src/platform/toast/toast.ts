import { toast } from 'burnt'
import { Platform } from 'react-native'
import { banners } from './banners'
import type { Toast } from './types'

/** About what fits burnt's one line of 260 pt on iOS, and can be read in its 2 s on Android. */
const SHORT_TITLE = 28
const SECONDS = 5

/** Says what came of an action: in a toast if a glance is enough, and otherwise in a banner. */
export function showToast({ title, message, kind = 'info' }: Toast): void {
  const isDone = kind === 'done'
  // A success asks nothing of the reader, so it needs the banner only where a toast would cut it.
  const fits = !message && (title.length <= SHORT_TITLE || (isDone && Platform.OS !== 'ios'))
  if (fits) {
    banners.hide('outcome')
    toast({
      title,
      from: 'top',
      preset: kind === 'info' ? 'none' : kind,
      haptic: kind === 'error' ? 'error' : 'none',
      duration: isDone ? 3 : SECONDS,
    })
  } else {
    banners.show('outcome', { title, message, kind }, isDone ? SECONDS * 1000 : undefined)
  }
}

/** The user has tried again or moved on, so the last problem is old. A success leaves by itself. */
export function hideProblem(): void {
  if (banners.get().outcome?.kind !== 'done') banners.hide('outcome')
}
