import { type CountryCode, getExampleNumber, parsePhoneNumberFromString } from 'libphonenumber-js/max'
import examples from 'libphonenumber-js/mobile/examples'
import { fieldRefusal } from '../../infra/refusal'

/** Gives the E.164 form of a mobile number, or refuses it with the cause. The first country reads local spellings. */
export function readPhone(typed: string, countries: CountryCode[]): string {
  const spelled = countries.length === 0 ? typed.replace(/^00/, '+') : typed
  if (countries.length === 0 && !spelled.includes('+')) throw fieldRefusal('phone', 'phoneNeedsCountry')
  const phone = parsePhoneNumberFromString(spelled, countries[0])
  if (!phone?.isValid() || phone.ext) throw fieldRefusal('phone', 'phoneInvalid')
  const type = phone.getType()
  if (type !== 'MOBILE' && type !== 'FIXED_LINE_OR_MOBILE') throw fieldRefusal('phone', 'phoneNotMobile')
  if (countries.length > 0 && !countries.some((country) => country === phone.country)) {
    throw fieldRefusal('phone', 'phoneCountry')
  }
  return phone.number
}

export const examplePhone = ([country = 'KZ']: CountryCode[]): string =>
  getExampleNumber(country, examples)?.formatInternational() ?? '+'
