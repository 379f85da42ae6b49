import { deviceLocation } from '../../../platform/location/location'
import { whileSignedIn } from '../../../session'
import { stopReporting, takeReadings } from './reporting'

// Both are tied to the bundle and not to a screen: Android drops the screens of an app that goes on reporting.
deviceLocation.onReport(takeReadings)
whileSignedIn(() => () => void stopReporting())
