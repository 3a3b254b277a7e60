import {STAGE_TEXT} from '@constants/wording/detail'
import {StageMinutes} from '@data/models/Stage'
import {formatDuration} from '@utility/formatDuration'

export const describeStages = (rows: StageMinutes[]): string =>
  rows.map(({stage, minutes}) => `${STAGE_TEXT[stage]} ${formatDuration(minutes)}`).join(', ')
