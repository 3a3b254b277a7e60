import {ReactNode} from 'react'
import {StyleSheet, View} from 'react-native'

import {STAGE_TEXT} from '@constants/wording/detail'
import {StageMinutes} from '@data/models/Stage'
import {COLORS} from '@styles/colors'
import {layout} from '@styles/layout'
import {RADII} from '@styles/metrics'
import {apportion} from '@utility/apportion'
import {formatDuration} from '@utility/formatDuration'

import {AppText} from '../AppText'

export const StageLegend = ({rows}: {rows: StageMinutes[]}): ReactNode => {
  const percents = apportion(
    rows.map(({minutes}) => minutes),
    100
  )

  return rows.map(({stage, minutes}, index) => (
    <View key={stage} accessible style={layout.row}>
      <View style={[styles.swatch, {backgroundColor: stage === 'gap' ? COLORS.faint : COLORS[stage]}]} />

      <AppText style={layout.fill}>{STAGE_TEXT[stage]}</AppText>

      <AppText>{formatDuration(minutes)}</AppText>

      <AppText tone="quiet" style={styles.percent}>{`${percents[index]}%`}</AppText>
    </View>
  ))
}

const styles = StyleSheet.create({
  swatch: {width: 12, height: 12, borderRadius: RADII.bar},
  percent: {minWidth: '18%', textAlign: 'right'}
})
