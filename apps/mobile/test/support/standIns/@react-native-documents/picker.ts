import { chooser, writeToCache } from '../../chooser'

export const types = { pdf: 'application/pdf', images: 'image/*' }
export const errorCodes = { OPERATION_CANCELED: 'OPERATION_CANCELED' }
export const isErrorWithCode = (error) => 'code' in error

let picked

export async function pick() {
  picked = chooser.next.shift()
  // This picker's call outlives the activity.
  chooser.closeScreens?.()
  if (!picked) throw Object.assign(new Error('user canceled'), { code: errorCodes.OPERATION_CANCELED })
  return [{ uri: 'content://documents/1' }]
}

export const keepLocalCopy = async () => [{ status: 'success', localUri: writeToCache('copies', picked) }]
