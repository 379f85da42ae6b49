import type { Language } from '@cargo/domain'
import { translate } from '@cargo/domain/translate'
import escapeHtml from 'escape-html'
import type { FastifyReply } from 'fastify'
import { addDocumentHeaders, contentPolicy, scriptHash } from '../../infra/http/headers'
import { APP_NAME } from '../wording'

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
:root { color-scheme: light dark; font: 1rem/1.45 system-ui, sans-serif }
body { display: flex; flex-direction: column; min-height: 100dvh; margin: 0; background: #edeeea; color: #141511 }
header { background: #141511; color: #fff }
header::after { content: ''; display: block; height: 6px; background: repeating-linear-gradient(135deg, #fc0 0 8px, #141511 8px 16px) }
header div, main, nav { box-sizing: border-box; width: 100%; max-width: 560px; margin: 0 auto; padding: 16px; overflow-wrap: anywhere }
header a, h1, button { font-weight: 700; text-transform: uppercase }
header a { margin-top: -12px; color: #fc0; text-decoration: none }
body { overflow-wrap: break-word }
h1 { margin: -8px 0 0; font-size: min(1.4rem, 8vw); line-height: 1.2 }
main { flex: 1 }
nav { display: flex; flex-wrap: wrap; gap: 0 24px; padding-block: 4px; border-top: 1px solid #74766d; font-size: 0.9rem }
[aria-current] { font-weight: 700; text-decoration: none }
p { margin: 0 0 16px; white-space: pre-line }
label { display: block; font-weight: 600 }
input, button { box-sizing: border-box; width: 100%; min-height: 56px; margin: 6px 0 12px; padding: 0 12px; border-radius: 4px; font-family: inherit; font-size: 1rem }
input { border: 2px solid #74766d; background: #fff; font-size: 1.25rem }
button { border: 2px solid #141511; background: #fc0; color: #141511; cursor: pointer }
a { display: inline-block; padding: 12px 0; color: inherit }
[role=alert] { color: #b81d13; font-weight: 600 }
@media (prefers-color-scheme: dark) { body { background: #111210; color: #f3f3ee } input { background: #1d1e1b } [role=alert] { color: #ff8a7e } }`)

const POLICY = contentPolicy({ 'img-src': "'self' data:", 'style-src': "'unsafe-inline'", 'form-action': "'self'" })

const PAGES = [
  ['terms', 'page.terms'],
  ['privacy', 'page.privacy'],
  ['contact', 'page.contact'],
  ['delete-account', 'page.deleteTitle'],
] as const

function pageLinks(language: Language, title: string): Html[] {
  return PAGES.map(([path, key]) => {
    const name = translate(language, key)
    return html`<a href="/${path}?lang=${language}"${name === title && html` aria-current="page"`}>${name}</a>`
  })
}

interface Extras {
  head?: Html
  /** The only script that may run. It can call this server alone. */
  script?: string
}

const policyFor = (script?: string): string =>
  script ? `${POLICY}; connect-src 'self'; script-src ${scriptHash(script)}` : POLICY

/** A page that needs no account, and works without scripts. */
export function sendPage(
  reply: FastifyReply,
  language: Language,
  title: string,
  content: Html,
  { head, script }: Extras = {},
): FastifyReply {
  const page = html`<!doctype html>
<html lang="${language}">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<link rel="icon" href="data:,">
<title>${title} · ${APP_NAME}</title>
<style>${STYLE}</style>${head}
<header><div><a href="/app/">${APP_NAME}</a><h1>${title}</h1></div></header>
<main>${content}</main>
<nav>${pageLinks(language, title)}</nav>${script && html`<script>${new Html(script)}</script>`}
</html>`
  return (
    addDocumentHeaders(reply, policyFor(script))
      .type('text/html; charset=utf-8')
      // A page's address can be a secret, and it loads nothing that needs to know.
      .headers({ 'cache-control': 'no-store', 'referrer-policy': 'no-referrer' })
      .send(page.markup)
  )
}
