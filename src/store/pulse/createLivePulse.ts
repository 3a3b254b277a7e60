import {createStore, StoreApi} from 'zustand'

import {PulseResult} from '@analysis/pulse/analysePulse'
import {createPulseMeter, PulseProgress} from '@analysis/pulse/createPulseMeter'
import {FrameSample} from '@data/models/Pulse'

export const WAVEFORM_SAMPLE_COUNT = 150

interface LivePulseState {
  isCounting: boolean
  guidance: PulseProgress['guidance'] | 'restarted'
  elapsedMs: number
  /** The last `WAVEFORM_SAMPLE_COUNT` values, oldest first. */
  waveform: number[]
  result: PulseResult | null
  addSample: (sample: FrameSample) => void
}

export type LivePulse = StoreApi<LivePulseState>

/** Creates a store for one measurement, so that each component re-renders only for the fields it selects. */
export const createLivePulse = (): LivePulse => {
  const meter = createPulseMeter()

  return createStore<LivePulseState>()(set => ({
    isCounting: false,
    guidance: 'coverLens',
    elapsedMs: 0,
    waveform: new Array(WAVEFORM_SAMPLE_COUNT).fill(0),
    result: null,

    addSample: sample => {
      const {phase, guidance, hasRestarted, elapsedMs, wave, result} = meter.add(sample)

      set(({waveform}) => ({
        isCounting: phase === 'measuring',
        guidance: hasRestarted && elapsedMs === 0 ? 'restarted' : guidance,
        elapsedMs,
        waveform: [...waveform.slice(1), wave],
        result
      }))
    }
  }))
}
