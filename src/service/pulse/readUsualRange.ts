import {findUsualRange, USUAL_RANGE_MIN_READINGS} from '@analysis/pulse/findUsualRange'

import {findNightLink, Measurement} from './findNightLink'
import {readReadingPage} from './readReadingPage'
import {Sql} from '../database/Database'

const RECENT_READINGS = 30

interface UsualRange {
  /** Null while there are too few readings. */
  range: {low: number; high: number} | null
  count: number
  isMorningOnly: boolean
}

/** For a morning pulse, uses only morning readings if there are at least `USUAL_RANGE_MIN_READINGS`. */
export const readUsualRange = async (sql: Sql, measurement: Measurement): Promise<UsualRange> => {
  const recent = await readReadingPage(sql, RECENT_READINGS)
  const mornings = recent.filter(({isMorning}) => isMorning)
  const isMorningOnly =
    mornings.length >= USUAL_RANGE_MIN_READINGS && (await findNightLink(sql, measurement))?.isMorning === true

  const readings = isMorningOnly ? mornings : recent

  return {range: findUsualRange(readings.map(({bpm}) => bpm)), count: readings.length, isMorningOnly}
}
