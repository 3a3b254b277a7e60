import {applyEnvelope, type Renderer} from '../dsp/audio'
import {createEnvelope} from '../dsp/curves'
import type {Band} from '../dsp/noise'
import {renderTone} from '../dsp/renderTone'

const ATTACK_SEC = 0.0008

/** A bubble is a decaying sinusoid with an upward sweep. Its start frequency is log-uniform in the band. */
export const createBubbleRenderer =
  ([lowHz, highHz]: Band): Renderer =>
  random => {
    const startHz = lowHz * (highHz / lowHz) ** random()
    const durationSec = random(35, 75) / startHz
    const sweepFraction = random(0.15, 0.7)
    const sweep = renderTone(durationSec, time => startHz * (1 + (sweepFraction * time) / durationSec))

    return applyEnvelope(sweep, createEnvelope(ATTACK_SEC, durationSec))
  }
