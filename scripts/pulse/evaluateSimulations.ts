import {range} from 'd3-array'
import {randomLcg, randomUniform} from 'd3-random'

import {analysePulse} from '@analysis/pulse/analysePulse'
import {PULSE_CHECK_MS} from '@analysis/pulse/createPulseMeter'
import {MAX_BPM, MIN_BPM} from '@data/models/Pulse'
import {FINGERTIP_FAULTS, type FingertipOptions, simulateFingertip} from '@dev/fingertip/simulateFingertip'

import {type AccuracyRow, computeAccuracy, type Measurement} from './computeAccuracy'

const SCENARIOS: Record<string, Partial<FingertipOptions>> = {
  pulse: {},
  sine: {shape: 'sine'},
  '15 fps': {fps: 15},
  '24 fps': {fps: 24},
  ...Object.fromEntries(FINGERTIP_FAULTS.map(fault => [fault, {faults: [fault]}])),
  '15 fps, droppedFrames': {fps: 15, faults: ['droppedFrames']},
  '24 fps, four faults': {fps: 24, faults: ['strongDicroticWave', 'droppedFrames', 'stall', 'exposureSteps']}
}

/** Returns the accuracy per scenario for `clipCount` simulated clips with rates uniform in MIN_BPM to MAX_BPM. */
export const evaluateSimulations = (clipCount: number): Record<string, AccuracyRow> => {
  const sampleBpm = randomUniform.source(randomLcg(0.6))(MIN_BPM, MAX_BPM)

  const measureClip = (options: Partial<FingertipOptions>): Measurement => {
    const bpm = sampleBpm()
    const frames = simulateFingertip({...options, bpm, seed: bpm / MAX_BPM, durationMs: PULSE_CHECK_MS})

    return {referenceBpm: bpm, result: analysePulse(frames)}
  }

  return Object.fromEntries(
    Object.entries(SCENARIOS).map(([name, options]) => [
      name,
      computeAccuracy(range(clipCount).map(() => measureClip(options)))
    ])
  )
}
