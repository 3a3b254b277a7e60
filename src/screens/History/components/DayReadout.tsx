import {ReactElement} from 'react'
import {View} from 'react-native'

import {useNavigation} from '@react-navigation/native'

import {Day} from '@analysis/trends/summariseDays'
import {LinkRow} from '@components/rows/LinkRow'
import {RowBody} from '@components/rows/RowBody'
import {TREND_TEXT} from '@constants/wording/trends'
import {surfaces} from '@styles/surfaces'
import {formatIsoDate} from '@utility/dateFormats'

import styles from '../index.styled'

interface Props {
  day: Day
  readout: string | null
}

const explainGap = ({nightId, sleep}: Day): string => {
  if (sleep) return TREND_TEXT.notMeasured

  return nightId ? TREND_TEXT.notScored : TREND_TEXT.notTracked
}

export const DayReadout = ({day, readout}: Props): ReactElement => {
  const navigation = useNavigation()
  const label = `${formatIsoDate(day.date, 'short')} · ${readout ?? explainGap(day)}`
  const {nightId} = day

  return (
    <View style={[surfaces.ruled, styles.lastRow]}>
      {nightId ? (
        <LinkRow label={label} onPress={() => navigation.navigate('NightDetail', {nightId})} />
      ) : (
        <RowBody label={label} />
      )}
    </View>
  )
}
