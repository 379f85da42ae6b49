import { once } from 'node:events'
import { createServer } from 'node:http'
import { createProxyServer } from 'httpxy'

const APP_PREFIX = /^\/app(?=\/)/
/** Metro's bundles, source maps and assets, its sockets, and the calls of its error overlay. */
const METRO_PATH =
  /^\/(app\/|assets\b|_expo\/|inspector\/|(hot|message|events|symbolicate|open-stack-frame|favicon\.ico)(\?|$))|^[^?]*\.(bundle|map)(\?|$)/

/**
 * Puts Metro and the server behind one origin, as the app and the API are in a release. The server then needs no CORS
 * and no looser content policy for development. Returns the address.
 * @param {{ host: string, port: number, server: string, metro: string }} options
 */
export async function startDevProxy({ host, port, server, metro }) {
  const proxy = createProxyServer({})
  /** @param {import('node:http').IncomingMessage} request */
  function route(request) {
    const url = request.url ?? ''
    if (!METRO_PATH.test(url)) return { target: server }
    // Metro serves the page and the public files from its root.
    request.url = url.replace(APP_PREFIX, '')
    return { target: metro }
  }

  const front = createServer((request, response) => {
    if (request.url === '/' || request.url === '/app') return void response.writeHead(302, { location: '/app/' }).end()
    proxy.web(request, response, route(request)).catch(() => {
      if (response.headersSent) return void response.destroy()
      // The app tries a failed call again, and a browser reloads this page.
      response.writeHead(503, { refresh: '1', 'content-type': 'text/plain' }).end('Starting. See the terminal.')
    })
  })
  front.on('upgrade', (request, socket, head) => {
    const connection = /** @type {import('node:net').Socket} */ (socket)
    proxy.ws(request, connection, route(request), head).catch(() => socket.destroy())
  })
  await once(front.listen(port, host), 'listening')
  return `http://${host}:${/** @type {import('node:net').AddressInfo} */ (front.address()).port}`
}
