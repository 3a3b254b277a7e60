/** Runs `task`, and resolves to undefined if it throws or rejects. */
export const ignoreErrors = async <Result>(task: () => Result | Promise<Result>): Promise<Result | undefined> => {
  try {
    return await task()
  } catch {
    return undefined
  }
}
