export const SECOND_MS = 1000
export const MINUTE_MS = 60 * SECOND_MS
export const HOUR_MS = 60 * MINUTE_MS
export const DAY_MS = 24 * HOUR_MS
export const DAY_MIN = 24 * 60

export const EPOCH_MS = 30 * SECOND_MS
export const EPOCHS_PER_MINUTE = MINUTE_MS / EPOCH_MS

/** Upper limit of a recording: the longest time to an alarm (25 h across DST), plus an hour of snoozing. */
export const MAX_NIGHT_EPOCHS = (26 * HOUR_MS) / EPOCH_MS

export const SNOOZE_MIN = 9
