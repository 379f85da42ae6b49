let hasWebGl: boolean | undefined

/** Asked before the map library is fetched, so that a browser without WebGL never downloads it. */
export function canDrawMap(): boolean {
  if (hasWebGl === undefined) {
    const context = document.createElement('canvas').getContext('webgl2')
    hasWebGl = context !== null
  }
  return hasWebGl
}
