import {mean} from 'd3-array'

import {mapSortedWindows} from './mapSortedWindows'

const SMOOTHING_EPOCHS = 5

/** The mean of 5 epochs without their lowest and highest, so that one twitch is not 2.5 minutes awake. */
export const smoothMovement = (movement: number[]): number[] =>
  mapSortedWindows(movement, SMOOTHING_EPOCHS, sorted => mean(sorted.slice(1, -1)) ?? 0)
