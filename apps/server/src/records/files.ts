const PREFIX = '/files/'

export const fileUrlOf = (id: string): string => PREFIX + id
export const fileUrlOrNull = (id: string | null): string | null => (id === null ? null : fileUrlOf(id))
export const fileIdOf = (url: string): string => url.slice(PREFIX.length)

export const thumbnailKey = (id: string): string => `${id}.thumb`
export const isPhoto = ({ contentType }: { contentType: string }): boolean => contentType.startsWith('image/')
