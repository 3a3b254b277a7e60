import {BEDROOM, STUDIO} from './rooms'
import type {Tune} from './Tune'
import {clockBell} from '../instruments/bells'
import {bugle, buzzer} from '../instruments/sustained'

const times = (count: number, notes: string): string => Array(count).fill(notes).join(' ')

export const INSISTENT_TUNES: Record<string, Tune> = {
  // Only the notes that a horn without valves has.
  roll_call: {
    beatsPerMinute: 120,
    beatsPerBar: 4,
    stepsPerBeat: 4,
    room: STUDIO,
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
  // A hammer rattles between two bells, 18 strokes a second: two short rings and a long one.
  twin_bells: {
    beatsPerMinute: 135,
    beatsPerBar: 4,
    stepsPerBeat: 8,
    looseSec: 0.005,
    room: BEDROOM,
    parts: [
      {
        instrument: clockBell,
        levelDb: 0,
        bars: [
          `${times(11, 'F6 Ab6')} -:10`,
          `${times(11, 'F6 Ab6')} -:10`,
          times(16, 'F6 Ab6'),
          `${times(11, 'F6 Ab6')} -:10`
        ]
      }
    ]
  },
  // Short, short, long at 520 Hz. Three even pulses would sound like a smoke alarm.
  heavy_sleeper: {
    beatsPerMinute: 120,
    beatsPerBar: 4,
    stepsPerBeat: 4,
    looseSec: 0,
    room: BEDROOM,
    parts: [
      {instrument: buzzer, levelDb: 0, bars: ['C5:2 - C5:2 - C5:6 -:4']},
      {instrument: buzzer, levelDb: -6, bars: ['-:16', '-:6 E5:6 -:4', '-:6 G5:6 -:4', '-:6 C6:6 -:4']}
    ]
  },
  // Each bar is quicker than the last and leaps further from 520 Hz, so the ear cannot settle.
  last_call: {
    beatsPerMinute: 104,
    beatsPerBar: 4,
    stepsPerBeat: 6,
    looseSec: 0,
    room: BEDROOM,
    parts: [
      {
        instrument: buzzer,
        levelDb: 0,
        bars: [
          times(2, 'C5:9 -:3'),
          times(2, 'C5:4 -:2 E5:4 -:2'),
          times(2, 'C5:2 - C5:2 - G5:2 - C5:2 -'),
          `${times(7, 'C5 C6 C5')} -:3`
        ]
      }
    ]
  }
}
