import {ReactElement, ReactNode} from 'react'
import {View} from 'react-native'

import {layout} from '@styles/layout'
import {useIsCompactLayout} from '@styles/useIsCompactLayout'
import {formatIsoDate} from '@utility/dateFormats'

import {AppText} from './AppText'
import {Heading} from './Heading'

interface Props {
  date: string
  title: string
  children?: ReactNode
}

export const DatedTitle = ({date, title, children}: Props): ReactElement => (
  <View style={layout.row}>
    <View style={layout.fill}>
      <AppText type="caption" tone="quiet">
        {formatIsoDate(date, useIsCompactLayout() ? 'short' : 'title')}
      </AppText>

      <Heading type="title">{title}</Heading>
    </View>

    {children}
  </View>
)
