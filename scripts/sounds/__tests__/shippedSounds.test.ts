import {readdirSync, readFileSync, statSync} from 'node:fs'
import {join} from 'node:path'

import {sum} from 'd3-array'
import {WaveFile} from 'wavefile'

import {ALARM_GROUPS, ALARM_SOUNDS, DEFAULT_ALARM_SOUND} from '@constants/alarmSounds'
import {SOUNDSCAPES} from '@constants/soundscapes'

import {measureSound} from '../measuring/measureSound'
import {RECIPES} from '../recipes'
import {readSound, SOUNDS_FOLDER} from '../soundFiles'

const alarmFiles = ALARM_SOUNDS.map(({asset}) => `alarms/${asset}`)
const soundscapeFiles = SOUNDSCAPES.map(({asset}) => `soundscapes/${asset}`)
const listedFiles = [...alarmFiles, ...soundscapeFiles].sort()
const paths = [...listedFiles, 'silence.wav'].map(file => join(SOUNDS_FOLDER, file))

describe('the catalogues', () => {
  test('list 20 alarms from gentle to insistent, the default first', () => {
    const ranks = ALARM_SOUNDS.map(({group}) => ALARM_GROUPS.indexOf(group))

    expect(ranks).toHaveLength(20)
    expect(ranks).toEqual([...ranks].sort())
    expect(ALARM_SOUNDS[0]).toBe(DEFAULT_ALARM_SOUND)
  })

  test('list 11 soundscapes, the three free ones first', () => {
    expect(SOUNDSCAPES).toHaveLength(11)
    expect(SOUNDSCAPES.filter(({premium}) => !premium)).toEqual(SOUNDSCAPES.slice(0, 3))
  })

  test('name each file after its id, as an Android resource may be named', () => {
    for (const {id, asset} of [...ALARM_SOUNDS, ...SOUNDSCAPES]) {
      expect(id).toMatch(/^[a-z][a-z_]*$/)
      expect(asset).toBe(`${id}.wav`)
    }
  })

  test('match the folders and the recipes', () => {
    const onDisk = ['alarms', 'soundscapes'].flatMap(folder =>
      readdirSync(join(SOUNDS_FOLDER, folder)).map(name => `${folder}/${name}`)
    )

    expect(onDisk.sort()).toEqual(listedFiles)
    expect(RECIPES.map(({file}) => file).sort()).toEqual(listedFiles)
  })
})

describe('the shipped files', () => {
  test('are 16-bit mono at 24 kHz, and fit in 35 MB', () => {
    for (const path of paths) {
      expect(new WaveFile(readFileSync(path)).fmt).toMatchObject({
        numChannels: 1,
        sampleRate: 24_000,
        bitsPerSample: 16
      })
    }

    expect(sum(paths, path => statSync(path).size)).toBeLessThanOrEqual(35e6)
  })

  test.each(alarmFiles)('%s starts at once, carries on a phone and loops without a click', file => {
    const {seconds, lufs, truePeakDb, leadInMs, speakerShare, seamBend} = measureSound(readSound(file))

    expect(seconds).toBeLessThan(30)
    expect(lufs).toBeCloseTo(-14, 0)
    expect(truePeakDb).toBeLessThan(-1)
    expect(leadInMs).toBeLessThan(10)
    expect(speakerShare).toBeGreaterThan(0.85)
    expect(seamBend).toBeLessThan(1)
  })

  test.each(soundscapeFiles)('%s is quiet and loops without a click or a gap', file => {
    const {lufs, truePeakDb, leadInMs, seamBend, seamStepDb} = measureSound(readSound(file))

    expect(lufs).toBeCloseTo(-27, 0)
    expect(truePeakDb).toBeLessThan(-5)
    expect(leadInMs).toBeLessThan(10)
    expect(seamBend).toBeLessThan(1)
    expect(Math.abs(seamStepDb)).toBeLessThan(3)
  })

  test('hold a few seconds of digital silence', () => {
    const audio = readSound('silence.wav')

    expect(audio).toHaveLength(3 * 24_000)
    expect(audio.every(sample => sample === 0)).toBe(true)
  })

  test.each(['alarms/first_light.wav', 'soundscapes/pink_noise.wav'])('%s is what its recipe makes', file => {
    const made = RECIPES.find(recipe => recipe.file === file).make()
    const shipped = readSound(file)

    expect(made).toHaveLength(shipped.length)
    expect(made.every((sample, index) => Math.abs(sample - shipped[index]) < 2 ** -15)).toBe(true)
  })
})
