import {BRIGHT_TUNES} from './alarms/brightTunes'
import {GENTLE_TUNES} from './alarms/gentleTunes'
import {INSISTENT_TUNES} from './alarms/insistentTunes'
import {LIVELY_TUNES} from './alarms/livelyTunes'
import {renderBirdsong} from './alarms/renderBirdsong'
import {renderTune} from './alarms/renderTune'
import type {Audio, Renderer} from './dsp/audio'
import {createRandom, type Random} from './dsp/createRandom'
import {masterAudio, type MasteringTarget} from './mastering/masterAudio'
import {renderBrownNoise, renderPinkNoise, renderWhiteNoise} from './soundscapes/colouredNoise'
import {renderCrickets} from './soundscapes/renderCrickets'
import {renderFire} from './soundscapes/renderFire'
import {renderOcean} from './soundscapes/renderOcean'
import {renderRain} from './soundscapes/renderRain'
import {renderStream} from './soundscapes/renderStream'
import {renderThunder} from './soundscapes/renderThunder'
import {renderTrain} from './soundscapes/renderTrain'
import {renderWind} from './soundscapes/renderWind'

interface Recipe {
  /** Path relative to `SOUNDS_DIRECTORY`. */
  file: string
  renderSound: () => Audio
}

type LoopRenderer = (durationSec: number, random: Random) => Audio

const SEED = 'lullwake'
const ALARM_TARGET: MasteringTarget = {lufs: -14, ceilingDb: -2}
const SOUNDSCAPE_TARGET: MasteringTarget = {lufs: -27, ceilingDb: -8}
const TUNES = {...GENTLE_TUNES, ...BRIGHT_TUNES, ...LIVELY_TUNES, ...INSISTENT_TUNES}

// The generator is seeded per file, so editing one recipe does not change the bytes of another file.
const createRecipe = (file: string, target: MasteringTarget, renderMix: Renderer): Recipe => ({
  file,
  renderSound: () => masterAudio(renderMix(createRandom(`${SEED} ${file}`)), target)
})

const defineAlarm = (id: string, renderMix: Renderer): Recipe =>
  createRecipe(`alarms/${id}.wav`, ALARM_TARGET, renderMix)

const defineSoundscape = (id: string, renderLoop: LoopRenderer, durationSec: number): Recipe =>
  createRecipe(`soundscapes/${id}.wav`, SOUNDSCAPE_TARGET, random => renderLoop(durationSec, random))

export const RECIPES: Recipe[] = [
  ...Object.entries(TUNES).map(([id, tune]) => defineAlarm(id, random => renderTune(tune, random))),
  defineAlarm('dawn_chorus', renderBirdsong),
  // A lower event rate needs a longer loop, or the repetition is audible.
  defineSoundscape('soft_rain', renderRain, 48),
  defineSoundscape('white_noise', renderWhiteNoise, 24),
  defineSoundscape('ocean', renderOcean, 76),
  defineSoundscape('fireside', renderFire, 45),
  defineSoundscape('forest_stream', renderStream, 42),
  defineSoundscape('far_thunder', renderThunder, 90),
  defineSoundscape('night_train', renderTrain, 42),
  defineSoundscape('hill_wind', renderWind, 56),
  defineSoundscape('crickets', renderCrickets, 40),
  defineSoundscape('pink_noise', renderPinkNoise, 24),
  defineSoundscape('brown_noise', renderBrownNoise, 24)
]
