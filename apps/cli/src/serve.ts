import { legalTextFaults, startServer } from '@cargo/server'
import { regionNameOf, servedFolders } from '@cargo/server/geo'
import type { Settings } from '@cargo/server/settings'
import { stopOnSignal } from './lifetime'
import { describePlaces } from './wording'

function welcome(url: string, settings: Settings): string {
  const { SMS_RELAY_URL, MODERATOR_PHONES, VALKEY_URL, DATA_DIR } = settings
  const codes = SMS_RELAY_URL
    ? `sent through the relay at ${new URL(SMS_RELAY_URL).host}`
    : 'printed here; set SMS_RELAY_URL to text them'
  const moderators =
    MODERATOR_PHONES.length > 0
      ? `${MODERATOR_PHONES.length}, named by MODERATOR_PHONES`
      : 'none yet; put MODERATOR_PHONES=+77011234567 (your number) in .env and restart'
  const regions = servedFolders(DATA_DIR).map(regionNameOf).join(', ')
  const streets = regions || 'none yet; for addresses, routes and a street map, run "geo import FILE.osm.pbf"'
  return `
Cargo Transport Booking is ready.

  App            ${url}/app/
  API            ${url}/docs
  Sign-in codes  ${codes}
  Moderators     ${moderators}
  Streets        ${streets}
  Data           ${describePlaces(settings)}
  Servers        ${VALKEY_URL ? 'any number, joined by Valkey' : 'this one alone'}
`
}

export async function serve(settings: Settings, webDir?: string): Promise<void> {
  for (const fault of await legalTextFaults(settings.DATA_DIR)) console.error(fault)
  const server = await startServer(settings, { webDir })
  stopOnSignal(server.stop)
  console.log(welcome(server.url, settings))
}
