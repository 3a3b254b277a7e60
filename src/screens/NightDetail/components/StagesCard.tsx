import {ReactElement, useCallback, useMemo, useState} from 'react'

import {range} from 'd3-array'

import {findSnoreMinutes} from '@analysis/snoring/findSnoreMinutes'
import {AppText} from '@components/AppText'
import {Card} from '@components/Card'
import {describeStages} from '@components/charts/describeStages'
import {Hypnogram} from '@components/charts/Hypnogram'
import {StageLegend} from '@components/charts/StageLegend'
import {MINUTE_MS} from '@constants/time'
import {COMMON_TEXT} from '@constants/wording/common'
import {DETAIL_TEXT, STAGE_TEXT} from '@constants/wording/detail'
import {toStageMinutes} from '@data/converters/toStageMinutes'
import {toStageSegments} from '@data/converters/toStageSegments'
import {Night} from '@data/models/Night'
import {readEpochs} from '@service/history/readEpochs'
import {TimeFormat, useTimeFormat} from '@store/device/useTimeFormat'
import {useRecords} from '@store/history/useRecords'
import {getMinuteOfDay} from '@utility/wallClock'

const getHourTicks = ({startAt, timeZone, totalMin}: Night, format: TimeFormat): {minute: number; text: string}[] => {
  const getClockMinute = (minute: number): number => getMinuteOfDay(Date.parse(startAt) + minute * MINUTE_MS, timeZone)

  return range((60 - (getClockMinute(0) % 60)) % 60, totalMin + 1, 60).map(minute => ({
    minute,
    text: format.formatAxisHour(getClockMinute(minute))
  }))
}

const describeCursor = (night: Night, minute: number, format: TimeFormat): string => {
  const instant = Date.parse(night.startAt) + Math.min(minute, night.totalMin - 1) * MINUTE_MS
  const segment = toStageSegments(night).find(({from, to}) => instant >= from && instant < to)

  return `${format.formatTime(instant, night.timeZone)} · ${STAGE_TEXT[segment?.stage ?? 'gap']}`
}

export const StagesCard = ({night}: {night: Night}): ReactElement => {
  const {id, snoreMin} = night
  const format = useTimeFormat()
  const [cursorMin, setCursorMin] = useState<number | null>(null)
  const ticks = useMemo(() => getHourTicks(night, format), [night, format])
  const rows = toStageMinutes(night)

  const snoreMinutes = useRecords(
    useCallback(
      async sql => (snoreMin ? findSnoreMinutes((await readEpochs(sql, id))?.snores ?? []) : null),
      [id, snoreMin]
    )
  )

  return (
    <Card title={DETAIL_TEXT.stages}>
      <AppText
        type="caption"
        tone={cursorMin === null ? 'quiet' : 'text'}
        weight={cursorMin === null ? 'regular' : 'bold'}>
        {cursorMin === null ? DETAIL_TEXT.scrubHint : describeCursor(night, cursorMin, format)}
      </AppText>

      <Hypnogram
        summary={DETAIL_TEXT.stagesSummary(
          format.formatRange(night.startAt, night.endAt, night.timeZone),
          describeStages(rows)
        )}
        runs={night.stageRuns}
        spanMin={night.totalMin}
        ticks={ticks}
        snoreMinutes={snoreMin ? (snoreMinutes.value ?? []) : undefined}
        cursorMin={cursorMin}
        onScrub={setCursorMin}
      />

      <StageLegend rows={rows} />

      <AppText type="caption" tone="quiet">
        {COMMON_TEXT.estimate}
      </AppText>
    </Card>
  )
}
