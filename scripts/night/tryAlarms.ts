import {range} from 'd3-array'

import {isWakeMoment} from '@analysis/smartWake/isWakeMoment'
import {EPOCHS_PER_MINUTE} from '@constants/time'
import {Stage} from '@data/models/Stage'
import {NightRecording} from '@dev/recordings/parseNightRecording'

interface AlarmTrial {
  /** The labels of the epochs that have just closed as each alarm rings. */
  smartLabel: Stage | null
  fixedLabel: Stage | null
  earlyMin: number
  intoWindowMin: number
}

const LAST_EPOCHS = 150 * EPOCHS_PER_MINUTE
const WINDOW_EPOCHS = 30 * EPOCHS_PER_MINUTE

/** Sets an alarm with a 30-minute window for each minute of the night's last 2.5 hours. */
export const tryAlarms = ({activity, labels}: NightRecording): AlarmTrial[] => {
  const lastDue = activity.length - 1
  const firstDue = Math.max(WINDOW_EPOCHS, lastDue - LAST_EPOCHS + EPOCHS_PER_MINUTE)
  const moments = range(firstDue - WINDOW_EPOCHS, activity.length).filter(at => isWakeMoment(activity.slice(0, at + 1)))

  return range(firstDue, activity.length, EPOCHS_PER_MINUTE).map(due => {
    const opens = due - WINDOW_EPOCHS
    const rings = moments.find(at => at >= opens && at < due) ?? due

    return {
      smartLabel: labels[rings],
      fixedLabel: labels[due],
      earlyMin: (due - rings) / EPOCHS_PER_MINUTE,
      intoWindowMin: (rings - opens) / EPOCHS_PER_MINUTE
    }
  })
}
