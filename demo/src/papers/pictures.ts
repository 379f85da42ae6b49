import type { VehicleKind } from '@cargo/domain'
import { oneOf } from '../chance'
import type { Field } from './pdf'
import { VEHICLE_DRAWINGS } from './vehicles'

const text = (x: number, y: number, size: number, words: string, attributes = ''): string =>
  `<text x="${x}" y="${y}" font-size="${size}" ${attributes}>${words.replace(/[<&]/g, (sign) => `&#${sign.charCodeAt(0)};`)}</text>`

const BOLD = 'font-weight="bold"'
const CENTRED = `${BOLD} text-anchor="middle"`

const stamped = (drawing: string): string => `
  <svg xmlns="http://www.w3.org/2000/svg" width="960" height="640" font-family="sans-serif" fill="#1b1d1a">
    ${drawing}
    <g transform="translate(790 545) rotate(-10) scale(0.85)" opacity="0.8">
      <rect x="-150" y="-48" width="300" height="80" rx="8" fill="#fff" fill-opacity="0.6" stroke="#c62817" stroke-width="6"/>
      ${text(0, 12, 56, 'SAMPLE', `${CENTRED} fill="#c62817"`)}
    </g>
  </svg>`

/** A plastic card lying on a table. */
export function drawCard(title: string, colour: string, fields: Field[]): string {
  const waves = Array.from(
    { length: 13 },
    (_, row) => `<path d="M50 ${190 + row * 30}q107.5-40 215 0t215 0 215 0 215 0"/>`,
  )
  const rows = fields.map(
    ([label, value], row) =>
      text(340, 215 + row * 88, 20, label, 'fill="#555"') + text(340, 252 + row * 88, 32, value, BOLD),
  )
  return stamped(`
    <rect width="960" height="640" fill="#6d6152"/>
    <rect x="50" y="50" width="860" height="540" rx="30" fill="#f5f4ec"/>
    <g fill="none" stroke="${colour}" opacity="0.14" stroke-width="2">${waves.join('')}</g>
    <path d="M50 160V80q0-30 30-30H880q30 0 30 30v80z" fill="${colour}"/>
    ${text(90, 122, 42, title, `${BOLD} fill="#fff"`)}
    <rect x="90" y="195" width="210" height="270" rx="8" fill="#d5dae0"/>
    <g fill="#8791a0"><circle cx="195" cy="300" r="54"/><path d="M105 465q0-98 90-98t90 98z"/></g>
    ${rows.join('')}
    ${text(90, 560, 18, 'Made for the demo. Not a real document.', 'fill="#555"')}`)
}

/** A vehicle in a yard, over its plate. */
export const drawVehicle = (kind: VehicleKind, plate: string): string =>
  stamped(`
    <rect width="960" height="640" fill="#cfe3f0"/>
    <path d="M0 440V250h120v-60h130v110h150v-70h110v100h190V210h140v80h120v150z" fill="#b7cad8"/>
    <rect y="420" width="960" height="220" fill="#8c8d88"/>
    <ellipse cx="480" cy="474" rx="370" ry="16" opacity="0.3"/>
    <g transform="translate(95 35) scale(11)"
      fill="${oneOf(['#e8a800', '#d2571e', '#2d62a8', '#2f7d4f'])}" stroke="#1b1d1a" stroke-width="0.35" stroke-linejoin="round">
      ${VEHICLE_DRAWINGS[kind]}
    </g>
    <rect x="130" y="520" width="330" height="76" rx="8" fill="#fff" stroke="#1b1d1a" stroke-width="5"/>
    ${text(295, 574, 44, plate, CENTRED)}`)
