import type { Point } from '@cargo/domain'

/** As react-native-maps takes a point. */
export const toLatLng = ({ lat, lng }: Point): { latitude: number; longitude: number } => ({
  latitude: lat,
  longitude: lng,
})

/** As GeoJSON and MapLibre take it. */
export const toLngLat = ({ lat, lng }: Point): [number, number] => [lng, lat]
