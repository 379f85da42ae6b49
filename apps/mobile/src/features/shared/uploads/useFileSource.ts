import { useEffect, useMemo, useState } from 'react'
import { useOnline } from '../../../data'
import { downloadFile, findDownload, type Variant } from './downloads'
import { heldFile, keyIn } from './queuedFile'

export interface FileSource {
  /** Undefined until the file is on the device. */
  source: { uri: string } | undefined
  error: unknown
  retry(): void
}

interface Outcome {
  request: object
  uri?: string
  error?: unknown
}

async function localUri(url: string, variant: Variant): Promise<string> {
  const key = keyIn(url)
  return key ? (await heldFile(key)).uri : downloadFile(url, variant)
}

/** A private or queued file, as an image takes it. A failed download is tried again when the connection returns. */
export function useFileSource(url: string | null | undefined, { thumb, isPdf }: Variant = {}): FileSource {
  const isOnline = useOnline()
  const [attempt, setAttempt] = useState(0)
  const [outcome, setOutcome] = useState<Outcome | null>(null)
  const request = useMemo(
    () => ({ url, thumb, isPdf, isOnline, attempt, kept: url ? findDownload(url, { thumb, isPdf }) : null }),
    [url, thumb, isPdf, isOnline, attempt],
  )

  useEffect(() => {
    if (!request.url || request.kept) return
    let isWanted = true
    localUri(request.url, request).then(
      (uri) => isWanted && setOutcome({ request, uri }),
      (error) => isWanted && setOutcome({ request, error }),
    )
    return () => {
      isWanted = false
    }
  }, [request])

  const { uri = request.kept, error } = outcome?.request === request ? outcome : ({} as Partial<Outcome>)
  const source = useMemo(() => (uri ? { uri } : undefined), [uri])
  return { source, error, retry: () => setAttempt(attempt + 1) }
}
