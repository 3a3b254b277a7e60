/** One accelerometer reading, in g, stamped in seconds on the sensor's own clock. */
export interface MotionSample {
  x: number
  y: number
  z: number
  timestamp: number
}

/** What the microphone heard in one epoch. */
export interface EpochSound {
  /** Whole decibels above the smallest step of 16-bit audio, 0 to 90. */
  soundDb: number
  /** Snore-like bursts that repeated at a breathing pace. */
  snores: number
}

/** The 30 s that begin `index` epochs after the night's start. Null means not sensed, or not listened to. */
export interface Epoch {
  index: number
  activity: number | null
  soundDb: number | null
  snores: number | null
}

/** One value per epoch from the night's start, null in a gap. */
export type EpochSeries = (number | null)[]

/** A finished night's epochs. The sound columns are empty when the night was never listened to. */
export interface EpochColumns {
  activity: EpochSeries
  soundDb: EpochSeries
  snores: EpochSeries
}
