import {EPOCHS_PER_MINUTE} from '@constants/time'

const HANDLING_EPOCHS = 5 * EPOCHS_PER_MINUTE

/** Whether an epoch is so near either end of the night that the phone may be in the hand. */
export const isNearHandling = (at: number, epochs: number): boolean =>
  at < HANDLING_EPOCHS || at >= epochs - HANDLING_EPOCHS
