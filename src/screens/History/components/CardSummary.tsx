import {ReactElement} from 'react'
import {View} from 'react-native'

import {AppText} from '@components/AppText'
import {layout} from '@styles/layout'

import {CardFigures} from '../describeMeasure'

interface Props {
  figures: CardFigures
  basis: string
}

export const CardSummary = ({figures: {average, change, changeTone = 'quiet'}, basis}: Props): ReactElement => (
  <View accessible>
    <View style={layout.baseline}>
      <AppText type="heading" style={layout.shrink}>
        {average}
      </AppText>

      {change && (
        <AppText type="control" tone={changeTone}>
          {change}
        </AppText>
      )}
    </View>

    <AppText type="caption" tone="quiet">
      {basis}
    </AppText>
  </View>
)
