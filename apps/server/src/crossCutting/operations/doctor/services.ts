import { randomUUID } from 'node:crypto'
import { once } from 'node:events'
import { connect, isIP } from 'node:net'
import { connect as connectSecurely } from 'node:tls'
import { SECOND } from '@cargo/domain'
import { expoPushService } from '../../../infra/expoPush'
import { type Settings, SetupError } from '../../../infra/settings'
import { smsSenderFor } from '../../../infra/sms'
import { examplePhone, readPhone } from '../../../market/accounts/phone'
import { type Finding, fault, note, ok, reasonOf } from './finding'

const ANSWER_MS = 10 * SECOND

/** It only opens a connection, because some relays send a text for any request. */
async function reach({ protocol, hostname, port }: URL): Promise<void> {
  const host = hostname.replace(/^\[|\]$/g, '')
  const isSecure = protocol === 'https:'
  const socket = isSecure
    ? connectSecurely({ host, port: Number(port || 443), servername: isIP(host) ? undefined : host })
    : connect({ host, port: Number(port || 80) })
  try {
    await once(socket, isSecure ? 'secureConnect' : 'connect', { signal: AbortSignal.timeout(ANSWER_MS) })
  } finally {
    socket.destroy()
  }
}

function readRecipient(typed: string, { PHONE_COUNTRIES }: Settings): string {
  try {
    return readPhone(typed, PHONE_COUNTRIES)
  } catch {
    throw new SetupError(`--sms: give a mobile number from PHONE_COUNTRIES, such as "${examplePhone(PHONE_COUNTRIES)}"`)
  }
}

export async function checkRelay(settings: Settings, phone: string | undefined): Promise<Finding> {
  if (!settings.SMS_RELAY_URL) {
    return (phone === undefined ? note : fault)('none, so sign-in codes are only printed', 'Set SMS_RELAY_URL.')
  }
  const url = new URL(settings.SMS_RELAY_URL)
  const to = phone === undefined ? undefined : readRecipient(phone, settings)
  try {
    await (to ? smsSenderFor(settings)({ to, text: 'Cargo Transport Booking: texts reach this phone.' }) : reach(url))
  } catch (error) {
    const advice =
      "Compare SMS_RELAY_URL, SMS_RELAY_HEADERS and SMS_RELAY_BODY with the relay's manual, and check its balance."
    return fault(`SMS_RELAY_URL: cannot use ${url.host} (${reasonOf(error)})`, advice)
  }
  return ok(to ? `${url.host} took a text for ${to}` : `${url.host} takes connections; --sms NUMBER sends a text`)
}

/** Asks for a receipt that cannot exist, which tries the address and the token and disturbs nobody. */
export async function checkPush(settings: Settings): Promise<Finding> {
  const { host } = new URL(settings.EXPO_BASE_URL)
  const push = expoPushService(settings)
  try {
    await push.receipts([randomUUID()])
    return ok(`${host} answers`)
  } catch (error) {
    const { statusCode } = error as { statusCode?: number }
    if (statusCode === 401 || statusCode === 403) {
      return fault(`EXPO_ACCESS_TOKEN: ${host} answered ${statusCode}`, "Set a token from the app's Expo account.")
    }
    const reason = statusCode ? `it answered ${statusCode}` : reasonOf(error)
    return fault(`EXPO_BASE_URL: cannot use ${host} (${reason})`, 'Let this machine reach it, or phones get no pushes.')
  } finally {
    await push.close()
  }
}
