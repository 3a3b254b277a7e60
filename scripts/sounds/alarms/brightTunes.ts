import {HALL, STUDIO} from './reverbPresets'
import type {Tune} from './Tune'
import {kalimba, musicBox, vibraphone} from '../instruments/bars'
import {towerBell} from '../instruments/bells'
import {shaker} from '../instruments/percussion'
import {harp} from '../instruments/strings'
import {flute} from '../instruments/sustained'

export const BRIGHT_TUNES: Record<string, Tune> = {
  // Waltz in G major: two four-bar phrases.
  keepsake: {
    beatsPerMinute: 138,
    beatsPerBar: 3,
    stepsPerBeat: 2,
    jitterSec: 0.016,
    reverb: STUDIO,
    parts: [
      {
        instrument: musicBox,
        levelDb: 0,
        bars: [
          'D6:2 G6 A6 B6:2',
          'A6:3 F#6 D6:2',
          'E6:2 G6 A6 C7:2',
          'B6:4 G6:2',
          'A6 B6 C7:2 E6:2',
          'D6 G6 B6:2 G6:2',
          'A6:2 E6:2 F#6:2',
          'G6:6'
        ]
      },
      {
        instrument: musicBox,
        levelDb: -7,
        bars: [
          'G4:2 D5:2 B5:2',
          'D5:2 F#5:2 A5:2',
          'C5:2 G5:2 E5:2',
          'G4:2 D5+B5:2 D5+B5:2',
          'A4:2 E5:2 C6:2',
          'B4:2 G5:2 B5:2',
          'C5:2 A5:2 D5+C6:2',
          'G4+B5:2 D5:2 G5:2'
        ]
      }
    ]
  },
  // Two interlocking parts in A major, with a 3 + 3 + 2 rhythm.
  pebble_path: {
    beatsPerMinute: 98,
    beatsPerBar: 4,
    stepsPerBeat: 4,
    reverb: STUDIO,
    parts: [
      {
        instrument: kalimba,
        levelDb: 0,
        bars: [
          'C#6:3 E6:3 B5:2 C#6:3 A5:3 B5 C#6',
          'F#6:3 E6:3 C#6:2 A5:6 B5 C#6',
          'D6:3 F#6:3 A6:2 F#6:3 E6:3 D6 C#6',
          'B5:3 E6:3 B5:2 A5:8'
        ]
      },
      {
        instrument: kalimba,
        levelDb: -6,
        bars: [
          'A4:2 E5:2 A5:3 E5:3 C#5:2 E5:4',
          'F#4:2 C#5:2 F#5:3 C#5:3 E5:2 F#5:4',
          'D5:2 A5:2 F#5:3 A4:3 D5:2 F#5:4',
          'E5:2 B4:2 G#5:3 E5:3 C#5:2 E5:4'
        ]
      },
      {instrument: shaker, levelDb: -17, bars: ['-:2 A7:4 A7:4 A7:4 A7:2']}
    ]
  },
  // Swung I-vi-ii-V turnaround in F major.
  open_window: {
    beatsPerMinute: 100,
    beatsPerBar: 4,
    stepsPerBeat: 2,
    swing: 0.3,
    reverb: STUDIO,
    parts: [
      {
        instrument: vibraphone,
        levelDb: 0,
        bars: ['A5 C6 E6 G6:3 E6 C6', 'F6:2 D6 A5:3 C6 D6', 'Bb5 D6 F6 A6:2 G6 E6 Db6', 'C6 A5 D6 F6:5']
      },
      {
        instrument: vibraphone,
        levelDb: -12,
        bars: [
          'F4+C5+E5:3 A4+C5+E5:5',
          'A4+C5+F5:3 A4+D5+F5:5',
          'G4+D5+F5:4 Bb4+E5+G5:4',
          'F4+C5+E5:3 A4+D5+G5:3 A4+C5+F5:2'
        ]
      },
      {instrument: shaker, levelDb: -15, bars: ['G7:2 G7 G7 G7:2 G7 G7']}
    ]
  },
  // Slow 6/8 melody in D Mixolydian.
  high_meadow: {
    beatsPerMinute: 64,
    beatsPerBar: 2,
    stepsPerBeat: 6,
    reverb: HALL,
    parts: [
      {
        instrument: flute,
        levelDb: -4,
        bars: [
          'A5:4 D6:2 F#6:3 E6 D6:2',
          'E6:4 G6:2 E6:2 C6:4',
          'B5:2 D6:2 G6:2 B6:3 A6 G6:2',
          'A6:8 F#6:2 D6:2',
          'E6:2 G6 F#6 E6:2 C6:4 E6:2',
          'D6:10 -:2'
        ]
      },
      {
        instrument: harp,
        levelDb: -6,
        bars: [
          'D4:2 A4:2 D5:2 F#5:2 D5:2 A4:2',
          'C4:2 G4:2 C5:2 E5:2 G5:2 E5:2',
          'G4:2 B4:2 D5:2 G5:2 D5:2 B4:2',
          'F#4:2 A4:2 D5:2 F#5:2 A5:2 F#5:2',
          'A4:2 C5:2 E5:2 G4:2 C5:2 E5:2',
          'D4:2 A4:2 D5:2 F#5:2 A5:4'
        ]
      }
    ]
  },
  // Change ringing on six bells: a descending scale, four permutations, then the scale again.
  bell_tower: {
    beatsPerMinute: 80,
    beatsPerBar: 7,
    stepsPerBeat: 3,
    jitterSec: 0.025,
    reverb: HALL,
    parts: [
      {
        instrument: towerBell,
        levelDb: 0,
        bars: [
          'B5 A5 G5 F#5 E5 D5 A5 B5 F#5 G5 D5 E5 A5 F#5 B5 D5 G5 E5:4',
          'B5 G5 E5 A5 F#5 D5 B5 F#5 A5 E5 G5 D5 B5 A5 G5 F#5 E5 D5:4'
        ]
      }
    ]
  }
}
