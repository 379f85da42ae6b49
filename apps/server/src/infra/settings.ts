import { resolve } from 'node:path'
import { type CountryCode, isSupportedCountry } from 'libphonenumber-js/max'
import { z } from 'zod'
import { isAllowedPhone, parsePhone } from './phoneNumber'

const httpUrl = z.url({ protocol: /^https?$/, error: 'must be an http:// or https:// address' })

const port = z.coerce.number({ error: 'must be a number' }).int().min(0).max(65_535)

/** Part of a password that is not escaped would be taken for the host or the name, and shown in messages. */
const POSTGRES_ADDRESS = /^\w+:\/\/([^/?#]*@)?(\[[^\]]*\]|[^/?#@:]*)(:\d{1,5})?(\/[^?#@]*)?(\?[^#@]*)?$/
const POSTGRES_FORM = 'must be postgres://USER:PASSWORD@host/name, with / ? # in the password written as %2F %3F %23'

const S3_FORM = 'must be https://KEY:SECRET@host/bucket, with any / in the secret written as %2F'

const count = (fallback: number) => z.coerce.number({ error: 'must be a number' }).int().positive().default(fallback)

const commaList = z
  .string()
  .default('')
  .transform((list) =>
    list
      .split(/[,;]/)
      .map((item) => item.trim())
      .filter(Boolean),
  )

const country = z
  .string()
  .toUpperCase()
  .refine(isSupportedCountry, { error: ({ input }) => `"${input}" is not a two-letter country code` })
  .transform((code) => code as CountryCode)

const headers = z
  .string()
  .default('{}')
  .transform((json, context): unknown => {
    try {
      return Object.fromEntries(new Headers(JSON.parse(json)))
    } catch {
      context.addIssue('must be a JSON object of HTTP headers, such as {"Authorization": "Bearer …"}')
      return z.NEVER
    }
  })
  .pipe(z.record(z.string(), z.string()))

const settingsSchema = z
  .object({
    PORT: port.default(3000),
    HOST: z.string().default('127.0.0.1'),
    DATA_DIR: z
      .string()
      .default('./data')
      .transform((path) => resolve(path)),
    DATABASE_URL: z
      .string()
      .regex(/^postgres(ql)?:\/\//, { error: 'must start with postgres://', abort: true })
      .regex(POSTGRES_ADDRESS, { error: POSTGRES_FORM })
      .optional(),
    VALKEY_URL: z
      .url({ protocol: /^(redis|valkey)s?$/, error: 'must be an address such as redis://:PASSWORD@host:6379' })
      .transform((url) => url.replace(/^valkey/i, 'redis'))
      .optional(),
    S3_URL: z
      .url({ protocol: /^https?$/, error: S3_FORM, abort: true })
      .regex(/^\w+:\/\/[^/:]+:[^/]+@[^/]+\/[^/?]+/, { error: S3_FORM })
      .optional(),
    MODERATOR_PHONES: commaList,
    PHONE_COUNTRIES: commaList.pipe(z.array(country)),
    SMS_RELAY_URL: httpUrl.optional(),
    SMS_RELAY_METHOD: z
      .string()
      .toUpperCase()
      .pipe(z.enum(['GET', 'POST']))
      .default('POST'),
    SMS_RELAY_HEADERS: headers,
    SMS_RELAY_BODY: z.string().default('{"to": "{to}", "text": "{text}"}'),
    CODES_PER_IP_HOUR: count(30),
    CODES_PER_NUMBER_DAY: count(20),
    CODES_PER_DAY: count(5000),
    REQUESTS_PER_MINUTE: count(3000),
    ORDERS_PER_DAY: count(500),
    MESSAGES_PER_DAY: count(5000),
    TRUSTED_PROXIES: commaList.pipe(
      z.array(z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], { error: 'must list IP addresses or ranges' })),
    ),
    EXPO_BASE_URL: httpUrl.default('https://exp.host'),
    EXPO_ACCESS_TOKEN: z.string().optional(),
    CONTACT_EMAIL: z.email({ error: 'must be an email address' }).optional(),
    CONTACT_PHONE: z.string().optional(),
    MIN_APP_VERSION: z
      .string()
      .regex(/^\d+\.\d+\.\d+$/, { error: 'must be a version such as 1.2.0' })
      .default('0.0.0'),
    APP_ID: z.string().default('org.cargobooking.app'),
    ANDROID_FINGERPRINTS: commaList.pipe(
      z.array(
        z
          .string()
          .toUpperCase()
          .regex(/^[0-9A-F]{2}(:[0-9A-F]{2}){31}$/, {
            error: 'must list SHA-256 fingerprints, each 32 pairs such as AB:12:…',
          }),
      ),
    ),
    APPLE_TEAM_ID: z
      .string()
      .regex(/^[0-9A-Z]{10}$/, { error: 'must be 10 capitals and digits' })
      .optional(),
    MAP_STYLE_URL: httpUrl.optional(),
    MAP_ORIGINS: commaList.pipe(z.array(httpUrl)),
    DRAIN_SECONDS: z.coerce.number({ error: 'must be a number' }).min(0).max(300).default(0),
    LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).optional(),
    METRICS_PORT: port.optional(),
    METRICS_HOST: z.string().default('127.0.0.1'),
  })
  .transform((settings, context) => {
    const complain = (name: string, message: string): void =>
      context.addIssue({ code: 'custom', path: [name], message })
    if (settings.SMS_RELAY_URL && settings.PHONE_COUNTRIES.length === 0) {
      complain('PHONE_COUNTRIES', 'is required with SMS_RELAY_URL, or anyone could text any country at your cost')
    }
    if (settings.VALKEY_URL && !settings.DATABASE_URL) {
      complain('DATABASE_URL', 'is required with VALKEY_URL, or each server would keep orders of its own')
    }
    if (settings.VALKEY_URL && !settings.S3_URL) {
      complain('S3_URL', 'is required with VALKEY_URL, or a file sent to one server would be missing on the others')
    }
    const isPost = settings.SMS_RELAY_METHOD === 'POST'
    const relayRequest = `${settings.SMS_RELAY_URL} ${isPost ? settings.SMS_RELAY_BODY : ''}`
    if (settings.SMS_RELAY_URL && !(relayRequest.includes('{to}') && relayRequest.includes('{text}'))) {
      complain(isPost ? 'SMS_RELAY_BODY' : 'SMS_RELAY_URL', 'must hold {to} and {text}, or no code would reach anyone')
    }
    const MODERATOR_PHONES = settings.MODERATOR_PHONES.map((typed): string => {
      const phone = parsePhone(typed, settings.PHONE_COUNTRIES)
      if (!phone) complain('MODERATOR_PHONES', `"${typed}" is not a phone number such as +77011234567`)
      else if (!isAllowedPhone(phone, settings.PHONE_COUNTRIES)) {
        complain('MODERATOR_PHONES', `"${typed}" could never sign in: PHONE_COUNTRIES lacks its country`)
      }
      return phone?.number ?? typed
    })
    // Without a relay, someone is reading sign-in codes off the terminal.
    const LOG_LEVEL = settings.LOG_LEVEL ?? (settings.SMS_RELAY_URL ? 'info' : 'warn')
    return { ...settings, LOG_LEVEL, MODERATOR_PHONES }
  })

export const SETTING_NAMES = Object.keys(settingsSchema.in.shape)

export type Settings = z.output<typeof settingsSchema>

/** A fault that the operator has to mend. The command prints its message without a stack. */
export class SetupError extends Error {}

export function readSettings(environment: Record<string, string | undefined>): Settings {
  // `NAME=` in a .env file means "not set".
  const given = Object.entries(environment).map(([name, value]) => [name, value?.trim() || undefined])
  const result = settingsSchema.safeParse(Object.fromEntries(given))
  if (result.success) return result.data
  throw new SetupError(result.error.issues.map(({ path, message }) => `${String(path[0])}: ${message}`).join('\n'))
}
