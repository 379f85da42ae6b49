import { hash } from 'node:crypto'
import { mkdir, writeFile } from 'node:fs/promises'
import { join } from 'node:path'
import { HOUR } from '@cargo/domain'
import { browserSubscription, DROPOFF, PDF, photo, TOWN } from '../support'

const TERMS = 'Шарттар\n\nPay the driver.'
/** Text that a careless dump would mangle. */
const AWKWARD = 'Қақпа "№2"; it\'s 50% \\ narrow 🚚\nRing twice'

async function finishedJob(market, client, provider) {
  const photoUrls = [await client.upload(await photo({ background: '#c06030' }))]
  const order = await client.order({ dropoff: DROPOFF, description: AWKWARD, photoUrls })
  const question = await provider.api.askQuestion({ params: order, body: { text: 'Is there a gate?' } })
  await client.api.answerQuestion({ params: question, body: { text: 'Yes' } })
  await client.accept(await provider.offer(order, 22_000))
  await client.say(order, AWKWARD, 'first-message')
  const change = await provider.api.proposeAmendment({ params: order, body: { price: 30_000, reason: 'Heavier' } })
  await client.api.acceptAmendment({ params: change })
  await provider.advance(order, 'enRoute', 'loading')
  const photoUrl = await provider.upload()
  await provider.api.addProof({ params: order, body: { type: 'loading', photoUrl } })
  await provider.advance(order, 'inTransit', 'completed')
  await client.api.saveReview({ params: order, body: { stars: 4, text: 'On time' } })
  await market.pass()
  return { order, files: [...photoUrls, photoUrl] }
}

async function jobUnderWay(market, client, provider) {
  const { order } = await market.job({ client, provider, pricingMode: 'shift', shiftCount: 2 })
  await provider.advance(order, 'enRoute', 'loading')
  const body = { startedAt: market.in(0), breaks: [], endedAt: market.in(60_000) }
  await provider.api.saveShift({ params: { id: order.id, day: 1 }, body })
  return order
}

/** Leaves a report, a block and a suspension. */
async function quarrel(market, client) {
  const rude = await market.provider({ name: 'Rude Provider' })
  const { order } = await market.job({ client, provider: rude })
  const subjectId = (await rude.say(order, 'Pay double')).id
  const report = await client.api.createReport({ body: { subject: 'message', subjectId, reason: 'A threat' } })
  await client.cancel(order)
  await client.send('POST', '/blocks', { userId: rude.id })
  await (await market.moderator()).api.resolveReport({ params: report, body: { suspend: true } })
}

/** JSON as it is, and anything else by its checksum. */
export async function replyTo(person, path) {
  const { status, body } = await person.send('GET', path)
  if (status !== 200) throw new Error(`${path} answered ${status}`)
  return Buffer.isBuffer(body) ? hash('sha256', body) : body
}

/** Puts some of everything into a market through its API, and records what its people then see. */
export async function fillAndRecord(market) {
  await mkdir(join(market.dataDir, 'legal'))
  await writeFile(join(market.dataDir, 'legal/terms.txt'), TERMS)
  const client = await market.client({ name: 'Тест Клиент' })
  const provider = await market.provider()
  const moderator = await market.moderator()
  await market.pendingProvider({ name: 'Waiting Provider' })
  await provider.registerDevice()
  await client.send('PUT', '/me/browser', browserSubscription().subscription)
  await client.send('POST', '/places', { label: 'Yard', address: '12 Industrial Street', ...TOWN })
  const done = await finishedJob(market, client, provider)
  await client.send('POST', '/favourites', { providerId: provider.id })
  await quarrel(market, client)
  const open = await client.order({ scheduledAt: market.in(120 * HOUR) })
  await provider.offer(open, 25_000)
  const running = await jobUnderWay(market, client, provider)
  const pdf = await client.upload(PDF)
  await market.pass()

  const about = ({ id }, ...parts) => [`/orders/${id}`, ...parts.map((part) => `/orders/${id}/${part}`)]
  const paths = {
    client: [
      ...['/me', '/orders', '/places', '/favourites', '/blocks', pdf, `${done.files[0]}?size=thumb`, ...done.files],
      ...about(done.order, 'messages', 'questions', 'amendments', 'proof'),
      ...about(open, 'offers'),
      ...about(running, 'shifts'),
    ],
    provider: ['/me', '/provider', '/provider/earnings', ...provider.documents.map(({ fileUrl }) => fileUrl)],
    moderator: ['/moderation/providers', '/moderation/suspensions'],
  }
  const people = {}
  for (const [role, person] of Object.entries({ client, provider, moderator })) {
    const replies = {}
    for (const path of paths[role]) replies[path] = await replyTo(person, path)
    people[role] = { user: { id: person.id, phone: person.phone }, ...(await person.tokens()), replies }
  }
  const { webPushKey } = await market.anonymous.getConfig()
  return { at: market.now(), webPushKey, runningJob: running.id, people }
}
