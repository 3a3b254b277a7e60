import {mkdtempSync, rmSync, writeFileSync} from 'node:fs'
import {tmpdir} from 'node:os'
import {join} from 'node:path'

import {simulateFingertip} from '@dev/fingertip/simulateFingertip'

import {evaluatePulses} from '../evaluatePulses'
import {replayPulses} from '../replayPulses'

const folder = mkdtempSync(join(tmpdir(), 'pulse-'))

const write = (name, lines) => {
  const file = join(folder, `${name}.csv`)

  writeFileSync(file, lines.join('\n'))

  return file
}

const frames = simulateFingertip({bpm: 60, seed: 1, durationMs: 20_000})

const writeClip = (name, blue) =>
  write(name, ['t_ms,r,g,b', ...frames.map(({timeMs, red, green}) => [timeMs, red, green, blue])])

const redClip = writeClip('red', 10)
const paleClip = writeClip('pale', 220)

const printedBy = (method, command) => {
  const print = jest.spyOn(console, method).mockImplementation(() => {})

  command()

  return print.mock.calls.flat()
}

afterEach(() => jest.restoreAllMocks())
afterAll(() => rmSync(folder, {recursive: true}))

test('replay prints one line per clip, in order', () => {
  expect(printedBy('log', () => replayPulses([paleClip, redClip])).map(line => JSON.parse(line))).toEqual([
    {file: paleClip, bpm: null, reason: 'noFinger'},
    {file: redClip, bpm: expect.closeTo(60, 0), reason: null}
  ])
})

test('replay can skip the finger check, but needs a file', () => {
  const [line] = printedBy('log', () => replayPulses(['--skip-finger-check', paleClip]))

  expect(JSON.parse(line).bpm).toBeCloseTo(60, 0)
  expect(() => replayPulses(['--skip-finger-check'])).toThrow('Name at least one')
})

test('evaluate scores each source against the index', () => {
  write('index', ['clip,source,reference_bpm', 'red,home,70', 'pale,home,60', 'pale,uw,60'])

  expect(printedBy('table', () => evaluatePulses([folder]))).toMatchObject([
    {
      home: {clips: 2, 'answered %': 50, 'mean error': expect.closeTo(10, 0), 'over 5 off': 1},
      uw: {clips: 1, 'answered %': 100, 'within 3 %': 100, 'over 5 off': 0}
    }
  ])
})

test('evaluate names a clip that it cannot read', () => {
  write('index', ['clip,reference_bpm', 'absent,60'])

  expect(() => evaluatePulses([folder])).toThrow(/^absent: /)
})
