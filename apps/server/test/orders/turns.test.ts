import {
  bidderMoves,
  canCancel,
  canProposeChange,
  changeAnswers,
  DAY,
  HOUR,
  isActive,
  isCodeSpent,
  isShiftTurn,
  LIMITS,
  nextStatus,
  offerMoves,
  openDay,
  punch,
  shiftMoves,
  viewerTurns,
  waitingCounter,
} from '@cargo/domain'
import { expect } from 'vitest'
import { seeded } from '../../../../testkit/random'
import { outcome, test } from '../fixtures'

const DEALS = 18
const STEPS = 45

/** One side's screens: the calls behind its buttons, the matters that it must answer, and those that it waits on. */
const newScreen = () => ({ buttons: [], answers: [], waits: [] })

async function offersScreen(client, order, random) {
  const screen = newScreen()
  for (const offer of await client.offers(order)) {
    const calls = {
      accept: () => client.accept(offer),
      counter: () => client.api.counterOffer({ params: offer, body: { price: 1 + random.below(offer.price - 1) } }),
    }
    for (const move of offerMoves(offer)) screen.buttons.push([`offer ${move}`, move === 'accept' ? 1 : 4, calls[move]])
    if (waitingCounter(offer) !== null) screen.waits.push('counter')
    else if (offerMoves(offer).includes('accept')) screen.answers.push('offer')
  }
  const edit = (body) => () => client.api.editOrder({ params: order, body })
  screen.buttons.push(
    ['edit price', 2, edit({ clientPrice: random.pick([null, 20_000, 32_000]) })],
    ['edit job', 1, edit({ weightKg: 1 + random.below(9000) })],
  )
  if (order.offerCount === 0) screen.waits.push('bid')
  return screen
}

async function bidderScreen(provider, order, random) {
  const { api } = provider
  const { online } = await api.getProfile()
  const { standing, counterPrice, obstacle, take } = bidderMoves(order, {
    offers: await provider.offers(order),
    isOnline: online,
    clashes: false,
    seenRevision: provider.seenRevision,
  })
  const offer = (body) => () => api.makeOffer({ params: order, body: { ...body, revision: provider.seenRevision } })
  const buttons = [
    !obstacle && ['offer', 3, offer({ price: random.pick([1, 25_000, 30_000, 40_000]) })],
    take && [`take ${take.from}`, 3, offer(take.from === 'order' ? { isClientPrice: true } : { price: take.price })],
    counterPrice !== null && [
      `decline ${obstacle ?? 'freely'}`,
      obstacle ? 8 : 2,
      () => api.declineCounter({ params: standing }),
    ],
    standing && [counterPrice ? 'withdraw countered' : 'withdraw', 1, () => api.withdrawOffer({ params: standing })],
    obstacle === 'changed' && ['read', 8, async () => Object.assign(provider, { seenRevision: order.revision })],
    ['switch', online && !counterPrice ? 1 : 4, () => api.setOnline({ body: { online: !online } })],
  ].filter(Boolean)
  if (!standing) return { buttons, answers: ['bid'], waits: [] }
  return counterPrice === null
    ? { buttons, answers: [], waits: ['offer'] }
    : { buttons, answers: ['counter'], waits: [] }
}

async function addChange(screen, { api }, order) {
  const body = { price: order.agreedPrice + 1000, reason: 'A heavier load' }
  if (canProposeChange(order)) screen.buttons.push(['propose', 1, () => api.proposeAmendment({ params: order, body })])
  const pending = (await api.listAmendments({ params: order })).items.find(({ status }) => status === 'pending')
  for (const way of changeAnswers(order))
    screen.buttons.push([`change ${way}`, 1, () => api[`${way}Amendment`]({ params: pending })])
  if (pending?.proposedBy === order.viewer) screen.waits.push('change')
  if (viewerTurns(order).includes('change')) screen.answers.push('change')
}

async function addSheet(screen, { api, market }, order) {
  const { items: sheet } = await api.listShifts({ params: order })
  const now = market.now()
  const isClient = order.viewer === 'client'
  for (const shift of sheet) {
    const { day, revision, startedAt, breaks, endedAt } = shift
    const params = { id: order.id, day }
    const calls = {
      correct: () => api.saveShift({ params, body: { startedAt, breaks, endedAt } }),
      confirm: () => api.confirmShift({ params, body: { revision } }),
      dispute: () => api.disputeShift({ params, body: { revision, reason: 'It ended earlier' } }),
    }
    const moves = shiftMoves(order, shift, now)
    for (const move of moves) screen.buttons.push([`${move} ${shift.status}`, move === 'dispute' ? 4 : 2, calls[move]])
    const isFlagged = viewerTurns(order).includes(isClient ? 'shiftsToConfirm' : 'shiftsToCorrect')
    if (isFlagged && isShiftTurn(order, shift, now)) screen.answers.push(`day ${day}`)
    if (moves.length > 0 && shift.status === (isClient ? 'disputed' : 'submitted')) screen.waits.push(`day ${day}`)
  }
  const day = !isClient && order.status === 'loading' && openDay(sheet, order.shiftCount ?? 0)
  if (!day) return
  const body = punch(sheet[day - 1], 'end', now)
  screen.buttons.push([
    'punch',
    8,
    () => api.saveShift({ params: { id: order.id, day }, body }).then(() => market.pass(HOUR)),
  ])
}

