import {HALL, STUDIO} from './reverbPresets'
import type {Tune} from './Tune'
import {hardMarimba} from '../instruments/bars'
import {steelPan} from '../instruments/bells'
import {shaker, woodblock} from '../instruments/percussion'
import {brightPiano, guitar, synthPluck} from '../instruments/strings'
import {synthLead} from '../instruments/sustained'

export const LIVELY_TUNES: Record<string, Tune> = {
  // Syncopated melody over an alternating bass in G major.
  country_mile: {
    beatsPerMinute: 96,
    beatsPerBar: 4,
    stepsPerBeat: 4,
    swing: 0.14,
    reverb: STUDIO,
    parts: [
      {
        instrument: guitar,
        levelDb: 0,
        bars: [
          'B5:2 G5 D6:2 G5 A5 B5:2 G5 D5:2 E5 G5 A5 B5',
          'C6:2 G5 E6:2 G5 D6 C6:2 G5 E5:2 G5 A5 B5 C6',
          'B5:2 G5 E6:2 B5 G6:2 F#6:2 D6 A5:2 D6 E6 F#6',
          'G6 E6 D6 C6:2 A5 Bb5 B5 G5:4 D5+G5+B5:4'
        ]
      },
      {
        instrument: guitar,
        levelDb: -6,
        bars: [
          'G3:2 B4:2 D4:2 B4:2 G3:2 B4:2 D4:2 G4:2',
          'C4:2 C5:2 G4:2 C5:2 C4:2 C5:2 G4:2 E4:2',
          'E4:2 B4:2 G4:2 B4:2 D4:2 A4:2 F#4:2 A4:2',
          'C4:2 G4:2 D4:2 F#4:2 G3:2 D4:2 G4:4'
        ]
      }
    ]
  },
  // Calypso in F major, with offbeat chords on the second pan.
  island_hop: {
    beatsPerMinute: 108,
    beatsPerBar: 4,
    stepsPerBeat: 4,
    reverb: STUDIO,
    parts: [
      {
        instrument: steelPan,
        levelDb: 0,
        bars: [
          'A5:2 C6 F6:2 C6 A5:2 C6:3 A5:3 F5:2',
          'Bb5:2 D6 F6:2 D6 Bb5:2 D6 D6 D6 D6 C6:2 Bb5:2',
          'G5:2 C6 E6:2 C6 G6:2 E6:3 D6:3 C6:2',
          'A5 C6:2 A5 G5:2 E5:2 F5:3 A5+F6:3 A5+F6:2'
        ]
      },
      {
        instrument: steelPan,
        levelDb: -11,
        bars: [
          'F4:2 A4+C5:4 A4+C5:2 C4:2 A4+C5:4 A4+C5:2',
          'F4:2 Bb4+D5:4 Bb4+D5:2 D4:2 Bb4+D5:4 Bb4+D5:2',
          'C4:2 Bb4+E5:4 Bb4+E5:2 G4:2 Bb4+E5:4 Bb4+E5:2',
          'F4:2 A4+C5:2 C4:2 G4+Bb4:2 F4:3 A4+C5:3 A4+C5:2'
        ]
      },
      {instrument: shaker, levelDb: -8, bars: ['A7:2 A7 A7 A7:2 A7 A7 A7:2 A7 A7 A7:2 A7 A7']},
      {instrument: woodblock, levelDb: -12, bars: ['C7:3 C7:3 C7:4 C7:2 C7:4']}
    ]
  },
  // Syncopated melody over a stride bass, following the circle of fifths from E to C.
  coffee_rag: {
    beatsPerMinute: 92,
    beatsPerBar: 2,
    stepsPerBeat: 4,
    swing: 0.08,
    reverb: STUDIO,
    parts: [
      {
        instrument: brightPiano,
        levelDb: 0,
        bars: [
          'E6 G5 C6 E6:2 D6 C6:2',
          'E6 G#5 B5 E6:2 D6 B5:2',
          'C#6 E6 A6 G6:2 E6 C#6 A5',
          'D6 F6:2 D6 A5:2 B5 C6',
          'D6 F#5 A5 D6:2 E6 F#6:2',
          'G6 F6 D6 B5:2 G5 A5 B5',
          'C6 E6:2 G6 F6 D6:2 B5',
          'C6:2 G5:2 E6+C6 -:3'
        ]
      },
      {
        instrument: brightPiano,
        levelDb: -7,
        bars: [
          'C4:2 G4+C5+E5 - G3:2 G4+C5+E5 -',
          'B3:2 G#4+D5+E5 - E4:2 G#4+D5+E5 -',
          'A3:2 G4+C#5+E5 - E4:2 G4+C#5+E5 -',
          'D4:2 A4+D5+F5 - F4:2 A4+D5+F5 -',
          'D4:2 A4+C5+D5 - A3:2 A4+C5+F#5 -',
          'G3:2 B4+D5+F5 - D4:2 B4+D5+F5 -',
          'C4:2 G4+C5+E5 - G3:2 G4+B4+F5 -',
          'C4+E5:2 G4:2 C4+C5 - G4+B4+F5:2'
        ]
      }
    ]
  },
  // Jig in D major, built from descending and ascending arpeggios.
  cartwheel: {
    beatsPerMinute: 116,
    beatsPerBar: 2,
    stepsPerBeat: 3,
    reverb: STUDIO,
    parts: [
      {
        instrument: hardMarimba,
        levelDb: 0,
        bars: [
          'D6 A5 F#5 A5 D6 E6',
          'F#6:2 D6 A6:2 F#6',
          'G6 D6 B5 G5 B5 D6',
          'E6:2 C#6 A5 B5 C#6',
          'D6 B5 F#5 B5 D6 F#6',
          'G6:2 E6 B6:2 G6',
          'F#6 A6 F#6 E6 C#6 A5',
          'D6:2 A5 D6:3'
        ]
      },
      {
        instrument: hardMarimba,
        levelDb: -7,
        bars: [
          'D5:2 A4 D5:3',
          'A4:2 F#5 D5+F#5:3',
          'G4:2 D5 B4+D5:3',
          'A4:2 E5 C#5+E5:3',
          'B4:2 D5 B4+F#5:3',
          'E5:2 B4 E5+G5:3',
          'A4+D5:3 A4+G5:3',
          'D5+F#5:3 D5+F#5:3'
        ]
      },
      {instrument: woodblock, levelDb: -13, bars: ['A5:2 E6 E6:3']}
    ]
  },
  // Dotted-rhythm lead over sixteenth-note arpeggios: A minor, F, D minor, G.
  neon_run: {
    beatsPerMinute: 122,
    beatsPerBar: 4,
    stepsPerBeat: 4,
    jitterSec: 0,
    reverb: HALL,
    parts: [
      {
        instrument: synthLead,
        levelDb: -3,
        bars: [
          'E6:3 A5:3 E6:2 D6:3 C6:3 B5:2',
          'C6:3 A5:3 C6:2 G6:3 F6:3 E6:2',
          'F6:3 A5:3 D6:2 A6:3 G6:3 F6:2',
          'G6:3 D6:3 B5:2 D6:6 -:2'
        ]
      },
      {
        instrument: synthPluck,
        levelDb: -4,
        bars: [
          'A4 E5 A5 C5 E5 A5 C5 E5 A4 E5 A5 C5 E5 A5 G5 E5',
          'F4 C5 F5 A4 C5 F5 A4 C5 F4 C5 F5 A4 C5 A5 F5 C5',
          'A4 D5 F5 A4 D5 F5 A4 D5 F4 D5 F5 A4 D5 A5 F5 D5',
          'G4 D5 G5 B4 D5 G5 B4 D5 G4 B4 D5 G5 A5 B5 G5 D5'
        ]
      },
      {instrument: shaker, levelDb: -8, bars: ['-:2 C8:2 C6:2 C8:4 C8:2 C6:2 C8:2']}
    ]
  }
}
