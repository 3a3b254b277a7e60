import {parseBar} from '../tunes/parseBar'

test('reads notes, rests, lengths and chords', () => {
  expect(parseBar('A4 -:3 Bb3+C#5:4', 8)).toEqual([
    {hz: 440, step: 0, heldSteps: 1},
    {hz: expect.closeTo(233.08), step: 4, heldSteps: 4},
    {hz: expect.closeTo(554.37), step: 4, heldSteps: 4}
  ])
})

test('refuses an unknown note and a bar of the wrong length', () => {
  expect(() => parseBar('H4', 1)).toThrow('"H4" is not a note')
  expect(() => parseBar('A4:3', 4)).toThrow('has 3 steps, not 4')
})
