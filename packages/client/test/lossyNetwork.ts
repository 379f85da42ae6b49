import { onTestFinished, vi } from 'vitest'

/**
 * Stands between the client and the real server. Each entry of `faults` handles one request in place of the
 * network, and is given a function that delivers it. `paths` lists what was asked.
 */
export function lossyNetwork() {
  const realFetch = globalThis.fetch
  const network = { faults: [], paths: [] }
  const spy = vi.spyOn(globalThis, 'fetch').mockImplementation((url, request) => {
    network.paths.push(new URL(url).pathname)
    const deliver = () => realFetch(url, request)
    return network.faults.shift()?.(deliver) ?? deliver()
  })
  onTestFinished(() => spy.mockRestore())
  return network
}

export const noSignal = () => Promise.reject(new TypeError('Network request failed'))
export const lostReply = (deliver) => deliver().then(noSignal)
export const wifiPage = (status) => async () => new Response('<h1>Sign in to Wi-Fi</h1>', { status })
