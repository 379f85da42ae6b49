// Draws the app's icons. Run it with `npx tsx scripts/generateIcons.ts`, and commit the pictures.
import { mkdir } from 'node:fs/promises'
import { dirname } from 'node:path'
import { fileURLToPath } from 'node:url'
import sharp from 'sharp'
import { VEHICLE_BOX, VEHICLE_PATHS } from '../apps/mobile/src/ui/vehiclePaths'

const YELLOW = '#FFCC00'
const BLACK = '#141511'
const WHITE = '#FFFFFF'

// Every measure below is in hundredths of the picture's side.

function crane(width: number, fill: string, centreY = 50): string {
  const scale = width / VEHICLE_BOX.width
  const place = `translate(${50 - width / 2} ${centreY - (VEHICLE_BOX.height * scale) / 2}) scale(${scale})`
  return `<path d="${VEHICLE_PATHS.crane}" fill="${fill}" fill-rule="evenodd" transform="${place}"/>`
}

/** The hazard stripes that the crane stands over, down to the picture's edge. */
function stripes(top: number, band: number): string {
  const height = 100 - top
  const bands = Array.from(
    { length: Math.ceil((100 + height) / band / 2) },
    (_, index) => `M${index * band * 2} ${top}h${band}l${-height} ${height}h${-band}z`,
  )
  return `<path d="M0 ${top - band / 6}h100v${band / 5}H0z" fill="${BLACK}"/><path d="${bands.join('')}" fill="${BLACK}"/>`
}

const plate = (radius = 0): string => `<rect width="100" height="100" rx="${radius}" fill="${YELLOW}"/>`

const ICON = plate() + crane(80, BLACK, 46) + stripes(80, 10)
const SILHOUETTE = crane(96, WHITE)

const PICTURES: [path: string, pixels: number, shapes: string][] = [
  ['assets/icon.png', 1024, ICON],
  // Launchers may crop an adaptive icon to a circle of 61.
  ['assets/adaptive-background.png', 1024, plate() + stripes(70, 7)],
  ['assets/adaptive-foreground.png', 1024, crane(50, BLACK, 49)],
  ['assets/adaptive-monochrome.png', 1024, crane(50, WHITE, 49)],
  ['assets/notification.png', 96, SILHOUETTE],
  // Android crops a splash picture to a circle too.
  ['assets/splash.png', 1024, crane(80, YELLOW)],
  ['assets/favicon.png', 48, plate(12) + crane(92, BLACK)],
  ['public/icons/192.png', 192, ICON],
  ['public/icons/512.png', 512, ICON],
  // A maskable icon keeps a circle of 80.
  ['public/icons/maskable.png', 512, plate() + crane(66, BLACK, 48) + stripes(76, 9)],
  ['public/icons/badge.png', 96, SILHOUETTE],
]

for (const [path, pixels, shapes] of PICTURES) {
  const file = fileURLToPath(new URL(`../apps/mobile/${path}`, import.meta.url))
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${pixels}" height="${pixels}" viewBox="0 0 100 100">${shapes}</svg>`
  const picture = sharp(Buffer.from(svg))
  await mkdir(dirname(file), { recursive: true })
  // The App Store refuses an icon with an alpha channel.
  await (shapes === ICON ? picture.removeAlpha() : picture).png({ compressionLevel: 9 }).toFile(file)
}
