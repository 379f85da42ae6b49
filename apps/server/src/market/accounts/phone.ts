import { type CountryCode, getExampleNumber } from 'libphonenumber-js/max'
import examples from 'libphonenumber-js/mobile/examples'
import { isAllowedPhone, isMobile, parsePhone } from '../../infra/phoneNumber'
import { fieldRefusal } from '../../infra/refusal'

/** Gives the E.164 form of a mobile number, or refuses it with the cause. The first country reads local spellings. */
export function readPhone(typed: string, countries: CountryCode[]): string {
  const phone = parsePhone(typed, countries)
  if (!phone && countries.length === 0 && !/^00|\+/.test(typed)) throw fieldRefusal('phone', 'phoneNeedsCountry')
  if (!phone || phone.ext) throw fieldRefusal('phone', 'phoneInvalid')
  if (!isMobile(phone)) throw fieldRefusal('phone', 'phoneNotMobile')
  if (!isAllowedPhone(phone, countries)) throw fieldRefusal('phone', 'phoneCountry')
  return phone.number
}

export const examplePhone = ([country = 'KZ']: CountryCode[]): string =>
  getExampleNumber(country, examples)?.formatInternational() ?? '+'
