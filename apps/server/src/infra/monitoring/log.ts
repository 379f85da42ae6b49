import { type DestinationStream, type Logger, pino } from 'pino'

const HIDDEN = '…'
const DEEPEST = 4

/** Our own ids, and a service's address and port, say nothing about a person. */
const HARMLESS = /\b[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}\b|\b\d{1,3}(?:\.\d{1,3}){3}:\d{1,5}\b/
const SENSITIVE = [
  // Addresses hold passwords, positions and share links.
  /\b[a-z][a-z0-9]{1,11}:\/\/\S+|"\/[^"]*"/,
  // How PostgreSQL and JSON.parse quote what they refuse.
  /(?<=: |value |, (?:\.\.\.)?)".*"/,
  // Tokens.
  /PushToken\[[^\]]*\]|[\w-]{32,}|(?=[\w-]{0,31}\d)[\w-]{20,}/,
  // Coordinates, then codes and phone numbers however they are spaced.
  /\d+\.\d{2,}|\+?\b\d(?:[ ()-]{0,2}\d){3,}\b/,
]
const PATTERN = new RegExp(`(${HARMLESS.source})|${SENSITIVE.map(({ source }) => source).join('|')}`, 'g')
const SENSITIVE_FIELD = /^(lat|lng|to|code|text|authorization)$|phone|token/i

/** Other programs' messages quote what they were given, so no text reaches the log as it came. */
const scrubText = (text: string): string => text.replace(PATTERN, (_, harmless?: string) => harmless ?? HIDDEN)

/** A database error's other fields quote the row, and a Valkey error's quote the command. */
function describeError(error: Error & { code?: unknown }, depth: number): object {
  const frames = error.stack?.replace(error.message, '').match(/(?<=^ {4}at ).*/gm)
  const code = typeof error.code === 'string' ? error.code : undefined
  return { type: error.name, code, message: scrubText(error.message), frames, cause: scrub(error.cause, depth + 1) }
}

function scrubFields(fields: object, depth = 0): Record<string, unknown> {
  const entries = Object.entries(fields)
  return Object.fromEntries(
    entries.map(([name, value]) => [name, SENSITIVE_FIELD.test(name) ? HIDDEN : scrub(value, depth + 1)]),
  )
}

function scrub(value: unknown, depth: number): unknown {
  if (typeof value === 'string') return scrubText(value)
  if (typeof value !== 'object' || value === null) return value
  if (depth > DEEPEST) return HIDDEN
  if (value instanceof Error) return describeError(value, depth)
  if (Array.isArray(value)) return value.map((item) => scrub(item, depth + 1))
  // Anything but a plain object is a request, a socket or a buffer.
  return Object.getPrototypeOf(value) === Object.prototype ? scrubFields(value, depth) : HIDDEN
}

const asItIs = (value: unknown): unknown => value

const dropLine = (): void => {}

/** Loses lines while its disk is full. Pino's own stream would crash the server, and then retry for ever on the way out. */
const standardOutput = (): DestinationStream => process.stdout.off('error', dropLine).on('error', dropLine)

/** JSON lines that hold no token, code, phone number or position, whatever is handed to them. */
export const createLog = (level: string, destination = standardOutput()): Logger =>
  pino(
    {
      level,
      timestamp: pino.stdTimeFunctions.isoTime,
      formatters: { log: (fields) => scrubFields(fields) },
      // The formatter has already run, and these replace pino's and Fastify's own.
      serializers: { err: asItIs, req: asItIs, res: asItIs, msg: (message) => scrub(message, 0) },
    },
    destination,
  )
