import {ALARM_SOUNDS, AlarmSound, DEFAULT_ALARM_SOUND} from '@constants/alarmSounds'
import {DEFAULT_SOUNDSCAPE, Soundscape, SOUNDSCAPES} from '@constants/soundscapes'
import {Settings, Song} from '@data/models/Settings'

import {AccessLevel} from './getAccessLevel'

export interface ResolvedSounds {
  alarmSound: AlarmSound
  /** Overrides `alarmSound`. */
  song: Song | null
  soundscape: Soundscape | null
}

export const findAlarmSound = (id: string): AlarmSound =>
  ALARM_SOUNDS.find(sound => sound.id === id) ?? DEFAULT_ALARM_SOUND

export const findSoundscape = (id: string | null): Soundscape | null =>
  SOUNDSCAPES.find(soundscape => soundscape.id === id) ?? null

/** Resolves the sounds to play. Without premium access, premium selections fall back to defaults but stay stored. */
export const resolveSounds = (settings: Settings, access: AccessLevel): ResolvedSounds => {
  const isPremium = access === 'premium'
  const soundscape = findSoundscape(settings.soundscapeId)

  return {
    alarmSound: settings.usesSongAsAlarm ? DEFAULT_ALARM_SOUND : findAlarmSound(settings.alarmSoundId),
    song: settings.usesSongAsAlarm && isPremium ? settings.song : null,
    soundscape: soundscape?.premium && !isPremium ? DEFAULT_SOUNDSCAPE : soundscape
  }
}
