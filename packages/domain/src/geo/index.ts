export * from './estimateRoute'
export * from './geocoder'
export * from './point'
