import fc from 'fast-check'
import { expect, test } from 'vitest'
import { bidderMoves, LIMITS } from '../src'

const price = fc.integer({ min: 1, max: 50_000 })
const offerIn = (status) =>
  fc.record({ status: fc.constant(status), price, counter: fc.option(fc.record({ price, declined: fc.boolean() })) })
const revision = fc.integer({ min: 1, max: 2 })

const scene = fc.record({
  order: fc.record({ revision, clientPrice: fc.option(price) }),
  earlier: fc.array(offerIn('withdrawn'), { maxLength: LIMITS.offersPerProviderPerOrder - 1, size: 'max' }),
  pending: fc.option(offerIn('pending')),
  bidder: fc.record({ isOnline: fc.boolean(), clashes: fc.boolean(), seenRevision: revision }),
})

test('nothing hides a standing offer or a waiting counter-offer, and nothing is offered that would be refused', () => {
  const property = fc.property(scene, ({ order, earlier, pending, bidder }) => {
    const offers = pending ? [...earlier, pending] : earlier
    const { standing, counterPrice, obstacle, take } = bidderMoves(order, { ...bidder, offers })
    expect(standing).toBe(pending)
    expect(counterPrice).toBe(pending?.counter?.declined === false ? pending.counter.price : null)

    const hasOffersLeft = offers.length < LIMITS.offersPerProviderPerOrder
    const mayBid = bidder.isOnline && !bidder.clashes && bidder.seenRevision === order.revision && hasOffersLeft
    expect(obstacle === null).toBe(mayBid)
    if (!mayBid) expect(take).toBeNull()
    else if (counterPrice !== null) expect(take).toEqual({ from: 'counter', price: counterPrice })
  })
  fc.assert(property, { seed: 2027, numRuns: 2000 })
})
