import {readdirSync} from 'node:fs'
import {join} from 'node:path'

import {range} from 'd3-array'

import {detectSnores} from '../detectSnores'
import {readMonoWav} from '../readMonoWav'

const SOUNDS = join(__dirname, '../../../assets/sounds')
const LOOP_SEC = 180

const files = ['alarms', 'soundscapes']
  .flatMap(folder => readdirSync(join(SOUNDS, folder)).map(name => join(folder, name)))
  .filter(file => file.endsWith('.wav'))

test.each(files)('%s, looped, gives no snore minute', file => {
  const {samples, sampleRate} = readMonoWav(join(SOUNDS, file))
  const looped = new Int16Array(LOOP_SEC * sampleRate)

  for (const from of range(0, looped.length, samples.length))
    looped.set(samples.subarray(0, looped.length - from), from)

  expect(detectSnores(looped, sampleRate).snoreMin).toBe(0)
})
