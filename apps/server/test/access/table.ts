import { channels } from '@cargo/domain'
import { browserSubscription, orderForm, photo, TOWN } from '../support'

// What each caller gets, in this order: signed out, stranger, rival, client, assigned provider, moderator.
const everyone = (status = 200) => Array(6).fill(status)
const SIGNED_IN = [401, 200, 200, 200, 200, 200]
const PROVIDERS = [401, 403, 200, 403, 200, 403]
const BOTH_SIDES = [401, 404, 404, 200, 200, 404]
const ON_THE_JOB = [401, 404, 404, 200, 200, 200]
const CLIENT_ONLY = [401, 404, 404, 200, 403, 404]
const PROVIDER_ONLY = [401, 404, 404, 403, 200, 404]
const MODERATORS = [401, 403, 403, 403, 403, 200]

const HERE = `lat=${TOWN.lat}&lng=${TOWN.lng}`
const now = ({ market }) => market.in(0)
const applicant = async ({ market }) => ({ userId: (await market.pendingProvider()).id })
const fileId = (url) => ({ id: url.split('/').at(-1) })

function ownApplication({ provider }, caller) {
  const { profile, documents } = caller?.profile ? caller : provider
  return { ...profile, documents }
}

async function suspended({ market }) {
  const params = { userId: (await market.client()).id }
  await (await market.moderator()).api.suspendUser({ params })
  return params
}

async function photoForm() {
  const form = new FormData()
  form.append('file', new Blob([await photo()]), 'photo.png')
  return form
}

async function messageReport({ provider, order }) {
  return { subject: 'message', subjectId: (await provider.say(order, 'Pay double')).id, reason: 'A threat' }
}

const CHANGE = { price: 30_000, reason: 'A heavier load' }
const proposal = ({ provider, order }) => provider.api.proposeAmendment({ params: order, body: CHANGE })
const question = ({ rival, order }) => rival.api.askQuestion({ params: order, body: { text: 'Is there a gate?' } })
const shortDay = (scene) => ({ startedAt: now(scene), breaks: [], endedAt: scene.market.in(60_000) })

async function endedDay(scene) {
  const params = { id: scene.order.id, day: 1 }
  await scene.provider.api.saveShift({ params, body: shortDay(scene) })
  return params
}

async function vehiclePhoto({ client, offer }) {
  const { photoUrls } = await client.api.getOfferVehicle({ params: offer })
  return { photoId: fileId(photoUrls[0]).id }
}

async function proofPhoto({ provider, order }) {
  const photoUrl = await provider.upload()
  await provider.api.addProof({ params: order, body: { type: 'loading', photoUrl } })
  return fileId(photoUrl)
}

async function sharedLink({ client, order }) {
  return { token: (await client.api.shareOrder({ params: order })).sharePath.split('/').at(-1) }
}

async function codeEntry({ market }) {
  const phone = market.newPhone()
  await market.anonymous.requestCode({ body: { phone } })
  return { phone, code: market.codeFor(phone) }
}

/**
 * Each row is `[route, statuses, options?]`, and a route may have several. The options:
 * - `stage`: how far the order has come: open, assigned (the default), or another of `STEPS` in scene.ts.
 * - `params`: the path's values. `id` is by default the order, or under /offers the assigned provider's offer.
 * - `query`, `body`. Like `params`, a body may be a function of the scene and the caller.
 * - `recast`: success changes the people for good, so the next row gets new ones.
 * - `about`: tells rows of one route apart.
 */
