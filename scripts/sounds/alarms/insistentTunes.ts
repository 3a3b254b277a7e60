import {BEDROOM, STUDIO} from './reverbPresets'
import type {Tune} from './Tune'
import {clockBell} from '../instruments/bells'
import {bugle, buzzer} from '../instruments/sustained'

const repeatNotes = (count: number, notes: string): string => Array(count).fill(notes).join(' ')

export const INSISTENT_TUNES: Record<string, Tune> = {
  // Uses only harmonics 3 to 6 of E flat, the range of a bugle.
  roll_call: {
    beatsPerMinute: 120,
    beatsPerBar: 4,
    stepsPerBeat: 4,
    reverb: STUDIO,
    parts: [
      {
        instrument: bugle,
        levelDb: 0,
        bars: [
          'Eb5:3 Eb5 Eb5:2 Bb4:2 Eb5 Eb5 G5:2 Bb5:4',
          'G5:3 G5 G5:2 Eb5:2 G5 G5 Eb5:2 Bb4:4',
          'Bb4 Bb4 Eb5:2 Eb5 Eb5 G5:2 G5 G5 Bb5:2 Bb5:3 G5',
          'Bb5:2 G5 Eb5 Bb4:3 Bb4 Eb5:6 -:2'
        ]
      },
      {
        instrument: bugle,
        levelDb: -7,
        bars: ['-:12 G5:4', '-:16', '-:8 Eb5 Eb5 G5:2 G5:3 Eb5', 'G5:2 Eb5 Bb4 -:4 Bb4:6 -:2']
      }
    ]
  },
  // Two bells alternate at 18 strikes per second: two short bursts, then a long one.
  twin_bells: {
    beatsPerMinute: 135,
    beatsPerBar: 4,
    stepsPerBeat: 8,
    jitterSec: 0.005,
    reverb: BEDROOM,
    parts: [
      {
        instrument: clockBell,
        levelDb: 0,
        bars: [
          `${repeatNotes(11, 'F6 Ab6')} -:10`,
          `${repeatNotes(11, 'F6 Ab6')} -:10`,
          repeatNotes(16, 'F6 Ab6'),
          `${repeatNotes(11, 'F6 Ab6')} -:10`
        ]
      }
    ]
  },
  // Short-short-long pulses at 520 Hz. Three equal pulses would match the smoke alarm pattern.
  heavy_sleeper: {
    beatsPerMinute: 120,
    beatsPerBar: 4,
    stepsPerBeat: 4,
    jitterSec: 0,
    reverb: BEDROOM,
    parts: [
      {instrument: buzzer, levelDb: 0, bars: ['C5:2 - C5:2 - C5:6 -:4']},
      {instrument: buzzer, levelDb: -6, bars: ['-:16', '-:6 E5:6 -:4', '-:6 G5:6 -:4', '-:6 C6:6 -:4']}
    ]
  },
  // Each bar has a higher pulse rate and a larger interval above 520 Hz, to limit habituation.
  last_call: {
    beatsPerMinute: 104,
    beatsPerBar: 4,
    stepsPerBeat: 6,
    jitterSec: 0,
    reverb: BEDROOM,
    parts: [
      {
        instrument: buzzer,
        levelDb: 0,
        bars: [
          repeatNotes(2, 'C5:9 -:3'),
          repeatNotes(2, 'C5:4 -:2 E5:4 -:2'),
          repeatNotes(2, 'C5:2 - C5:2 - G5:2 - C5:2 -'),
          `${repeatNotes(7, 'C5 C6 C5')} -:3`
        ]
      }
    ]
  }
}
