import Camera from 'lucide-react-native/icons/camera'
import FileText from 'lucide-react-native/icons/file-text'
import Images from 'lucide-react-native/icons/images'
import { type ReactNode, useEffect, useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Linking } from 'react-native'
import { useOnline } from '../../../data'
import { files } from '../../../platform/files/files'
import type { FileOrigin } from '../../../platform/files/types'
import { useStore } from '../../../state/store'
import { Banner, Button, FieldError, Stack } from '../../../ui'
import { UploadQueue, type UploadTarget } from './UploadQueue'
import { UploadRow } from './UploadRow'

const ORIGIN_ICONS = { camera: Camera, gallery: Images, documents: FileText }

interface Options extends UploadTarget {
  max: number
  /** How many are attached already. */
  held: number
}

export interface Uploader {
  choose(): void
  hasRoom: boolean
  isBusy: boolean
  /** The choice of camera or gallery, and each upload's progress or failure. */
  panel: ReactNode
}

type Mishap = 'cameraRefused' | 'unreadable' | 'tooMany'

export function useUploader(options: Options): Uploader {
  const { t } = useTranslation()
  const { allowPdf, max, held } = options
  const latest = useRef(options)
  useEffect(() => {
    latest.current = options
  })
  const [queue] = useState(() => new UploadQueue(() => latest.current))
  const pending = useStore(queue.pending)
  const [isChoosing, setIsChoosing] = useState(false)
  const [mishap, setMishap] = useState<Mishap | null>(null)
  const origins = files.origins(allowPdf)
  const room = max - held - pending.filter(({ failure }) => failure?.canRetry !== false).length

  const isOnline = useOnline()
  useEffect(() => {
    if (isOnline) for (const { id } of queue.pending.get()) queue.retry(id)
  }, [isOnline, queue])

  async function pick(origin: FileOrigin): Promise<void> {
    setIsChoosing(false)
    setMishap(null)
    const picked = await files.pick({ origin, allowPdf, limit: room }).catch(() => 'unreadable' as const)
    if (typeof picked === 'string') return setMishap(picked)
    if (picked.length > room) setMishap('tooMany')
    for (const file of picked.slice(0, room)) queue.add(file)
  }

  function choose(): void {
    const [only, other] = origins
    if (room < 1) return
    if (only && !other) void pick(only)
    else setIsChoosing(!isChoosing)
  }

  // The choice is drawn in place: iOS cannot open a picker while a dialog is closing.
  const panel = (isChoosing || mishap !== null || pending.length > 0) && (
    <Stack gap="sm">
      {isChoosing &&
        origins.map((origin) => (
          <Button
            key={origin}
            variant="secondary"
            icon={ORIGIN_ICONS[origin]}
            label={t(`uploads.origin.${origin}`)}
            onPress={() => void pick(origin)}
          />
        ))}
      {mishap === 'cameraRefused' ? (
        <Banner
          tone="notice"
          message={t('uploads.cameraRefused')}
          action={{ label: t('uploads.openSettings'), onPress: () => void Linking.openSettings() }}
        />
      ) : (
        mishap && <FieldError message={t(`uploads.${mishap}`, { count: max })} />
      )}
      {pending.map((upload) => (
        <UploadRow
          key={upload.id}
          upload={upload}
          onRetry={() => queue.retry(upload.id)}
          onDiscard={() => queue.discard(upload.id)}
        />
      ))}
    </Stack>
  )
  return { choose, hasRoom: room > 0, isBusy: pending.some(({ failure }) => !failure), panel }
}
