import {clamp} from '@utility/clamp'

const FULL_SCALE = 32767

/** A wave as 16-bit samples whose RMS is `levelDb` above the smallest step. */
export const scaleToLevel = (wave: Float32Array, levelDb: number): Int16Array => {
  const rms = Math.sqrt(wave.reduce((squares, value) => squares + value * value, 0) / wave.length)
  const gain = 10 ** (levelDb / 20) / rms

  return new Int16Array(wave.map(value => clamp(Math.round(value * gain), -FULL_SCALE, FULL_SCALE)))
}
