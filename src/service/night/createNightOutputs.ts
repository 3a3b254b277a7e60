import {OpenNight} from '@data/models/OpenNight'
import {ignoreErrors} from '@utility/ignoreErrors'

import {createAlarmPlayback} from '../alarm/createAlarmPlayback'
import {createSecondAlarm} from '../alarm/createSecondAlarm'
import {SampleListener} from '../audio/Audio'
import {AudioSession} from '../audio/createAudioSession'
import {Services} from '../Services'
import {getRingTime} from './advanceNight'

export type NightOutputs = (night: OpenNight | null, onSamples?: SampleListener) => void

/** Returns a function that applies the night's state to the audio session, the second alarm and the display. */
export const createNightOutputs = (services: Services, audio: AudioSession): NightOutputs => {
  const {appState, display} = services
  const setSecondAlarm = createSecondAlarm(services)
  let wasRinging = false

  return (night, onSamples) => {
    const isRinging = night?.phase.name === 'ringing'

    if (isRinging !== wasRinging) {
      audio.setPlayback('alarm', isRinging && night.alarm ? createAlarmPlayback(services, night.alarm) : null)
    }

    wasRinging = isRinging
    audio.setNight(night && {onSamples: (night.usesMicrophone && onSamples) || null})
    setSecondAlarm(night && getRingTime(night))
    void ignoreErrors(() => display.setKeptAwake(night !== null))
    void ignoreErrors(() => display.setDimmed(night !== null && !isRinging && appState.isActive()))
  }
}