export const ROUTES = [
  ['GET /health', everyone()],
  ['GET /ready', everyone()],
  ['GET /config', everyone()],
  ['GET /openapi.json', everyone()],
  ['GET /docs', everyone()],
  ['GET /docs/', everyone()],
  ['GET /docs/json', everyone()],
  ['GET /docs/yaml', everyone()],
  ['GET /docs/static/index.html', everyone(302)],
  ['GET /docs/static/swagger-initializer.js', everyone()],
  ['GET /docs/static/*', everyone(), { params: { '*': 'index.css' } }],
  ['GET /', everyone(302)],
  ['GET /app', everyone(302)],
  ['GET /app/*', everyone(), { params: { '*': 'orders' } }],
  ['GET /terms', everyone()],
  ['GET /privacy', everyone()],
  ['GET /contact', everyone()],
  ['GET /delete-account', everyone()],
  ['POST /delete-account', everyone()],
  ['GET /share/:token', everyone(), { params: sharedLink }],
  ['GET /share/:token', everyone(404), { about: "with the order's id", params: ({ order }) => ({ token: order.id }) }],

  ['POST /auth/code', everyone(), { body: ({ market }) => ({ phone: market.newPhone() }) }],
  ['POST /auth/verify', everyone(), { body: codeEntry }],
  ['POST /auth/refresh', everyone(), { body: async ({ market }) => (await market.signIn()).tokens() }],
  ['POST /auth/refresh', everyone(401), { about: 'with a made-up token', body: { refreshToken: 'made-up' } }],
  ['POST /auth/sign-out', SIGNED_IN, { recast: true }],
  ['GET /me', SIGNED_IN],
  ['PATCH /me', SIGNED_IN, { body: { city: 'Springfield' } }],
  ['PATCH /me', MODERATORS, { about: 'to moderate', body: { activeRole: 'moderator' } }],
  ['DELETE /me', [401, 200, 200, 409, 409, 200], { recast: true }],
  ['PUT /me/device', SIGNED_IN, { body: { pushToken: 'ExponentPushToken[shared]' } }],
  ['PUT /me/browser', SIGNED_IN, { body: browserSubscription().subscription }],
  ['GET /me/export', SIGNED_IN],

  ['POST /files', SIGNED_IN, { body: photoForm }],
  [
    'GET /files/:id',
    [401, 404, 200, 200, 200, 404],
    { about: "an open order's photo", stage: 'open', params: ({ order }) => fileId(order.photoUrls[0]) },
  ],
  [
    'GET /files/:id',
    [401, 404, 404, 200, 200, 200],
    { about: "a job's photo", params: ({ order }) => fileId(order.photoUrls[0]) },
  ],
  [
    'GET /files/:id',
    [401, 404, 404, 404, 200, 200],
    { about: 'a document', params: ({ provider }) => fileId(provider.documents[0].fileUrl) },
  ],
  [
    'GET /files/:id',
    [401, 404, 404, 200, 404, 404],
    { about: 'an unattached upload', params: async ({ client }) => fileId(await client.upload()) },
  ],

  ['GET /provider', [401, 404, 200, 404, 200, 404]],
  ['PUT /provider', PROVIDERS, { body: ({ provider }, caller) => caller?.profile ?? provider.profile }],
  ['POST /provider/documents', [401, 403, 400, 403, 200, 403], { body: ({ provider }) => provider.documents[0] }],
  [
    'DELETE /provider/documents/:id',
    [401, 403, 404, 403, 409, 403],
    { params: ({ provider }) => provider.documents[0] },
  ],
  ['POST /provider/submit', PROVIDERS],
  ['PUT /provider/application', PROVIDERS, { body: ownApplication }],
  ['PUT /provider/online', PROVIDERS, { body: { online: true } }],
  ['POST /provider/location', PROVIDERS, { body: (scene) => ({ pings: [], sentAt: now(scene) }) }],
  ['GET /provider/feed', PROVIDERS],
  ['GET /provider/offers', SIGNED_IN],
  ['GET /provider/earnings', PROVIDERS],
  ['GET /provider/earnings/weeks', PROVIDERS],
  ['GET /provider/earnings.csv', PROVIDERS],
  ['GET /providers/nearby', SIGNED_IN, { query: HERE }],

  ['POST /orders', [401, 200, 403, 200, 403, 403], { body: orderForm({ vehicleKind: 'tractor' }) }],
  ['GET /orders', SIGNED_IN],
  ['GET /orders/:id', [401, 404, 200, 200, 200, 404], { stage: 'open' }],
  ['GET /orders/:id', [401, 404, 404, 200, 200, 200]],
  ['PATCH /orders/:id', [401, 404, 404, 200, 404, 404], { stage: 'open', body: { clientPrice: 30_000 } }],
  ['PATCH /orders/:id', [401, 404, 404, 409, 403, 404], { body: { clientPrice: 30_000 } }],
  ['POST /orders/:id/status', [401, 404, 404, 403, 200, 404], { body: { status: 'enRoute' } }],
  ['POST /orders/:id/status', [401, 404, 404, 403, 404, 404], { stage: 'open', body: { status: 'assigned' } }],
  ['POST /orders/:id/cancel', [401, 404, 404, 200, 404, 404], { stage: 'open' }],
  ['POST /orders/:id/cancel', BOTH_SIDES],
  ['POST /orders/:id/help', BOTH_SIDES, { stage: 'loading' }],
  ['GET /orders/:id/location', BOTH_SIDES],
  ['PUT /orders/:id/location', PROVIDER_ONLY, { stage: 'onShift', body: { shared: true } }],
  ['POST /orders/:id/seen', BOTH_SIDES, { stage: 'completed' }],
  ['PUT /orders/:id/review', [401, 404, 404, 200, 403, 404], { stage: 'completed', body: { stars: 5 } }],
  ['GET /orders/:id/offers', [401, 404, 200, 200, 200, 404]],
  ['POST /orders/:id/offers', PROVIDERS, { stage: 'open', body: { price: 25_000 } }],
  ['POST /offers/:id/accept', [401, 404, 404, 200, 404, 404], { stage: 'open' }],
  ['POST /offers/:id/withdraw', [401, 404, 404, 404, 200, 404], { stage: 'open' }],
  ['GET /orders/:id/messages', BOTH_SIDES],
  ['POST /orders/:id/messages', BOTH_SIDES, { body: { text: 'Hello' } }],
  ['POST /orders/:id/messages', [401, 404, 404, 409, 404, 404], { stage: 'open', body: { text: 'Hello' } }],
  ['POST /orders/:id/messages/read', BOTH_SIDES],

  ['GET /price-guide', SIGNED_IN, { query: `vehicleKind=crane&${HERE}` }],
  ['GET /orders/:id/questions', [401, 404, 200, 200, 200, 404], { stage: 'open' }],
  ['GET /orders/:id/questions', ON_THE_JOB],
  ['POST /orders/:id/questions', PROVIDERS, { stage: 'open', body: { text: 'Is there a gate?' } }],
  [
    'PUT /questions/:id/answer',
    [401, 404, 404, 200, 404, 404],
    { stage: 'open', params: question, body: { text: 'Yes' } },
  ],
  ['POST /offers/:id/counter', [401, 404, 404, 200, 404, 404], { stage: 'open', body: { price: 15_000 } }],
  [
    'POST /offers/:id/counter/decline',
    [401, 404, 404, 404, 200, 404],
    {
      stage: 'open',
      params: ({ client, offer }) => client.api.counterOffer({ params: offer, body: { price: 15_000 } }),
    },
  ],
  ['GET /offers/:id/vehicle', BOTH_SIDES, { stage: 'open' }],
  ['GET /offers/:id/photos/:photoId', BOTH_SIDES, { stage: 'open', params: vehiclePhoto }],
  ['GET /offers/:id/reviews', BOTH_SIDES, { stage: 'open' }],
  ['GET /places', SIGNED_IN],
  ['POST /places', SIGNED_IN, { body: { label: 'Yard', address: '12 Industrial Street', ...TOWN } }],
  ['DELETE /places/:id', SIGNED_IN],
  ['GET /favourites', SIGNED_IN],
  ['POST /favourites', [401, 404, 404, 200, 404, 404], { body: ({ provider }) => ({ providerId: provider.id }) }],
  ['DELETE /favourites/:userId', SIGNED_IN, { params: ({ provider }) => ({ userId: provider.id }) }],

  ['POST /orders/:id/stops/:number/done', PROVIDER_ONLY, { stage: 'inTransit', params: { number: 1 } }],
  ['GET /orders/:id/amendments', ON_THE_JOB],
  ['POST /orders/:id/amendments', BOTH_SIDES, { body: CHANGE }],
  ['POST /amendments/:id/accept', CLIENT_ONLY, { params: proposal }],
  ['POST /amendments/:id/refuse', CLIENT_ONLY, { params: proposal }],
  ['POST /amendments/:id/withdraw', PROVIDER_ONLY, { params: proposal }],
  ['GET /orders/:id/shifts', ON_THE_JOB, { stage: 'onShift' }],
  ['PUT /orders/:id/shifts/:day', PROVIDER_ONLY, { stage: 'onShift', params: { day: 1 }, body: shortDay }],
  ['DELETE /orders/:id/shifts/:day', PROVIDER_ONLY, { stage: 'onShift', params: endedDay }],
  ['POST /orders/:id/shifts/:day/confirm', CLIENT_ONLY, { stage: 'onShift', params: endedDay, body: { revision: 1 } }],
  [
    'POST /orders/:id/shifts/:day/dispute',
    CLIENT_ONLY,
    { stage: 'onShift', params: endedDay, body: { revision: 1, reason: 'Too long' } },
  ],
  ['GET /orders/:id/proof', ON_THE_JOB],
  ['POST /orders/:id/proof', PROVIDER_ONLY, { stage: 'enRoute', body: { type: 'arrived' } }],
  ['GET /files/:id', ON_THE_JOB, { about: 'a photo at loading', stage: 'loading', params: proofPhoto }],
  ['PUT /orders/:id/proof/code', CLIENT_ONLY, { body: { wantsCode: true } }],
  ['POST /orders/:id/share', CLIENT_ONLY],
  ['DELETE /orders/:id/share', CLIENT_ONLY],
  ['GET /orders/:id/receipt', BOTH_SIDES, { stage: 'completed' }],
  ['GET /orders/:id/receipt', [401, 404, 404, 409, 409, 404]],
  ['PUT /orders/:id/client-rating', PROVIDER_ONLY, { stage: 'completed', body: { stars: 5 } }],

  ['GET /blocks', SIGNED_IN],
  ['POST /blocks', [401, 404, 404, 200, 404, 404], { recast: true, body: ({ provider }) => ({ userId: provider.id }) }],
  ['DELETE /blocks/:userId', SIGNED_IN, { params: ({ provider }) => ({ userId: provider.id }) }],
  ['POST /reports', BOTH_SIDES.with(4, 404), { body: messageReport }],

  ['GET /moderation/reports', MODERATORS],
  [
    'POST /moderation/reports/:id/resolve',
    MODERATORS,
    { params: async (scene) => scene.client.api.createReport({ body: await messageReport(scene) }) },
  ],
  ['GET /moderation/suspensions', MODERATORS],
  ['DELETE /moderation/suspensions/:userId', MODERATORS, { params: suspended }],
  ['GET /moderation/providers', MODERATORS],
  ['POST /moderation/providers/:userId/approve', MODERATORS, { params: applicant }],
  ['POST /moderation/providers/:userId/reject', MODERATORS, { params: applicant, body: { reason: 'Blurred' } }],
  ['GET /moderation/counts', MODERATORS],
  ['POST /moderation/search', MODERATORS, { body: { text: 'Test' } }],
  ['GET /moderation/users/:userId', MODERATORS, { params: ({ provider }) => ({ userId: provider.id }) }],
  ['GET /moderation/users/:userId/orders', MODERATORS, { params: ({ provider }) => ({ userId: provider.id }) }],
  ['PUT /moderation/suspensions/:userId', MODERATORS, { params: applicant }],
  ['GET /moderation/log', MODERATORS],
  ['GET /moderation/figures', MODERATORS],
  ['GET /moderation/unmet-demand', MODERATORS],
  ['GET /moderation/orders', MODERATORS],
  ['GET /moderation/orders/:id', MODERATORS],
  ['GET /moderation/orders/:id', MODERATORS, { stage: 'open' }],
  ['POST /moderation/orders/:id/complete', MODERATORS, { stage: 'loading' }],
  ['POST /moderation/orders/:id/cancel', MODERATORS, { stage: 'loading' }],

  ['GET /geo/suggest', SIGNED_IN, { query: 'text=Almaty' }],
  ['GET /geo/reverse', SIGNED_IN, { query: HERE }],
  ['GET /geo/locality', SIGNED_IN, { query: HERE }],
  ['GET /geo/gazetteer', SIGNED_IN, { query: HERE }],
  ['GET /geo/eta', SIGNED_IN, { query: 'fromLat=51.1&fromLng=71.4&toLat=51.2&toLng=71.5' }],
  ['GET /geo/style/:theme.json', everyone(), { params: { theme: 'light' } }],
  ['GET /geo/world/:z/:x/:y.pbf', everyone(), { params: { z: 0, x: 0, y: 0 } }],
  ['GET /geo/sketch/:z/:x/:y.svg', everyone(204), { params: { z: 14, x: 0, y: 0 } }],
  ['GET /geo/tiles/:z/:x/:y.pbf', everyone(204), { params: { z: 14, x: 0, y: 0 } }],
]

/** Each row is `[name, who may subscribe, channel, stage?]`. Everyone else is refused. */
export const CHANNELS = [
  ['user', ['client'], ({ client }) => channels.user(client.id)],
  ['order', ['rival', 'client', 'provider'], ({ order }) => channels.order(order.id), 'open'],
  ['order', ['client', 'provider', 'moderator'], ({ order }) => channels.order(order.id)],
  ['order', ['client', 'provider', 'moderator'], ({ order }) => channels.order(order.id), 'completed'],
  ['location', ['provider'], ({ provider }) => channels.location(provider.id), 'open'],
  ['location', ['client', 'provider'], ({ provider }) => channels.location(provider.id)],
  ['location', ['provider'], ({ provider }) => channels.location(provider.id), 'completed'],
  ['region', ['stranger', 'rival', 'client', 'provider', 'moderator'], () => channels.region('all', 'Springfield')],
]
