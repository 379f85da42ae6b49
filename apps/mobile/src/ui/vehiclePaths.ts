import type { VehicleKind } from '@cargo/domain'

export const VEHICLE_BOX = { width: 64, height: 40 } as const

const disc = (x: number, y: number, r: number): string =>
  `M${x - r} ${y}a${r} ${r} 0 1 0 ${2 * r} 0a${r} ${r} 0 1 0 ${-2 * r} 0z`

/** A tyre that stands on the ground, with a hole for its hub. */
const wheel = (x: number, r = 5): string => disc(x, 39 - r, r) + disc(x, 39 - r, r * 0.4)

/** Runs a body's lower edge leftwards, over a wheel of the usual size. */
const arch = (x: number): string => `H${x + 6.5}a6.5 6.5 0 0 0-13 0`

/** Stencil silhouettes, facing right. Fill them by the even-odd rule: a shape inside another is a window. */
export const VEHICLE_PATHS: Record<VehicleKind, string> = {
  lightVan: [
    `M7 14q0-3 3-3H35q2.5 0 4 1.8L46 21l8.5 2q3.5 1 3.5 4.5V34${arch(47)}${arch(18)}H7z`,
    'M29 14.5h6.5l6 7H29z',
    wheel(18),
    wheel(47),
  ].join(''),
  van: [
    'M2 3H41V23.5H2z',
    `M2 25H42.5V11H54l6 10 2 1.5V34${arch(52)}${arch(15)}H2z`,
    'M46 14h6.2l4.3 7.5H46z',
    wheel(15),
    wheel(52),
  ].join(''),
  crane: [
    'M4 17.5L56.5 0l4 1.2V4H57L17 19.5v4H4z',
    'M58.4 4H60V8h1.5v3.2H60v1.2a2.9 2.9 0 1 1-3.7 2.8h1.6a1.3 1.3 0 1 0 1.3-1.3h-.8V11.2H57V8h1.4z',
    'M24 18.3l2.6-1 3 6.2H26.5z',
    `M1 25H39V17H49l5 7.5 1.5 1V34${arch(46)}${arch(23)}${arch(10)}H1z`,
    'M42 19.5h5.7l3.3 5H42z',
    wheel(10),
    wheel(23),
    wheel(46),
  ].join(''),
  excavator: [
    'M8 30H32a4.5 4.5 0 0 1 0 9H8a4.5 4.5 0 0 1 0-9z',
    ...[8.5, 16.2, 23.8, 31.5].map((x) => disc(x, 34.5, 2)),
    'M2 21l2-2H14V10H24l5 9v9.5H2z',
    'M17 13h5.3l3.7 7H17z',
    'M30.5 18.5L28.5 15 37 4 53 0l3.5 2L61 21l-3.5 1L51.5 6.5 40.5 9.5 30.5 25z',
    'M55.5 23.8L61.5 22.3c3 6 .5 12.5-6 12.5L44.5 31.5 52 29.5z',
  ].join(''),
  loader: [
    'M1 18l2-2H6V10H8v6h7V4H29l4 12v4l5 1.5c-6 0-10.5 4-10.5 9.5H21.5a9.5 9.5 0 0 0-19-1H1z',
    'M18 7h8.8l3 9H18z',
    'M34.5 15h4L51 22l-1 4.5L43 21.5 34.5 18.7z',
    'M53 16h3l1 10 7 6v1.5H52.5L50.5 30z',
    wheel(12, 8),
    wheel(37, 8),
  ].join(''),
  tractor: [
    'M9 1H32V4H30.5L33 17H44V7h2.5V17H54q3 0 3 3v7.5a8.5 8.5 0 0 0-15 3.5H31.5C32 20 24 12.5 11.5 15.8L12 4H9z',
    'M15.2 4.5H27.3L29.5 16H26q-5-3.5-11.2-3.3z',
    disc(18, 27.5, 11.5) + disc(18, 27.5, 5.5) + disc(18, 27.5, 2.5),
    wheel(50, 7),
  ].join(''),
  towTruck: [
    'M2 16l.5-4L8 10l5-6.5L25 1.5l7 4.5 7 .5 1.2 5L36.5 12a4.7 4.7 0 0 0-9.3 1.4L15.5 15a4.7 4.7 0 0 0-9.2 1z',
    'M11.8 9.3L14.3 5.6 24.4 3.9 28.3 6.6z',
    disc(11, 16.3, 3.4),
    disc(32, 13.2, 3.4),
    'M0 22.5L41 16.5V23.5H14L0 25.5z',
    'M47 7.5h5v3H47z',
    `M6 26.2L14 25H42.5V12H54l6 9.5 2 1.5V34${arch(52)}${arch(17)}H6z`,
    'M46 15h6.4l4.3 7H46z',
    wheel(17),
    wheel(52),
  ].join(''),
}
