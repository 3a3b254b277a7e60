import {max, mean, min, pairs} from 'd3-array'

import {simulateFingertip} from '@dev/fingertip/simulateFingertip'

import {createPulseMeter, PULSE_CHECK_MS} from '../createPulseMeter'

const GREY = {red: 100, green: 100, blue: 100}

const createFrames = (options = {}) => simulateFingertip({bpm: 60, seed: 1, durationMs: 30_000, ...options})

const createFramesWithFault = (fault, isFaultyIndex) => {
  const faultyFrames = createFrames({faults: [fault]})

  return createFrames().map((frame, index) => (isFaultyIndex(index) ? faultyFrames[index] : frame))
}

/** Returns each frame merged with the meter's progress after that frame. */
const runMeter = frames => {
  const meter = createPulseMeter()

  return frames.map(frame => ({...frame, ...meter.add(frame)}))
}

const getTransitions = (states, key) => states.filter((state, index) => state[key] !== states[index - 1]?.[key])
const getSequence = (states, key) => getTransitions(states, key).map(state => state[key])

describe.each([15, 30, 60])('a steady finger at %d fps', fps => {
  const states = runMeter(createFrames({fps}))

  test('passes through the phases in order', () => {
    expect(getSequence(states, 'phase')).toEqual(['waiting', 'settling', 'measuring', 'done'])
  })

  test('gets no corrective guidance', () => {
    expect(getSequence(states, 'guidance')).toEqual(['coverLens', 'good'])
  })

  test('is measured for PULSE_CHECK_MS', () => {
    const [measuring, done] = getTransitions(states, 'phase').slice(-2)

    expect((done.timeMs - measuring.timeMs) / PULSE_CHECK_MS).toBeCloseTo(1, 2)
    expect(done.elapsedMs).toBe(PULSE_CHECK_MS)
  })

  test('yields one result, with the simulated rate', () => {
    expect(getSequence(states, 'result')).toEqual([null, {bpm: expect.closeTo(60, 0), reason: null}])
  })
})

test('a single red frame does not start a measurement', () => {
  const frames = createFrames({faults: ['noFinger']}).map((frame, index) =>
    index === 50 ? {...frame, red: 255} : frame
  )

  expect(getSequence(runMeter(frames), 'phase')).toEqual(['waiting'])
})

describe.each([
  ['a lifted finger', createFrames({faults: ['lifted']})],
  ['a timestamp reset', [...createFrames({durationMs: 8000}), ...createFrames()]]
])('after %s', (_, frames) => {
  const states = runMeter(frames)

  test('the meter reports a restart', () => {
    expect(states.find(state => state.hasRestarted)).toMatchObject({
      phase: 'waiting',
      guidance: 'coverLens',
      elapsedMs: 0
    })
  })

  test('the second attempt lasts the full PULSE_CHECK_MS', () => {
    const [measuring, done] = getTransitions(states, 'phase').slice(-2)

    expect(done.timeMs - measuring.timeMs).toBeGreaterThanOrEqual(PULSE_CHECK_MS)
  })

  test('the result is the simulated rate', () => {
    expect(states.at(-1).result.bpm).toBeCloseTo(60, 0)
  })
})

describe.each([
  ['a stall', createFrames({faults: ['stall']})],
  ['outlier frames', createFrames().map((frame, index) => (index % 50 === 49 ? {...frame, ...GREY} : frame))]
])('with %s', (_, frames) => {
  const finalState = runMeter(frames).at(-1)

  test('the meter does not restart', () => {
    expect(finalState.hasRestarted).toBe(false)
  })

  test('the result is within 1 bpm of the simulated rate', () => {
    expect(Math.abs(finalState.result.bpm - 60)).toBeLessThan(1)
  })
})

describe('guidance', () => {
  test('is coverLens without a finger', () => {
    expect(getSequence(runMeter(createFrames({faults: ['noFinger']})), 'guidance')).toEqual(['coverLens'])
  })

  test.each([
    ['holdStill', 'shaking'],
    ['pressLighter', 'pressedHard']
  ])('is %s during the fault %s', (expectedGuidance, fault) => {
    const states = runMeter(createFramesWithFault(fault, index => index >= 120 && index < 360))

    expect(getSequence(states, 'guidance')).toEqual(['coverLens', 'good', expectedGuidance, 'good'])
  })

  test('is held for at least 1.5 s during an intermittent fault', () => {
    const states = runMeter(createFramesWithFault('shaking', index => index % 100 > 80))
    const durationsMs = pairs(
      getTransitions(states, 'guidance').slice(1),
      (previous, next) => next.timeMs - previous.timeMs
    )

    expect(durationsMs.length).toBeGreaterThan(1)
    expect(min(durationsMs)).toBeGreaterThanOrEqual(1500)
  })
})

describe.each([0.3, 1, 3])('the waveform at %d times the default amplitude', gain => {
  const frames = createFrames().map(frame => ({...frame, red: 200 + gain * (frame.red - 200)}))
  const states = runMeter(frames).slice(150, 600)
  const waveform = states.map(state => state.wave)

  test('stays within -1 to 1', () => {
    expect(max(waveform, Math.abs)).toBeLessThanOrEqual(1)
  })

  test('spans over 60% of its range', () => {
    expect(max(waveform) - min(waveform)).toBeGreaterThan(1.2)
  })

  test('peaks when the red value is low', () => {
    const peakStates = states.filter(state => state.wave > 0.5)

    expect(mean(peakStates, state => state.red)).toBeLessThan(mean(states, state => state.red))
  })
})
