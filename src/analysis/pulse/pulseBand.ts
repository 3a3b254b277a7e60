/** Frames are resampled to this rate, whatever the camera delivers. */
export const SAMPLE_HZ = 30

export const BAND_LOW_HZ = 0.7
export const BAND_HIGH_HZ = 3.5

/** Faster than this, a beat's overtones lie well outside the band, and any wobble has the shape of a beat. */
export const SHAPELESS_ABOVE_BPM = 120
