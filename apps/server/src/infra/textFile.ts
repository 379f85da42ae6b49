import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js'

/** Decodes an operator's file as browsers do: as UTF-8, or as the UTF-16 that Notepad and PowerShell mark as such. */
export const decodeText = (bytes: Uint8Array): string => legacyHookDecode(bytes)

/** Whether decoded text holds what was not text in the file. */
export const isGarbled = (text: string): boolean => text.includes('\ufffd') || text.includes('\0')

export const linesOf = (text: string): string[] => text.split(/\r\n?|\n/)
