// The zero of each script whose digits phone keyboards type: Arabic, Persian, Devanagari, Bengali, Thai.
const ZEROS = [0x0660, 0x06f0, 0x0966, 0x09e6, 0x0e50]
const INVISIBLE = /[\u200b-\u200f\u202a-\u202e\u2066-\u2069\ufeff]/g

/** Turns other scripts' digits, wide forms and odd spaces into ASCII, and removes direction marks. */
export function plainDigits(typed: string): string {
  return typed
    .normalize('NFKC')
    .replace(INVISIBLE, '')
    .replace(/[\u0660-\u0e59]/g, (character) => {
      const code = character.charCodeAt(0)
      const zero = ZEROS.find((start) => code >= start && code <= start + 9)
      return zero === undefined ? character : String(code - zero)
    })
    .trim()
}
