import { bidding } from './0007/bidding'
import { moderation } from './0007/moderation'
import { places } from './0007/places'

export const looseEnds = [places, moderation, bidding].join(';')
