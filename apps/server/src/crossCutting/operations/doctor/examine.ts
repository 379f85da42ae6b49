import { type Settings, SetupError } from '../../../infra/settings'
import { type Finding, fault, note, ok, reasonOf } from './finding'
import { checkGeography } from './geography'
import { checkPages } from './pages'
import { checkPush, checkRelay } from './services'
import { checkDatabase, checkFiles, checkFolder, checkValkey } from './stores'

type Check = (settings: Settings, phone: string | undefined) => Promise<Finding | Finding[]>

async function checkSettings({ MODERATOR_PHONES, SMS_RELAY_URL, TRUSTED_PROXIES }: Settings): Promise<Finding[]> {
  const findings = [ok('all are valid')]
  if (MODERATOR_PHONES.length === 0) {
    findings.push(note('there is no moderator, so no provider can be approved', 'Set MODERATOR_PHONES.'))
  }
  if (SMS_RELAY_URL && TRUSTED_PROXIES.length === 0) {
    const advice = "Set TRUSTED_PROXIES to your TLS proxy's address."
    findings.push(note('no proxy is trusted, so behind one everybody shares its limits', advice))
  }
  return findings
}

/** Each check comes with the advice to give if it throws. */
const CHECKS: [subject: string, check: Check, advice?: string][] = [
  ['Settings', checkSettings],
  ['Data folder', checkFolder],
  ['Database', checkDatabase, 'Check that it runs and is whole, and that the address, user and password are its own.'],
  ['Valkey', checkValkey, 'Check that it runs, and that the address and password are its own.'],
  ['Files', checkFiles],
  ['SMS relay', checkRelay],
  ['Push', checkPush],
  ['Pages', checkPages],
  ['Geography', checkGeography],
]

function asFault(error: unknown, advice?: string): Finding {
  const text = error instanceof SetupError ? error.message : reasonOf(error)
  // A message that is written in whole sentences already says what to do.
  return fault(text, text.endsWith('.') ? undefined : advice)
}

/** Changes nothing, and is safe beside a running server. It sends a text only to `phone`. */
export async function* examine(
  getSettings: () => Settings,
  phone?: string,
): AsyncGenerator<Finding & { subject: string }> {
  let settings: Settings
  try {
    settings = getSettings()
  } catch (error) {
    for (const text of asFault(error).text.split('\n')) yield { subject: 'Settings', ...fault(text) }
    return
  }
  for (const [subject, check, advice] of CHECKS) {
    const found = await check(settings, phone).catch((error: unknown) => asFault(error, advice))
    for (const finding of [found].flat()) yield { subject, ...finding }
  }
}
