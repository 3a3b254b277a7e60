/** Frames are resampled to this rate, whatever the camera delivers. */
export const SAMPLE_HZ = 30

export const BAND_LOW_HZ = 0.7
export const BAND_HIGH_HZ = 3.5
