/** A bundled asset's module id, or a local file. */
export type SoundSource = number | {uri: string}

/** How playback interacts with other apps' audio. */
export type InterruptionMode = 'doNotMix' | 'duckOthers' | 'mixWithOthers'

export interface PlayerStatus {
  isPlaying: boolean
  /** The source is loaded and its duration is positive. */
  isReady: boolean
  hasFailed: boolean
}

export interface PlayerOptions {
  /** Title of Android's media notification, without which Android stops background playback. */
  lockScreenTitle?: string
  onStatus?: (status: PlayerStatus) => void
}

/** Plays one sound in a loop. */
export interface Player {
  play: () => void
  setVolume: (volume: number) => void
  /** Returns the playback position in seconds. */
  getPosition: () => number
  release: () => void
}

export interface Speaker {
  /** Configures the audio session for background playback that ignores the silent switch. */
  setMode: (interruptionMode: InterruptionMode) => Promise<void>
  createPlayer: (source: SoundSource, options?: PlayerOptions) => Player
}

export type SampleListener = (samples: Int16Array, sampleRate: number) => void

export interface Microphone {
  /** True if playback is impossible while recording, as on iOS. */
  blocksPlayback: boolean
  start: (onSamples: SampleListener) => Promise<void>
  stop: () => Promise<void>
}

/** The system's media volume, from 0 to 1. A player's volume is multiplied by it. */
export interface MediaVolume {
  get: () => Promise<number>
  set: (volume: number) => Promise<void>
}
