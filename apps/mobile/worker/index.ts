// The web app's service worker. scripts/serviceWorker.mjs bundles it into each export.
import { relayPushes } from './pushes'
import { keepShell } from './shell'

declare const self: ServiceWorkerGlobalScope

// A driver's tab may stay open for days, so a new release does not wait for it to close.
self.addEventListener('install', () => void self.skipWaiting())
self.addEventListener('activate', (event) => event.waitUntil(self.clients.claim()))

keepShell()
relayPushes()
