import {ReactElement} from 'react'
import {View} from 'react-native'

import {COMMON_TEXT} from '@constants/wording/common'
import {DETAIL_TEXT} from '@constants/wording/detail'
import {getScoreTone} from '@styles/getScoreTone'

import {AppText} from './AppText'
import {ProgressRing} from './ProgressRing'

interface Props {
  qualityPct: number | null
  isLarge?: boolean
}

export const ScoreRing = ({qualityPct, isLarge}: Props): ReactElement => {
  const isScored = qualityPct !== null
  const figure = isScored ? `${qualityPct}${isLarge ? '%' : ''}` : COMMON_TEXT.noValue

  return (
    <View accessible role="img" aria-label={isScored ? `${DETAIL_TEXT.quality} ${qualityPct}%` : DETAIL_TEXT.noScore}>
      <ProgressRing
        size={isLarge ? 124 : 60}
        thickness={isLarge ? 12 : 6}
        progress={(qualityPct ?? 0) / 100}
        tone={getScoreTone(qualityPct ?? 0)}>
        <AppText type={isLarge ? 'title' : 'body'} weight="bold" maxSize={isLarge ? 32 : 21}>
          {figure}
        </AppText>

        {isLarge && (
          <AppText type="caption" tone="quiet" maxSize={17}>
            {isScored ? DETAIL_TEXT.quality : DETAIL_TEXT.noScore}
          </AppText>
        )}
      </ProgressRing>
    </View>
  )
}
