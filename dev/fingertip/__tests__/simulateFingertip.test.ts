import {max, min, pairs} from 'd3-array'

import {FINGERTIP_FAULTS, simulateFingertip} from '../simulateFingertip'

const createFrames = (options = {}) => simulateFingertip({bpm: 60, seed: 1, durationMs: 20_000, ...options})
const getFrameGapsMs = frames => pairs(frames, (previous, next) => next.timeMs - previous.timeMs)

test('the same seed produces the same frames', () => {
  expect(createFrames({seed: 2})).toEqual(createFrames({seed: 2}))
})

test('a different seed produces different frames', () => {
  expect(createFrames({seed: 2})).not.toEqual(createFrames({seed: 3}))
})

describe.each(FINGERTIP_FAULTS)('the fault %s', fault => {
  const frames = createFrames({faults: [fault]})

  test('changes the frames', () => {
    expect(frames).not.toEqual(createFrames())
  })

  test('keeps channel values within 0 to 255', () => {
    const values = frames.flatMap(({red, green, blue}) => [red, green, blue])

    expect(values.every(value => value >= 0 && value <= 255)).toBe(true)
  })

  test('keeps timestamps strictly increasing', () => {
    expect(min(getFrameGapsMs(frames))).toBeGreaterThan(0)
  })
})

test('fps sets the frame count', () => {
  expect(createFrames({fps: 15})).toHaveLength(300)
})

test('droppedFrames removes about 30% of the frames', () => {
  expect(createFrames({faults: ['droppedFrames']}).length / createFrames().length).toBeCloseTo(0.7, 1)
})

test('stall leaves a frame gap of at least 3 s', () => {
  expect(max(getFrameGapsMs(createFrames({faults: ['stall']})))).toBeGreaterThanOrEqual(3000)
})