async function spendCode({ api }, order, code) {
  for (let tries = 1; tries <= LIMITS.handoverTries; tries++) {
    const wrong = `${code.slice(0, -1)}${(Number(code.at(-1)) + tries) % 10}`
    await outcome(api.setStatus({ params: order, body: { status: 'completed', code: wrong } }))
  }
}

function addProgress(screen, person, order, code) {
  const status = nextStatus(order)
  if (!status) return
  if (order.viewer === 'client') {
    if (!viewerTurns(order).includes('code')) return void screen.waits.push('step')
    screen.answers.push('code')
    screen.buttons.push(['new code', 3, () => person.api.setHandoverCode({ params: order, body: { wantsCode: true } })])
  } else if (isCodeSpent(order)) screen.waits.push('code')
  else {
    screen.answers.push('step')
    screen.buttons.push([
      status,
      status === 'completed' ? 2 : 8,
      () => person.api.setStatus({ params: order, body: { status, code } }),
    ])
    if (code && status === 'completed') screen.buttons.push(['wrong codes', 2, () => spendCode(person, order, code)])
  }
}

async function screensOf({ client, provider, order: posted }, random) {
  const order = await client.read(posted)
  const screens = [newScreen(), newScreen()]
  if (order.status === 'open') {
    screens[0] = await offersScreen(client, order, random)
    screens[1] = await bidderScreen(provider, await provider.read(order), random)
    return { order, screens }
  }
  for (const [index, person] of [client, provider].entries()) {
    const seen = await person.read(order)
    await addChange(screens[index], person, seen)
    await addSheet(screens[index], person, seen)
    addProgress(screens[index], person, seen, order.handoverCode ?? undefined)
  }
  if (canCancel(order.status)) screens[1].buttons.push(['cancel', 1, () => provider.cancel(order)])
  return { order, screens }
}

/** Presses random buttons from posting to the last confirmed shift, and gives their names. */
async function playDeal(market, seed) {
  const random = seeded(seed)
  const [client, provider] = [await market.client(), await market.provider()]
  const order = await client.order({
    scheduledAt: seed % 2 ? market.in(DAY) : null,
    wantsCode: seed % 4 < 2,
    ...(seed % 3 > 0 && { pricingMode: 'shift', shiftCount: 2 }),
  })
  provider.seenRevision = order.revision
  const pressed = []
  while (pressed.length < STEPS) {
    const { order: current, screens } = await screensOf({ client, provider, order }, random)
    const [ofClient, ofProvider] = screens
    const story = `seed ${seed}: ${pressed.join(', ')}`
    expect(ofProvider.answers, story).toEqual(ofClient.waits)
    expect(ofClient.answers, story).toEqual(ofProvider.waits)
    if (isActive(current.status)) expect([...ofClient.answers, ...ofProvider.answers], story).not.toEqual([])

    const buttons = screens
      .flatMap((screen) => screen.buttons)
      .flatMap(([name, weight, press]) => Array(weight).fill({ name, press }))
    if (buttons.length === 0) break
    const { name, press } = random.pick(buttons)
    expect(await outcome(press()), `${story}, then ${name}`).toBe('ok')
    pressed.push(name)
  }
  return pressed
}

test('whatever one side waits for is the other’s turn, and the server accepts each move on offer', {
  timeout: 300_000,
}, async ({ market }) => {
  const pressed = []
  for (let seed = 0; seed < DEALS; seed++) pressed.push(...(await playDeal(market, seed)))
  const deepMoves = [
    ...['take counter', 'take order', 'decline freely', 'decline offline', 'decline changed', 'withdraw countered'],
    ...['change accept', 'change refuse', 'change withdraw', 'new code', 'completed', 'cancel'],
    ...['confirm submitted', 'confirm disputed', 'dispute submitted', 'correct disputed'],
  ]
  expect(deepMoves.filter((move) => !pressed.includes(move))).toEqual([])
})
