import {ReactElement} from 'react'
import {View} from 'react-native'

import {useNavigation} from '@react-navigation/native'
import {sort} from 'd3-array'

import {getPeriodContaining} from '@analysis/trends/period'
import {Day, DaySleep, getDaySleeps} from '@analysis/trends/summariseDays'
import {AppText} from '@components/AppText'
import {Card} from '@components/Card'
import {LinkRow} from '@components/rows/LinkRow'
import {TREND_TEXT} from '@constants/wording/trends'
import {useStoreValue} from '@store/AppContext'
import {layout} from '@styles/layout'
import {QUALITY_SHADES} from '@styles/qualityShades'
import {surfaces} from '@styles/surfaces'
import {formatIsoDate} from '@utility/dateFormats'

import styles from '../index.styled'
import {CalendarDay} from './CalendarDay'

export const CalendarCard = ({days}: {days: Day[]}): ReactElement => {
  const navigation = useNavigation()
  const firstWeekday = useStoreValue('device', state => state.firstWeekday)
  const firstWeek = getPeriodContaining(days[0].date, 'week', firstWeekday).dates
  const ranked = sort(getDaySleeps(days), sleep => -sleep.qualityPct)

  const renderExtreme = (label: string, {longest, qualityPct}: DaySleep): ReactElement => (
    <View style={surfaces.ruled}>
      <LinkRow
        label={label}
        value={`${formatIsoDate(longest.date, 'weekdayAndDay')} · ${qualityPct}%`}
        onPress={() => navigation.navigate('NightDetail', {nightId: longest.id})}
      />
    </View>
  )

  return (
    <Card title={TREND_TEXT.calendar}>
      <View style={styles.calendar}>
        {firstWeek.map(date => (
          <AppText
            key={date}
            type="caption"
            tone="quiet"
            isCentred
            maxSize={22}
            aria-hidden
            style={styles.calendarCell}>
            {formatIsoDate(date, 'weekdayLetters')}
          </AppText>
        ))}

        {firstWeek.map(date => date < days[0].date && <View key={date} style={styles.calendarCell} />)}

        {days.map(day => (
          <CalendarDay key={day.date} day={day} />
        ))}
      </View>

      <View style={styles.legend} aria-hidden>
        {QUALITY_SHADES.map(({minScore, fill}, index) => (
          <View key={minScore} style={layout.row}>
            <View style={[styles.legendSwatch, {backgroundColor: fill}]} />

            <AppText type="caption" tone="quiet">
              {minScore > 0 ? `${minScore}%+` : TREND_TEXT.under(QUALITY_SHADES[index - 1].minScore)}
            </AppText>
          </View>
        ))}
      </View>

      {ranked.length > 1 && (
        <View style={styles.lastRow}>
          {renderExtreme(TREND_TEXT.best, ranked[0])}

          {renderExtreme(TREND_TEXT.worst, ranked[ranked.length - 1])}
        </View>
      )}
    </Card>
  )
}
