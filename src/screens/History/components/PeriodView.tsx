import {ReactElement, useCallback, useMemo, useState} from 'react'
import {ScrollView, View} from 'react-native'

import {Gesture, GestureDetector} from 'react-native-gesture-handler'

import {Period, getPeriodContaining, PeriodUnit, shiftDate} from '@analysis/trends/period'
import {AsyncContent} from '@components/AsyncContent'
import {Heading} from '@components/Heading'
import {IconButton} from '@components/IconButton'
import {useAnnouncement} from '@components/useAnnouncement'
import {TREND_TEXT} from '@constants/wording/trends'
import {readFirstDate} from '@service/history/readFirstDate'
import {readTrends} from '@service/history/readTrends'
import {useStoreValue} from '@store/AppContext'
import {useRecords} from '@store/history/useRecords'
import {layout} from '@styles/layout'
import {surfaces} from '@styles/surfaces'
import {formatIsoDate, isSameYear} from '@utility/dateFormats'

import {TrendCards} from './TrendCards'

const SWIPE_START = 24
const SWIPE_DISTANCE = 60

interface Props {
  unit: PeriodUnit
  today: string
}

const formatPeriodTitle = ({unit, first, last}: Period, today: string): string =>
  unit === 'month'
    ? formatIsoDate(first, 'monthAndYear')
    : `${formatIsoDate(first, 'dayAndMonth')} – ${formatIsoDate(last, isSameYear(last, today) ? 'dayAndMonth' : 'withYear')}`

/** One week or month, with arrows and a swipe to page between the first night and today. */
export const PeriodView = ({unit, today}: Props): ReactElement => {
  const firstWeekday = useStoreValue('device', state => state.firstWeekday)
  const firstDate = useRecords(readFirstDate).value ?? today
  const [anchorDate, setAnchorDate] = useState<string | null>(null)
  const period = useMemo(
    () => getPeriodContaining(anchorDate ?? today, unit, firstWeekday),
    [anchorDate, today, unit, firstWeekday]
  )

  const trends = useRecords(useCallback(sql => readTrends(sql, period, today), [period, today]))
  const title = formatPeriodTitle(period, today)
  const hasEarlier = firstDate < period.first
  const hasLater = period.last < today
  const showEarlier = (): void => setAnchorDate(shiftDate(period.first, -1))
  const showLater = (): void => setAnchorDate(shiftDate(period.last, 1))

  const swipe = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-SWIPE_START, SWIPE_START])
    .failOffsetY([-SWIPE_START, SWIPE_START])
    .onEnd(({translationX}) => {
      if (translationX > SWIPE_DISTANCE && hasEarlier) showEarlier()
      if (translationX < -SWIPE_DISTANCE && hasLater) showLater()
    })

  useAnnouncement(title)

  return (
    <ScrollView tabIndex={0} contentContainerStyle={layout.grow}>
      <GestureDetector gesture={swipe} touchAction="pan-y">
        <View collapsable={false} style={surfaces.pageContent}>
          <View style={layout.row}>
            <IconButton
              icon="chevron-back"
              label={TREND_TEXT.previous(unit)}
              isFilled
              isDisabled={!hasEarlier}
              onPress={showEarlier}
            />

            <Heading isCentred style={layout.fill}>
              {title}
            </Heading>

            <IconButton
              icon="chevron-forward"
              label={TREND_TEXT.next(unit)}
              isFilled
              isDisabled={!hasLater}
              onPress={showLater}
            />
          </View>

          <AsyncContent loadable={trends} skeletonHeights={[290, 290]}>
            {loaded => <TrendCards trends={loaded} />}
          </AsyncContent>
        </View>
      </GestureDetector>
    </ScrollView>
  )
}
