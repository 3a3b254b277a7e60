import {ReactNode, useCallback} from 'react'

import {USUAL_RANGE_MIN_READINGS} from '@analysis/pulse/findUsualRange'
import {AppText} from '@components/AppText'
import {Card} from '@components/Card'
import {RangeGauge} from '@components/charts/RangeGauge'
import {PULSE_TEXT} from '@constants/wording/pulse'
import {Measurement} from '@service/pulse/findNightLink'
import {readUsualRange} from '@service/pulse/readUsualRange'
import {useRecords} from '@store/history/useRecords'

import styles from '../index.styled'

export const UsualRangeCard = ({measurement}: {measurement: Measurement}): ReactNode => {
  const usual = useRecords(useCallback(sql => readUsualRange(sql, measurement), [measurement])).value

  if (!usual) return null

  if (!usual.range) {
    return (
      <AppText tone="quiet" isCentred>
        {PULSE_TEXT.rangeNeeds(USUAL_RANGE_MIN_READINGS - usual.count)}
      </AppText>
    )
  }

  const {low, high} = usual.range
  const {bpm} = measurement
  const notBelow = bpm > high ? 'above' : 'within'

  return (
    <Card title={PULSE_TEXT.range[bpm < low ? 'below' : notBelow]} style={styles.wide}>
      <AppText type="caption" tone="quiet">
        {PULSE_TEXT.rangeBasis(usual.count, usual.isMorningOnly)}
      </AppText>

      <RangeGauge summary={PULSE_TEXT.rangeSummary(low, high)} low={low} high={high} value={bpm} />
    </Card>
  )
}
