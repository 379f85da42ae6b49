import { addRoute, matchPrecache, type PrecacheEntry, precache } from 'workbox-precaching'
import { NavigationRoute, registerRoute } from 'workbox-routing'

/** The export's files, filled in by the build. */
declare const SHELL_FILES: PrecacheEntry[]

const PATIENCE_MS = 2000
const FILE_PATH = /^[^?]*\.\w+(\?|$)/

/** The server's copy comes first, so that the app is of the server's own release whenever there is signal. */
async function freshOrSaved(request: Request, savedAs: string): Promise<Response> {
  const fresh = fetch(request)
  const timeout = new Promise<undefined>((resolve) => setTimeout(resolve, PATIENCE_MS))
  const answer = await Promise.race([fresh.catch(() => undefined), timeout])
  if (answer?.ok || answer?.type === 'opaqueredirect') return answer
  return (await matchPrecache(savedAs)) ?? fresh
}

/** Keeps the app's own files, and nothing else: calls, uploads and map tiles match no route here. */
export function keepShell(): void {
  precache(SHELL_FILES)
  registerRoute(new NavigationRoute(({ request }) => freshOrSaved(request, 'index.html'), { denylist: [FILE_PATH] }))
  // The map's worker is asked for by version, which the saved one may not have yet.
  registerRoute(/\/app\/[^?]+\?v=/, ({ request, url }) => freshOrSaved(request, url.pathname))
  addRoute()
}
