async function install(): Promise<ServiceWorkerRegistration | null> {
  // Expo's development server has no worker, and plain HTTP allows none.
  if (__DEV__ || !('serviceWorker' in navigator)) return null
  // Saving the app for offline use must not slow its first screen.
  if (document.readyState !== 'complete') await new Promise((resolve) => addEventListener('load', resolve))
  return navigator.serviceWorker.register('/app/sw.js')
}

/** The service worker, which opens the app offline and takes its pushes. Null where the browser has none or refuses it. */
export const worker = install().catch(() => null)
