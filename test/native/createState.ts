/** Creates a mutable object that is reset to `getInitialState()` before each test. */
export const createState = <State extends object>(getInitialState: () => State) => {
  const state = getInitialState()

  beforeEach(() => {
    Object.assign(state, getInitialState())
  })

  return state
}
