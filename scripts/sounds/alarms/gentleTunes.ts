import {HALL} from './reverbPresets'
import type {Tune} from './Tune'
import {musicBox, softMarimba} from '../instruments/bars'
import {chime, singingBowl} from '../instruments/bells'
import {harp, softPiano} from '../instruments/strings'

export const GENTLE_TUNES: Record<string, Tune> = {
  // An ascending motif over C, F and A minor, then a cadence to C.
  first_light: {
    beatsPerMinute: 92,
    beatsPerBar: 4,
    stepsPerBeat: 2,
    reverb: HALL,
    parts: [
      {
        instrument: softMarimba,
        levelDb: 0,
        bars: ['G5 C6 E6:2 D6 C6 D6:2', 'A5 C6 F6:2 E6 D6 C6:2', 'C6 E6 A6:2 G6 E6 D6:2', 'F6 E6 D6:2 C6:4']
      },
      {
        instrument: softMarimba,
        levelDb: -6,
        bars: [
          'C5:2 G4 E5 C5:2 G4 B4',
          'F4:2 C5 F5 A4:2 C5 F5',
          'A4:2 E5 C5 G4:2 B4 G5',
          'A4+D5:2 G4+B4:2 C5+E5 G5 E5:2'
        ]
      },
      {instrument: musicBox, levelDb: -16, bars: ['-:2 G6:6', '-:2 A6:6', '-:2 C7:6', '-:4 E7:2 C7:2']}
    ]
  },
  // Long notes over arpeggios in F major. The final dominant chord resolves when the loop restarts.
  dewfall: {
    beatsPerMinute: 46,
    beatsPerBar: 2,
    stepsPerBeat: 6,
    reverb: HALL,
    parts: [
      {instrument: harp, levelDb: 0, bars: ['C6:6 F6:3 G6:3', 'E6:9 C6:3', 'D6:6 A6:3 F6:3', 'G6:6 E6:6']},
      {
        instrument: harp,
        levelDb: -5,
        bars: [
          'F4 C5 F5 G5 A5 C6 A5 G5 F5 G5 F5 C5',
          'A4 C5 E5 G5 A5 C6 D6 C6 A5 G5 E5 C5',
          'Bb4 D5 F5 A5 Bb5 D6 C6 Bb5 A5 F5 D5 F5',
          'G4 C5 D5 F5 G5 Bb5 C6 G5 E5 C5:3'
        ]
      }
    ]
  },
  // Slow waltz in E flat major, with seventh and ninth chords.
  slow_sunday: {
    beatsPerMinute: 70,
    beatsPerBar: 3,
    stepsPerBeat: 2,
    jitterSec: 0.022,
    reverb: HALL,
    parts: [
      {
        instrument: softPiano,
        levelDb: 0,
        bars: ['G5:2 Bb5 Eb6 D6:2', 'C6:3 Bb5 G5:2', 'Ab5 C6 G6:2 F6 Eb6', 'F6 D6 Eb6:4']
      },
      {
        instrument: softPiano,
        levelDb: -7,
        bars: ['Eb4 Bb4 Eb5:2 Bb4+F5:2', 'C4 G4 Eb5:2 Bb4+D5:2', 'F4 C5 Eb5:2 Ab4+C5:2', 'Bb4+Ab5:2 Eb4+G5 Bb4 Eb5:2']
      }
    ]
  },
  // Open fifths in A major. The low tempo keeps each bowl's amplitude beating audible.
  still_water: {
    beatsPerMinute: 32,
    beatsPerBar: 2,
    stepsPerBeat: 4,
    jitterSec: 0.04,
    reverb: HALL,
    parts: [{instrument: singingBowl, levelDb: 0, bars: ['E5:3 B5:2 A5:3', 'F#5:3 C#6:2 B5:3', 'D5:2 A5 A4+E5:5']}]
  },
  // Six pentatonic pitches. The large `jitterSec` removes any regular pulse.
  veranda: {
    beatsPerMinute: 66,
    beatsPerBar: 3,
    stepsPerBeat: 4,
    jitterSec: 0.14,
    reverb: HALL,
    parts: [
      {
        instrument: chime,
        levelDb: 0,
        bars: [
          'B5 F#6 E6:3 G#5:3 C#6:4',
          'E6 C#6 B5 F#5:4 G#5:2 E6:3',
          '- F#6 C#6 E6 B5:2 G#5:3 F#6:3',
          'C#6:2 F#5 G#5:2 E6:2 B5:5'
        ]
      },
      {
        instrument: chime,
        levelDb: -11,
        bars: ['-:3 C#6:4 F#6:3 B5:2', '-:4 F#6:2 E6:5 C#6', '-:5 F#5:3 E6:2 B5:2', '- E6:5 F#6:3 G#5:3']
      }
    ]
  }
}
