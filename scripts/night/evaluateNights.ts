import {extent, max, mean} from 'd3-array'

import {analyseNight} from '@analysis/night/analyseNight'
import {stageEpochs} from '@analysis/staging/stageEpochs'
import {toEpochStages} from '@data/converters/stageRuns'
import {NightFigures} from '@data/models/Night'
import {Stage} from '@data/models/Stage'
import {NightRecording} from '@dev/recordings/parseNightRecording'

import {fitModel} from './fitModel'
import {measureAgreement, StagedNight} from './measureAgreement'
import {readNights} from './readNights'
import {tryAlarms} from './tryAlarms'

const MIN_PEOPLE_TO_CROSS_VALIDATE = 3
const WINDOW_START_MIN = 5

const print = (label: string, value: number | undefined, decimals: number, unit = ''): void => {
  const figure = value === undefined || Number.isNaN(value) ? 'none' : `${value.toFixed(decimals)} ${unit}`

  console.log(`  ${label.padEnd(44)}${figure.trim()}`)
}

const percentWhere = <Item>(items: Item[], holds: (item: Item) => boolean): number =>
  (100 * items.filter(holds).length) / items.length

const isEasyToWake = (label: Stage | null): boolean => label === 'light' || label === 'awake'

const printAgreement = (title: string, nights: StagedNight[]): void => {
  const {stageKappa, wakeKappa, sleepErrorMin} = measureAgreement(nights)

  console.log(`\nAgreement with the labels, ${title}`)
  print('4-stage kappa', stageKappa, 3)
  print('Sleep/wake kappa', wakeKappa, 3)
  print('Total sleep, mean error', sleepErrorMin, 1, 'min')
}

const printStages = (nights: NightFigures[]): void => {
  const [lowest, highest] = extent(nights, night => night.qualityPct)
  const segments = nights.map(night => night.stageRuns.length)

  const percentOfSleep = (stage: 'deepMin' | 'remMin'): number | undefined =>
    mean(nights, night => (100 * night[stage]) / (night.lightMin + night.deepMin + night.remMin))

  console.log('\nStages and scores, shipped weights')
  print('Deep, mean share of sleep', percentOfSleep('deepMin'), 1, '%')
  print('REM, mean share of sleep', percentOfSleep('remMin'), 1, '%')
  print('Segments a night, mean', mean(segments), 1)
  print('Segments a night, most', max(segments), 0)
  print('Lowest score', lowest, 0)
  print('Highest score', highest, 0)
}

const printAlarms = (nights: NightRecording[]): void => {
  const trials = nights.flatMap(tryAlarms)
  const judged = trials.filter(trial => trial.smartLabel && trial.fixedLabel)
  const smart = percentWhere(judged, trial => isEasyToWake(trial.smartLabel))
  const fixed = percentWhere(judged, trial => isEasyToWake(trial.fixedLabel))
  const lostMin = mean(trials, trial => trial.earlyMin)
  const atOnce = percentWhere(trials, trial => trial.intoWindowMin < WINDOW_START_MIN)

  console.log(`\nSmart alarm, ${trials.length} alarm times`)
  print('Sleep lost, mean', lostMin, 2, 'min')
  print(`Rings in the window's first ${WINDOW_START_MIN} minutes`, atOnce, 1, '%')

  if (judged.length === 0) return

  print('Finds light sleep or wake', smart, 1, '%')
  print('A fixed alarm finds it', fixed, 1, '%')
  print('Gain', smart - fixed, 1, 'points')
}

/** Measures the analysis on a folder of nights. Cross-validation takes each labelled file as one person. */
export const evaluateNights = (args: string[]): void => {
  if (args.length !== 1) throw new Error('Usage: npm run evaluate -- night DIR')

  const nights = readNights(args[0]).map(night => ({...night, ...analyseNight(night.activity)}))
  const staged = nights.filter(night => night.stageRuns.length > 0)
  const labelled = staged.filter(night => night.labels.some(Boolean))

  console.log(`Nights: ${nights.length}, staged: ${staged.length}, of those with labels: ${labelled.length}`)

  if (labelled.length > 0) {
    const shipped = labelled.map(({labels, stageRuns}) => ({labels, stages: toEpochStages(stageRuns)}))

    printAgreement('shipped weights', shipped)
  }

  if (labelled.length >= MIN_PEOPLE_TO_CROSS_VALIDATE) {
    const leftOut = labelled.map(night => ({
      labels: night.labels,
      stages: stageEpochs(night.activity, fitModel(labelled.filter(other => other !== night)))
    }))

    printAgreement('cross-validated by person', leftOut)
  }

  printStages(staged)
  printAlarms(nights)
}
