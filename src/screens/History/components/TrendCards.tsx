import {memo, ReactElement} from 'react'

import {getDaySleeps} from '@analysis/trends/summariseDays'
import {AppText} from '@components/AppText'
import {Callout} from '@components/Callout'
import {Card} from '@components/Card'
import {StateMessage} from '@components/StateMessage'
import {TREND_TEXT} from '@constants/wording/trends'
import {Trends} from '@service/history/readTrends'
import {useStoreValue} from '@store/AppContext'

import {METRICS} from '../metrics'
import {CalendarCard} from './CalendarCard'
import {GoalButton} from './GoalButton'
import {MetricCard} from './MetricCard'
import {ScheduleCard} from './ScheduleCard'
import {StageMixCard} from './StageMixCard'
import {TagsCard} from './TagsCard'

export const TrendCards = memo(function TrendCards({trends}: {trends: Trends}): ReactElement {
  const goalMin = useStoreValue('settings', state => state.settings.goalMin)
  const {unit} = trends.period
  const sleeps = getDaySleeps(trends.days)
  const hasValues = (name: keyof typeof METRICS): boolean => sleeps.some(sleep => METRICS[name].select(sleep) !== null)

  if (sleeps.length === 0) {
    return <StateMessage icon="bar-chart" title={TREND_TEXT.emptyTitle(unit)} body={TREND_TEXT.emptyBody} />
  }

  return (
    <>
      <MetricCard trends={trends} metric={METRICS.asleep} goal={goalMin} action={<GoalButton goalMin={goalMin} />} />

      <MetricCard trends={trends} metric={METRICS.quality} />

      {unit === 'month' && <CalendarCard days={trends.days} />}

      <TagsCard comparisons={trends.tags} />

      <StageMixCard trends={trends} />

      <ScheduleCard trends={trends} />

      {hasValues('pulse') ? (
        <MetricCard trends={trends} metric={METRICS.pulse} />
      ) : (
        <Card title={TREND_TEXT.pulse}>
          <AppText tone="quiet">{TREND_TEXT.noPulse}</AppText>
        </Card>
      )}

      {hasValues('snoring') && <MetricCard trends={trends} metric={METRICS.snoring} />}

      {hasValues('mood') && <MetricCard trends={trends} metric={METRICS.mood} />}

      <Callout kind="hint" text={TREND_TEXT.changeBasis(unit)} />
    </>
  )
})
