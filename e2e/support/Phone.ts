import type { Point } from '@cargo/domain'
import type { BrowserContext, ConsoleMessage, Locator, Page, Route, WebSocketRoute } from '@playwright/test'
import { reportViolations } from './policy'

const APP_FILES = /\/app\//
const REFUSED_CALL = /^Failed to load resource: the server responded with a status of 4\d\d/
const FAILED_CONNECTION = /^Failed to load resource: (net::|.* status of 502)|^WebSocket connection to|Failed to fetch/

const serveDespiteOffline = async (route: Route): Promise<void> => route.fulfill({ response: await route.fetch() })

/** One person's browser, with switches for what happens to a phone on the road. */
export class Phone {
  /** Console errors, uncaught exceptions and policy violations. The test fails if any are left at its end. */
  readonly errors: string[] = []
  private readonly sockets = new Set<WebSocketRoute>()
  private socketsCut = false
  private hasLostSignal = false
  private isOffline = false

  private constructor(
    readonly context: BrowserContext,
    readonly page: Page,
  ) {}

  static async on(context: BrowserContext): Promise<Phone> {
    await reportViolations(context)
    const phone = new Phone(context, await context.newPage())
    context.on('console', (message) => phone.noteConsole(message))
    context.on('weberror', (failure) => phone.errors.push(String(failure.error().stack)))
    await context.routeWebSocket(/\/ws$/, (socket) => phone.relay(socket))
    return phone
  }

  /** Loads a screen by its path under `/app/`, as in `orders/ID`. */
  async open(path = ''): Promise<void> {
    await this.page.goto(`/app/${path}`)
  }

  button(name: string | RegExp): Locator {
    return this.page.getByRole('button', { name, exact: true })
  }

  field(name: string | RegExp): Locator {
    return this.page.getByRole('textbox', { name, exact: true })
  }

  tab(name: string): Locator {
    return this.page.getByRole('tab', { name })
  }

  /** Skips the screens that wait, hidden, behind the current one. */
  text(text: string | RegExp): Locator {
    return this.page.getByText(text).filter({ visible: true })
  }

  radio(name: string | RegExp): Locator {
    return this.page.getByRole('radio', { name })
  }

  /** Changes the browser's font size setting, for the pages that load from now on. */
  async setTextScale(scale: number): Promise<void> {
    const session = await this.context.newCDPSession(this.page)
    await session.send('Page.setFontSizes', { fontSizes: { standard: 16 * scale } })
  }

  moveTo({ lat, lng }: Point): Promise<void> {
    return this.context.setGeolocation({ latitude: lat, longitude: lng })
  }

  /** No timer that the app starts meanwhile fires, so a state that lasts a moment can be checked at leisure. */
  async whileTimeStands(check: () => Promise<void>): Promise<void> {
    await this.page.clock.pauseAt(Date.now() + 5000)
    await check()
    await this.page.clock.resume()
  }

  /** Calls still work, as behind a proxy that refuses WebSockets. */
  async cutSockets(): Promise<void> {
    this.socketsCut = true
    await Promise.all([...this.sockets].map((socket) => socket.close()))
    this.sockets.clear()
  }

  /** For a test that breaks connections outside the browser. */
  expectPoorSignal(): void {
    this.hasLostSignal = true
  }

  allowSockets(): void {
    this.socketsCut = false
  }

  /** The app's own files still load, as an installed app's do, so a reload stands for a restart without signal. */
  async goOffline(): Promise<void> {
    this.hasLostSignal = true
    // A page served this way counts as remote, and needs leave to reach the test's server again.
    await this.context.grantPermissions(['local-network-access'])
    // Left in place afterwards: removing a route fails the requests that it is still answering.
    await this.context.route(APP_FILES, (route) => (this.isOffline ? serveDespiteOffline(route) : route.fallback()))
    this.isOffline = true
    await this.context.setOffline(true)
    // Chromium's offline mode leaves sockets open.
    await this.cutSockets()
  }

  async goOnline(): Promise<void> {
    this.allowSockets()
    await this.context.setOffline(false)
    this.isOffline = false
  }

  /** The server acts on the next such call, and its reply never arrives. */
  async loseNextReply(method: string, path: RegExp): Promise<void> {
    this.hasLostSignal = true
    let lost = false
    await this.context.route(path, async (route) => {
      if (lost || route.request().method() !== method) return route.fallback()
      lost = true
      await route.fetch()
      await route.abort('internetdisconnected')
    })
  }

  async close(): Promise<void> {
    await this.context.unrouteAll({ behavior: 'ignoreErrors' })
    await this.context.close()
  }

  private async relay(socket: WebSocketRoute): Promise<void> {
    if (this.socketsCut) return socket.close()
    this.sockets.add(socket).add(socket.connectToServer())
  }

  /** Chromium itself logs each call that the server refuses or that finds no network. Those are not the app's errors. */
  private noteConsole(message: ConsoleMessage): void {
    if (message.type() !== 'error') return
    const { url } = message.location()
    const text = message.text()
    if (REFUSED_CALL.test(text) && !APP_FILES.test(url)) return
    if (this.hasLostSignal && FAILED_CONNECTION.test(text)) return
    // Through the relay, the page learns of a close a moment after the real socket does.
    if (text.startsWith('WebSocket is already in CLOSING or CLOSED state')) return
    this.errors.push(`${text} (${url})`)
  }
}
