import type { Language } from '@cargo/domain'
import { translate } from '@cargo/domain/translate'
import type { FastifyInstance } from 'fastify'
import type { Settings } from '../../infra/settings'
import { type Html, html, sendPage } from './html'
import { LEGAL_PAGES, type LegalPage, legalText } from './legalFiles'
import { pageLanguage } from './pageLanguage'

export const hasContact = ({ CONTACT_EMAIL, CONTACT_PHONE }: Settings): boolean =>
  Boolean(CONTACT_EMAIL || CONTACT_PHONE)

async function operatorText(settings: Settings, page: LegalPage, language: Language): Promise<Html> {
  const text = (await legalText(settings.DATA_DIR, page, language)) ?? translate(language, 'page.notPublished')
  return html`${text.split(/\n\s*\n/).map((paragraph) => html`<p>${paragraph}</p>`)}`
}

function contactDetails(settings: Settings, language: Language): Html {
  const { CONTACT_EMAIL, CONTACT_PHONE } = settings
  if (!hasContact(settings)) return html`<p>${translate(language, 'page.notPublished')}</p>`
  return html`<p>${translate(language, 'page.contactIntro')}</p>
${CONTACT_EMAIL && html`<div><a href="mailto:${CONTACT_EMAIL}">${CONTACT_EMAIL}</a></div>`}
${CONTACT_PHONE && html`<div><a href="tel:${CONTACT_PHONE.replace(/[^+\d]/g, '')}">${CONTACT_PHONE}</a></div>`}`
}

export function legalPages(app: FastifyInstance, settings: Settings): void {
  for (const name of [...LEGAL_PAGES, 'contact'] as const) {
    app.get(`/${name}`, { schema: { hide: true } }, async (request, reply) => {
      const language = pageLanguage(request)
      const content =
        name === 'contact' ? contactDetails(settings, language) : await operatorText(settings, name, language)
      return sendPage(reply, language, translate(language, `page.${name}`), content)
    })
  }
}
