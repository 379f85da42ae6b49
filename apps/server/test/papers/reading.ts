import { parse } from 'csv-parse/sync'
import { extractText } from 'unpdf'

/** The text of each page of a receipt, with plain single spaces. */
export async function receiptPages(person, order, language = 'en') {
  // Any call renews a token that the moved clock has outdated.
  await person.api.getMe()
  const { body } = await person.send('GET', `/orders/${order.id}/receipt`, undefined, { 'accept-language': language })
  return (await extractText(new Uint8Array(body))).text.map((page) => page.replace(/\s+/g, ' '))
}

export const receiptText = async (...call) => (await receiptPages(...call)).join(' ')

export async function csvBytes(person, language = 'en', query = '') {
  await person.api.getMe()
  return (await person.send('GET', `/provider/earnings.csv${query}`, undefined, { 'accept-language': language })).body
}

/** As a spreadsheet would: bare digits are numbers. */
export const csvRows = (bytes, delimiter = ',') =>
  parse(bytes, {
    bom: true,
    columns: true,
    delimiter,
    cast: (value, { quoting }) => (!quoting && /^\d+$/.test(value) ? Number(value) : value),
  })
