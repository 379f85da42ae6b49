import { existsSync } from 'node:fs'
import { readFile } from 'node:fs/promises'
import { join } from 'node:path'
import { LANGUAGES, type Language } from '@cargo/domain'
import { translate } from '@cargo/domain/translate'
import type { FastifyInstance } from 'fastify'
import type { Settings } from '../../infra/settings'
import { type Html, html, sendPage } from './html'
import { pageLanguage } from './pageLanguage'

export const hasContact = ({ CONTACT_EMAIL, CONTACT_PHONE }: Settings): boolean =>
  Boolean(CONTACT_EMAIL || CONTACT_PHONE)

/** The operator's text in the reader's language if there is one, or else in whichever there is. */
export function legalTextPath(settings: Settings, name: string, language: Language): string | undefined {
  const files = [`${name}.${language}.txt`, `${name}.txt`, ...LANGUAGES.map((other) => `${name}.${other}.txt`)]
  return files.map((file) => join(settings.DATA_DIR, 'legal', file)).find(existsSync)
}

async function operatorText(settings: Settings, name: string, language: Language): Promise<Html> {
  const path = legalTextPath(settings, name, language)
  const text = path ? await readFile(path, 'utf8') : translate(language, 'page.notPublished')
  return html`${text
    .trim()
    .split(/\r?\n\s*\n/)
    .map((paragraph) => html`<p>${paragraph}</p>`)}`
}

function contactDetails(settings: Settings, language: Language): Html {
  const { CONTACT_EMAIL, CONTACT_PHONE } = settings
  if (!hasContact(settings)) return html`<p>${translate(language, 'page.notPublished')}</p>`
  return html`<p>${translate(language, 'page.contactIntro')}</p>
${CONTACT_EMAIL && html`<div><a href="mailto:${CONTACT_EMAIL}">${CONTACT_EMAIL}</a></div>`}
${CONTACT_PHONE && html`<div><a href="tel:${CONTACT_PHONE.replace(/[^+\d]/g, '')}">${CONTACT_PHONE}</a></div>`}`
}

export function legalPages(app: FastifyInstance, settings: Settings): void {
  for (const name of ['terms', 'privacy', 'contact'] as const) {
    app.get(`/${name}`, { schema: { hide: true } }, async (request, reply) => {
      const language = pageLanguage(request)
      const content =
        name === 'contact' ? contactDetails(settings, language) : await operatorText(settings, name, language)
      return sendPage(reply, language, translate(language, `page.${name}`), content)
    })
  }
}
