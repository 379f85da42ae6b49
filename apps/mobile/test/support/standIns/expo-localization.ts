export const getLocales = () => [{ languageTag: 'en-GB' }]
