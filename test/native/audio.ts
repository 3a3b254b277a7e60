import {Platform} from 'react-native'

import {createExpoModule} from './createExpoModule'
import {createState} from './createState'
import {getPermission, requestPermission} from './permissions'

// `session` models AVAudioSession, as expo-audio's AudioModule.swift and AudioStream.swift configure it.
export const audioState = createState(() => ({
  session: {category: 'ambient', mode: 'default'},
  players: [] as AudioPlayer[],
  streams: [] as AudioStream[],
  mediaVolume: 1
}))

class AudioPlayer extends globalThis.expo.SharedObject {
  loop = false
  paused = true
  volume = 1
  /** If true, `currentTime` does not advance, as for a corrupt file. */
  isStalled = false
  startedAt = 0
  stateAtPlay = null

  constructor(source, updateInterval, keepAudioSessionActive) {
    super()
    Object.assign(this, {source, updateInterval, keepAudioSessionActive})
    audioState.players.push(this)
  }

  get currentTime() {
    return this.paused || this.isStalled ? 0 : (Date.now() - this.startedAt) / 1000
  }

  play = jest.fn(() => {
    this.paused = false
    this.startedAt = Date.now()
    this.stateAtPlay = {...audioState.session, volume: this.volume, mediaVolume: audioState.mediaVolume}
  })

  pause = jest.fn(() => {
    this.paused = true
  })

  remove = jest.fn()
  release = jest.fn()
  setActiveForLockScreen = jest.fn()

  emitStatus(overrides = {}) {
    this.emit('playbackStatusUpdate', {playing: !this.paused, isLoaded: true, duration: 10, error: null, ...overrides})
  }
}

class AudioStream extends globalThis.expo.SharedObject {
  isStreaming = false

  constructor(options) {
    super()
    Object.assign(this, {options})
    audioState.streams.push(this)
  }

  start = jest.fn(async () => {
    // Native `start` runs on another queue, whereas `stop` is synchronous.
    await Promise.resolve()
    this.isStreaming = true
    if (Platform.OS === 'ios') audioState.session = {category: 'record', mode: 'measurement'}
  })

  stop = jest.fn(() => {
    this.isStreaming = false
  })

  release = jest.fn()
}

export const ExpoAudio = createExpoModule('ExpoAudio', {
  AudioPlayer,
  AudioStream,
  AudioRecorder: class {},
  getRecordingPermissionsAsync: () => getPermission('microphone'),
  requestRecordingPermissionsAsync: () => requestPermission('microphone'),

  setAudioModeAsync: jest.fn(async ({playsInSilentMode, interruptionMode}) => {
    audioState.session = {
      category: playsInSilentMode ? 'playback' : 'ambient',
      mode: interruptionMode === 'doNotMix' ? 'default' : audioState.session.mode
    }
  })
})

export const VolumeManager = {
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  getVolume: jest.fn(async () => ({volume: audioState.mediaVolume})),

  setVolume: jest.fn(volume => {
    audioState.mediaVolume = volume
  })
}

export const getActivePlayers = () => audioState.players.filter(player => !player.paused)

export const findActivePlayer = uri => getActivePlayers().find(player => player.source.uri === uri)
