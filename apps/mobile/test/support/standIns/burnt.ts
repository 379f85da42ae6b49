export const toast = jest.fn()
