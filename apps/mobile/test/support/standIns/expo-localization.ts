export const getLocales = () => [{ languageTag: 'en-GB' }]
export const getCalendars = () => [{ uses24hourClock: true }]
