import {ALARM_SOUNDS} from '@constants/alarmSounds'
import {MINUTE_MS} from '@constants/time'
import {TestDevice} from '@test/TestDevice'

const SONG_FILE = {uri: 'cache/song', name: 'Sunrise.mp3', size: 5_000_000}

let device

beforeEach(async () => {
  device = await TestDevice.launch({
    settings: {alarmTime: '23:40', smartWindowMin: 0, soundscapeId: 'ocean', fadeOutMin: 15, volume: 0.5}
  })
})

describe('a soundscape', () => {
  test('fades out gradually', async () => {
    await device.startNight()
    expect(device.speaker.getAudible()).toEqual([{source: 'ocean.wav', volume: 0.5}])
    await device.advanceTime(10 * MINUTE_MS)
    expect(device.speaker.getAudible()).toEqual([{source: 'ocean.wav', volume: 0.125}])
    await device.advanceTime(5 * MINUTE_MS)
    expect(device.speaker.getAudible()).toEqual([])
  })

  test('at volume 0 does not affect the alarm', async () => {
    device.getActions('settings').setPreferences({volume: 0, fadeOutMin: null})
    await device.startNight()
    await device.advanceTime(41 * MINUTE_MS)
    expect(device.speaker.getAudible()).toEqual([{source: 'first_light.wav', volume: 1}])
  })
})

describe('a preview', () => {
  beforeEach(async () => {
    device.getActions('sound').previewSound(ALARM_SOUNDS[1])
    await device.advanceTime(1000)
  })

  test('replaces the previous one', async () => {
    device.getActions('sound').previewSound(ALARM_SOUNDS[2])
    await device.advanceTime(0)
    expect(device.speaker.getAudible()).toMatchObject([{source: ALARM_SOUNDS[2].asset}])
  })

  test('stops in the background', async () => {
    await device.setSimulation({isInBackground: true})
    expect(device.speaker.getAudible()).toEqual([])
  })
})

describe('a song', () => {
  beforeEach(async () => {
    await device.getActions('premium').purchasePlan('yearly')
    device.files.nextPick = SONG_FILE
    await device.getActions('sound').pickSong()
  })

  test('plays as the alarm, even if the subscription lapses during the night', async () => {
    await device.startNight()
    await device.services.billing.expireSubscription()
    await device.relaunch()
    await device.advanceTime(41 * MINUTE_MS)
    expect(device.getState('premium').access).toBe('lapsed')
    expect(device.speaker.getAudible()).toMatchObject([{source: {uri: 'stored/Sunrise.mp3'}}])
  })

  test.each([
    ['missing', () => device.mediaStore.urisById.clear()],
    ['unplayable', () => device.speaker.brokenSources.add('stored/Sunrise.mp3')]
  ])('that is %s is replaced by built-in sound 1 within 3 s', async (_, breakSong) => {
    await device.startNight()
    breakSong()
    await device.advanceTime(40 * MINUTE_MS + 3000)
    expect(device.speaker.getAudible()).toMatchObject([{source: 'first_light.wav'}])
  })

  test.each([
    ['empty', {size: 0}],
    ['tooLarge', {size: 100_000_001}],
    ['notAudio', {uri: 'cache/letter'}]
  ])('stays selected when the next file is rejected as %s', async (expected, fields) => {
    device.speaker.brokenSources.add('cache/letter')
    device.files.nextPick = {...SONG_FILE, name: 'Other.mp3', ...fields}
    expect(await device.getActions('sound').pickSong()).toBe(expected)
    expect(device.getState('settings').settings.song.name).toBe('Sunrise')
  })

  test('is deleted from the media store when another replaces it', async () => {
    device.files.nextPick = {...SONG_FILE, name: 'Other.mp3'}
    await device.getActions('sound').pickSong()
    expect([...device.mediaStore.urisById.keys()]).toEqual(['Other.mp3'])
  })
})
