import { type CountryCode, type PhoneNumber, parsePhoneNumberFromString } from 'libphonenumber-js/max'

/** What people dial in place of "+": in most of the world, in North America, and in the former Soviet Union. */
const EXIT_CODE = /^[\s(+]*(?:00|011|8\W*10)?/

export const isAllowedPhone = (phone: PhoneNumber, countries: CountryCode[]): boolean =>
  countries.length === 0 || countries.some((country) => country === phone.country)

export const isMobile = (phone: PhoneNumber): boolean => /MOBILE/.test(phone.getType() ?? '')

/**
 * Reads a valid number as it is dialled in the first country, or else from its country code on. Digits that are only a
 * number with a "+" put before them count in the listed countries alone, since most are a local number mistyped.
 */
export function parsePhone(typed: string, countries: CountryCode[]): PhoneNumber | undefined {
  const valid = (phone: PhoneNumber | undefined): PhoneNumber | undefined => (phone?.isValid() ? phone : undefined)
  const local = valid(parsePhoneNumberFromString(typed, countries[0]))
  const [exitCode = ''] = EXIT_CODE.exec(typed) ?? []
  const abroad = valid(parsePhoneNumberFromString(`+${typed.slice(exitCode.length)}`))
  const listed = [local, abroad].filter((phone) => phone?.country && countries.includes(phone.country))
  // German landlines vary so much in length that "49151…" is one too.
  return (
    listed.find((phone) => phone && isMobile(phone)) ?? listed[0] ?? local ?? (/\d/.test(exitCode) ? abroad : undefined)
  )
}
