import {SECOND_MS} from '@constants/time'

/** Frames are resampled to this rate, independent of the camera's frame rate. */
export const SAMPLE_RATE_HZ = 30
export const SAMPLE_INTERVAL_MS = SECOND_MS / SAMPLE_RATE_HZ

export const BAND_LOW_HZ = 0.7
export const BAND_HIGH_HZ = 3.5

/** Above this rate the band-pass removes all harmonics, so narrowband noise also correlates with the beat template. */
export const SINUSOIDAL_ABOVE_BPM = 120
