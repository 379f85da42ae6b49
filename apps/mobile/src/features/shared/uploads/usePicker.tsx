import Camera from 'lucide-react-native/icons/camera'
import FileText from 'lucide-react-native/icons/file-text'
import Images from 'lucide-react-native/icons/images'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Linking } from 'react-native'
import { files } from '../../../platform/files/files'
import type { FileOrigin, Picked } from '../../../platform/files/types'
import { Banner, Button, FieldError, Stack } from '../../../ui'
import { checkFile, type Refusal } from './checkFile'
import { pickFor, useRecoveredFiles } from './interruptedPick'
import { holdFile, type QueuedFile } from './queuedFile'

const ORIGIN_ICONS = { camera: Camera, gallery: Images, documents: FileText }

interface Options {
  /** Names the field, so that a photo finds it again after a restart. */
  name: string
  allowPdf: boolean
  max: number
  /** How many more files fit. */
  room: number
  onPick(file: QueuedFile): void
}

export interface Picker {
  choose(): void
  /** Render it under the button: the choice of camera or gallery, or why a file was not taken. */
  panel: ReactNode
}

type Mishap = Refusal | 'uploads.cameraRefused' | 'uploads.tooMany' | 'uploads.interrupted'

export function usePicker({ name, allowPdf, max, room, onPick }: Options): Picker {
  const { t } = useTranslation()
  const [isChoosing, setIsChoosing] = useState(false)
  const [mishap, setMishap] = useState<Mishap | null>(null)
  const origins = files.origins(allowPdf)

  async function take(picked: Picked): Promise<void> {
    if (picked === 'cameraRefused') return setMishap('uploads.cameraRefused')
    if (picked.length > room) setMishap('uploads.tooMany')
    for (const file of picked.slice(0, room)) {
      const checked = await checkFile(file, allowPdf)
      if (typeof checked === 'string') setMishap(checked)
      else onPick(await holdFile(checked))
    }
  }

  function receive(picking: Promise<Picked>): void {
    setIsChoosing(false)
    setMishap(null)
    picking.then(take).catch(() => setMishap('uploads.unreadable'))
  }

  const pick = (origin: FileOrigin): void => receive(pickFor(name, { origin, allowPdf, limit: room }))

  useRecoveredFiles(name, (picked) => {
    if (picked.length > 0) receive(Promise.resolve(picked))
    else setMishap('uploads.interrupted')
  })

  function choose(): void {
    const [only, other] = origins
    if (only && !other) pick(only)
    else setIsChoosing(!isChoosing)
  }

  const choices = isChoosing && room > 0 ? origins : []
  const panel = (choices.length > 0 || mishap !== null) && (
    <Stack gap="sm">
      {choices.map((origin) => (
        <Button
          key={origin}
          variant="secondary"
          icon={ORIGIN_ICONS[origin]}
          label={t(`uploads.origin.${origin}`)}
          onPress={() => pick(origin)}
        />
      ))}
      {mishap === 'uploads.cameraRefused' ? (
        <Banner
          tone="notice"
          message={t(mishap)}
          action={{ label: t('uploads.openSettings'), onPress: () => void Linking.openSettings() }}
        />
      ) : (
        mishap && <FieldError message={t(mishap, { count: max })} />
      )}
    </Stack>
  )
  return { choose, panel }
}
