import {mkdtempSync, rmSync, writeFileSync} from 'node:fs'
import {tmpdir} from 'node:os'
import {join} from 'node:path'

import {WaveFile} from 'wavefile'

import {RATE, room, withSnoresAt} from '@analysis/snoring/__tests__/sounds'

import {replaySnores} from '../replaySnores'

const folder = mkdtempSync(join(tmpdir(), 'lullwake-snore-'))

const wav = (samples, {channels = 1, sampleRate = RATE, bitDepth = '16'} = {}) => {
  const file = new WaveFile()

  file.fromScratch(channels, sampleRate, bitDepth, samples)

  return file.toBuffer()
}

const replay = (...contents) => {
  const log = jest.spyOn(console, 'log').mockImplementation()
  const files = contents.map((_, index) => join(folder, `${index}.wav`))

  jest.spyOn(console, 'error').mockImplementation()
  files.forEach((file, index) => writeFileSync(file, contents[index]))
  replaySnores(files)

  return log.mock.calls.map(([line]) => JSON.parse(line))
}

afterEach(() => {
  jest.restoreAllMocks()
  process.exitCode = 0
})

afterAll(() => rmSync(folder, {recursive: true}))

test('prints a line per file, in order', () => {
  const minute = withSnoresAt(room(60), [2, 8, 14, 20, 26, 32, 38, 44, 50, 56])

  expect(replay(wav(minute), wav(withSnoresAt(room(5), [1])), wav([]))).toEqual([
    {file: join(folder, '0.wav'), bursts: 10, snoreMin: 1},
    {file: join(folder, '1.wav'), bursts: 1, snoreMin: 0},
    {file: join(folder, '2.wav'), bursts: 0, snoreMin: 0}
  ])
})

test.each([
  ['must be mono', wav(room(1), {channels: 2})],
  ['must be 16-bit', wav(room(1), {bitDepth: '24'})],
  ['must be 8000 Hz or more', wav(room(1), {sampleRate: 4000})],
  ['must be 8000 Hz or more, not 0', wav(room(1)).fill(0, 24, 28)],
  ['is cut short', wav(room(1)).subarray(0, 1001)],
  ['header is damaged', wav(room(1)).subarray(0, 20)],
  ['Not a WAV file', 'epoch,activity'],
  ['Not a WAV file', '']
])('says "%s" and goes on to the next file', (message, content) => {
  expect(replay(content, wav(room(1)))).toMatchObject([{error: expect.stringContaining(message)}, {bursts: 0}])
})
