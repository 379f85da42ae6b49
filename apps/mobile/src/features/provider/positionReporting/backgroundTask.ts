import { deviceLocation } from '../../../platform/location/location'
import { whileSignedIn } from '../../../session'
import { stopReporting, takeReadings } from './reporting'

// These run as the bundle loads, since Android may destroy the screens while the app goes on reporting.
deviceLocation.onReport(takeReadings)
whileSignedIn(() => () => void stopReporting())
