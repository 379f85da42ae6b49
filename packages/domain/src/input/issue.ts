import type { en } from '../text/en'
import type { TextValues } from '../text/languages'

export type IssueKey = keyof typeof en.field

const MARK = 'issue:'

/** A validation message that is put into words later, in the reader's language. `readIssue` decodes it. */
export const issue = (key: IssueKey, values: TextValues = {}): string => MARK + JSON.stringify([key, values])

export const isIssue = (message: string): boolean => message.startsWith(MARK)

/** The key and the values of the text for a validation message. zod's own messages get a general one. */
export function readIssue(message: string): [key: `field.${IssueKey}`, values: TextValues] {
  if (!isIssue(message)) return ['field.invalid', {}]
  const [key, values] = JSON.parse(message.slice(MARK.length)) as [IssueKey, TextValues]
  return [`field.${key}`, values]
}

export const requiredOrInvalid = ({ input }: { input?: unknown }): string =>
  issue(input === undefined || input === null ? 'required' : 'invalid')
