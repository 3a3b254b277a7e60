/** Mean squares, in steps of 16-bit audio. */
export interface SoundPower {
  bandPower: number
  totalPower: number
}

/** 50 ms of sound, which began after `atSec` seconds of listening. */
export interface SoundFrame extends SoundPower {
  atSec: number
}

/** A frame with the level of the room around it. */
export interface FrameInRoom extends SoundFrame {
  floor: SoundPower
}
