import {parseBar} from '../alarms/parseBar'

test.each([
  ['A4', 440],
  ['Bb3', 233.08],
  ['C#5', 554.37]
])('parses %s as %d Hz', (name, expectedHz) => {
  expect(parseBar(name, 1)[0].hz).toBeCloseTo(expectedHz)
})

test('starts each note after the duration of the previous note', () => {
  expect(parseBar('A4:3 A4', 4)).toEqual([
    {hz: 440, step: 0, durationSteps: 3},
    {hz: 440, step: 3, durationSteps: 1}
  ])
})

test('skips the steps of a rest', () => {
  expect(parseBar('-:3 A4', 4)).toEqual([{hz: 440, step: 3, durationSteps: 1}])
})

test('parses a chord as simultaneous notes', () => {
  expect(parseBar('A4+A5:2', 2)).toEqual([
    {hz: 440, step: 0, durationSteps: 2},
    {hz: 880, step: 0, durationSteps: 2}
  ])
})

test('throws for an invalid note name', () => {
  expect(() => parseBar('H4', 1)).toThrow('Invalid note name "H4"')
})

test('throws when the step count differs from stepsPerBar', () => {
  expect(() => parseBar('A4:3', 4)).toThrow('has 3 steps, but stepsPerBar is 4')
})
