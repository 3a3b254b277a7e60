type Queue = <Result>(task: () => Promise<Result>) => Promise<Result>

/** Runs tasks sequentially in FIFO order. A rejected task does not block the next. */
export const createQueue = (): Queue => {
  let tail: Promise<unknown> = Promise.resolve()

  return task => {
    const result = tail.then(task, task)

    tail = result

    return result
  }
}
