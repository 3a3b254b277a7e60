import {range} from 'd3-array'
import fc from 'fast-check'

import {createBedroomSound} from '@dev/sleeper/createBedroomSound'

import {createSnoreDetector} from '../createSnoreDetector'
import {mixInto, RATE, render, room, silence, sine, withSnoresAt} from './sounds'

const hear = (...epochs) => {
  const detector = createSnoreDetector()

  const sounds = epochs.map(samples => {
    detector.add(samples, RATE)

    return detector.closeEpoch()
  })

  return {sounds, snores: sounds.map(sound => sound && sound.snores), bursts: detector.burstCount()}
}

const withOffset = samples => samples.map(sample => sample + 5000)

describe('an epoch', () => {
  test('has the level of its sound, whatever the DC offset', () => {
    const tone = render(() => time => sine(1000, time), 30, 60)
    const fullScale = silence(30).map((_, index) => (index % 2 ? 32767 : -32768))

    expect(hear(tone, withOffset(tone), silence(30), fullScale).sounds.map(sound => sound.soundDb)).toEqual([
      60, 60, 0, 90
    ])
  })

  test('is null when under half of it was heard', () => {
    expect(hear(room(0), room(14), room(16), room(30), room(0)).snores).toEqual([null, null, 0, 0, null])
  })

  test('is the same for any chunk size', () => {
    const sampleRate = 11025
    const samples = createBedroomSound({seed: 3, sampleRate})(30, true)

    const inChunks = size => {
      const detector = createSnoreDetector()

      range(0, samples.length, size).forEach(from => detector.add(samples.subarray(from, from + size), sampleRate))

      return detector.closeEpoch()
    }

    const whole = inChunks(samples.length)

    expect(whole.snores).toBeGreaterThan(5)
    fc.assert(
      fc.property(fc.integer({min: 1, max: 20000}), size => expect(inChunks(size)).toEqual(whole)),
      {seed: 1, numRuns: 12, examples: [[1]]}
    )
  })

  test('survives a change of sample rate', () => {
    const detector = createSnoreDetector()

    for (const sampleRate of [48000, 16000])
      detector.add(createBedroomSound({seed: 1, sampleRate})(8, false), sampleRate)

    expect(detector.closeEpoch()).toEqual({soundDb: 32, snores: 0})
  })

  test('that is left open holds only its last minute', () => {
    expect(hear(withSnoresAt(room(200), range(1, 198, 4))).snores[0]).toBeLessThanOrEqual(15)
  })

  test.each([7999, 0, NaN])('refuses a sample rate of %d', sampleRate => {
    expect(() => createSnoreDetector().add(room(1), sampleRate)).toThrow('8000 Hz or more')
  })
})

describe('the rhythm', () => {
  const ending = () => withSnoresAt(room(30), [19, 23, 27])
  const beginning = seconds => withSnoresAt(room(seconds), [1, 5, 9])

  test('carries from one epoch into the next', () => {
    expect(hear(ending(), beginning(30)).snores).toEqual([0, 3])
  })

  test('does not carry across a pause', () => {
    expect(hear(ending(), room(0), beginning(30)).snores).toEqual([0, null, 0])
    expect(hear(ending(), beginning(18)).snores).toEqual([0, 0])
    expect(hear(ending().subarray(12 * RATE), beginning(30)).snores).toEqual([0, 0])
  })

  test.each([0.8, 1, 1.4, 1.8, 1.95])('counts a snore across the boundary once, starting at %d s', firstSec => {
    const starts = range(firstSec, 58.5, 4)
    const minute = withSnoresAt(room(60), starts)
    const {snores, bursts} = hear(minute.subarray(0, 30 * RATE), minute.subarray(30 * RATE))

    expect(bursts).toBe(starts.length)
    expect(snores[0] + snores[1]).toBe(starts.length)
  })

  test('is found in someone who snores both in and out', () => {
    const starts = range(1, 26, 5).flatMap(inSec => [inSec, inSec + 1.6])

    expect(hear(withSnoresAt(room(30), starts, 1)).snores).toEqual([starts.length])
  })

  test('is not broken by a faint breath out now and then', () => {
    const breathsOut = withSnoresAt(silence(30), [7.6, 17.6], 0.8).map(sample => sample / 4)
    const samples = mixInto(withSnoresAt(room(30), range(1, 28, 5)), breathsOut)

    expect(hear(samples)).toMatchObject({snores: [6], bursts: 8})
  })

  test.each([
    ['uneven', [1, 3, 10, 14, 25, 27.5]],
    ['too slow', [0.5, 9.8, 19.1, 28.4]]
  ])('is not found in bursts that are %s', (_, starts) => {
    expect(hear(withSnoresAt(room(30), starts))).toMatchObject({snores: [0], bursts: starts.length})
  })
})

describe('a short clip', () => {
  const clip = () => withSnoresAt(room(5), [0.5, 3.2])
  const padded = samples => Int16Array.from([...silence(1), ...samples, ...silence(3)])

  test.each([
    ['with two snores', clip, 2],
    ['that begins in a snore', () => clip().subarray(1.1 * RATE), 2],
    ['that ends in a snore', () => clip().subarray(0, 3.9 * RATE), 2],
    ['with a DC offset', () => withOffset(clip()), 2],
    ['padded with digital silence', () => padded(withOffset(clip())), 2],
    ['through a noise gate', () => withSnoresAt(silence(5), [0.5, 3.2]), 2],
    ['of the room alone', () => room(2), 0],
    ['of the room, padded', () => padded(withOffset(room(4))), 0],
    ['of digital silence', () => silence(5), 0],
    ['with too brief a sound', () => withSnoresAt(room(5), [1], 0.12), 0],
    ['with too long a sound', () => withSnoresAt(room(8), [1], 4), 0]
  ])('%s has the right number of bursts', (_, samples, bursts) => {
    expect(hear(samples()).bursts).toBe(bursts)
  })
})
