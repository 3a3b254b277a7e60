import {ReactElement} from 'react'
import {View} from 'react-native'

import {useNavigation} from '@react-navigation/native'

import {Day} from '@analysis/trends/summariseDays'
import {AppText} from '@components/AppText'
import {Touchable} from '@components/Touchable'
import {QUALITY_SHADES} from '@styles/qualityShades'
import {formatIsoDate} from '@utility/dateFormats'

import styles from '../index.styled'

export const CalendarDay = ({day: {date, sleep}}: {day: Day}): ReactElement => {
  const navigation = useNavigation()
  const shade = sleep && QUALITY_SHADES.find(({minScore}) => sleep.qualityPct >= minScore)

  const cell = (
    <View style={[styles.calendarDay, {backgroundColor: shade?.fill}]}>
      <AppText type="control" tone={shade?.textTone ?? 'quiet'} weight={shade ? 'bold' : 'regular'} maxSize={24}>
        {Number(date.slice(-2))}
      </AppText>
    </View>
  )

  if (!sleep) return <View style={styles.calendarCell}>{cell}</View>

  return (
    <Touchable
      aria-label={`${formatIsoDate(date, 'long')}, ${sleep.qualityPct}%`}
      onPress={() => navigation.navigate('NightDetail', {nightId: sleep.longest.id})}
      style={styles.calendarCell}>
      {cell}
    </Touchable>
  )
}
