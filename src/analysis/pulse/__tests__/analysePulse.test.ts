import {range} from 'd3-array'
import fc from 'fast-check'

import {simulateFingertip} from '@dev/fingertip/simulateFingertip'

import {analysePulse} from '../analysePulse'

const film = options => simulateFingertip({bpm: 60, seed: 1, durationMs: 20_000, ...options})

const sweep = (options, stepBpm) =>
  range(35, 201, stepBpm).map(bpm => ({trueBpm: bpm, ...analysePulse(film({bpm, seed: bpm / 201, ...options}))}))

const isWithin = limit => result => result.bpm !== null && Math.abs(result.bpm - result.trueBpm) <= limit
const isWrong = result => result.bpm !== null && !isWithin(5)(result)

const draw = blood =>
  range(600).map(at => ({timeMs: (at * 1000) / 30, red: 200 - 2 * blood(at / 30), green: 0, blue: 0}))

const humps = (timesSec, heightOf = () => 1) =>
  draw(now =>
    timesSec.reduce((total, time, index) => total + heightOf(index) * Math.exp(-(((now - time) / 0.1) ** 2)), 0)
  )

describe('from 35 to 200 bpm', () => {
  test.each([
    ['a pulse', {}],
    ['a sine', {shape: 'sine'}],
    ['a strong second hump', {faults: ['strongDicroticWave']}],
    ['15 fps', {fps: 15}],
    ['24 fps', {fps: 24}],
    ['30% dropped frames', {faults: ['droppedFrames']}],
    ['a stall of 3 s', {faults: ['stall']}],
    ['exposure steps', {faults: ['exposureSteps']}],
    ['a clipped red channel', {faults: ['clippedRed']}]
  ])('%s: 98 in 100 are within 3 bpm and none is wrong', (_, options) => {
    const results = sweep(options, 3)

    expect(results.filter(isWithin(3)).length / results.length).toBeGreaterThanOrEqual(0.98)
    expect(results.filter(isWrong)).toEqual([])
  })

  test.each([
    ['noFinger', 'noFinger'],
    ['flat', 'weakSignal'],
    ['noise', 'weakSignal'],
    ['pressedHard', 'weakSignal'],
    ['shaking', 'movement'],
    ['irregular', 'irregular']
  ])('%s gives no number, mostly as %s', (fault, reason) => {
    const results = sweep({faults: [fault]}, 8)

    expect(results.filter(result => result.bpm !== null)).toEqual([])
    expect(results.filter(result => result.reason === reason).length).toBeGreaterThan(results.length / 2)
  })
})

test.each(['pulse', 'sine'])('a %s at 60 bpm reads as 60', shape => {
  expect(analysePulse(film({shape})).bpm).toBeCloseTo(60, 0)
})

test('a second hump exactly between two beats does not double the rate', () => {
  expect(analysePulse(humps(range(0, 21, 0.5), index => (index % 2 ? 0.7 : 1))).bpm).toBeCloseTo(60, 0)
})

test('long and short intervals in turn do not halve the rate', () => {
  const timesSec = range(38).map(beat => beat * 0.55 + (beat % 2) * 0.06)

  expect(analysePulse(humps(timesSec)).bpm).toBeCloseTo(60 / 0.55, 0)
})

test.each([
  [0.12, null],
  [0.18, 'irregular']
])('intervals that vary by %d give the reason %s', (variation, reason) => {
  let timeSec = 0
  const timesSec = range(25).map(beat => (timeSec += 0.85 * (1 + Math.SQRT2 * variation * Math.sin(beat * 1.1))))

  expect(analysePulse(humps(timesSec)).reason).toBe(reason)
})

test('a steady flicker that outshines the pulse is not taken for it', () => {
  const frames = film({}).map(frame => ({...frame, red: frame.red + 2 * Math.sin(2 * Math.PI * 0.0025 * frame.timeMs)}))

  expect(analysePulse(frames)).toEqual({bpm: null, reason: 'ambiguous'})
})

test.each([28, 230])('a rate of %d is neither reported nor folded into the range', bpm => {
  expect(analysePulse(film({bpm})).bpm).toBeNull()
})

test.each([
  ['no frames', []],
  ['five seconds', film({durationMs: 5000})],
  ['five frames a second', film({fps: 5})],
  ['timestamps in seconds', film({}).map(frame => ({...frame, timeMs: frame.timeMs / 1e3}))],
  ['timestamps in nanoseconds', film({}).map(frame => ({...frame, timeMs: frame.timeMs * 1e6}))]
])('%s are too few frames', (_, frames) => {
  expect(analysePulse(frames)).toEqual({bpm: null, reason: 'tooFewFrames'})
})

test('the finger check can be skipped for frames that are not red', () => {
  const frames = film({}).map(frame => ({...frame, blue: 220}))

  expect(analysePulse(frames).reason).toBe('noFinger')
  expect(analysePulse(frames, {skipFingerCheck: true}).bpm).toBeCloseTo(60, 0)
})

test('neither the start of the clock nor repeated frames change the rate', () => {
  const frames = film({bpm: 72})

  fc.assert(
    fc.property(fc.integer({min: -1e9, max: 2e12}), startMs => {
      const doubled = frames.flatMap(frame => Array(2).fill({...frame, timeMs: startMs + frame.timeMs}))

      expect(analysePulse(doubled).bpm).toBeCloseTo(72, 0)
    }),
    {seed: 1, numRuns: 10}
  )
})
