/** Activity is a sum over samples at this rate, whatever rate the sensor delivers. */
export const SAMPLE_RATE_HZ = 10

/** A quiet sensor's floor: only what passes it is movement. */
export const NOISE_FLOOR_G = 0.01
