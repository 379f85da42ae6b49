import type { Soon } from './soon'

/** Lets so many through in each turn of the event loop. The rest wait for later turns, in the order that they came. */
export function turnstile(perTurn: number): () => Soon<void> {
  const waiting: (() => void)[] = []
  let passed = 0
  function startTurn(): void {
    const next = waiting.splice(0, perTurn)
    passed = next.length
    if (passed > 0) setImmediate(startTurn)
    for (const admit of next) admit()
  }
  return () => {
    if (passed === perTurn) return new Promise((admit) => waiting.push(admit))
    if (passed++ === 0) setImmediate(startTurn)
  }
}
