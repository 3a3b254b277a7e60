import {createSilence} from './dsp/audio'
import {measureSound} from './measurement/measureSound'
import {RECIPES} from './recipes'
import {readSound, writeSound} from './soundFiles'

const SILENCE_SEC = 3

/** Measures the written file, so that the figures include 16-bit quantisation. */
const measureFile = (file: string): Record<string, number> =>
  Object.fromEntries(
    Object.entries(measureSound(readSound(file))).map(([name, value]) => [name, Number(value.toFixed(2))])
  )

writeSound('silence.wav', createSilence(SILENCE_SEC))
RECIPES.forEach(({file, renderSound}) => writeSound(file, renderSound()))

console.table(Object.fromEntries(RECIPES.map(({file}) => [file, measureFile(file)])))
