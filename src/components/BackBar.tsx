import {ReactElement, ReactNode} from 'react'
import {StyleSheet, View} from 'react-native'

import {COMMON_TEXT} from '@constants/wording/common'
import {layout} from '@styles/layout'
import {SPACE} from '@styles/metrics'

import {Heading} from './Heading'
import {IconButton} from './IconButton'

interface Props {
  title: string
  onBack: () => void
  children?: ReactNode
}

export const BackBar = ({title, onBack, children}: Props): ReactElement => (
  <View style={styles.bar}>
    <IconButton icon="chevron-back" label={COMMON_TEXT.back} onPress={onBack} />

    <Heading type="heading" style={layout.fill}>
      {title}
    </Heading>

    {children}
  </View>
)

const styles = StyleSheet.create({bar: {flexDirection: 'row', alignItems: 'center', marginHorizontal: -SPACE.md}})
