import { bidding } from './0007/bidding'
import { moderation } from './0007/moderation'
import { places } from './0007/places'
import { settling } from './0007/settling'

export const looseEnds = [places, moderation, bidding, settling].join(';')
