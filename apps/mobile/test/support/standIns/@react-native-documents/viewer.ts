export const viewDocument = jest.fn(async () => null)
