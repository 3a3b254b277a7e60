import {master, type Target} from './mastering/master'
import {brownNoise, pinkNoise, whiteNoise} from './nature/colouredNoise'
import {crickets} from './nature/crickets'
import {fire} from './nature/fire'
import {ocean} from './nature/ocean'
import {rain} from './nature/rain'
import {stream} from './nature/stream'
import {thunder} from './nature/thunder'
import {train} from './nature/train'
import {wind} from './nature/wind'
import type {Audio} from './signal/audio'
import {createRandom, type Random} from './signal/createRandom'
import {BRIGHT_TUNES} from './tunes/bright'
import {dawnChorus} from './tunes/dawnChorus'
import {GENTLE_TUNES} from './tunes/gentle'
import {INSISTENT_TUNES} from './tunes/insistent'
import {LIVELY_TUNES} from './tunes/lively'
import {playTune} from './tunes/playTune'

interface Recipe {
  file: string
  make: () => Audio
}

const SEED = 'lullwake'
const ALARM_TARGET: Target = {lufs: -14, ceilingDb: -2}
const SOUNDSCAPE_TARGET: Target = {lufs: -27, ceilingDb: -8}
const TUNES = {...GENTLE_TUNES, ...BRIGHT_TUNES, ...LIVELY_TUNES, ...INSISTENT_TUNES}

// Each file draws its own random numbers, so changing one sound leaves the others' bytes alone.
const recipe = (file: string, target: Target, synthesise: (random: Random) => Audio): Recipe => ({
  file,
  make: () => master(synthesise(createRandom(`${SEED} ${file}`)), target)
})

const alarm = (id: string, play: (random: Random) => Audio): Recipe => recipe(`alarms/${id}.wav`, ALARM_TARGET, play)

const soundscape = (id: string, texture: (seconds: number, random: Random) => Audio, seconds: number): Recipe =>
  recipe(`soundscapes/${id}.wav`, SOUNDSCAPE_TARGET, random => texture(seconds, random))

export const RECIPES: Recipe[] = [
  ...Object.entries(TUNES).map(([id, tune]) => alarm(id, random => playTune(tune, random))),
  alarm('dawn_chorus', dawnChorus),
  // The rarer its events, the longer a loop has to be to go unnoticed.
  soundscape('soft_rain', rain, 48),
  soundscape('white_noise', whiteNoise, 24),
  soundscape('ocean', ocean, 76),
  soundscape('fireside', fire, 45),
  soundscape('forest_stream', stream, 42),
  soundscape('far_thunder', thunder, 90),
  soundscape('night_train', train, 42),
  soundscape('hill_wind', wind, 56),
  soundscape('crickets', crickets, 40),
  soundscape('pink_noise', pinkNoise, 24),
  soundscape('brown_noise', brownNoise, 24)
]
