interface Note {
  hz: number
  /** Counted from the start of the bar. */
  step: number
  heldSteps: number
}

const A4_HZ = 440
const SEMITONES_FROM_A: Record<string, number> = {C: -9, D: -7, E: -5, F: -4, G: -2, A: 0, B: 2}
const ACCIDENTALS: Record<string, number> = {'#': 1, b: -1, '': 0}
const REST = '-'

const pitchHz = (name: string): number => {
  const match = /^([A-G])([#b]?)(\d)$/.exec(name)

  if (!match) throw new Error(`"${name}" is not a note`)

  const [, letter, accidental, octave] = match

  return A4_HZ * 2 ** (Number(octave) - 4 + (SEMITONES_FROM_A[letter] + ACCIDENTALS[accidental]) / 12)
}

/** Reads a bar such as `F#5 A5:2 - C5+E5:4`: a note of one step, one of two, a rest, and a chord of four. */
export const parseBar = (bar: string, stepsPerBar: number): Note[] => {
  const notes: Note[] = []

  let step = 0

  for (const word of bar.split(' ')) {
    const [chord, length = '1'] = word.split(':')
    const heldSteps = Number(length)

    if (chord !== REST) notes.push(...chord.split('+').map(name => ({hz: pitchHz(name), step, heldSteps})))

    step += heldSteps
  }

  if (step !== stepsPerBar) throw new Error(`"${bar}" has ${step} steps, not ${stepsPerBar}`)

  return notes
}
