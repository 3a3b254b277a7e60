import {createAudioSession} from '@service/audio/createAudioSession'
import {createPhoneServices} from '@service/createPhoneServices'
import {createNightController} from '@service/night/createNightController'

export const ALARM_DELAY_MS = 120_000

/** Starts a night on the phone's services and fake timers. Its alarm is due after `ALARM_DELAY_MS`. */
export const startPhoneNight = async ({soundId = 'first_light', usesMicrophone = false} = {}) => {
  jest.useFakeTimers({now: Date.parse('2027-01-12T07:00:00+01:00') - ALARM_DELAY_MS, doNotFake: ['nextTick']})

  const services = createPhoneServices({billing: null, mediaStore: null})
  const controller = createNightController(services, createAudioSession(services), {
    onChange: jest.fn(),
    onEnd: jest.fn()
  })

  await controller.recoverNight()
  controller.startNight({
    alarm: {time: '07:00', windowMin: 0, soundId, songId: null},
    usesMotion: true,
    usesMicrophone,
    soundscapeId: null
  })
  await jest.advanceTimersByTimeAsync(0)

  return controller
}
