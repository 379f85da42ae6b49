/** `copied` where there is no share sheet, and `failed` where there is no clipboard either. */
export type ShareText = (text: string) => Promise<'shared' | 'copied' | 'failed'>
