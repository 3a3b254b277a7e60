export const MIN_BPM = 35
export const MAX_BPM = 200

/** One camera frame, reduced to its mean channel values (0 to 255). */
export interface FrameSample {
  timeMs: number
  red: number
  green: number
  blue: number
}

export interface PulseReading {
  id: string
  takenAt: string
  /** The IANA zone it was taken in. */
  timeZone: string
  bpm: number
  durationSec: number
  nightId: string | null
  updatedAt: string
}
