import {randomLcg, randomLogNormal, randomUniform} from 'd3-random'

import {EPOCHS_PER_MINUTE} from '@constants/time'

type Span = [low: number, high: number]

interface Habits {
  settlingMin: Span
  /** Deep sleep in the first cycle. Each later one has less. */
  deepMin: Span
  /** The chance of waking, which comes twice in each cycle. */
  wakingChance: number
  wakingMin: Span
  /** Multiplies the chance of a twitch in sleep. */
  twitchiness: number
}

interface SimulationOptions {
  seed: number
  sleeper: 'calm' | 'restless'
  epochs: number
}

const HABITS: Record<SimulationOptions['sleeper'], Habits> = {
  calm: {settlingMin: [6, 18], deepMin: [35, 50], wakingChance: 0.2, wakingMin: [1, 4], twitchiness: 1},
  restless: {settlingMin: [25, 50], deepMin: [15, 28], wakingChance: 0.55, wakingMin: [6, 20], twitchiness: 1.3}
}

const MOVING_CHANCE = {awake: 0.65, rem: 0.05, light: 0.035, deep: 0.003}
const TYPICAL_ACTIVITY = {twitch: 0.25, fidget: 0.7, turn: 3, handling: 20}
const ACTIVITY_SPREAD = 0.4
const CYCLE_MIN: Span = [82, 98]
const DESCENT_MIN: Span = [8, 16]
const REM_MIN: Span = [14, 26]
const BETWEEN_TURNS_MIN: Span = [16, 28]
const DEEP_KEPT_PER_CYCLE = 0.55

/** A night's activity as a phone on the mattress feels it. A longer night with the same seed begins the same way. */
export const simulateActivity = ({seed, sleeper, epochs}: SimulationOptions): number[] => {
  const habits = HABITS[sleeper]
  const random = randomLcg(seed)
  const drawSpread = randomLogNormal.source(random)(0, ACTIVITY_SPREAD)
  const draw = (span: Span): number => randomUniform.source(random)(...span)()
  const activity: number[] = []

  const move = (kind: keyof typeof TYPICAL_ACTIVITY): void => {
    activity.push(Number((TYPICAL_ACTIVITY[kind] * drawSpread()).toPrecision(3)))
  }

  const spend = (stage: keyof typeof MOVING_CHANCE, minutes: number): void => {
    const isAwake = stage === 'awake'
    const chance = MOVING_CHANCE[stage] * (isAwake ? 1 : habits.twitchiness)

    for (let epoch = 0; epoch < minutes * EPOCHS_PER_MINUTE; epoch++) {
      if (random() < chance) move(isAwake ? 'fidget' : 'twitch')
      else activity.push(0)
    }
  }

  const turnAndPerhapsWake = (): void => {
    move('turn')

    if (random() < habits.wakingChance) spend('awake', draw(habits.wakingMin))
  }

  const sleepLightly = (minutes: number): void => {
    const spells = Math.ceil(minutes / draw(BETWEEN_TURNS_MIN))

    for (let spell = 0; spell < spells; spell++) {
      spend('light', minutes / spells)
      move('turn')
    }
  }

  move('handling')
  spend('awake', draw(habits.settlingMin))

  for (let cycle = 0; activity.length < epochs; cycle++) {
    const descentMin = draw(DESCENT_MIN)
    const deepMin = draw(habits.deepMin) * DEEP_KEPT_PER_CYCLE ** cycle
    const remMin = draw(REM_MIN)

    spend('light', descentMin)
    spend('deep', deepMin)
    turnAndPerhapsWake()
    sleepLightly(draw(CYCLE_MIN) - descentMin - deepMin - remMin)
    spend('rem', remMin)
    turnAndPerhapsWake()
  }

  return activity.slice(0, epochs)
}
