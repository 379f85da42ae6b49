// Makes the release bundles for iOS and Android, and checks their size and that no library is in one twice.
import { exportForPhones } from './phoneBundles.mjs'
import { onInterrupt } from './processGroup.mjs'

const BYTECODE_BUDGET = 6_000_000

// Leaving by `exit` removes the scratch folder.
onInterrupt(() => process.exit(1))

for (const { platform, bytes, doubled } of await exportForPhones()) {
  console.log(`${platform}: ${bytes === null ? 'size not checked: no Hermes compiler' : `${bytes} bytes of bytecode`}`)
  if (doubled.length > 0) throw new Error(`The ${platform} bundle holds two copies of ${doubled.join(', ')}.`)
  if (bytes !== null && bytes > BYTECODE_BUDGET) {
    throw new Error(`The ${platform} bytecode is over its budget of ${BYTECODE_BUDGET} bytes. See docs/speed.md.`)
  }
}
