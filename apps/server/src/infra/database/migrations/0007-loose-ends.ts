import { moderation } from './0007/moderation'
import { places } from './0007/places'

export const looseEnds = [places, moderation].join(';')
