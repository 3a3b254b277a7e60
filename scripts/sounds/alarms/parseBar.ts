interface Note {
  hz: number
  /** Zero-based index of the onset step within the bar. */
  step: number
  durationSteps: number
}

const A4_HZ = 440
const SEMITONES_FROM_A: Record<string, number> = {C: -9, D: -7, E: -5, F: -4, G: -2, A: 0, B: 2}
const ACCIDENTALS: Record<string, number> = {'#': 1, b: -1, '': 0}
const REST = '-'

const parsePitchHz = (name: string): number => {
  const match = /^([A-G])([#b]?)(\d)$/.exec(name)

  if (!match) throw new Error(`Invalid note name "${name}": expected A-G, an optional # or b, and an octave digit`)

  const [, letter, accidental, octave] = match

  return A4_HZ * 2 ** (Number(octave) - 4 + (SEMITONES_FROM_A[letter] + ACCIDENTALS[accidental]) / 12)
}

/** Parses a bar such as `F#5 A5:2 - C5+E5:4`: a 1-step note, a 2-step note, a rest and a 4-step chord. */
export const parseBar = (bar: string, stepsPerBar: number): Note[] => {
  const notes: Note[] = []

  let step = 0

  for (const token of bar.split(' ')) {
    const [chord, length = '1'] = token.split(':')
    const durationSteps = Number(length)

    if (chord !== REST) notes.push(...chord.split('+').map(name => ({hz: parsePitchHz(name), step, durationSteps})))

    step += durationSteps
  }

  if (step !== stepsPerBar) throw new Error(`Bar "${bar}" has ${step} steps, but stepsPerBar is ${stepsPerBar}`)

  return notes
}
