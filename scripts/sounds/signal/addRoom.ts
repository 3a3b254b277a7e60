import {type Audio, toSamples} from './audio'
import {chain, type Filter, filterLoop, lowpass} from './filters'
import {blend} from './mixing'

export interface Room {
  decaySec: number
  /** The level of the echoes against the direct sound. */
  wetDb: number
}

// In samples. They are primes, so that the echoes do not pile up into a pitch.
const ECHO_DELAYS = [557, 613, 677, 743, 809, 877, 953, 1021, 1103, 1187, 1277, 1361]
const DIFFUSER_DELAYS = [307, 239, 181, 127]
const DIFFUSION = 0.55
const WALL_CUTOFF_HZ = 5500

const echo = (delay: number, decaySec: number): Filter => {
  const line = new Float64Array(delay)
  const feedback = 1000 ** (-delay / toSamples(decaySec))
  const wall = lowpass(WALL_CUTOFF_HZ, 0.5)

  let position = 0

  return input => {
    const output = wall(line[position])

    line[position] = input + output * feedback
    position = (position + 1) % delay

    return output
  }
}

const diffuser = (delay: number): Filter => {
  const line = new Float64Array(delay)

  let position = 0

  return input => {
    const output = line[position] - DIFFUSION * input

    line[position] = input + DIFFUSION * output
    position = (position + 1) % delay

    return output
  }
}

/** Schroeder's reverberator: repeating echoes side by side, smeared by all-pass filters in a row. */
export const addRoom = (loop: Audio, {decaySec, wetDb}: Room): Audio => {
  const echoes = ECHO_DELAYS.map(delay => echo(delay, decaySec))
  const walls: Filter = input => echoes.reduce((total, reflect) => total + reflect(input), 0)

  return blend([loop, 0], [filterLoop(loop, chain(walls, ...DIFFUSER_DELAYS.map(diffuser))), wetDb])
}
