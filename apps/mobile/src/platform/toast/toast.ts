import { toast } from 'burnt'
import { Platform } from 'react-native'
import type { Toast } from './types'

export function showToast({ title, message, kind = 'info' }: Toast): void {
  // Android's toast has a title alone.
  const text = Platform.OS === 'android' && message ? { title: `${title}\n${message}` } : { title, message }
  toast({
    ...text,
    from: 'top',
    preset: kind === 'info' ? 'none' : kind,
    haptic: kind === 'error' ? 'error' : 'none',
    duration: kind === 'done' ? 3 : 5,
  })
}
