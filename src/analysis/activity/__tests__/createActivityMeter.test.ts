import {range} from 'd3-array'
import {randomLcg, randomNormal} from 'd3-random'

import {createActivityMeter} from '../createActivityMeter'

const record = (meter, magnitudeAt, {hz = 10, seconds = 30} = {}) => {
  for (let at = 0; at < hz * seconds; at++) {
    const magnitude = magnitudeAt(at / hz)

    meter.add({x: 0.6 * magnitude, y: 0, z: -0.8 * magnitude, timestamp: at / hz})
  }

  return meter.closeEpoch()
}

const noisy = (resting, noise) => randomNormal.source(randomLcg(1))(resting, noise)
const sway = (second, size) => size * Math.sin(7 * second)
const turnOver = second => (second >= 10 && second < 16 ? sway(second, 0.1) : 0)

test('sums what passes the 0.01 g floor, in both directions, to three digits', () => {
  const jolts = {1: 0.009, 5: 0.11111, 9: -0.06}

  expect(record(createActivityMeter(), second => 1 + (jolts[second] ?? 0))).toBe(0.151)
})

test.each([5, 10])('a still phone at 1.02 g with 0.004 g of noise records nothing all night at %i Hz', hz => {
  const meter = createActivityMeter()
  const still = noisy(1.02, 0.004)

  expect(new Set(range(960).map(() => record(meter, still, {hz})))).toEqual(new Set([0]))
  expect(record(meter, second => still() + turnOver(second), {hz})).toBeGreaterThan(2)
})

test('a coarse sensor that flickers between two steps records nothing', () => {
  const still = noisy(1.005, 0.003)

  expect(record(createActivityMeter(), () => Math.round(still() * 64) / 64)).toBe(0)
})

test.each([{hz: 5}, {hz: 50}, {seconds: 20}])('a movement measures the same with %j', delivery => {
  const measure = options => record(createActivityMeter(), second => 1 + turnOver(second), options)

  expect(measure(delivery) / measure()).toBeCloseTo(1, 1)
})

test('a night that begins in the hand shows that, and soon feels small movements', () => {
  const meter = createActivityMeter()

  range(4).forEach(() => expect(record(meter, second => 1 + sway(second, 0.2))).toBeGreaterThan(10))
  range(2).forEach(() => expect(record(meter, noisy(1, 0.001))).toBe(0))
  expect(record(meter, second => (second === 5 ? 1.02 : 1))).toBe(0.01)
})

test('minutes of tossing are not learnt as noise', () => {
  const meter = createActivityMeter()

  range(40).forEach(() => record(meter, () => 1))

  const tossing = range(20).map(() => record(meter, second => 1 + sway(second, 0.05)))

  expect(tossing[0]).toBeGreaterThan(5)
  expect(tossing[19]).toBe(tossing[0])
})

test('a phone that is turned over rests again in the next epoch', () => {
  const meter = createActivityMeter()

  expect(record(meter, () => 1.03)).toBe(0)
  expect(record(meter, second => (second < 20 ? 1.03 : 0.97))).toBeGreaterThan(0)
  expect(record(meter, () => 0.97)).toBe(0)
})

test('no samples, too few or broken ones are a gap, and leave no trace', () => {
  const meter = createActivityMeter()

  expect(meter.closeEpoch()).toBeNull()
  expect(record(meter, second => 1 + sway(second, 0.5), {seconds: 5})).toBeNull()
  expect(record(meter, () => 1, {hz: 0.2})).toBeNull()
  expect(record(meter, () => NaN)).toBeNull()
  expect(record(meter, () => 1)).toBe(0)
})
