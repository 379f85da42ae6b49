import { isUsable } from '../../shared/location/locationAccess'
import { type OwnLocation, useLocation } from '../../shared/location/useLocation'

/** Where distances are measured from. An approximate position can be kilometres out, so it counts as none. */
export function useVehiclePosition(): OwnLocation {
  const location = useLocation()
  return isUsable(location.access, 'provider') ? location : { ...location, position: null }
}
