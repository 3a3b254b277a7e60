import {range} from 'd3-array'

import {createActivityMeter} from '@analysis/activity/createActivityMeter'

import {simulateActivity} from '../simulateActivity'
import {toMotionSamples} from '../toMotionSamples'

const NIGHTS = [
  ['a simulated night', simulateActivity({seed: 1, sleeper: 'restless', epochs: 200})],
  ['a night that never rests at zero', range(100).map(at => [0.0705, 0.0837, 2.76][at % 3])],
  ['counts of any size', [950, 0, 0.0001, ...new Array(50).fill(240), 0]]
]

describe.each([300, 7])('fed %i samples at a time, the meter reads back', batch => {
  test.each(NIGHTS)('%s', (_, activity) => {
    const samples = activity.flatMap((value, at) => toMotionSamples(value, 1.8e9 + 30 * at))
    const meter = createActivityMeter()
    const measured = []

    for (const from of range(0, samples.length, batch)) {
      samples.slice(from, from + batch).forEach(meter.add)

      if (from + batch >= 300 * (measured.length + 1)) measured.push(meter.closeEpoch())
    }

    expect(measured).toEqual(activity)
  })
})
