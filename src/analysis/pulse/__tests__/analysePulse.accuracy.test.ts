import {mode, range} from 'd3-array'

import {MAX_BPM, MIN_BPM} from '@data/models/Pulse'
import {simulateFingertip} from '@dev/fingertip/simulateFingertip'

import {analysePulse} from '../analysePulse'

const sweepRates = (options, stepBpm) =>
  range(MIN_BPM, MAX_BPM + 1, stepBpm).map(bpm => ({
    expectedBpm: bpm,
    ...analysePulse(simulateFingertip({bpm, seed: bpm / (MAX_BPM + 1), durationMs: 20_000, ...options}))
  }))

const isAccepted = result => result.bpm !== null
const getError = result => Math.abs(result.bpm - result.expectedBpm)

describe.each([
  ['a pulse shape', {}],
  ['a sine', {shape: 'sine'}],
  ['a strong dicrotic wave', {faults: ['strongDicroticWave']}],
  ['15 fps', {fps: 15}],
  ['24 fps', {fps: 24}],
  ['30% dropped frames', {faults: ['droppedFrames']}],
  ['a 3 s stall', {faults: ['stall']}],
  ['exposure steps', {faults: ['exposureSteps']}],
  ['a clipped red channel', {faults: ['clippedRed']}]
])('35 to 200 bpm with %s', (_, options) => {
  let results

  beforeAll(() => {
    results = sweepRates(options, 3)
  })

  test('at least 98% of clips are measured within 3 bpm', () => {
    const accurateResults = results.filter(isAccepted).filter(result => getError(result) <= 3)

    expect(accurateResults.length / results.length).toBeGreaterThanOrEqual(0.98)
  })

  test('no error exceeds 5 bpm', () => {
    expect(results.filter(isAccepted).filter(result => getError(result) > 5)).toEqual([])
  })
})

describe.each([
  ['noFinger', 'noFinger'],
  ['flat', 'weakSignal'],
  ['noise', 'weakSignal'],
  ['pressedHard', 'weakSignal'],
  ['shaking', 'movement'],
  ['irregular', 'irregular']
])('35 to 200 bpm with the fault %s', (fault, expectedReason) => {
  let results

  beforeAll(() => {
    results = sweepRates({faults: [fault]}, 8)
  })

  test('every clip is rejected', () => {
    expect(results.filter(isAccepted)).toEqual([])
  })

  test(`the most frequent reason is ${expectedReason}`, () => {
    expect(mode(results.map(result => result.reason))).toBe(expectedReason)
  })
})
