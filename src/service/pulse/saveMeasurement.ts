import {v4 as uuid} from 'uuid'

import {PULSE_CHECK_MS} from '@analysis/pulse/createPulseMeter'
import {SECOND_MS} from '@constants/time'
import {toIso} from '@utility/wallClock'

import {updateNight} from '../history/updateNight'
import {Services} from '../Services'
import {findNightLink, Measurement} from './findNightLink'
import {saveReadings} from './saveReadings'

export const saveMeasurement = ({clock, database}: Services, measurement: Measurement): Promise<void> =>
  database.transaction(async sql => {
    const link = await findNightLink(sql, measurement)

    const reading = {
      id: uuid(),
      takenAt: toIso(measurement.takenAt),
      timeZone: clock.getTimeZone(),
      bpm: measurement.bpm,
      durationSec: PULSE_CHECK_MS / SECOND_MS,
      nightId: link?.nightId ?? null,
      updatedAt: toIso(clock.now())
    }

    await saveReadings(sql, [reading])
    if (link?.isMorning) await updateNight(sql, link.nightId, {heartRateId: reading.id}, clock.now())
  })
