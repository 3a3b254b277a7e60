import {cumsum, range, sum} from 'd3-array'
import fc from 'fast-check'

import {simulateFingertip} from '@dev/fingertip/simulateFingertip'

import {analysePulse} from '../analysePulse'

const createFrames = (options = {}) => simulateFingertip({bpm: 60, seed: 1, durationMs: 20_000, ...options})

const createSignalFrames = getBloodVolume =>
  range(0, 20, 1 / 30).map(timeSec => ({
    timeMs: timeSec * 1000,
    red: 200 - 2 * getBloodVolume(timeSec),
    green: 0,
    blue: 0
  }))

/** Creates frames with a Gaussian peak at each of `peakTimesSec`. */
const createPeakFrames = (peakTimesSec, getHeight = () => 1) =>
  createSignalFrames(timeSec =>
    sum(peakTimesSec, (peakSec, index) => getHeight(index) * Math.exp(-(((timeSec - peakSec) / 0.1) ** 2)))
  )

const createIrregularFrames = variation =>
  createPeakFrames(cumsum(range(25), index => 0.85 * (1 + Math.SQRT2 * variation * Math.sin(index * 1.1))))

const mapTimestamps = (frames, mapTime) => frames.map(frame => ({...frame, timeMs: mapTime(frame.timeMs)}))

describe('rate', () => {
  test.each(['pulse', 'sine'])('a 60 bpm %s is measured as 60 bpm', shape => {
    expect(analysePulse(createFrames({shape})).bpm).toBeCloseTo(60, 0)
  })

  test('a dicrotic wave at half the period does not double the rate', () => {
    const frames = createPeakFrames(range(0, 21, 0.5), index => (index % 2 ? 0.6 : 1))

    expect(analysePulse(frames).bpm).toBeCloseTo(60, 0)
  })

  test('a dicrotic wave at half the period and 80% of the height is rejected as ambiguous', () => {
    const frames = createPeakFrames(range(0, 21, 0.5), index => (index % 2 ? 0.8 : 1))

    expect(analysePulse(frames)).toEqual({bpm: null, reason: 'ambiguous'})
  })

  test('a 36 bpm pulse with a dominant second harmonic is rejected instead of doubled', () => {
    const frames = createSignalFrames(timeSec => {
      const phase = 2 * Math.PI * 0.6 * timeSec

      return 0.4 * Math.cos(phase) + Math.sin(2 * phase)
    })

    expect(analysePulse(frames)).toEqual({bpm: null, reason: 'ambiguous'})
  })

  test('alternating intervals do not halve the rate', () => {
    const frames = createPeakFrames(range(38).map(index => index * 0.55 + (index % 2) * 0.06))

    expect(analysePulse(frames).bpm).toBeCloseTo(60 / 0.55, 0)
  })

  test.each([28, 230])('the out-of-range rate %d bpm is rejected', bpm => {
    expect(analysePulse(createFrames({bpm})).bpm).toBeNull()
  })

  test('flicker with a higher amplitude than the pulse is rejected as ambiguous', () => {
    const getFlicker = timeMs => 2 * Math.sin((2 * Math.PI * 2.5 * timeMs) / 1000)
    const frames = createFrames().map(frame => ({...frame, red: frame.red + getFlicker(frame.timeMs)}))

    expect(analysePulse(frames)).toEqual({bpm: null, reason: 'ambiguous'})
  })
})

describe('interval variation', () => {
  test('12% is accepted', () => {
    expect(analysePulse(createIrregularFrames(0.12)).reason).toBeNull()
  })

  test('18% is rejected as irregular', () => {
    expect(analysePulse(createIrregularFrames(0.18)).reason).toBe('irregular')
  })
})

describe('frames with low red saturation', () => {
  const frames = createFrames().map(frame => ({...frame, blue: 220}))

  test('are rejected as noFinger', () => {
    expect(analysePulse(frames).reason).toBe('noFinger')
  })

  test('are measured with skipFingerCheck', () => {
    expect(analysePulse(frames, {skipFingerCheck: true}).bpm).toBeCloseTo(60, 0)
  })
})

describe('timestamps', () => {
  const frames = createFrames()

  test.each([
    ['no frames', []],
    ['a duration of 5 s', createFrames({durationMs: 5000})],
    ['5 fps', createFrames({fps: 5})],
    ['timestamps in seconds', mapTimestamps(frames, timeMs => timeMs / 1e3)],
    ['timestamps in nanoseconds', mapTimestamps(frames, timeMs => timeMs * 1e6)]
  ])('a clip with %s is rejected as tooFewFrames', (_, invalidFrames) => {
    expect(analysePulse(invalidFrames)).toEqual({bpm: null, reason: 'tooFewFrames'})
  })

  test('duplicate frames do not change the result', () => {
    expect(analysePulse(frames.flatMap(frame => [frame, frame]))).toEqual(analysePulse(frames))
  })

  test('a constant offset does not change the rate', () => {
    fc.assert(
      fc.property(fc.integer({min: -1e9, max: 2e12}), offsetMs => {
        expect(analysePulse(mapTimestamps(frames, timeMs => timeMs + offsetMs)).bpm).toBeCloseTo(60, 0)
      }),
      {seed: 1, numRuns: 10}
    )
  })
})
