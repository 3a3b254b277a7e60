import {Cancel} from '@utility/Cancel'
import {ignoreErrors} from '@utility/ignoreErrors'

import {Clock} from './Clock'

export const startInterval = (clock: Clock, intervalMs: number, callback: () => void): Cancel => {
  // Schedule the next tick first, so that an exception in `callback` does not stop the interval.
  const runTick = (): void => {
    cancel = clock.setTimeout(intervalMs, runTick)
    callback()
  }

  let cancel = clock.setTimeout(intervalMs, runTick)

  return () => cancel()
}

/** Resolves to the result of `task`, or to undefined if it rejects or exceeds `timeoutMs`. */
export const runWithTimeout = <Result>(
  clock: Clock,
  timeoutMs: number,
  task: () => Promise<Result>
): Promise<Result | undefined> =>
  new Promise(resolve => {
    const cancel = clock.setTimeout(timeoutMs, () => resolve(undefined))

    void ignoreErrors(task).then(result => {
      cancel()
      resolve(result)
    })
  })
