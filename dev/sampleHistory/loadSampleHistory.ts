import {range} from 'd3-array'

import {saveNights} from '@service/history/saveNights'
import {saveReadings} from '@service/pulse/saveReadings'
import {Services} from '@service/Services'

import {createSampleHistory, SampleOptions} from './createSampleHistory'

const BATCH_SIZE = 100

/** Inserts sample nights only on dates that have none, so the call is idempotent. */
export const loadSampleHistory = (
  {clock, database}: Pick<Services, 'clock' | 'database'>,
  options: SampleOptions
): Promise<void> =>
  database.transaction(async sql => {
    const existingDates = new Set((await sql.all<{date: string}>('SELECT date FROM nights')).map(({date}) => date))
    const sample = createSampleHistory(options, clock.now(), clock.getTimeZone())
    const isNewDate = (_: unknown, index: number): boolean => !existingDates.has(sample.nights[index].date)
    const nights = sample.nights.filter(isNewDate)

    for (const offset of range(0, nights.length, BATCH_SIZE))
      await saveNights(sql, nights.slice(offset, offset + BATCH_SIZE))
    await saveReadings(sql, sample.readings.filter(isNewDate))
  })
