import {ReactElement} from 'react'
import {View} from 'react-native'

import {AppText} from '@components/AppText'
import {RowGroup} from '@components/rows/RowGroup'
import {NightWithPulse} from '@data/models/Night'
import {useTimeFormat} from '@store/device/useTimeFormat'
import {useIsCompactLayout} from '@styles/useIsCompactLayout'
import {formatIsoDate} from '@utility/dateFormats'

import {listFigures} from '../figures'
import styles from '../index.styled'
import {FigureRow} from './FigureRow'

export const FigureTable = ({nights}: {nights: NightWithPulse[]}): ReactElement => {
  const isCompact = useIsCompactLayout()
  const figures = listFigures(useTimeFormat()).filter(({select}) => nights.some(night => select(night) !== null))

  return (
    <RowGroup>
      <View style={styles.row}>
        {!isCompact && <View style={styles.name} />}

        {nights.map(({id, date}) => (
          <View key={id} style={styles.cell}>
            <AppText weight="bold">{formatIsoDate(date, 'dayAndMonth')}</AppText>
          </View>
        ))}
      </View>

      {figures.map(figure => (
        <FigureRow key={figure.label} figure={figure} values={nights.map(figure.select)} />
      ))}
    </RowGroup>
  )
}
