import {sum} from 'd3-array'
import fc from 'fast-check'

import {QUALITY_POINTS, scoreQuality} from '../scoreQuality'

const NIGHT = {awakeMin: 40, lightMin: 252, deepMin: 48, remMin: 60, sleepOnsetMin: 40}

test('scores duration, depth, continuity and onset', () => {
  expect(scoreQuality(NIGHT)).toEqual({qualityPct: 73, parts: {duration: 30, depth: 20, continuity: 18, onset: 5}})
})

test('depth earns a bonus, and the score stops at 100', () => {
  expect(scoreQuality({awakeMin: 0, lightMin: 200, deepMin: 150, remMin: 150, sleepOnsetMin: 0})).toEqual({
    qualityPct: 100,
    parts: {...QUALITY_POINTS, depth: 40}
  })
})

test('no sleep onset scores 0 in every part', () => {
  expect(scoreQuality({...NIGHT, sleepOnsetMin: null})).toEqual({
    qualityPct: 0,
    parts: {duration: 0, depth: 0, continuity: 0, onset: 0}
  })
})

test('the parts are whole, add up to the rounded formula, and each stays next to its exact value', () => {
  const minutes = fc.nat(300)
  const lightMin = fc.integer({min: 10, max: 400})

  fc.assert(
    fc.property(
      fc.record({awakeMin: minutes, lightMin, deepMin: minutes, remMin: minutes, sleepOnsetMin: minutes}),
      night => {
        const asleep = night.lightMin + night.deepMin + night.remMin
        const exact = [
          40 * Math.min(1, asleep / 480),
          (30 * (night.deepMin + night.remMin)) / asleep / 0.45,
          (20 * asleep) / (asleep + night.awakeMin),
          10 * Math.min(1, 20 / night.sleepOnsetMin)
        ]

        const {qualityPct, parts} = scoreQuality(night)
        const points = Object.values(parts)

        expect(Math.abs(sum(points) - sum(exact))).toBeLessThan(0.500001)
        expect(qualityPct).toBe(Math.min(100, sum(points)))
        expect(points.every((part, at) => Number.isInteger(part) && Math.abs(part - exact[at]) < 1)).toBe(true)
      }
    ),
    {seed: 1, numRuns: 3000}
  )
})
