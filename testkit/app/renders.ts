/**
 * Records which components React draws, through the hook that the Profiler of React's DevTools uses: `<Profiler>` only
 * says that something below it was drawn, and is silent in a release. It has to run before React loads, and uses nothing
 * from outside itself, so that a browser can run it too.
 *
 * `takeRenders()` gives what was drawn since it was last called: the `markers`, by their points, and the `screenParts`,
 * which are the components that put anything but markers on the screen.
 */
export function recordRenders() {
  const COMPONENTS = [0, 1, 11, 15]
  const VIEWS = [5, 6]
  const PERFORMED_WORK = 1
  let markers = new Set()
  let screenParts = new Set()

  const childrenOf = (fiber) => {
    const children = []
    for (let child = fiber.child; child; child = child.sibling) children.push(child)
    return children
  }
  // A release shortens the names of components, but not of their props.
  const pointOf = ({ memoizedProps: props }) => props?.look && props.point
  const showsMore = (fiber) => !pointOf(fiber) && (VIEWS.includes(fiber.tag) || childrenOf(fiber).some(showsMore))

  function visit(fiber, markerAbove) {
    const point = markerAbove || pointOf(fiber)
    if (COMPONENTS.includes(fiber.tag) && fiber.flags & PERFORMED_WORK) {
      if (point) markers.add(`${point.lat.toFixed(3)} ${point.lng.toFixed(3)}`)
      else if (showsMore(fiber)) screenParts.add(fiber.type.name || `{${Object.keys(fiber.memoizedProps)}}`)
    }
    // React skipped everything below a fiber that kept its very children.
    if (fiber.child !== fiber.alternate?.child) for (const child of childrenOf(fiber)) visit(child, point)
  }

  globalThis.__REACT_DEVTOOLS_GLOBAL_HOOK__ = {
    supportsFiber: true,
    inject: () => 1,
    onCommitFiberRoot: (_renderer, root) => visit(root.current),
  }
  globalThis.takeRenders = () => {
    const taken = { markers: [...markers].sort(), screenParts: [...screenParts] }
    markers = new Set()
    screenParts = new Set()
    return taken
  }
}

/** 200 vehicles: a grid about 1 km apart, where each has its own marker, and four in one yard, which share one. */
export function fleetAround({ lat, lng }) {
  const grid = Array.from({ length: 196 }, (_, index) => ({
    lat: lat + ((index % 14) - 6.5) * 0.01,
    lng: lng + (Math.floor(index / 14) - 6.5) * 0.016,
  }))
  return [...grid, ...Array.from({ length: 4 }, () => ({ lat: lat + 0.08, lng }))]
}

export const movedOn = ({ lat, lng }) => ({ lat: lat + 0.001, lng })

export const asRecorded = (points) =>
  [...new Set(points.map(({ lat, lng }) => `${lat.toFixed(3)} ${lng.toFixed(3)}`))].sort()
