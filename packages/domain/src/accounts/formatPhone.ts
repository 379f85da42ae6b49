/** No calling code is a prefix of another, so its first digits give its length. */
const CALLING_CODE = /^(\+(?:[17]|2[07]|3[0-469]|4[013-9]|5[1-8]|6[0-6]|8[1246]|9[0-58]|\d{3}))(\d{4,})$/
/** A stop's contact may be written as it is dialled locally, where 8 stands for +7. */
const LOCAL_NUMBER = /^(8(?=\d{10}$))?(\d{5,})$/
const NO_BREAK_SPACE = '\u00a0'

/** Formats a number as "+7 701 234 56 78". A phone number library would be too large for the app. */
export function formatPhone(phone: string | null | undefined): string {
  const [, code, national] = phone?.match(CALLING_CODE) ?? phone?.match(LOCAL_NUMBER) ?? []
  if (!national) return phone ?? ''
  // Digits are grouped in threes, with no single digit left at the end. After +7 the last four form two pairs.
  const groups = national.match(code === '+7' || code === '8' ? /\d\d(?=(\d\d)?$)|\d{1,3}/g : /\d{4}$|\d{1,3}/g) ?? []
  return [code, ...groups].filter(Boolean).join(NO_BREAK_SPACE)
}
