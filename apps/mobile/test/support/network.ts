import { convertFormDataAsync } from 'expo/src/winter/fetch/convertFormData'
import NativeFormData from 'react-native/Libraries/Network/FormData'
import { signal } from './signal'

// Node carries the bytes, but forms are built and encoded by the code that a phone runs.
globalThis.FormData = jest.requireActual('expo/src/winter/FormData').installFormDataPatch(NativeFormData)

globalThis.fetch = async (url, init = {}) => {
  if (!signal.isUp) throw new TypeError('Network request failed')
  signal.requests.push({ method: init.method, path: new URL(url).pathname + new URL(url).search, body: init.body })
  if (!(init.body instanceof FormData)) return host.fetch(url, init)
  const { body, boundary } = await convertFormDataAsync(init.body)
  const headers = { ...init.headers, 'content-type': `multipart/form-data; boundary=${boundary}` }
  return host.fetch(url, { ...init, headers, body })
}

globalThis.WebSocket = class extends host.WebSocket {
  constructor(url) {
    super(url)
    const cut = () => signal.isUp || this.terminate()
    signal.listeners.add(cut)
    this.on('error', () => {})
    this.on('close', () => signal.listeners.delete(cut))
    cut()
  }
}
