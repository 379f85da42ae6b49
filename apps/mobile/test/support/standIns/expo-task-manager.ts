export const tasks = new Map()

export const defineTask = (name, run) => void tasks.set(name, run)
