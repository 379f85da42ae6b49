export const AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY = 1

export const keychain = Object.assign(new Map(), { isLocked: false })

export async function getItemAsync(key) {
  if (keychain.isLocked) throw new Error('User interaction is not allowed.')
  return keychain.get(key) ?? null
}
export const setItemAsync = async (key, value) => void keychain.set(key, value)
export const deleteItemAsync = async (key) => void keychain.delete(key)
