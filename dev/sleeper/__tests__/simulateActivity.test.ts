import {mean, quantile, range} from 'd3-array'

import {analyseNight} from '@analysis/night/analyseNight'
import {isWakeMoment} from '@analysis/smartWake/isWakeMoment'

import {simulateActivity} from '../simulateActivity'

const nightsOf = (sleeper, epochs = 960) => range(30).map(seed => simulateActivity({seed, sleeper, epochs}))

test('a seed gives one night, however much of it is asked for', () => {
  expect(nightsOf('calm', 100)).toEqual(nightsOf('calm').map(night => night.slice(0, 100)))
  expect(new Set(nightsOf('calm', 100).map(String)).size).toBe(30)
})

test('calm nights score well, and restless ones clearly lower with long wakings', () => {
  const [calm, restless] = ['calm', 'restless'].map(sleeper => nightsOf(sleeper).map(analyseNight))

  expect(quantile(calm, 0.1, night => night.qualityPct)).toBeGreaterThanOrEqual(80)
  expect(quantile(calm, 0.9, night => night.qualityPct)).toBeLessThanOrEqual(97)
  expect(mean(restless, night => night.qualityPct)).toBeLessThan(78)
  expect(mean(restless, night => night.awakeMin)).toBeGreaterThan(2 * mean(calm, night => night.awakeMin))
})

test('most nights stir in their last half hour', () => {
  const stirring = nightsOf('calm').filter(night => range(900, 960).some(end => isWakeMoment(night.slice(0, end))))

  expect(stirring.length).toBeGreaterThanOrEqual(27)
})
