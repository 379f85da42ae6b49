import { SECOND, type WebPushSubscription } from '@cargo/domain'
import type { ExpoPushMessage, ExpoPushTicket } from 'expo-server-sdk'
import type { PushRow } from '../../records/outbox'
import type { Device } from '../../records/people/devices'
import type { Context } from '../context'
import { type Attempt, isDeadToken, type Outcome } from './outbox'

export type Push = PushRow & Device

const secondsLeft = (push: Push, { clock }: Context): number =>
  Math.max(1, Math.ceil((push.expiresAt - clock.now()) / SECOND))
const attempt = (push: Push, outcome: Outcome): Attempt => ({ push, pushToken: push.pushToken, outcome })

const messageOf = (push: Push, context: Context): ExpoPushMessage => ({
  to: push.pushToken,
  sound: 'default',
  priority: 'high',
  channelId: push.type === 'newOrder' ? 'orders' : 'default',
  ttl: secondsLeft(push, context),
  ...push.payload,
})

function outcomeOf(ticket: ExpoPushTicket | undefined): Outcome {
  if (ticket?.status === 'ok') return ticket.id ? { ticketId: ticket.id } : 'done'
  return ticket && isDeadToken(ticket) ? 'deadToken' : 'retry'
}

async function sendToPhones(context: Context, pushes: Push[]): Promise<Attempt[]> {
  try {
    const tickets = await context.push.send(pushes.map((push) => messageOf(push, context)))
    return pushes.map((push, index) => attempt(push, outcomeOf(tickets[index])))
  } catch (error) {
    const { statusCode } = error as { statusCode?: number }
    // One token from another project has the whole batch refused. Halving keeps it from holding up the rest.
    if (statusCode === 400 && pushes.length > 1) {
      const half = Math.ceil(pushes.length / 2)
      return [
        ...(await sendToPhones(context, pushes.slice(0, half))),
        ...(await sendToPhones(context, pushes.slice(half))),
      ]
    }
    context.log.warn({ statusCode, count: pushes.length }, 'the push service failed; will retry')
    return pushes.map((push) => attempt(push, 'retry'))
  }
}

async function sendToBrowser(context: Context, push: Push): Promise<Attempt> {
  const keys = push.webPushKeys as WebPushSubscription['keys']
  const status = await context.webPush
    .send({ endpoint: push.pushToken, keys }, JSON.stringify(push.payload), secondsLeft(push, context))
    .catch(() => 0)
  if (status >= 200 && status < 300) return attempt(push, 'done')
  if (status === 404 || status === 410) return attempt(push, 'deadToken')
  context.log.warn({ status }, 'a web push failed; will retry')
  return attempt(push, 'retry')
}

/** Hands pushes to their host, which is the same for all of them. */
export const sendPushes = (context: Context, pushes: Push[]): Promise<Attempt[]> =>
  pushes[0]?.webPushKeys
    ? Promise.all(pushes.map((push) => sendToBrowser(context, push)))
    : sendToPhones(context, pushes)
