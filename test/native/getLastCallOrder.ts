/** Returns the sequence number of the last call of `mock`, among the calls of all mocks. */
export const getLastCallOrder = (mock: jest.Mock) => mock.mock.invocationCallOrder.at(-1)
