import {createStore, StoreApi} from 'zustand'

import {AlarmSound} from '@constants/alarmSounds'
import {Soundscape} from '@constants/soundscapes'
import {MINUTE_MS} from '@constants/time'
import {AlarmTone} from '@data/models/OpenNight'
import {Song} from '@data/models/Settings'
import {createAlarmPlayback} from '@service/alarm/createAlarmPlayback'
import {AudioSession, Playback} from '@service/audio/createAudioSession'
import {createLoopPlayback} from '@service/audio/createLoopPlayback'
import {findSong} from '@service/media/findSong'
import {importSong, SongErrorCode} from '@service/media/importSong'
import {Services} from '@service/Services'
import {ignoreErrors} from '@utility/ignoreErrors'

import {SettingsStore} from '../settings/createSettingsStore'

export const ALARM_TEST_ID = 'alarmTest'

interface SoundState {
  /** The active soundscape and the end of its fade-out. */
  playing: {soundscape: Soundscape; endsAt: number | null} | null
  previewId: string | null
  actions: {
    /** Starts playback and restarts the fade-out timer. */
    playSoundscape: (soundscape: Soundscape) => void
    stopSoundscape: () => void
    previewSound: (sound: AlarmSound) => void
    previewSoundscape: (soundscape: Soundscape) => void
    /** Resolves to false if the file is missing. */
    previewSong: (song: Song) => Promise<boolean>
    /** Uses the same playback as the real alarm. */
    testAlarm: (tone: AlarmTone) => void
    stopPreview: () => void
    pickSong: () => Promise<SongErrorCode | null>
  }
}

export type SoundStore = StoreApi<SoundState>

export const createSoundStore = (services: Services, audio: AudioSession, settingsStore: SettingsStore): SoundStore =>
  createStore<SoundState>()((set, get) => {
    const {appState, clock, mediaStore} = services
    const volume = {get: (): number => settingsStore.getState().settings.volume, subscribe: settingsStore.subscribe}

    const setPreview = (previewId: string | null, playback: Playback | null): void => {
      set({previewId})
      audio.setPlayback('preview', playback)
    }

    const stopPreview = (): void => setPreview(null, null)

    const stopSoundscape = (): void => {
      set({playing: null})
      audio.setPlayback('soundscape', null)
    }

    const playSoundscape = (soundscape: Soundscape): void => {
      const {fadeOutMin} = settingsStore.getState().settings
      const endsAt = fadeOutMin === null ? null : clock.now() + fadeOutMin * MINUTE_MS
      const {asset: source, name: title} = soundscape

      stopPreview()
      set({playing: {soundscape, endsAt}})
      audio.setPlayback(
        'soundscape',
        createLoopPlayback(services, {source, title, endsAt, volume, onEnd: stopSoundscape})
      )
    }

    const previewSong = async ({id}: Song): Promise<boolean> => {
      setPreview(id, null)

      const source = await ignoreErrors(() => findSong(mediaStore, id))

      if (get().previewId !== id) return true
      if (source) setPreview(id, createLoopPlayback(services, {source, onEnd: stopPreview}))
      else stopPreview()

      return Boolean(source)
    }

    const pickSong = async (): Promise<SongErrorCode | null> => {
      stopPreview()

      const song = await importSong(services).catch((): SongErrorCode => 'copyFailed')

      if (song === null || typeof song === 'string') return song

      const {settings, actions} = settingsStore.getState()
      const previousSong = settings.song

      actions.setFields({song, usesSongAsAlarm: true})
      if (previousSong) await ignoreErrors(() => mediaStore?.remove(previousSong.id))

      return null
    }

    appState.subscribe(isActive => {
      if (!isActive) stopPreview()
    })

    return {
      playing: null,
      previewId: null,

      actions: {
        playSoundscape,
        stopSoundscape,
        previewSound: ({id, asset}) =>
          setPreview(id, createLoopPlayback(services, {source: asset, onEnd: stopPreview})),
        previewSoundscape: ({id, asset}) =>
          setPreview(id, createLoopPlayback(services, {source: asset, volume, onEnd: stopPreview})),
        previewSong,
        testAlarm: tone => setPreview(ALARM_TEST_ID, createAlarmPlayback(services, tone)),
        stopPreview,
        pickSong
      }
    }
  })
