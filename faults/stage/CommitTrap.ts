import { connect, createServer, type Socket } from 'node:net'
import { LOOPBACK, listen } from '../../testkit/listen'

/**
 * Relays one server's connections to PostgreSQL. Armed, it keeps back the answer to a COMMIT, which opens
 * the gap between a commit and its events that a kill at a random moment would almost never hit.
 */
export class CommitTrap {
  url = ''
  private spring: ((connection: Socket) => void) | null = null

  async start(databaseUrl: string): Promise<this> {
    const url = new URL(databaseUrl)
    const databasePort = Number(url.port)
    const relay = createServer({ noDelay: true }, (server) => this.relay(server, databasePort))
    url.port = String(await listen(relay))
    this.url = url.href
    return this
  }

  /** `onCaught` gets the server's connection once PostgreSQL has committed. The server never hears that it has. */
  arm(onCaught: (connection: Socket) => void): void {
    this.spring = onCaught
  }

  private relay(server: Socket, port: number): void {
    const database = connect({ host: LOOPBACK, port, noDelay: true })
    let onAnswer = (bytes: Buffer): void => void server.write(bytes)
    database.on('data', (bytes) => onAnswer(bytes))
    server.on('data', (bytes) => {
      const { spring } = this
      if (spring && bytes.includes('commit\0')) {
        this.spring = null
        onAnswer = () => spring(server)
      }
      database.write(bytes)
    })
    server.on('error', () => {}).on('close', () => database.end())
    database.on('error', () => {}).on('close', () => server.end())
  }
}
