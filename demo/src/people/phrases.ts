import {
  formatMoney,
  HANDOVER_CODE_DIGITS,
  isActive,
  type Order,
  type OrderStatus,
  plainDigits,
  type ReviewForm,
} from '@cargo/domain'
import { chance, oneOf } from '../chance'
import { TRADES } from '../town/trades'

type Side = 'client' | 'provider'
type Lines = Record<Side, string>

const agreed = ({ agreedTotal, currency }: Order): string => formatMoney(agreedTotal ?? 0, currency, 'en')

const PROGRESS: Partial<Record<OrderStatus, string>> = {
  assigned: 'Setting off in a moment.',
  enRoute: 'Less than a minute away. You can follow me on the map.',
  loading: 'I am at your address, and have started.',
  inTransit: 'On the road to the drop-off, nearly there.',
}

const NO_CALLS = 'I am simulated, so I cannot call. Write to me here.'

/** The last run of as many digits as a code has, however it is spaced. */
export const codeIn = (text: string): string | undefined =>
  plainDigits(text)
    .match(/\d+(?:[ -]\d+)*/g)
    ?.flatMap((run) => [run.replace(/\D/g, ''), ...run.split(/\D/)])
    .findLast((digits) => digits.length === HANDOVER_CODE_DIGITS)

export const tellCode = ({ handoverCode }: Order): string =>
  handoverCode ? `The hand-over code is ${handoverCode}.` : 'This order needs no code.'

const TOPICS: [RegExp, (order: Order) => Lines][] = [
  [
    /\bcode\b|код/i,
    (order) => ({ provider: 'If the order has a code, write its digits here.', client: tellCode(order) }),
  ],
  [/\bcall\b|позвон/i, () => ({ provider: NO_CALLS, client: NO_CALLS })],
  [/on my way|\blate\b/i, (order) => ({ provider: PROGRESS[order.status] ?? '', client: 'No problem, I will wait.' })],
  [
    /price|pay|cost|cash|card|how much|discount|цен|оплат|стоит/i,
    (order) => ({
      provider: `${agreed(order)} as agreed, with nothing on top. Cash or a transfer, when the job is done.`,
      client: `${agreed(order)} as agreed. I will pay you when the job is done.`,
    }),
  ],
  [
    /where|when|how long|\b(eta|far|address)\b|где|когда|адрес/i,
    (order) => ({
      provider: PROGRESS[order.status] ?? '',
      client: `I am at ${order.pickup.address}. Come when you can.`,
    }),
  ],
  [
    /\b(help|carry|lift|floor|stairs|heavy|fragile)\b|помо|этаж/i,
    () => ({
      provider: 'No problem. I have straps, and will lend a hand.',
      client: 'Two of us will be there to help.',
    }),
  ],
  [
    /\b(here|arrived|outside|gate|entrance|door)\b|ворот|подъезд|приехал/i,
    () => ({ provider: 'Got it, I will pull up there.', client: 'The gate is open. I am coming out.' }),
  ],
  [/thank|спасибо|рахмет/i, () => ({ provider: 'You are welcome!', client: 'Thank you too!' })],
  [/\b(hi|hello|hey)\b|привет|здравств|сәлем/i, () => ({ provider: 'Hello! I have your order.', client: 'Hello!' })],
]

export function answerTo(question: string, order: Order): string | undefined {
  if (!isActive(order.status)) return 'Thank you. Until next time!'
  const side = order.viewer === 'client' ? 'client' : 'provider'
  // A provider who is sent a hand-over code enters it, and writes no reply.
  if (side === 'provider' && order.wantsCode && codeIn(question)) return undefined
  const lines = TOPICS.find(([words]) => words.test(question))?.[1](order)
  return lines?.[side] ?? oneOf(['Understood.', 'All right, noted.', 'Fine by me.'])
}

const ANSWERS: [RegExp, string][] = [
  [
    /floor|lift|stairs|этаж|лифт|қабат/i,
    'The floors are as in the order. Where it names none, it is the ground floor.',
  ],
  [/when|time|когда|врем|қашан/i, 'At the time in the order, give or take half an hour.'],
  [/weigh|heavy|size|вес|размер|салма/i, 'It is no bigger or heavier than the order says.'],
  [/pay|cash|card|price|оплат|цен|баға/i, 'Cash or a transfer, when the job is done.'],
]

/** A client's answer to a bidder. */
export function answerBidder(question: string, { vehicleKind }: Order): string {
  const [usual, answer = ''] = TRADES[vehicleKind].question ?? []
  if (question === usual) return answer
  return ANSWERS.find(([words]) => words.test(question))?.[1] ?? 'Nothing unusual: it is all as the order says.'
}

/** What a side says, unasked, when a job reaches its status. */
export function remarkOn(order: Order): string | undefined {
  const { status, viewer } = order
  if (viewer === 'client') {
    if (status === 'assigned') return `Hello! The job is yours. I am waiting at ${order.pickup.address}.`
    return status === 'completed' ? `Thank you! Here is your ${agreed(order)}.` : undefined
  }
  if (status === 'assigned' && order.isBooking) return 'Booked. As this is a demo, I will set off now rather than wait.'
  return status === 'enRoute' ? `Hello! I am on my way to ${order.pickup.address}.` : undefined
}

const PRAISE = ['On time and careful.', 'Quick work at the agreed price.', 'Would hire again.']
const MILD_PRAISE = ['Good work, a little late.', 'Fine, though hard to reach by phone.']

export const inventReview = (): ReviewForm => ({
  ...(chance(0.7) ? { stars: 5, text: oneOf(PRAISE) } : { stars: 4, text: oneOf(MILD_PRAISE) }),
  paidAsAgreed: true,
})

export const OVERCHARGED: ReviewForm = { stars: 3, text: 'Asked for more at the end.', paidAsAgreed: false }
