import {rollups} from 'd3-array'

import {DATA_TEXT} from '@constants/wording/data'
import {Change} from '@service/backup/mergeHistory'
import {formatQuantity} from '@utility/formatQuantity'

/** "Added 3 nights and 1 pulse reading. Updated 1 night." */
export const describeRestore = (changes: Change[], hasChangedSettings: boolean): string => {
  const sentences = rollups(
    changes,
    group => group.length,
    ({effect}) => effect,
    ({kind}) => kind
  ).map(
    ([effect, counts]) =>
      `${DATA_TEXT.effects[effect]} ${counts.map(([kind, count]) => formatQuantity(count, DATA_TEXT.kinds[kind])).join(' and ')}.`
  )

  if (hasChangedSettings) sentences.push(DATA_TEXT.settingsUpdated)

  return sentences.join(' ') || DATA_TEXT.nothingNew
}
