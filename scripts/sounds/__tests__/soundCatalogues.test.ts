import {ALARM_GROUPS, ALARM_SOUNDS, DEFAULT_ALARM_SOUND} from '@constants/alarmSounds'
import {DEFAULT_SOUNDSCAPE, SOUNDSCAPES} from '@constants/soundscapes'

const sounds = [...ALARM_SOUNDS, ...SOUNDSCAPES]

test('there are 20 alarms', () => {
  expect(ALARM_SOUNDS).toHaveLength(20)
})

test('the alarms are sorted by group', () => {
  const groupIndices = ALARM_SOUNDS.map(({group}) => ALARM_GROUPS.indexOf(group))

  expect(groupIndices).toEqual([...groupIndices].sort())
})

test('the default alarm is first', () => {
  expect(ALARM_SOUNDS[0]).toBe(DEFAULT_ALARM_SOUND)
})

test('there are at least 10 soundscapes', () => {
  expect(SOUNDSCAPES.length).toBeGreaterThanOrEqual(10)
})

test('only rain, white noise and ocean are free', () => {
  const freeIds = SOUNDSCAPES.filter(({premium}) => !premium).map(({id}) => id)

  expect(freeIds).toEqual(['soft_rain', 'white_noise', 'ocean'])
})

test('the free soundscapes are first', () => {
  expect(SOUNDSCAPES.slice(0, 3)).toEqual(SOUNDSCAPES.filter(({premium}) => !premium))
})

test('the default soundscape is free', () => {
  expect(DEFAULT_SOUNDSCAPE.premium).toBe(false)
})

test('each id is a valid Android resource name', () => {
  for (const {id} of sounds) expect(id).toMatch(/^[a-z][a-z0-9_]*$/)
})

test('each asset is named after its id', () => {
  for (const {id, asset} of sounds) expect(asset).toBe(`${id}.wav`)
})
