import {range} from 'd3-array'
import {randomLcg} from 'd3-random'

import {join, mixInto, RATE, render, room, SOURCES, speech, withSnoresAt} from '@analysis/snoring/__tests__/sounds'
import {createBedroomSound} from '@dev/sleeper/createBedroomSound'

import {detectSnores} from '../detectSnores'

test.each([
  {sampleRate: 8000, breathSec: 2.2, pitchHz: 140, snoreDb: 50},
  {sampleRate: 8000, breathSec: 7, pitchHz: 35, snoreDb: 60},
  {sampleRate: 11025, breathSec: 3, pitchHz: 260, snoreDb: 72},
  {sampleRate: 16000, breathSec: 4, pitchHz: 90, snoreDb: 40},
  {sampleRate: 44100, breathSec: 5, pitchHz: 60, snoreDb: 46},
  {sampleRate: 48000, breathSec: 3.5, pitchHz: 110, snoreDb: 66}
])('ten minutes of snoring in two spells are timed within a tenth: %j', options => {
  const next = createBedroomSound({seed: 7, ...options})
  const samples = join(next(47, false), next(385, true), next(101, false), next(215, true), next(40, false))

  expect(Math.abs(detectSnores(samples, options.sampleRate).snoreMin - 10)).toBeLessThanOrEqual(1)
})

test('uneven snoring that misses one breath in ten is timed within a tenth', () => {
  const random = randomLcg(3)
  const starts = range(1, 597, 4.2)
    .map(atSec => atSec + random())
    .filter(() => random() > 0.1)

  expect(detectSnores(withSnoresAt(room(600), starts), RATE).snoreMin).toBeGreaterThanOrEqual(9)
})

test.each(Object.keys(SOURCES))('%s gives no snore minute', name => {
  expect(detectSnores(mixInto(room(300), render(SOURCES[name], 300)), RATE).snoreMin).toBe(0)
})

test('speech through a wall passes for snoring in at most a tenth of its minutes', () => {
  expect(detectSnores(mixInto(room(1200), render(speech, 1200)), RATE).snoreMin).toBeLessThanOrEqual(2)
})

test.each(['a steady fan', 'a cycling fridge', 'a ticking clock'])('snoring is heard over %s', name => {
  const snoring = createBedroomSound({seed: 5, sampleRate: RATE})(180, true)

  expect(detectSnores(mixInto(snoring, render(SOURCES[name], 180, 42)), RATE).snoreMin).toBe(3)
})
