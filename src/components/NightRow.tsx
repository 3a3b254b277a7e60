import {memo, ReactElement} from 'react'
import {StyleSheet, View} from 'react-native'

import {getAsleepMinutes} from '@analysis/night/getAsleepMinutes'
import {DETAIL_TEXT, OUTCOME_TEXT} from '@constants/wording/detail'
import {Night} from '@data/models/Night'
import {layout} from '@styles/layout'
import {SPACE} from '@styles/metrics'
import {surfaces} from '@styles/surfaces'
import {useIsCompactLayout} from '@styles/useIsCompactLayout'
import {formatIsoDate, isSameYear} from '@utility/dateFormats'
import {formatDuration} from '@utility/formatDuration'

import {AppText} from './AppText'
import {MiniHypnogram} from './charts/MiniHypnogram'
import {Heading} from './Heading'
import {ScoreRing} from './ScoreRing'
import {Touchable} from './Touchable'

interface Props {
  night: Night
  /** Date of the preceding row. A month heading is rendered when the month differs. */
  previousDate: string | undefined
  today: string
  onPress: (nightId: string) => void
}

const describeNight = (night: Night): string =>
  night.outcome === 'scored'
    ? DETAIL_TEXT.asleep(formatDuration(getAsleepMinutes(night)))
    : `${formatDuration(night.totalMin)} · ${OUTCOME_TEXT[night.outcome].brief}`

export const NightRow = memo(function NightRow({night, previousDate, today, onPress}: Props): ReactElement {
  const isCompact = useIsCompactLayout()
  const startsMonth = night.date.slice(0, 7) !== previousDate?.slice(0, 7)

  return (
    <View style={styles.item}>
      {startsMonth && (
        <Heading>{formatIsoDate(night.date, isSameYear(night.date, today) ? 'month' : 'monthAndYear')}</Heading>
      )}

      <Touchable onPress={() => onPress(night.id)} style={[surfaces.card, styles.row]}>
        <ScoreRing qualityPct={night.qualityPct} />

        <View style={layout.fill}>
          <AppText weight="bold">{formatIsoDate(night.date, 'short')}</AppText>

          <AppText type="caption" tone="quiet">
            {describeNight(night)}
          </AppText>
        </View>

        {night.outcome === 'scored' && !isCompact && <MiniHypnogram runs={night.stageRuns} width={76} />}
      </Touchable>
    </View>
  )
})

const styles = StyleSheet.create({
  item: {gap: SPACE.md, paddingHorizontal: SPACE.xl, paddingBottom: SPACE.md},
  row: {flexDirection: 'row', alignItems: 'center', gap: SPACE.md, padding: SPACE.md}
})
