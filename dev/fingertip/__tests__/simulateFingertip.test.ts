import {max, pairs} from 'd3-array'

import {FINGERTIP_FAULTS, simulateFingertip} from '../simulateFingertip'

const film = options => simulateFingertip({bpm: 60, seed: 1, durationMs: 20_000, ...options})

test('the seed decides the clip', () => {
  expect(film({})).toEqual(film({}))
  expect(film({seed: 2})).not.toEqual(film({}))
})

test.each(FINGERTIP_FAULTS)('%s changes the clip, which a camera could still have filmed', fault => {
  const frames = film({faults: [fault]})
  const channels = frames.flatMap(({red, green, blue}) => [red, green, blue])

  expect(frames).not.toEqual(film({}))
  expect(channels.every(value => value >= 0 && value <= 255)).toBe(true)
  expect(pairs(frames).every(([before, after]) => after.timeMs > before.timeMs)).toBe(true)
})

test('frames go missing as asked', () => {
  const gapsMs = pairs(film({faults: ['stall']}), (before, after) => after.timeMs - before.timeMs)

  expect(film({fps: 15})).toHaveLength(300)
  expect(film({faults: ['droppedFrames']}).length / 600).toBeCloseTo(0.7, 1)
  expect(max(gapsMs)).toBeGreaterThanOrEqual(3000)
})
