import {ReactElement} from 'react'
import {View} from 'react-native'

import {AppText} from '@components/AppText'
import {COMMON_TEXT} from '@constants/wording/common'
import {COMPARE_TEXT} from '@constants/wording/history'
import {useIsCompactLayout} from '@styles/useIsCompactLayout'
import {formatSigned} from '@utility/formatSigned'

import {Figure} from '../figures'
import styles from '../index.styled'

interface Props {
  figure: Figure
  values: (number | null)[]
}

export const FigureRow = ({figure, values}: Props): ReactElement => {
  const [first, second] = values
  const difference =
    first === null || second === null ? null : (figure.getDifference?.(second, first) ?? first - second)

  const isFirstBetter = (difference ?? 0) > 0 === (figure.better === 'more')
  const betterSide = difference && figure.better ? Number(!isFirstBetter) : null

  return (
    <View accessible style={styles.row}>
      <AppText tone="quiet" style={useIsCompactLayout() ? styles.nameOnOwnLine : styles.name}>
        {figure.label}
      </AppText>

      {values.map((value, side) => (
        <View key={side} style={styles.cell}>
          <AppText tone={side === betterSide ? 'good' : 'text'} weight={side === betterSide ? 'bold' : 'regular'}>
            {value === null ? COMMON_TEXT.noValue : figure.format(value)}
          </AppText>

          {side === 0 && difference !== null && (
            <AppText type="caption" tone="quiet">
              {difference === 0 ? COMPARE_TEXT.same : formatSigned(difference, figure.formatDifference)}
            </AppText>
          )}
        </View>
      ))}
    </View>
  )
}
