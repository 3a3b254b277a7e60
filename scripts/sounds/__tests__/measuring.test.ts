import {measureSound} from '../measuring/measureSound'
import {FULL_TURN, render, shape} from '../signal/audio'

const sine = (hz, phase = 0) => render(1, time => Math.sin(FULL_TURN * hz * time + phase))

test('a full-scale sine at 997 Hz reads -3.01 LUFS', () => {
  expect(measureSound(sine(997)).lufs).toBeCloseTo(-3.01, 1)
})

test('a peak that falls between samples is found', () => {
  expect(measureSound(sine(6000, Math.PI / 4)).truePeakDb).toBeCloseTo(0, 1)
})

test('a low hum is lost on a phone, and a beep is not', () => {
  expect(measureSound(sine(200)).speakerShare).toBeLessThan(0.01)
  expect(measureSound(sine(1000)).speakerShare).toBeGreaterThan(0.99)
})

test('a loop cut in mid-wave shows a click', () => {
  expect(measureSound(sine(440)).seamBend).toBeLessThan(1)
  expect(measureSound(sine(440.25)).seamBend).toBeGreaterThan(1)
})

test('a silent start shows as a lead-in and as a step at the seam', () => {
  const {leadInMs, seamStepDb} = measureSound(shape(sine(440), time => (time < 0.15 ? 0 : 1)))

  expect(leadInMs).toBeCloseTo(150, 0)
  expect(seamStepDb).toBeCloseTo(-6, 0)
})
