/** A link's decoded parts. */
export interface Link {
  /** Its scheme, host and path. A slash inside a name, as in house 10/2, is left as "%2F". */
  address: string
  /** The first of these parameters that has a value, in the query or after "#". */
  param(...names: string[]): string
}

const SCHEME = '(?:https?|\\b(?:[a-z]{0,12}maps|yandexnavi|dgis))://|\\bgeo:(?=\\S)'
const COMMON_ENDING = 'com|org|net|app|page|apple|gl|co|me|ru|kz|kg|uz|by|de|uk'
/** With any other ending it takes a parameter, a decimal or a map's path, since "St.John/Main" is a crossroads. */
const BARE_HOST = `\\b(?:[a-z\\d-]{1,30}\\.){1,4}(?:(?:${COMMON_ENDING})[/?]|[a-z]{2,6}[/?](?=maps|\\S*(?:=|\\d\\.\\d)))`
/** A link ends before the punctuation of the sentence around it, but keeps the dots that show it was cut short. */
export const LINKS = new RegExp(`(?:${SCHEME}|${BARE_HOST})(?:[^\\s<>«»]*[^\\s<>«».,;!?)\\]"])?(?:\\.{3})?`, 'gi')

/** A link that was cut short may have lost the end of its last number. */
const CUT_END = /[\d.]{0,24}(?:…|\.{3})$/

/** Unlike decodeURIComponent, this reads "+" and survives a link that was cut in the middle of an escape. */
const decode = (text: string): string =>
  new URLSearchParams(`text=${text.replace(/&|%2F/gi, encodeURIComponent)}`).get('text') ?? ''

export function parseLink(text: string): Link {
  const [address = '', ...rest] = text.replace(CUT_END, '').replace(/&amp;/g, '&').split(/[?#]/)
  const params = new URLSearchParams(rest.join('&'))
  const param = (...names: string[]): string => names.map((name) => params.get(name)?.trim()).find(Boolean) ?? ''
  // Consent pages and messengers wrap the real link in one of their own.
  const wrapped = param('continue', 'url', 'link', 'u', 'q')
  return /^https?:\/\//.test(wrapped) ? parseLink(wrapped) : { address: decode(address), param }
}
