import {ReactElement} from 'react'

import {useNavigation} from '@react-navigation/native'

import {AppText} from '@components/AppText'
import {Icon} from '@components/Icon'
import {OutlinePill} from '@components/OutlinePill'
import {HOME_TEXT} from '@constants/wording/home'
import {Night} from '@data/models/Night'
import {getScoreTone} from '@styles/getScoreTone'
import {useIsCompactLayout} from '@styles/useIsCompactLayout'
import {formatIsoDate} from '@utility/dateFormats'

interface Props {
  night: Night
  today: string
}

export const LastNightPill = ({night: {id, date, qualityPct}, today}: Props): ReactElement => {
  const navigation = useNavigation()
  const isCompact = useIsCompactLayout()
  const name = date === today ? HOME_TEXT.lastNight : formatIsoDate(date, 'dayAndMonth')
  const score = qualityPct === null ? '' : `${qualityPct}%`

  return (
    <OutlinePill aria-label={`${name} ${score}`} onPress={() => navigation.navigate('NightDetail', {nightId: id})}>
      {isCompact ? <Icon name="moon" size={18} /> : <AppText type="caption">{name}</AppText>}

      {qualityPct !== null && (
        <AppText type="caption" weight="bold" tone={getScoreTone(qualityPct)}>
          {score}
        </AppText>
      )}
    </OutlinePill>
  )
}
