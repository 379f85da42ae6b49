import { type Api, createApi, hasCode, memoryTokenStore } from '@cargo/client'
import type { Role, User } from '@cargo/domain'
import type { Sms } from '@cargo/server'

export interface Person {
  api: Api
  user: User
}

const AREA_CODES = [202, 212, 213, 303, 305, 312, 313, 404, 412, 415, 503, 512, 602, 617, 702, 713, 801, 808, 901, 907]

/** North America keeps 555-0100 to 555-0199 of each area for fiction, so a tap on Call rings nobody. */
function fictionalPhone(index: number): string {
  const area = AREA_CODES[Math.floor(index / 100)]
  if (!area) throw new Error('The demo has run out of fictional phone numbers')
  return `+1${area}5550${100 + (index % 100)}`
}

/** Hands out phone numbers, receives the server's texts, and signs simulated people in by code. */
export class Switchboard {
  private readonly codes = new Map<string, string>()
  private readonly awaited = new Set<string>()
  private phonesIssued = 0

  constructor(private readonly showText: (sms: Sms) => void) {}

  newPhone(): string {
    return fictionalPhone(this.phonesIssued++)
  }

  /** A text that no simulated person waits for is a visitor's. */
  async receive(sms: Sms): Promise<void> {
    this.codes.set(sms.to, /\d{6}/.exec(sms.text)?.[0] ?? '')
    if (!this.awaited.has(sms.to)) this.showText(sms)
  }

  /** One at a time for each number. An account that has a name keeps it. */
  async signIn(baseUrl: string, { phone, name, role }: { phone: string; name: string; role: Role }): Promise<Person> {
    const api = createApi({ baseUrl, tokens: memoryTokenStore() })
    this.awaited.add(phone)
    try {
      await api.requestCode({ body: { phone } })
    } catch (error) {
      // A visitor has just asked for this number's code, and that one serves.
      if (!hasCode(error, 'resend_too_soon')) throw error
    } finally {
      this.awaited.delete(phone)
    }
    const { user, ...tokens } = await api.verifyCode({ body: { phone, code: this.codes.get(phone) ?? '' } })
    await api.transport.tokens.write(tokens)
    return { api, user: await api.updateMe({ body: { name: user.name || name, activeRole: role } }) }
  }
}
