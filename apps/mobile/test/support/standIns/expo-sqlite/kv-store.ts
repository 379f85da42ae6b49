const rows = new Map()

export const Storage = {
  getItemSync: (key) => rows.get(key) ?? null,
  setItemSync: (key, value) => void rows.set(key, value),
  removeItemSync: (key) => rows.delete(key),
  getAllKeysSync: () => [...rows.keys()],
}
