import { places } from './0007/places'

export const looseEnds = [places].join(';')
