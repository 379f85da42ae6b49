import { SECOND } from '@cargo/domain'
import { Valkey } from 'iovalkey'
import type { Logger } from 'pino'
import { SetupError } from '../settings'

const ANSWER_MS = 2 * SECOND
const RECONNECT_MS = SECOND / 2

/** Commands fail at once while the connection is down: nothing in Valkey is worth holding a request up for. */
export async function connectValkey(url: string, log: Logger): Promise<Valkey> {
  const valkey = new Valkey(url, {
    lazyConnect: true,
    enableOfflineQueue: false,
    maxRetriesPerRequest: 0,
    autoResendUnfulfilledCommands: false,
    autoResubscribe: false,
    commandTimeout: ANSWER_MS,
    retryStrategy: () => RECONNECT_MS,
  })
  let trouble: Error | undefined
  const remember = (error: Error): void => {
    trouble ??= error
  }
  valkey.on('error', remember)
  await valkey.connect().catch(remember)
  if (trouble) {
    valkey.disconnect()
    throw new SetupError(`VALKEY_URL: cannot use the server at ${new URL(url).host} (${trouble.message})`)
  }
  valkey.on('ready', () => {
    trouble = undefined
    log.warn('Valkey is back')
  })
  valkey.prependListener('error', (error: Error) => {
    if (!trouble) log.warn({ reason: error.message }, 'lost Valkey')
  })
  return valkey
}
