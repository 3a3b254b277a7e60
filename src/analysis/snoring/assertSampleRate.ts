const MIN_SAMPLE_RATE_HZ = 8000

export const assertSampleRate = (sampleRate: number): void => {
  if (sampleRate >= MIN_SAMPLE_RATE_HZ) return

  throw new RangeError(`The sample rate must be ${MIN_SAMPLE_RATE_HZ} Hz or more, not ${sampleRate} Hz.`)
}
