import {ReactElement, ReactNode} from 'react'
import {View} from 'react-native'

import {layout} from '@styles/layout'
import {formatDate} from '@utility/formatDate'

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
        {formatDate(date, 'long')}
      </AppText>

      <Heading type="title">{title}</Heading>
    </View>

    {children}
  </View>
)
