import {createBiquad} from '../signal/createBiquad'

export const FRAME_SEC = 0.05

const BAND_LOW_HZ = 50
const BAND_HIGH_HZ = 500
// Samples are averaged down to about this rate first, so the filters cost the same on every phone.
const FILTER_RATE_HZ = 4000
// Two sections with these make a fourth-order Butterworth filter.
const STEEP_Q = [0.5412, 1.3066]

/** Calls `onFrame` every 50 ms with the mean square of the snore band and of the whole sound, less any DC offset. */
export const createBandMeter = (
  sampleRate: number,
  onFrame: (bandPower: number, totalPower: number) => void
): ((samples: Int16Array) => void) => {
  const groupSize = Math.floor(sampleRate / FILTER_RATE_HZ)
  const groupRate = sampleRate / groupSize
  const groupsPerFrame = Math.round(groupRate * FRAME_SEC)
  const frameSize = groupsPerFrame * groupSize

  const highPass = createBiquad('highpass', BAND_LOW_HZ, groupRate)
  const [firstLowPass, secondLowPass] = STEEP_Q.map(q => createBiquad('lowpass', BAND_HIGH_HZ, groupRate, q))

  let offset: number | undefined
  let carried = {grouped: 0, groupSum: 0, groups: 0, frameSum: 0, squares: 0, bandSquares: 0}

  return samples => {
    // Without a JIT, locals are much faster than a closure's variables, and an index than an iterator.
    let {grouped, groupSum, groups, frameSum, squares, bandSquares} = carried

    for (let index = 0, {length} = samples; index < length; index++) {
      const sample = samples[index]

      groupSum += sample
      squares += sample * sample

      if (++grouped < groupSize) continue

      // Starting the filters from the first value keeps a DC offset from ringing them.
      offset ??= groupSum

      const inBand = secondLowPass(firstLowPass(highPass((groupSum - offset) / groupSize)))

      bandSquares += inBand * inBand
      frameSum += groupSum
      grouped = groupSum = 0

      if (++groups < groupsPerFrame) continue

      onFrame(bandSquares / groups, squares / frameSize - (frameSum / frameSize) ** 2)
      groups = frameSum = squares = bandSquares = 0
    }

    carried = {grouped, groupSum, groups, frameSum, squares, bandSquares}
  }
}
