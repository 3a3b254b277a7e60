import {getLocalDate, toIso} from '@utility/wallClock'

/** Builds a scored night that is asleep from `start` to `end` (ISO 8601), unless `fields` says otherwise. */
export const buildNight = (start: string, end: string, fields: any = {}) => {
  const totalMin = (Date.parse(end) - Date.parse(start)) / 60_000
  const timeZone = fields.timeZone ?? 'UTC'

  return {
    id: start,
    startAt: toIso(Date.parse(start)),
    endAt: toIso(Date.parse(end)),
    timeZone,
    date: getLocalDate(Date.parse(end), timeZone),
    totalMin,
    lightMin: totalMin,
    deepMin: 0,
    remMin: 0,
    awakeMin: 0,
    qualityPct: 80,
    snoreMin: null,
    pulseBpm: null,
    mood: null,
    tags: [],
    ...fields
  }
}
