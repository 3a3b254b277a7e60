import {toEpochStages, toStageRuns} from '../stageRuns'

test('packs stages and gaps into runs, and back', () => {
  const stages = [null, 'awake', 'awake', 'light', null, null, 'light']
  const runs = [
    [null, 1],
    ['awake', 2],
    ['light', 1],
    [null, 2],
    ['light', 1]
  ]

  expect(toStageRuns(stages)).toEqual(runs)
  expect(toEpochStages(runs)).toEqual(stages)
  expect(toStageRuns([])).toEqual([])
})
