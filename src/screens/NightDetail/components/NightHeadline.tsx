import {ReactElement} from 'react'
import {View} from 'react-native'

import {getAsleepMinutes} from '@analysis/night/getAsleepMinutes'
import {isStaged} from '@analysis/night/isStaged'
import {AppText} from '@components/AppText'
import {Callout} from '@components/Callout'
import {Card} from '@components/Card'
import {ScoreRing} from '@components/ScoreRing'
import {DETAIL_TEXT, OUTCOME_TEXT} from '@constants/wording/detail'
import {Night} from '@data/models/Night'
import {useTimeFormat} from '@store/device/useTimeFormat'
import {layout} from '@styles/layout'
import {useIsCompactLayout} from '@styles/useIsCompactLayout'
import {formatDuration} from '@utility/formatDuration'

import styles from '../index.styled'

export const NightHeadline = ({night}: {night: Night}): ReactElement => {
  const format = useTimeFormat()
  const detailType = useIsCompactLayout() ? 'caption' : 'body'
  const total = formatDuration(night.totalMin)

  return (
    <>
      <View style={styles.headline}>
        <ScoreRing qualityPct={night.qualityPct} isLarge />

        <View accessible style={layout.fill}>
          <AppText type="title" maxSize={31}>
            {isStaged(night) ? formatDuration(getAsleepMinutes(night)) : total}
          </AppText>

          <AppText type={detailType} tone="quiet">
            {isStaged(night) ? DETAIL_TEXT.asleepOf(total) : DETAIL_TEXT.inBed}
          </AppText>

          <AppText type={detailType} tone="quiet">
            {format.formatRange(night.startAt, night.endAt, night.timeZone)}
          </AppText>
        </View>
      </View>

      {night.wasInterrupted && <Callout kind="warning" text={DETAIL_TEXT.interrupted} />}

      {night.outcome !== 'scored' && (
        <Card title={OUTCOME_TEXT[night.outcome].title}>
          <AppText tone="quiet">{OUTCOME_TEXT[night.outcome].body}</AppText>
        </Card>
      )}
    </>
  )
}
