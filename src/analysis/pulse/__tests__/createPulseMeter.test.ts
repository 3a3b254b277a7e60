import {max, mean, min, pairs} from 'd3-array'

import {simulateFingertip} from '@dev/fingertip/simulateFingertip'

import {createPulseMeter, PULSE_CHECK_MS} from '../createPulseMeter'

const GREY = {red: 100, green: 100, blue: 100}

const film = options => simulateFingertip({bpm: 60, seed: 1, durationMs: 30_000, ...options})

const run = frames => {
  const meter = createPulseMeter()

  return frames.map(frame => ({...frame, ...meter.add(frame)}))
}

const changesIn = (steps, key) => steps.filter((step, at) => step[key] !== steps[at - 1]?.[key])
const storyOf = (steps, key) => changesIn(steps, key).map(step => step[key])

test.each([15, 30, 60])('at %d fps it waits for the finger to settle, then measures for 20 s', fps => {
  const steps = run(film({fps}))
  const [, , measuring, done] = changesIn(steps, 'phase')

  expect(storyOf(steps, 'phase')).toEqual(['waiting', 'settling', 'measuring', 'done'])
  expect(storyOf(steps, 'guidance')).toEqual(['coverLens', 'good'])
  expect((done.timeMs - measuring.timeMs) / PULSE_CHECK_MS).toBeCloseTo(1, 2)
  expect(done).toMatchObject({elapsedMs: PULSE_CHECK_MS, hasRestarted: false})
  expect(done.result.bpm).toBeCloseTo(60, 0)
  expect(steps.at(-1).result).toBe(done.result)
})

test('without a finger it asks for one, even after one red frame', () => {
  const steps = run(film({faults: ['noFinger']}).map((frame, at) => (at === 50 ? {...frame, red: 255} : frame)))

  expect(storyOf(steps, 'phase')).toEqual(['waiting'])
  expect(storyOf(steps, 'guidance')).toEqual(['coverLens'])
})

test('lifting the finger restarts the count and says so', () => {
  const steps = run(film({faults: ['lifted']}))

  expect(steps.find(step => step.hasRestarted)).toMatchObject({phase: 'waiting', guidance: 'coverLens', elapsedMs: 0})
  expect(steps.find(step => step.phase === 'done').timeMs).toBeGreaterThan(6500 + PULSE_CHECK_MS)
  expect(steps.at(-1).result.bpm).toBeCloseTo(60, 0)
})

test('odd frames and a stall restart nothing', () => {
  const steps = run(film({faults: ['stall']}).map((frame, at) => (at % 50 === 49 ? {...frame, ...GREY} : frame)))

  expect(storyOf(steps, 'hasRestarted')).toEqual([false])
  expect(Math.abs(steps.at(-1).result.bpm - 60)).toBeLessThan(1)
})

test('a clock that starts again restarts the count', () => {
  const last = run([...film({durationMs: 8000}), ...film({})]).at(-1)

  expect(last.hasRestarted).toBe(true)
  expect(last.result.bpm).toBeCloseTo(60, 0)
})

test.each([
  ['shaking', 'holdStill'],
  ['pressedHard', 'pressLighter']
])('%s brings the advice %s for as long as it lasts', (fault, advice) => {
  const faulty = film({faults: [fault]})
  const frames = film({}).map((frame, at) => (at >= 120 && at < 360 ? faulty[at] : frame))

  expect(storyOf(run(frames), 'guidance')).toEqual(['coverLens', 'good', advice, 'good'])
})

test('advice stays long enough to be read when its cause comes and goes', () => {
  const shaking = film({faults: ['shaking']})
  const frames = film({}).map((frame, at) => (at % 100 > 80 ? shaking[at] : frame))
  const changes = changesIn(run(frames), 'guidance').slice(1)

  expect(changes.length).toBeGreaterThan(2)
  expect(min(pairs(changes, (before, after) => after.timeMs - before.timeMs))).toBeGreaterThanOrEqual(1500)
})

test.each([0.3, 1, 3])('the wave fills its range with beats pointing up, at %d times the usual depth', depth => {
  const frames = film({}).map(frame => ({...frame, red: 200 + depth * (frame.red - 200)}))
  const steps = run(frames).slice(150, 600)
  const waves = steps.map(step => step.wave)
  const crests = steps.filter(step => step.wave > 0.5)

  expect(max(waves, Math.abs)).toBeLessThanOrEqual(1)
  expect(max(waves) - min(waves)).toBeGreaterThan(1.2)
  expect(mean(crests, step => step.red)).toBeLessThan(mean(steps, step => step.red))
})
