import { z } from 'zod'
import { issue } from './issue'

export const choice = <const Values extends readonly [string, ...string[]]>(values: Values) =>
  z.enum(values, { error: issue('choose') })

export const isoTime = z.iso.datetime({ offset: true, error: issue('notTime') })

/** The path that `POST /files` gave. */
export const fileUrl = z.string().regex(/^\/files\/[0-9a-f-]{36}$/, { error: issue('fileNotYours') })

/** Runs a rule across fields even while other fields are wrong, so that a form shows every problem at once. */
export const alongsideOtherIssues = ({ value }: { value: unknown }): boolean =>
  typeof value === 'object' && value !== null
