import { type Language, pickLanguage } from '@cargo/domain'
import type { FastifyRequest } from 'fastify'

/** The app passes its own language as `?lang=`. Otherwise the browser's decides. */
export function pageLanguage({ query, headers }: FastifyRequest): Language {
  const { lang } = query as { lang?: unknown }
  return pickLanguage(typeof lang === 'string' ? lang : headers['accept-language'])
}
