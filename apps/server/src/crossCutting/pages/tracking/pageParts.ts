import { SECOND, TIMES } from '@cargo/domain'
import { PALETTES } from '../../../services/geo/map/palette'
import { Html } from '../html'

export const HEAD =
  new Html(`<noscript><meta http-equiv="refresh" content="${(3 * TIMES.pingInterval) / SECOND}"></noscript><style>
main { --ink: #141511; --muted: #565850; --rule: #cfd1c9; --land: ${PALETTES.light.ground} }
.kind { display: inline-block; margin: 0 0 8px; padding: 2px 8px; border: 2px solid #141511; border-radius: 4px; background: #fc0; color: #141511; font-size: 0.875rem; font-weight: 700; text-transform: uppercase }
h2 { margin: 0; font-size: min(1.75rem, 8vw); line-height: 1.15 }
#headline { margin-bottom: 12px }
#headline p { margin: 2px 0 0; color: var(--muted) }
.map { position: relative; height: min(38vh, 380px); min-height: 200px; overflow: hidden; border: 1px solid #74766d; border-radius: 4px; background: var(--land) }
.map > * { position: absolute; top: 50%; left: 50% }
.map i { width: 20px; height: 20px; margin: -14px; border: 4px solid #141511; border-radius: 50%; background: #fc0; box-shadow: 0 0 0 10px #fc06 }
.map .stale { background: #b0b2a8; box-shadow: none }
.below { display: flex; flex-wrap: wrap; align-items: center; justify-content: space-between; column-gap: 12px; font-size: 0.875rem }
.credit { display: block; width: fit-content; margin-left: auto; padding: 4px 0; color: var(--muted); font-size: 0.75rem; text-decoration: none }
.credit + .below { margin-top: -4px }
ol { margin: 4px 0 16px; padding: 0; list-style: none; color: var(--muted) }
li { display: flex; align-items: center; gap: 12px; padding: 6px 0; border-top: 1px solid var(--rule) }
li::before { content: ''; flex: none; width: 18px; height: 18px; border: 2px solid #74766d; border-radius: 4px; font-size: 14px; line-height: 18px; text-align: center }
li.done::before { content: '✓'; border-color: var(--ink); background: var(--ink); color: var(--land) }
li[aria-current] { color: var(--ink) }
li[aria-current]::before { border-color: #141511; background: #fc0 }
small { color: var(--muted); font-size: 0.875rem }
@media (prefers-color-scheme: dark) { main { --ink: #f3f3ee; --muted: #b0b2a8; --rule: #3a3c36; --land: ${PALETTES.dark.ground} } }</style>`)

/** Replaces only what changed, so that a screen reader hears news and nothing else. */
export const SCRIPT = `async function update() {
  if (document.hidden) return
  const abort = new AbortController()
  setTimeout(() => abort.abort(), ${TIMES.pingInterval})
  let isFresh = false
  try {
    const reply = await fetch(location.href, { signal: abort.signal })
    if (reply.status === 404) return location.reload()
    const page = new DOMParser().parseFromString(await reply.text(), 'text/html')
    for (const id of ['headline', 'position', 'steps']) {
      const shown = document.getElementById(id), next = page.getElementById(id).innerHTML
      if (shown.innerHTML !== next) shown.innerHTML = next
    }
    isFresh = true
  } catch (error) {}
  document.getElementById('offline').hidden = isFresh
}
setInterval(update, ${TIMES.pingInterval})
addEventListener('online', update)
document.addEventListener('visibilitychange', update)`
