import { SECOND } from '@cargo/domain'

const FIRST_SCREEN_MS = 3 * SECOND

async function install(): Promise<ServiceWorkerRegistration | null> {
  // Expo's development server has no worker, and plain HTTP allows none.
  if (__DEV__ || !('serviceWorker' in navigator)) return null
  // Saving the app for offline use must not slow its first screen.
  if (document.readyState !== 'complete') await new Promise((resolve) => addEventListener('load', resolve))
  if (!navigator.serviceWorker.controller) await new Promise((resolve) => setTimeout(resolve, FIRST_SCREEN_MS))
  return navigator.serviceWorker.register('/app/sw.js')
}

/** The service worker, which opens the app offline and takes its pushes. Null where the browser has none or refuses it. */
export const worker = install().catch(() => null)
