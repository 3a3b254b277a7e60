import {measureSound} from './measuring/measureSound'
import {RECIPES} from './recipes'
import {silence} from './signal/audio'
import {readSound, writeSound} from './soundFiles'

const SILENCE_SEC = 3

/** Reads the file back, so that the figures are those of what ships. */
const tableRow = (file: string): Record<string, number> =>
  Object.fromEntries(
    Object.entries(measureSound(readSound(file))).map(([name, value]) => [name, Number(value.toFixed(2))])
  )

writeSound('silence.wav', silence(SILENCE_SEC))
RECIPES.forEach(({file, make}) => writeSound(file, make()))

console.table(Object.fromEntries(RECIPES.map(({file}) => [file, tableRow(file)])))
