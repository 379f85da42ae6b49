import type { en } from '../text/en'
import { type Language, type TextValues, translate } from '../text/translate'

export type IssueKey = keyof typeof en.field

const MARK = 'issue:'

/** A validation message that is put into words later, in the reader's language, by `describeIssue`. */
export const issue = (key: IssueKey, values: TextValues = {}): string => MARK + JSON.stringify([key, values])

export const isIssue = (message: string): boolean => message.startsWith(MARK)

export function describeIssue(language: Language, message: string): string {
  if (!isIssue(message)) return translate(language, 'field.invalid')
  const [key, values] = JSON.parse(message.slice(MARK.length)) as [IssueKey, TextValues]
  return translate(language, `field.${key}`, values)
}

export const requiredOrInvalid = ({ input }: { input?: unknown }): string =>
  issue(input === undefined || input === null ? 'required' : 'invalid')
