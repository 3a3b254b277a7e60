import {Services} from '../Services'
import {isNightExpired} from './nightExpiry'
import {readOpenNights} from './readOpenNights'

/** Body of the background task. It only reads and notifies; the night is saved at the next launch. */
export const warnIfClosed = async ({clock, database, notifier}: Services): Promise<void> => {
  const stored = await readOpenNights(database, clock.getTimeZone())

  if (stored.some(({night, epochs}) => isNightExpired(night, epochs, clock.now()))) await notifier.show('appClosed')
}
