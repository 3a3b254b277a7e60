import {ReactElement} from 'react'
import {View} from 'react-native'

import {sum} from 'd3-array'

import {QUALITY_POINTS, scoreQuality} from '@analysis/quality/scoreQuality'
import {AppText} from '@components/AppText'
import {Callout} from '@components/Callout'
import {Card} from '@components/Card'
import {DETAIL_TEXT} from '@constants/wording/detail'
import {Night} from '@data/models/Night'
import {layout} from '@styles/layout'

import styles from '../index.styled'

const PARTS = ['duration', 'depth', 'continuity', 'onset'] as const

export const ScoreCard = ({night}: {night: Night}): ReactElement => {
  const {parts, qualityPct} = scoreQuality(night)
  const total = sum(Object.values(parts))

  return (
    <Card title={DETAIL_TEXT.why(qualityPct)}>
      {PARTS.map(part => (
        <View key={part} accessible style={styles.part}>
          <View style={layout.spread}>
            <AppText>{DETAIL_TEXT.parts[part]}</AppText>

            <AppText tone={parts[part] > QUALITY_POINTS[part] ? 'good' : 'quiet'}>
              {DETAIL_TEXT.points(parts[part], QUALITY_POINTS[part])}
            </AppText>
          </View>

          <View style={styles.track}>
            <View style={[styles.earned, {width: `${(100 * parts[part]) / QUALITY_POINTS[part]}%`}]} />
          </View>
        </View>
      ))}

      {total > qualityPct && <Callout kind="hint" text={DETAIL_TEXT.capped(total)} />}

      {night.sleepOnsetMin === null && <Callout kind="hint" text={DETAIL_TEXT.sleepless} />}
    </Card>
  )
}
