import {mkdtempSync, rmSync, writeFileSync} from 'node:fs'
import {tmpdir} from 'node:os'
import {join} from 'node:path'

import {simulateFingertip} from '@dev/fingertip/simulateFingertip'

import {evaluatePulses} from '../evaluatePulses'
import {replayPulses} from '../replayPulses'

const directory = mkdtempSync(join(tmpdir(), 'pulse-'))
const frames = simulateFingertip({bpm: 60, seed: 1, durationMs: 20_000})

const writeCsv = (name, lines) => {
  const file = join(directory, `${name}.csv`)

  writeFileSync(file, lines.join('\n'))

  return file
}

const writeClip = (name, blue) =>
  writeCsv(name, ['t_ms,r,g,b', ...frames.map(({timeMs, red, green}) => [timeMs, red, green, blue])])

const saturatedClip = writeClip('saturated', 10)
const unsaturatedClip = writeClip('unsaturated', 220)

const runReplay = args => {
  const logSpy = jest.spyOn(console, 'log').mockImplementation()

  replayPulses(args)

  return logSpy.mock.calls.map(([line]) => JSON.parse(line))
}

const runEvaluation = args => {
  const tableSpy = jest.spyOn(console, 'table').mockImplementation()

  evaluatePulses(args)

  return tableSpy.mock.calls[0][0]
}

afterEach(() => jest.restoreAllMocks())
afterAll(() => rmSync(directory, {recursive: true}))

describe('replayPulses', () => {
  test('prints one JSON line per file, in argument order', () => {
    expect(runReplay([unsaturatedClip, saturatedClip])).toEqual([
      {file: unsaturatedClip, bpm: null, reason: 'noFinger'},
      {file: saturatedClip, bpm: expect.closeTo(60, 0), reason: null}
    ])
  })

  test('measures an unsaturated clip with --skip-finger-check', () => {
    expect(runReplay(['--skip-finger-check', unsaturatedClip])[0].bpm).toBeCloseTo(60, 0)
  })

  test('throws without a file argument', () => {
    expect(() => replayPulses(['--skip-finger-check'])).toThrow('Expected at least one file')
  })
})

describe('evaluatePulses', () => {
  test('compares the results with reference_bpm', () => {
    writeCsv('index', ['clip,source,reference_bpm', 'saturated,home,70', 'unsaturated,home,60'])

    expect(runEvaluation([directory])).toMatchObject({
      home: {clips: 2, 'answered %': 50, 'mean error': expect.closeTo(10, 0), 'errors over 5': 1}
    })
  })

  test('skips the finger check only for the source uw', () => {
    writeCsv('index', ['clip,source,reference_bpm', 'unsaturated,home,60', 'unsaturated,uw,60'])

    expect(runEvaluation([directory])).toMatchObject({home: {'answered %': 0}, uw: {'answered %': 100}})
  })

  test('names a missing clip in the error', () => {
    writeCsv('index', ['clip,reference_bpm', 'missing,60'])

    expect(() => evaluatePulses([directory])).toThrow(/^missing: /)
  })

  test('evaluates COUNT clips per scenario with --simulate COUNT', () => {
    expect(runEvaluation(['--simulate', '2'])).toMatchObject({
      pulse: {clips: 2, 'within 3 %': 100},
      noise: {clips: 2, 'answered %': 0}
    })
  })

  test.each([
    [['--simulate', '0'], '--simulate is "0", but must be a positive integer'],
    [['--simulate', '2', 'clips'], 'Expected either one directory'],
    [['clips', 'more-clips'], 'Expected either one directory']
  ])('rejects the arguments %j', (args, expectedMessage) => {
    expect(() => evaluatePulses(args)).toThrow(expectedMessage)
  })
})
