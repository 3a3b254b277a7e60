import {randomInt, randomLcg} from 'd3-random'

import {HOUR_MS, MINUTE_MS} from '@constants/time'
import {TestDevice} from '@test/TestDevice'
import {formatTimeOfDay} from '@utility/timeOfDay'

const NIGHT_COUNT = 1000
const UTC_OFFSETS = {'Europe/London': 0, 'Europe/Berlin': HOUR_MS, 'Europe/Helsinki': 2 * HOUR_MS}
// One epoch, in which a time zone change is detected, plus the timeouts before a playback retry.
const RECOVERY_MS = 45_000
const STEP_MS = 5000

const pickRandom = (run, options) => options[run.randomInt(0, options.length)]
const getEpochs = ({device}) => device.getState('night').activeNight.epochs
const countEpochs = night => night?.epochs.activity.filter(activity => activity !== null).length ?? 0

const killProcess = async run => {
  const {device} = run
  const [firstNotificationAt] = device.simulation.getState().secondAlarms

  // While the process is dead, only the second alarm can ring.
  if (device.getPhase().name === 'tracking') expect(firstNotificationAt).toBe(run.dueAt + MINUTE_MS)

  if (device.simulation.getState().storage === 'working') run.storedEpochCount = getEpochs(run).length
  device.simulation.setState({storage: 'working'})
  await device.relaunch(run.randomInt(0, 45 * MINUTE_MS))

  const recoveredEpochCount = device.getPhase() ? getEpochs(run).length : countEpochs((await device.readNights())[0])

  expect(recoveredEpochCount).toBeGreaterThanOrEqual(run.storedEpochCount)
  if (!run.hasRung && device.clock.now() <= run.dueAt + 30 * MINUTE_MS) expect(device.getPhase()).toBeDefined()
}

const changeTimeZone = run => {
  const timeZone = pickRandom(run, Object.keys(UTC_OFFSETS))

  run.dueAt -= UTC_OFFSETS[timeZone] - UTC_OFFSETS[run.device.clock.getTimeZone()]
  run.device.clock.setTimeZone(timeZone)
}

const changeStorage = run => {
  if (run.device.simulation.getState().storage === 'working') run.storedEpochCount = getEpochs(run).length

  return run.device.setSimulation({storage: pickRandom(run, ['working', 'failing', 'slow'])})
}

const breakService = run => {
  const [service, method] = pickRandom(run, [
    ['speaker', 'setMode'],
    ['mediaVolume', 'set'],
    ['display', 'setKeptAwake'],
    ['notifier', 'show']
  ])

  run.device.services[service][method] = pickRandom(run, [
    () => Promise.reject(new Error('Injected failure')),
    () => new Promise(() => {})
  ])
}

const breakSpeakerTemporarily = async run => {
  run.device.speaker.isBroken = true
  await run.device.advanceTime(run.randomInt(0, MINUTE_MS), STEP_MS)
  run.device.speaker.isBroken = false
  run.device.speaker.interrupt()
}

const toggleBackground = ({device}) => device.setSimulation(state => ({isInBackground: !state.isInBackground}))
const stallProcess = run => run.device.clock.shift(run.randomInt(0, 2 * MINUTE_MS))
const setClock = run => run.device.clock.shift(run.randomInt(-20 * MINUTE_MS, 20 * MINUTE_MS))
const stopSensor = ({device}) => device.setSimulation({deniedPermissions: ['motion']})

const FAULTS = [
  killProcess,
  changeTimeZone,
  changeStorage,
  breakService,
  breakSpeakerTemporarily,
  toggleBackground,
  stallProcess,
  setClock,
  stopSensor
]

const startRun = async (seed: number) => {
  const createRandomInt = randomInt.source(randomLcg(seed / NIGHT_COUNT))
  // Most nights are short, to concentrate the faults around the alarm.
  const minutes = seed % 100 === 0 ? 480 : createRandomInt(5, 40)()
  const device = await TestDevice.launch({settings: {alarmTime: formatTimeOfDay(23 * 60 + minutes, true)}})

  await device.startNight()

  return {
    device,
    randomInt: (min, max) => createRandomInt(min, max)(),
    maxFaultIntervalMs: (minutes * MINUTE_MS) / 4,
    dueAt: device.clock.now() + minutes * MINUTE_MS,
    storedEpochCount: 0,
    hasRung: false
  }
}

const stopAlarm = async run => {
  const {device} = run

  await device.setSimulation({storage: 'working'})

  const epochCount = getEpochs(run).length

  await device.endNight()

  const nights = await device.readNights()

  expect(nights).toHaveLength(1)
  // The epoch in which the alarm started is dropped if less than half of it had elapsed.
  expect(countEpochs(nights[0])).toBeGreaterThanOrEqual(epochCount - 1)
}

const runNightWithFaults = async (seed: number) => {
  const run = await startRun(seed)
  const {device} = run

  while (device.getPhase() && device.clock.now() < run.dueAt + RECOVERY_MS) {
    await pickRandom(run, FAULTS)(run)
    await device.advanceTime(RECOVERY_MS + run.randomInt(0, run.maxFaultIntervalMs), STEP_MS)
    run.hasRung ||= device.getPhase()?.name === 'ringing'
  }

  const outcome = device.getPhase() ? 'rang' : 'expired'

  if (outcome === 'rang') {
    expect(device.speaker.getAudible()).toHaveLength(1)
    await stopAlarm(run)
  }

  await device.connection.closeAsync()

  return outcome
}

test('1,000 nights with random faults miss no alarm and lose no stored epoch', async () => {
  const outcomeCounts = {rang: 0, expired: 0}

  for (let seed = 0; seed < NIGHT_COUNT; seed++) {
    try {
      outcomeCounts[await runNightWithFaults(seed)] += 1
    } catch (error) {
      throw new Error(`Night with seed ${seed} failed`, {cause: error})
    }
  }

  expect(outcomeCounts.rang).toBeGreaterThan(800)
  expect(outcomeCounts.expired).toBeGreaterThan(20)
})
