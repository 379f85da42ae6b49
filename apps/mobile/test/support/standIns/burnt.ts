import { Platform } from 'react-native'

/** An estimate of what fits 260 pt beside the icon. */
const LETTERS_IN_LINE = 30

/** iOS cuts each text to one line, and Android drops the message. A complaint fails the test. */
export const toast = jest.fn(({ title, message = '' }) => {
  const isCut = Platform.OS === 'ios' ? Math.max(title.length, message.length) > LETTERS_IN_LINE : message !== ''
  if (isCut) console.error(`A toast cannot show all of: ${title} ${message}`)
})
