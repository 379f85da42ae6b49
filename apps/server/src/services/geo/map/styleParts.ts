/** A layer, or an expression, in MapLibre's style specification. */
export type StyleLayer = { id: string; type: string } & Record<string, unknown>
export type Expression = unknown[]

export const kindIs = (...kinds: string[]): Expression => ['match', ['get', 'kind'], kinds, true, false]

export const byKind = (values: Record<string, unknown>, otherwise: unknown): Expression => [
  'match',
  ['get', 'kind'],
  ...Object.entries(values).flat(),
  otherwise,
]

/** Takes a value for each of several whole zooms. */
export const byZoom = (stops: Record<number, unknown>, base = 1): Expression => [
  'interpolate',
  ['exponential', base],
  ['zoom'],
  ...Object.entries(stops).flatMap(([zoom, value]) => [Number(zoom), value]),
]

export const regionLayer = (id: string, type: string, from: string, rest: object): StyleLayer => ({
  id,
  type,
  source: 'regions',
  'source-layer': from,
  ...rest,
})
