// Redraws docs/screens.webp from the demo: npm run build && npx tsx e2e/readmePicture.ts
import { resolve } from 'node:path'
import { startDemo } from '@cargo/demo'
import { chromium } from '@playwright/test'
import sharp from 'sharp'
import { findChromium } from '../scripts/programs.mjs'

const [WIDTH, HEIGHT, GAP, SCALE] = [360, 740, 16, 1.5]
const webDir = resolve(process.env.WEB_DIR ?? 'dist/web')
const demo = await startDemo({ environment: { PORT: '0' }, webDir, onText() {}, onFault: console.error })
const browser = await chromium.launch({ executablePath: findChromium(), args: ['--enable-unsafe-swiftshader'] })
const shots = []

async function enterAs(role, colorScheme) {
  const page = await browser.newPage({
    viewport: { width: WIDTH, height: HEIGHT },
    deviceScaleFactor: SCALE,
    colorScheme,
  })
  page.setDefaultTimeout(90_000)
  const press = (name, role = 'button') => page.getByRole(role, { name, exact: true }).first().click()
  async function shoot(afterMs) {
    await page.waitForTimeout(afterMs)
    shots.push(await page.screenshot())
  }
  await page.goto(`${demo.url}/app/`)
  await press(`Sign in as ${role}`)
  return { page, press, shoot }
}

try {
  const client = await enterAs('Client', 'light')
  await client.shoot(12_000)
  await client.press('New order')
  await client.press('Crane', 'radio')
  await client.page.getByRole('textbox', { name: 'Cargo or job' }).fill('Lift six roof slabs onto the second floor')
  await client.shoot(2000)
  await client.press('Post order')
  await client.shoot(18_000)
  await client.press(/^Accept .* from Demo/)
  await client.press('Accept offer')
  await client.shoot(16_000)

  const provider = await enterAs('Provider', 'dark')
  await provider.press('Online', 'switch')
  await provider.shoot(9000)
} finally {
  await browser.close()
  await demo.stop()
}

const step = (WIDTH + GAP) * SCALE
await sharp({
  create: { width: step * shots.length - GAP * SCALE, height: HEIGHT * SCALE, channels: 4, background: '#0000' },
})
  .composite(shots.map((input, index) => ({ input, left: step * index, top: 0 })))
  .webp({ quality: 88 })
  .toFile('docs/screens.webp')
