import {DATA_TEXT} from '@constants/wording/data'
import {NightWithPulse} from '@data/models/Night'

import {DIARY_COLUMNS} from './diaryColumns'
import {Files} from '../files/Files'

/** Shares one night as a plain-text file. */
export const shareNight = (files: Files, night: NightWithPulse): Promise<void> => {
  const lines = Object.entries(DIARY_COLUMNS).flatMap(([name, read]) =>
    (read(night) ?? '') === '' ? [] : `${name}: ${read(night)}`
  )

  return files.share({
    name: `lullwake-night-${night.date}.txt`,
    mimeType: 'text/plain',
    write: async append => append(`${lines.join('\n')}\n\n${DATA_TEXT.sharedFooter}\n`)
  })
}
