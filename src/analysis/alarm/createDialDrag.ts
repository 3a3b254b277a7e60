import {DAY_MIN} from '@constants/time'
import {getCircularDifference, wrapMinutes} from '@utility/timeOfDay'

export const DIAL_STEP_MIN = 5

const KNOB_HIT_RANGE_MIN = 50
// One step is about 3 points on the ring, so without hysteresis a stationary touch flickers between two steps.
const HYSTERESIS_MIN = 0.7 * DIAL_STEP_MIN
const DWELL_MS = 200
const RELEASE_JITTER_MS = 100
const RELEASE_JITTER_MIN = 3 * DIAL_STEP_MIN

/** `x` and `y` are relative to the centre of the dial. */
interface DialDrag {
  /** Stores the touch's offset from the knob, so that an off-centre touch does not move it. */
  begin: (knobMinute: number, x: number, y: number) => void
  /** Returns the new minute of day, or null if it is unchanged. */
  move: (x: number, y: number) => number | null
  /** Returns the final minute of day, ignoring a small movement between a dwell and the release. */
  end: () => number
}

const pointToMinute = (x: number, y: number): number => (Math.atan2(x, -y) / (2 * Math.PI)) * DAY_MIN

/** Converts touch positions on the 24-hour dial to minutes of day. */
export const createDialDrag = (getTimeMs: () => number): DialDrag => {
  let knobOffsetMin: number | null = null
  let minute = 0
  let changedAtMs = Infinity
  let lastDwell = {minute, untilMs: -Infinity}

  return {
    begin: (knobMinute, x, y) => {
      const distanceToKnobMin = getCircularDifference(pointToMinute(x, y), knobMinute)

      knobOffsetMin = Math.abs(distanceToKnobMin) <= KNOB_HIT_RANGE_MIN ? distanceToKnobMin : 0
      minute = knobMinute
      changedAtMs = Infinity
    },

    move: (x, y) => {
      if (knobOffsetMin === null) return null

      const targetMinute = pointToMinute(x, y) + knobOffsetMin

      if (Math.abs(getCircularDifference(minute, targetMinute)) < HYSTERESIS_MIN) return null

      const atMs = getTimeMs()

      if (atMs - changedAtMs >= DWELL_MS) lastDwell = {minute, untilMs: atMs}

      changedAtMs = atMs
      minute = wrapMinutes(Math.round(targetMinute / DIAL_STEP_MIN) * DIAL_STEP_MIN)

      return minute
    },

    end: () => {
      const isReleaseJitter =
        getTimeMs() - lastDwell.untilMs <= RELEASE_JITTER_MS &&
        Math.abs(getCircularDifference(lastDwell.minute, minute)) <= RELEASE_JITTER_MIN

      knobOffsetMin = null

      return isReleaseJitter ? lastDwell.minute : minute
    }
  }
}
