import {Cancel} from '@utility/Cancel'
import {createQueue} from '@utility/createQueue'

import {Clock} from './Clock'

const RETRY_MS = 5000

/**
 * Wraps an idempotent `task`. Calls are serialised, and a failed task is retried every `retryMs` until it succeeds.
 * Each call resolves to whether its own attempt succeeded.
 */
export const createRetrier = (
  clock: Clock,
  task: () => Promise<void>,
  retryMs = RETRY_MS
): (() => Promise<boolean>) => {
  const enqueue = createQueue()
  let cancelRetry: Cancel | undefined

  const runTask = (): Promise<boolean> =>
    enqueue(async () => {
      cancelRetry?.()

      try {
        await task()

        return true
      } catch {
        cancelRetry = clock.setTimeout(retryMs, runTask)

        return false
      }
    })

  return runTask
}
