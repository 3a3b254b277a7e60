type BiquadKind = 'lowpass' | 'highpass' | 'bandpass'

/**
 * A second-order filter that takes one sample at a time and starts from rest.
 * Coefficients follow Robert Bristow-Johnson's Audio EQ Cookbook; the band-pass has a gain of 1 at its centre.
 */
export const createBiquad = (
  kind: BiquadKind,
  frequencyHz: number,
  sampleRateHz: number,
  q: number = Math.SQRT1_2
): ((input: number) => number) => {
  const angle = (2 * Math.PI * frequencyHz) / sampleRateHz
  const cosine = Math.cos(angle)
  const alpha = Math.sin(angle) / (2 * q)

  const numerators: Record<BiquadKind, number[]> = {
    lowpass: [(1 - cosine) / 2, 1 - cosine, (1 - cosine) / 2],
    highpass: [(1 + cosine) / 2, -1 - cosine, (1 + cosine) / 2],
    bandpass: [alpha, 0, -alpha]
  }

  const [b0, b1, b2, a1, a2] = [...numerators[kind], -2 * cosine, 1 - alpha].map(term => term / (1 + alpha))

  let delayedOnce = 0
  let delayedTwice = 0

  return (input: number): number => {
    const output = b0 * input + delayedOnce

    delayedOnce = b1 * input - a1 * output + delayedTwice
    delayedTwice = b2 * input - a2 * output

    return output
  }
}
