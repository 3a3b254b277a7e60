export type PulseRejection = 'noFinger' | 'tooFewFrames' | 'weakSignal' | 'movement' | 'irregular' | 'ambiguous'

export type PulseResult = {bpm: number; reason: null} | {bpm: null; reason: PulseRejection}
