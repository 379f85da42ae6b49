import { unescape as percentDecode } from 'node:querystring'
import { SECOND } from '@cargo/domain'
import type { Settings } from './settings'

export interface Sms {
  to: string
  text: string
}

/** Rejects unless the text was handed over. */
export type SmsSender = (sms: Sms) => Promise<void>

/** Shorter than the app's own time limit, so that it hears why. */
const RELAY_TIMEOUT_MS = 10 * SECOND

const escapeForJson = (value: string): string => JSON.stringify(value).slice(1, -1)

const fill = (template: string, sms: Sms, escapeValue: (value: string) => string): string =>
  template.replace(/\{(to|text)\}/g, (_, name: keyof Sms) => escapeValue(sms[name]))

function relaySender(address: string, settings: Settings): SmsSender {
  const isJson = /^(\[|\{\s*")/.test(settings.SMS_RELAY_BODY)
  const hasBody = settings.SMS_RELAY_METHOD === 'POST'
  const headers = new Headers(settings.SMS_RELAY_HEADERS)
  // Providers document `https://user:password@…`, which fetch refuses.
  const { username, password } = new URL(address)
  const url = address.replace(/(?<=^\w+:\/\/)[^/?#]*@/, '')
  if (username || password) {
    headers.set('authorization', `Basic ${Buffer.from(percentDecode(`${username}:${password}`)).toString('base64')}`)
  }
  if (hasBody && !headers.has('content-type')) {
    headers.set('content-type', isJson ? 'application/json' : 'application/x-www-form-urlencoded')
  }
  return async (sms) => {
    const response = await fetch(fill(url, sms, encodeURIComponent), {
      method: settings.SMS_RELAY_METHOD,
      headers,
      body: hasBody ? fill(settings.SMS_RELAY_BODY, sms, isJson ? escapeForJson : encodeURIComponent) : undefined,
      redirect: 'error',
      signal: AbortSignal.timeout(RELAY_TIMEOUT_MS),
    })
    await response.body?.cancel()
    if (!response.ok) throw new Error(`the SMS relay answered ${response.status}`)
  }
}

export const printText: SmsSender = async ({ to, text }) => console.log(`Text to ${to}: ${text}`)

export const smsSenderFor = (settings: Settings): SmsSender =>
  settings.SMS_RELAY_URL ? relaySender(settings.SMS_RELAY_URL, settings) : printText
