import {applyEnvelope, createSilence, sampleCurve, TWO_PI} from '../dsp/audio'
import {measureSound} from '../measurement/measureSound'

const renderSine = (hz, phase = 0) => sampleCurve(1, time => Math.sin(TWO_PI * hz * time + phase))

const muteStart = (audio, durationSec) => applyEnvelope(audio, time => (time < durationSec ? 0 : 1))

test('lufs is -3.01 for a full-scale 997 Hz sine', () => {
  expect(measureSound(renderSine(997)).lufs).toBeCloseTo(-3.01, 1)
})

test('truePeakDb includes an inter-sample peak', () => {
  expect(measureSound(renderSine(6000, Math.PI / 4)).truePeakDb).toBeCloseTo(0, 1)
})

test('speakerFraction is near 0 for a 200 Hz sine', () => {
  expect(measureSound(renderSine(200)).speakerFraction).toBeLessThan(0.01)
})

test('speakerFraction is near 1 for a 1000 Hz sine', () => {
  expect(measureSound(renderSine(1000)).speakerFraction).toBeGreaterThan(0.99)
})

test('seamClickRatio is under 1 for a whole number of cycles', () => {
  expect(measureSound(renderSine(440)).seamClickRatio).toBeLessThan(1)
})

test('seamClickRatio is over 1 for a truncated cycle', () => {
  expect(measureSound(renderSine(440.25)).seamClickRatio).toBeGreaterThan(1)
})

test('leadInMs is the duration of the initial silence', () => {
  expect(measureSound(muteStart(renderSine(440), 0.15)).leadInMs).toBeCloseTo(150, 0)
})

test('leadInMs is the whole duration of a silent signal', () => {
  expect(measureSound(createSilence(1)).leadInMs).toBe(1000)
})

test('seamStepDb is -6 when 150 ms of the first 200 ms are silent', () => {
  expect(measureSound(muteStart(renderSine(440), 0.15)).seamStepDb).toBeCloseTo(-6, 0)
})
