import { expect, test } from 'vitest'
import { pushTokenOf } from '../../testkit/standIns'
import { judge } from '../checks/rules'

/** A completed job, a cancelled order and an open one, with every kind of write. */
function soundEvidence() {
  const order = (id, status, fields) => ({
    ...{ id, status, description: `Load ${id}`, clientId: 'client', providerId: null, acceptedOfferId: null },
    ...{ dropoffAddress: null, isBooking: 0, alertedCount: 1, clientStars: null, ...fields },
  })
  const wrote = (kind, fields, answer = '') => ({ kind, userId: 'winner', outcome: 'acknowledged', answer, ...fields })
  const push = (type, userId, orderId, body = '') => ({
    body,
    to: pushTokenOf(userId),
    data: { id: crypto.randomUUID(), type, orderId },
  })
  const orderId = 'job'
  return {
    stored: {
      users: [{ id: 'client', phone: '+1', clientStarSum: 5, clientRatingCount: 1 }],
      profiles: [{ userId: 'winner', online: 1, ratingAvg: 4, ratingCount: 1 }],
      orders: [
        order('job', 'completed', { providerId: 'winner', acceptedOfferId: 'won', clientStars: 5 }),
        order('dropped', 'cancelled'),
        order('waiting', 'open'),
      ],
      offers: [
        { id: 'won', orderId, providerId: 'winner', price: 1, status: 'accepted' },
        { id: 'lost', orderId, providerId: 'loser', price: 2, status: 'declined' },
      ],
      messages: [{ id: 'hello', orderId, senderId: 'client', text: 'Hello' }],
      reviews: [{ orderId, providerId: 'winner', stars: 4 }],
    },
    history: [
      wrote('signIn', { phone: '+1' }, 'client'),
      wrote('signOut'),
      wrote('online', { online: false }),
      wrote('online', { online: true }),
      wrote('upload', { content: 'bytes' }, '/files/1'),
      wrote('order', { description: 'Load job' }, 'job'),
      wrote('offer', { price: 1 }, 'won'),
      wrote('offer', { price: 3, outcome: 'refused' }),
      wrote('accept', { orderId, offerId: 'won' }),
      wrote('accept', { orderId, offerId: 'lost', outcome: 'refused' }),
      wrote('message', { text: 'Hello' }, 'hello'),
      wrote('status', { orderId, status: 'completed' }),
      wrote('cancel', { orderId: 'dropped' }),
      wrote('review', { orderId, stars: 2 }),
      wrote('review', { orderId, stars: 4 }),
      wrote('clientRating', { orderId, stars: 5 }),
    ],
    pushes: [
      push('newOrder', 'winner', 'waiting'),
      push('offerAccepted', 'winner', orderId),
      push('offerDeclined', 'loser', orderId),
      push('message', 'winner', orderId, 'Hello'),
      ...[1, 2, 3].map(() => push('status', 'client', orderId)),
    ],
    files: new Map([['/files/1', 'bytes']]),
    comparisons: [{ what: 'chat', shown: ['Hello'], truth: ['Hello'] }],
    failures: [],
    leastJobs: 1,
  }
}

function brokenBy(harm) {
  const evidence = soundEvidence()
  harm({ ...evidence, ...evidence.stored, job: evidence.stored.orders[0], evidence })
  return [...judge(evidence).keys()]
}

const set = Object.assign
const secondJob = (job, fields) => ({ ...job, id: 'second', description: '', ...fields })

const HARMS = {
  'Every acknowledged write is there': {
    'an account': ({ users }) => users.pop(),
    'an order': ({ orders }) => orders.shift(),
    'an offer': ({ offers }) => offers.shift(),
    'a message': ({ messages }) => messages.pop(),
    'an acceptance': ({ job }) => set(job, { acceptedOfferId: null }),
    'a status': ({ job }) => set(job, { status: 'loading' }),
    'a completion, to a cancellation': ({ job }) => set(job, { status: 'cancelled' }),
    'a cancellation': ({ orders }) => set(orders[1], { status: 'open' }),
    "a review's edit": ({ reviews }) => set(reviews[0], { stars: 2 }),
    "a client's rating": ({ job }) => set(job, { clientStars: null }),
    'going online': ({ profiles }) => set(profiles[0], { online: 0 }),
    "a file's end": ({ files }) => files.set('/files/1', 'byt'),
  },
  'A repeated write happened once, and a refused one never': {
    'a message twice': ({ messages }) => messages.push({ ...messages[0], id: 'again' }),
    'an order twice': ({ orders, job }) => orders.push({ ...job, id: 'again' }),
    'a refused offer': ({ offers }) => offers.push({ ...offers[1], id: 'refused', price: 3 }),
  },
  'No order has two providers': {
    'two accepted offers': ({ offers }) => set(offers[1], { status: 'accepted' }),
    "another provider than the offer's": ({ job }) => set(job, { providerId: 'loser' }),
    'two acceptances acknowledged': ({ history }) =>
      set(
        history.find(({ offerId }) => offerId === 'lost'),
        { outcome: 'acknowledged' },
      ),
  },
  'No provider has two jobs under way': {
    'a booking started during a job': ({ orders, job }) =>
      orders.push(secondJob(set(job, { status: 'loading' }), { status: 'enRoute', isBooking: 1 })),
    'two jobs for now': ({ orders, job }) => orders.push(secondJob(set(job, { status: 'assigned' }))),
  },
  'Ratings equal their reviews': {
    'an average': ({ profiles }) => set(profiles[0], { ratingAvg: 3 }),
    'a count': ({ profiles }) => set(profiles[0], { ratingAvg: 2, ratingCount: 2 }),
    "a client's sum": ({ users }) => set(users[0], { clientStarSum: 10 }),
  },
  'Every due alert went out': {
    ...Object.fromEntries(
      soundEvidence().pushes.map(({ data }, index) => [`no ${data.type}`, ({ pushes }) => pushes.splice(index, 1)]),
    ),
    'no newOffer': ({ offers }) => offers.push({ orderId: 'waiting', price: 4, status: 'pending' }),
    'no cancelled': ({ offers }) => offers.push({ orderId: 'dropped', providerId: 'loser', status: 'declined' }),
    'the wrong device': ({ pushes }) => set(pushes[1], { to: pushTokenOf('loser') }),
    'two alerts for one event': ({ pushes }) => pushes.push({ ...pushes[1], data: { ...pushes[1].data, id: 'other' } }),
  },
  'Each connected app agrees with the server': { 'a stale chat': ({ comparisons }) => comparisons[0].shown.pop() },
  'No server crashed, hung or answered 500': { 'a 500': ({ failures }) => failures.push('500 for GET /me') },
  'Enough was traded': {
    'too few jobs': ({ evidence }) => set(evidence, { leastJobs: 2 }),
    'nobody signed in': ({ history }) => history.shift(),
  },
}

test('a sound history breaks no rule, even with a push that arrived twice', () => {
  expect(brokenBy(() => {})).toEqual([])
  expect(brokenBy(({ pushes }) => pushes.push(pushes[1]))).toEqual([])
})

for (const [rule, harms] of Object.entries(HARMS)) {
  test.for(Object.entries(harms))(`${rule}: %s`, ([, harm]) => expect(brokenBy(harm)).toContain(rule))
}
