import {mkdtempSync, rmSync, writeFileSync} from 'node:fs'
import {tmpdir} from 'node:os'
import {join} from 'node:path'

import {analyseNight} from '@analysis/night/analyseNight'
import {toEpochStages} from '@data/converters/stageRuns'
import {simulateActivity} from '@dev/sleeper/simulateActivity'

import {replayNights} from '../replayNights'

test('prints a stage for each row of a night that skips epochs, and none for a nap', () => {
  const folder = mkdtempSync(join(tmpdir(), 'lullwake-'))
  const [night, nap] = ['night.csv', 'nap.csv'].map(name => join(folder, name))
  const activity = simulateActivity({seed: 1, sleeper: 'calm', epochs: 800}).fill(null, 300, 320)
  const rows = ['epoch,activity', ...activity.flatMap((value, at) => (value === null ? [] : [`${at},${value}`]))]
  const {stageRuns, qualityPct, sleepOnsetMin} = analyseNight(activity)
  const log = jest.spyOn(console, 'log').mockImplementation()

  writeFileSync(night, rows.join('\n'))
  writeFileSync(nap, rows.slice(0, 80).join('\n'))
  replayNights([night, nap])
  rmSync(folder, {recursive: true})

  expect(log.mock.calls.map(([line]) => JSON.parse(line))).toEqual([
    {file: night, stages: toEpochStages(stageRuns).filter(Boolean), qualityPct, sleepOnsetMin},
    {file: nap, stages: null, qualityPct: null, sleepOnsetMin: null}
  ])
})
