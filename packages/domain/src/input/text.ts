import { z } from 'zod'
import { issue, requiredOrInvalid } from './issue'

// biome-ignore lint/suspicious/noControlCharactersInRegex: neither database stores a NUL, and no one types these
const CONTROLS = /[\u0000-\u0008\u000b-\u001f\u007f]/g
/** A length limit can cut an emoji in half, and UTF-8 cannot encode the half that is left. */
const LONE_SURROGATES = /[\ud800-\udfff]/gu
const ONLY_BLANKS = /^[\s\u200b-\u200f\u2060]*$/

function clean(typed: string): string {
  const kept = typed.replace(CONTROLS, '').replace(LONE_SURROGATES, '').normalize('NFC').trim()
  return ONLY_BLANKS.test(kept) ? '' : kept
}

/** Counts code points, so that an emoji is one character and not two. */
export const characterCount = (typed: string): number => [...clean(typed)].length

/** Free text, trimmed before it is measured. */
export const text = ({ min = 0, max }: { min?: number; max: number }) =>
  z
    .string({ error: requiredOrInvalid })
    .overwrite(clean)
    .superRefine((value, context) => {
      const length = [...value].length
      if (length < min) context.addIssue(min === 1 ? issue('required') : issue('tooShort', { min }))
      if (length > max) context.addIssue(issue('tooLong', { max }))
    })
    .meta({ minLength: min, maxLength: max })
