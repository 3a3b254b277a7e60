import {readdirSync, readFileSync, statSync} from 'node:fs'
import {join} from 'node:path'

import {sum} from 'd3-array'
import {WaveFile} from 'wavefile'

import {ALARM_SOUNDS} from '@constants/alarmSounds'
import {SOUNDSCAPES} from '@constants/soundscapes'

import {measureRms} from '../dsp/audio'
import {createBandpass} from '../dsp/filters'
import {measureLeadIn} from '../measurement/measureLeadIn'
import {measureLoudness} from '../measurement/measureLoudness'
import {measureSeam} from '../measurement/measureSeam'
import {measureSound} from '../measurement/measureSound'
import {measureTruePeak} from '../measurement/measureTruePeak'
import {RECIPES} from '../recipes'
import {readSound, SOUNDS_DIRECTORY} from '../soundFiles'

const QUANTISATION_STEP = 2 ** -15

const alarmFiles = ALARM_SOUNDS.map(({id}) => `alarms/${id}.wav`)
const soundscapeFiles = SOUNDSCAPES.map(({id}) => `soundscapes/${id}.wav`)
const catalogueFiles = [...alarmFiles, ...soundscapeFiles].sort()
const assetPaths = [...catalogueFiles, 'silence.wav'].map(file => join(SOUNDS_DIRECTORY, file))

test('the files on disk match the catalogues', () => {
  const diskFiles = ['alarms', 'soundscapes'].flatMap(directory =>
    readdirSync(join(SOUNDS_DIRECTORY, directory)).map(name => `${directory}/${name}`)
  )

  expect(diskFiles.sort()).toEqual(catalogueFiles)
})

test('the recipes match the catalogues', () => {
  expect(RECIPES.map(({file}) => file).sort()).toEqual(catalogueFiles)
})

test('each file is 16-bit mono at 24 kHz', () => {
  const expectedFormat = {numChannels: 1, sampleRate: 24_000, bitsPerSample: 16}

  for (const path of assetPaths) expect(new WaveFile(readFileSync(path)).fmt).toMatchObject(expectedFormat)
})

test('the total size is at most 35 MB', () => {
  expect(sum(assetPaths, path => statSync(path).size)).toBeLessThanOrEqual(35e6)
})

test('silence.wav contains only zero samples', () => {
  expect(measureRms(readSound('silence.wav'))).toBe(0)
})

test.each(['alarms/first_light.wav', 'soundscapes/pink_noise.wav'])('%s is reproducible from the seed', file => {
  const expected = readSound(file)
  const rendered = RECIPES.find(recipe => recipe.file === file).renderSound()

  expect(rendered).toHaveLength(expected.length)
  expect(rendered.every((sample, index) => Math.abs(sample - expected[index]) < QUANTISATION_STEP)).toBe(true)
})

describe.each(['alarms/heavy_sleeper.wav', 'alarms/last_call.wav'])('%s', file => {
  const measureEnergyFraction = centreHz => {
    const audio = readSound(file)

    return (measureRms(audio.map(createBandpass(centreHz, 20))) / measureRms(audio)) ** 2
  }

  test('has over 40% of its energy at 520 Hz', () => {
    expect(measureEnergyFraction(520)).toBeGreaterThan(0.4)
  })

  test('has over 4% of its energy at the third harmonic', () => {
    expect(measureEnergyFraction(3 * 520)).toBeGreaterThan(0.04)
  })
})

describe.each(alarmFiles)('%s', file => {
  let metrics

  beforeAll(() => {
    metrics = measureSound(readSound(file))
  })

  test('is under the 30 s limit of an iOS notification sound', () => expect(metrics.durationSec).toBeLessThan(30))
  test('has a loudness of -14 LUFS', () => expect(metrics.lufs).toBeCloseTo(-14, 0))
  test('has a true peak under -1 dBTP', () => expect(metrics.truePeakDb).toBeLessThan(-1))
  test('has a lead-in under 10 ms', () => expect(metrics.leadInMs).toBeLessThan(10))
  test('has over 85% of its energy above 400 Hz', () => expect(metrics.speakerFraction).toBeGreaterThan(0.85))
  test('has no click at the seam', () => expect(metrics.seamClickRatio).toBeLessThan(1))
})

describe.each(soundscapeFiles)('%s', file => {
  let audio

  beforeAll(() => {
    audio = readSound(file)
  })

  test('has a loudness of -27 LUFS', () => expect(measureLoudness(audio)).toBeCloseTo(-27, 0))
  test('has a true peak under -5 dBTP', () => expect(measureTruePeak(audio)).toBeLessThan(-5))
  test('has a lead-in under 10 ms', () => expect(measureLeadIn(audio)).toBeLessThan(10))
  test('has no click at the seam', () => expect(measureSeam(audio).seamClickRatio).toBeLessThan(1))
  test('has a level step under 3 dB at the seam', () => expect(Math.abs(measureSeam(audio).seamStepDb)).toBeLessThan(3))
})
