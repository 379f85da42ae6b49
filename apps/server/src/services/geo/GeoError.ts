/** A fault that the operator can mend. Its message names the cause and is shown as it is. */
export class GeoError extends Error {
  override name = 'GeoError'
}
