import type { Language } from '@cargo/domain'
import escapeHtml from 'escape-html'
import type { FastifyReply } from 'fastify'

export class Html {
  constructor(readonly markup: string) {}
}

type Part = Html | string | false | null | undefined | Part[]

function render(part: Part): string {
  if (Array.isArray(part)) return part.map(render).join('')
  return part instanceof Html ? part.markup : escapeHtml(part || '')
}

/** Markup in which every inserted string stays text. */
export const html = (markup: TemplateStringsArray, ...parts: Part[]): Html =>
  new Html(String.raw({ raw: markup }, ...parts.map(render)))

const STYLE = new Html(`
:root { color-scheme: light dark; font: 17px/1.45 system-ui, sans-serif }
body { margin: 0; background: #edeeea; color: #141511 }
header { background: #141511; color: #fff; border-bottom: 6px solid #fc0 }
h1, main { box-sizing: border-box; max-width: 560px; margin: 0 auto; padding: 16px; overflow-wrap: anywhere }
h1 { font-size: 1.4rem; text-transform: uppercase }
p { white-space: pre-line }
label { display: block; font-weight: 600 }
input, button { box-sizing: border-box; width: 100%; min-height: 56px; margin: 6px 0 12px; padding: 0 12px; border-radius: 4px; font: inherit }
input { border: 2px solid #74766d }
button { border: 0; background: #fc0; color: #141511; font-weight: 700; text-transform: uppercase }
a { display: inline-block; padding: 12px 0; color: inherit }
[role=alert] { color: #b81d13; font-weight: 600 }
@media (prefers-color-scheme: dark) { body { background: #111210; color: #f3f3ee } [role=alert] { color: #ff8a7e } }`)

const POLICY =
  "default-src 'none'; img-src data:; style-src 'unsafe-inline'; form-action 'self'; frame-ancestors 'none'"

/** A page that needs no script and no account. */
export function sendPage(reply: FastifyReply, language: Language, title: string, content: Html): FastifyReply {
  const page = html`<!doctype html>
<html lang="${language}">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<link rel="icon" href="data:,">
<title>${title}</title>
<style>${STYLE}</style>
<header><h1>${title}</h1></header>
<main>${content}</main>
</html>`
  return reply
    .type('text/html; charset=utf-8')
    .headers({ 'content-security-policy': POLICY, 'cache-control': 'no-store' })
    .send(page.markup)
}
