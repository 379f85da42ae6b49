import type { Settings } from '../settings'
import { contentPolicy, scriptHash } from './headers'

const INLINE_SCRIPT = /(?<=<script(?![^>]*\ssrc=)[^>]*>)[\s\S]*?(?=<\/script>)/g

/** The web app runs its own files and the scripts that `page` held when it was built, and talks to this server alone. */
export function appPolicy(page: string, { MAP_STYLE_URL, MAP_ORIGINS }: Settings): string {
  const mapOrigins = (MAP_STYLE_URL ? [MAP_STYLE_URL, ...MAP_ORIGINS] : []).map((url) => new URL(url).origin).join(' ')
  return contentPolicy({
    'script-src': ["'self'", ...(page.match(INLINE_SCRIPT) ?? []).map(scriptHash)].join(' '),
    // React Native for Web and the map write their styles as they run.
    'style-src': "'self' 'unsafe-inline'",
    // Uploads are fetched with the session's token, and shown from memory.
    'img-src': `'self' data: blob: ${mapOrigins}`,
    'frame-src': 'blob:',
    // A PDF's frame inherits this policy, so the app must count as a permitted parent.
    'frame-ancestors': "'self'",
    'object-src': 'blob:',
    'connect-src': `'self' blob: ${mapOrigins}`,
    'font-src': "'self'",
    'manifest-src': "'self'",
    'worker-src': "'self'",
  })
}
