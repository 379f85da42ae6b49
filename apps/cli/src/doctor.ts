import { examine } from '@cargo/server/operations'
import { type Settings, SetupError } from '@cargo/server/settings'
import { count } from './wording'

const LABELS = { ok: 'ok', note: 'note', fault: 'FAULT' }

export async function doctor(getSettings: () => Settings, phone: string | undefined): Promise<void> {
  let faults = 0
  for await (const { level, subject, text, advice } of examine(getSettings, phone)) {
    const start = `${LABELS[level].padEnd(7)}${subject.padEnd(13)}`
    console.log(start + text)
    if (advice) console.log(' '.repeat(start.length) + advice)
    if (level === 'fault') faults++
  }
  if (faults > 0) throw new SetupError(`\nFound ${count(faults, 'fault')}.`)
  console.log('\nFound no fault.')
}
