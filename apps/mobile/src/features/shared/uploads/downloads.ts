import { MINUTE } from '@cargo/domain'
import { files } from '../../../platform/files/files'
import { unsentFiles } from '../../../platform/files/unsentFiles'
import { api, whileSignedIn } from '../../../session'

export interface Variant {
  thumb?: boolean
  isPdf?: boolean
}

const underWay = new Map<string, Promise<string>>()

// No private file outlasts a sign-out.
whileSignedIn(() => () => {
  underWay.clear()
  files.forgetAll()
  unsentFiles.clear()
})

/** iOS's reader tells a PDF by its ending. */
const nameOf = (url: string, { thumb, isPdf }: Variant): string =>
  `${url.split('/').at(-1)}${thumb ? '-thumb' : ''}${isPdf ? '.pdf' : '.jpg'}`

/** An upload never changes, so a copy is good until sign-out. */
export const findDownload = (url: string, variant: Variant): string | null => files.find(nameOf(url, variant))

/** Fetches a private file like any other call, which refreshes an expired token, and gives its local address. */
export function downloadFile(url: string, variant: Variant): Promise<string> {
  const name = nameOf(url, variant)
  const download =
    underWay.get(name) ??
    api.transport
      .send({
        method: 'GET',
        path: variant.thumb ? `${url}?size=thumb` : url,
        isRepeatable: true,
        timeoutMs: 2 * MINUTE,
        read: (response) => response.arrayBuffer(),
      })
      .then((bytes) => {
        if (!underWay.has(name)) throw new Error('The user signed out during the download')
        // The type is fixed here, so that a browser can never be led to run an upload as a page.
        return files.keep(name, bytes, variant.isPdf ? 'application/pdf' : 'image/jpeg')
      })
      .finally(() => underWay.delete(name))
  underWay.set(name, download)
  return download
}
