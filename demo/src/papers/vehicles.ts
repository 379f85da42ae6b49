import type { VehicleKind } from '@cargo/domain'

// Side views in a box of 70 by 40, facing right. A shape with no fill of its own takes the vehicle's paint.

const shape = (path: string, fill?: string): string => `<path d="${path}z"${fill ? ` fill="${fill}"` : ''}/>`
const glass = (path: string): string => shape(path, '#d9eef7')
const steel = (path: string): string => shape(path, '#44474a')

const tyre = (x: number, radius = 4.5): string =>
  `<circle cx="${x}" cy="${40 - radius}" r="${radius}" fill="#222"/>` +
  `<circle cx="${x}" cy="${40 - radius}" r="${radius / 2}" fill="#c9ccd0"/>`

/** A chassis and cab, under whatever they carry. */
const lorry = (load: string): string =>
  steel('M4 30H52v4H4') + shape('M51 35V15h10l5 9v11') + glass('M54 17.5h6l3.6 6.5H54') + tyre(15) + tyre(57) + load

export const VEHICLE_DRAWINGS: Record<VehicleKind, string> = {
  lightVan: shape('M10 35V15l2-2H45l8 10 8 3v9') + glass('M37 16h7l5.5 7H37') + tyre(20) + tyre(51),
  van: lorry(shape('M4 6H49V30H4', '#f1f1ec') + shape('M4 21H49v3H4')),
  crane: lorry(
    shape('M6 30V22H22v8') + shape('M9 22L62 1l1.5 3.5L17 25') + steel('M62 4h.5v5H64v3H60.5V9H62') + tyre(25),
  ),
  excavator: [
    steel('M9 32H35a4 4 0 0 1 0 8H9a4 4 0 0 1 0-8'),
    shape('M29 24L42 3 60 7l3 17h-3L56 11 44 9 33 28'),
    shape('M5 31V21H19V12H29l4 10v9'),
    glass('M21.5 14.5h6l3 7.5h-9'),
    steel('M59 23h6c2 7-3 12-13 9'),
  ].join(''),
  loader: [
    shape('M6 32V20H20V8H33l4 13 8 3v8'),
    glass('M23 11h8l3 10H23'),
    shape('M38 18l20 12-2 3L37 22'),
    steel('M56 23h3l2 9 7 7H55'),
    tyre(16, 7.5),
    tyre(40, 7.5),
  ].join(''),
  tractor: [
    steel('M46 10h1.5V21H46'),
    shape('M14 31L16 5H33l3 15H58v11'),
    glass('M19 8H30.5L33 19H18'),
    tyre(22, 10),
    tyre(52, 6),
  ].join(''),
  towTruck: lorry(shape('M1 29L49 25v5H1') + steel('M44 25V16h4v9') + shape('M53 12.5h6V15H53', '#ff9d00')),
}
