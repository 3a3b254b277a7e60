import {readFileSync} from 'node:fs'

import {analyseNight} from '@analysis/night/analyseNight'
import {toEpochStages} from '@data/converters/stageRuns'
import {parseNightRecording} from '@dev/recordings/parseNightRecording'

import {printLinePerFile} from '../cli/printLinePerFile'

/** Runs each file through the app's analysis, and prints one stage for each of its rows. */
export const replayNights = (args: string[]): void =>
  printLinePerFile(args, file => {
    const {activity, rowEpochs} = parseNightRecording(readFileSync(file, 'utf8'))
    const {stageRuns, qualityPct, sleepOnsetMin} = analyseNight(activity)
    const stages = toEpochStages(stageRuns)

    return {stages: stages.length > 0 ? rowEpochs.map(epoch => stages[epoch]) : null, qualityPct, sleepOnsetMin}
  })
