import {mean, quantile, range} from 'd3-array'
import fc from 'fast-check'

import {simulateActivity} from '@dev/sleeper/simulateActivity'

import {describeNight} from '../describeNight'
import {FITTED_MODEL} from '../fittedModel'
import {smoothMovement} from '../smoothMovement'
import {stageEpochs} from '../stageEpochs'
import {toMovement} from '../toMovement'

const sleepers = fc
  .record({seed: fc.nat(), sleeper: fc.constantFrom('calm', 'restless'), epochs: fc.integer({min: 120, max: 1000})})
  .map(simulateActivity)

// Slow swells move in most epochs, so that few tie at zero and every band is put to work.
const swells = fc
  .record({period: fc.integer({min: 20, max: 200}), rise: fc.nat(10)})
  .map(({period, rise}) => range(600).map(at => (at % period) + rise * at + (at * at) / 100))

const counts = fc.array(fc.oneof({weight: 6, arbitrary: fc.constant(0)}, {weight: 1, arbitrary: fc.nat(100)}), {
  maxLength: 400,
  size: 'max'
})

const nights = fc
  .tuple(fc.oneof(sleepers, swells, counts), fc.nat(600), fc.nat(80))
  .map(([activity, gapAt, gapEpochs]) => [...activity].fill(null, gapAt, gapAt + gapEpochs))

test('the percentile bands hold on any night', () => {
  const bandsMet = new Set()

  fc.assert(
    fc.property(nights, activity => {
      const smoothed = smoothMovement(toMovement(activity))
      const [p25, p60, p85] = [0.25, 0.6, 0.85].map(share => quantile(smoothed, share))

      const bandOf = level => {
        if (level < p25) return 'deep'
        if (level > p85) return 'awake'
        if (level > p25) return level < p60 ? 'light rem' : 'light rem awake'

        return 'deep light rem awake'
      }

      smoothed.forEach(level => bandsMet.add(bandOf(level)))

      return stageEpochs(activity)
        .filter(Boolean)
        .every((stage, at) => bandOf(smoothed[at]).includes(stage))
    }),
    {seed: 1, numRuns: 200}
  )
  expect(bandsMet.size).toBe(5)
})

test('scaling the activity changes no stage', () => {
  fc.assert(
    fc.property(nights, fc.constantFrom(1e-6, 0.01, 0.37, 3, 1000), (activity, scale) => {
      expect(stageEpochs(activity.map(value => value && value * scale))).toEqual(stageEpochs(activity))
    }),
    {seed: 2}
  )
})

test('a gap has no stage, and every other epoch has one', () => {
  fc.assert(
    fc.property(nights, activity => {
      expect(stageEpochs(activity).map(Boolean)).toEqual(activity.map(value => value !== null))
    }),
    {seed: 3}
  )
})

test('one twitch is not a waking, but minutes of movement are', () => {
  const stages = stageEpochs(new Array(960).fill(0).fill(1, 300, 301).fill(1, 600, 610))

  expect(stages.slice(295, 305)).not.toContain('awake')
  expect(new Set(stages.slice(600, 610))).toEqual(new Set(['awake']))
})

test('deep sleep comes early, and REM late and around the ends of cycles', () => {
  const staged = range(20).map(seed => stageEpochs(simulateActivity({seed, sleeper: 'calm', epochs: 960})))
  const minutesOf = wanted =>
    staged.flatMap(stages => stages.flatMap((stage, at) => (stage === wanted ? [at / 2] : [])))

  expect(mean(minutesOf('deep'))).toBeLessThan(180)
  expect(Math.min(...minutesOf('rem'))).toBeGreaterThan(60)
  expect(mean(minutesOf('rem'), minute => Math.cos((2 * Math.PI * (minute - 10)) / 90))).toBeGreaterThan(0.2)
})

test('the shipped weights name exactly the clues', () => {
  for (const [stage, clues] of Object.entries(describeNight([0]).clues)) {
    expect(Object.keys(FITTED_MODEL[stage])).toEqual(Object.keys(clues))
  }
})
