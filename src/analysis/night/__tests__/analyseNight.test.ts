import {range, sum} from 'd3-array'
import {randomLcg, randomNormal} from 'd3-random'
import fc from 'fast-check'

import {simulateActivity} from '@dev/sleeper/simulateActivity'

import {analyseNight} from '../analyseNight'

const UNSTAGED = {awakeMin: 0, lightMin: 0, deepMin: 0, remMin: 0, sleepOnsetMin: null, qualityPct: null, stageRuns: []}

const calm = (epochs, seed = 1) => simulateActivity({seed, sleeper: 'calm', epochs})
const handled = activity => activity.fill(25, 0, 4).fill(25, -3)

test('a night with no samples is untracked', () => {
  expect(analyseNight([])).toEqual({...UNSTAGED, outcome: 'untracked', totalMin: 0, untrackedMin: 0})
  expect(analyseNight(calm(960).fill(null))).toEqual({
    ...UNSTAGED,
    outcome: 'untracked',
    totalMin: 480,
    untrackedMin: 480
  })
})

test('under 60 tracked minutes is short, however long the night', () => {
  expect(analyseNight(calm(80))).toEqual({...UNSTAGED, outcome: 'short', totalMin: 40, untrackedMin: 0})
  expect(analyseNight(calm(960).fill(null, 119)).outcome).toBe('short')
  expect(analyseNight(calm(120)).outcome).toBe('scored')
})

test('under 70% tracked has stages but no score', () => {
  const patchy = analyseNight(calm(1000).fill(null, 200, 501))

  expect(patchy).toMatchObject({outcome: 'patchy', qualityPct: null})
  expect(patchy.stageRuns).toContainEqual([null, 301])
  expect(analyseNight(calm(1000).fill(null, 200, 500))).toMatchObject({outcome: 'scored', untrackedMin: 150})
})

test.each([
  ['that never moves', calm(960).fill(0)],
  ['that is put down and picked up', handled(calm(960).fill(0))],
  ['that is looked at once', handled(calm(960).fill(0).fill(20, 500, 504))],
  ['with a noisy sensor', handled(range(960).map(randomNormal.source(randomLcg(1))(0.07, 0.01)))],
  ['that feels the traffic', handled(range(960).map(at => (at % 20 === 0 ? 0.005 : 0)))]
])('a phone on a table %s gets no stages or score', (_, activity) => {
  expect(analyseNight(activity)).toEqual({...UNSTAGED, outcome: 'still', totalMin: 480, untrackedMin: 0})
})

test('a firm mattress is no table, though the hand shakes the phone far more', () => {
  expect(analyseNight(handled(calm(960).map(value => value / 30))).outcome).toBe('scored')
})

test('a night with no sleep onset scores 0', () => {
  const tossing = range(480).map(at => (at % 20 < 3 ? 2 : 0))

  expect(analyseNight(tossing)).toMatchObject({outcome: 'scored', sleepOnsetMin: null, qualityPct: 0})
})

test('the minutes add up exactly to the total, and match the runs', () => {
  fc.assert(
    fc.property(fc.nat(), fc.integer({min: 400, max: 1200}), fc.nat(150), (seed, epochs, gapEpochs) => {
      const night = analyseNight(calm(epochs, seed).fill(null, 100, 100 + gapEpochs))

      expect(night.totalMin).toBe(Math.round(epochs / 2))
      expect(night.awakeMin + night.lightMin + night.deepMin + night.remMin + night.untrackedMin).toBe(night.totalMin)
      expect(sum(night.stageRuns, run => run[1])).toBe(epochs)

      for (const stage of ['awake', 'light', 'deep', 'rem', null]) {
        const exactMin = sum(night.stageRuns, run => (run[0] === stage ? run[1] / 2 : 0))

        expect(Math.abs(night[`${stage ?? 'untracked'}Min`] - exactMin)).toBeLessThanOrEqual(0.5)
      }
    }),
    {seed: 1, numRuns: 200}
  )
})
