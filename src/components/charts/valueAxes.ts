import {extent, max, range} from 'd3-array'

import {formatDuration} from '@utility/formatDuration'

import {ValueAxis} from './Plot'

type Values = (number | null)[]

// More steps would make the tick labels overlap at the largest text size.
const MAX_STEPS = 4
const MINUTE_STEPS = [5, 10, 15, 60, 120, 240, 360, 480, 720, 1440]
const MIN_DURATION_SPAN = 10
const PULSE_STEPS = [5, 10, 20, 50, 100]

/** Returns ticks for the smallest of `steps` that covers `low` to `high` in at most `MAX_STEPS` steps. */
const computeTicks = (low: number, high: number, steps: number[]): number[] => {
  const step = steps.find(size => Math.ceil(high / size) - Math.floor(low / size) <= MAX_STEPS) ?? high

  return range(Math.floor(low / step), Math.ceil(high / step) + 1).map(line => line * step)
}

const toAxis = (ticks: number[], format: ValueAxis['format']): ValueAxis => ({
  domain: [ticks[0], ticks[ticks.length - 1]],
  ticks,
  format
})

export const PERCENT_AXIS = toAxis([0, 50, 100], String)

export const MOOD_AXIS: ValueAxis = {domain: [0, 5], ticks: [1, 3, 5], format: String}

export const createDurationAxis = (minutes: Values): ValueAxis => {
  const top = Math.max(MIN_DURATION_SPAN, max(minutes, value => value) ?? 0)

  return {
    domain: [0, top],
    ticks: computeTicks(0, top, MINUTE_STEPS).filter(tick => tick <= top),
    format: tick => (tick === 0 ? '0' : formatDuration(tick))
  }
}

export const createPulseAxis = (bpms: Values): ValueAxis => {
  const [low = 60, high = 60] = extent(bpms, bpm => bpm)

  return toAxis(computeTicks(low - 1, high + 1, PULSE_STEPS), String)
}

/** The axis is inverted: the earliest time is at the top. */
export const createClockAxis = (minutes: number[], format: ValueAxis['format']): ValueAxis =>
  toAxis(computeTicks(Math.min(...minutes), Math.max(...minutes), MINUTE_STEPS.slice(3)).reverse(), format)
