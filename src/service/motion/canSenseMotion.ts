import {Cancel} from '@utility/Cancel'
import {ignoreErrors} from '@utility/ignoreErrors'

import {runWithTimeout} from '../clock/timers'
import {Services} from '../Services'

const FIRST_SAMPLE_TIMEOUT_MS = 2000

/** The permission is "granted" even if the sensor is missing or disabled, so this waits for a sample. */
export const canSenseMotion = async ({clock, motion, permissions}: Services): Promise<boolean> => {
  if ((await ignoreErrors(() => permissions.check('motion'))) === 'denied') return false

  let unsubscribe: Cancel | undefined

  const sample = await runWithTimeout(
    clock,
    FIRST_SAMPLE_TIMEOUT_MS,
    () =>
      new Promise(resolve => {
        unsubscribe = motion.subscribe(resolve)
      })
  )

  unsubscribe?.()

  return sample !== undefined
}
