import {range} from 'd3-array'

import {MINUTE_MS, SECOND_MS} from '@constants/time'

import {createRetrier} from '../clock/createRetrier'
import {Services} from '../Services'

const NOTIFICATION_COUNT = 20
const NOTIFICATION_INTERVAL_MS = 30 * SECOND_MS

/**
 * Schedules fallback notifications, starting one minute after `ringAt`, for when the process is killed. The returned
 * function reschedules them, or cancels them when `ringAt` is null.
 */
export const createSecondAlarm = ({clock, notifier}: Services): ((ringAt: number | null) => void) => {
  let requestedRingAt: number | null = null
  let scheduledRingAt: number | null | undefined

  const getNotificationTimes = (ringAt: number): number[] =>
    range(NOTIFICATION_COUNT)
      .map(index => ringAt + MINUTE_MS + index * NOTIFICATION_INTERVAL_MS)
      .filter(instant => instant > clock.now() + SECOND_MS)

  const syncNotifications = createRetrier(clock, async () => {
    const ringAt = requestedRingAt

    if (ringAt === scheduledRingAt) return

    scheduledRingAt = undefined
    await notifier.setAlarms(ringAt === null ? [] : getNotificationTimes(ringAt))
    scheduledRingAt = ringAt
  })

  return ringAt => {
    requestedRingAt = ringAt
    void syncNotifications()
  }
}
