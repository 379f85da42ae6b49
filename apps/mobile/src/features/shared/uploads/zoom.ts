export interface Size {
  width: number
  height: number
}

/** `x` and `y` move the picture's centre from the frame's, in screen points. */
export interface Zoom {
  scale: number
  x: number
  y: number
}

/** The middle of the fingers, and the distance between them: 0 for a single finger. */
export interface Grip {
  x: number
  y: number
  spread: number
}

export const FITTED: Zoom = { scale: 1, x: 0, y: 0 }
export const LARGEST_SCALE = 8

const clamp = (value: number, min: number, max: number): number => Math.min(max, Math.max(min, value))

export function gripOf([first, second = first]: readonly { pageX: number; pageY: number }[]): Grip | null {
  if (!first || !second) return null
  return {
    x: (first.pageX + second.pageX) / 2,
    y: (first.pageY + second.pageY) / 2,
    spread: Math.hypot(first.pageX - second.pageX, first.pageY - second.pageY),
  }
}

/** Scales about the middle of the frame and then moves, never so far that the picture leaves the frame. */
export function adjust(zoom: Zoom, frame: Size, { by = 1, x = 0, y = 0 }): Zoom {
  const scale = clamp(zoom.scale * by, 1, LARGEST_SCALE)
  const shift = (from: number, step: number, side: number): number => {
    const slack = (side * (scale - 1)) / 2
    return clamp((from * scale) / zoom.scale + step, -slack, slack)
  }
  return { scale, x: shift(zoom.x, x, frame.width), y: shift(zoom.y, y, frame.height) }
}

/** Follows a drag or a pinch. A finger that lands or lifts moves nothing. */
export function follow(zoom: Zoom, frame: Size, [from, to]: [Grip, Grip]): Zoom {
  if ((from.spread === 0) !== (to.spread === 0)) return zoom
  return adjust(zoom, frame, { by: from.spread ? to.spread / from.spread : 1, x: to.x - from.x, y: to.y - from.y })
}
