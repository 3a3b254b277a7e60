import {ReactElement, ReactNode} from 'react'
import {StyleProp, StyleSheet, View, ViewStyle} from 'react-native'

import {layout} from '@styles/layout'
import {SPACE} from '@styles/metrics'
import {surfaces} from '@styles/surfaces'

import {Heading} from './Heading'
import {Icon, IconName} from './Icon'

interface Props {
  icon?: IconName
  title?: string
  /** A button to the right of the title. */
  aside?: ReactNode
  style?: StyleProp<ViewStyle>
  children: ReactNode
}

export const Card = ({icon, title, aside, style, children}: Props): ReactElement => (
  <View role={title ? 'group' : undefined} aria-label={title} style={[surfaces.card, layout.stack, style]}>
    {title && (
      <View style={layout.spread}>
        <View style={[layout.row, layout.shrink]}>
          {icon && <Icon name={icon} />}

          <Heading style={layout.shrink}>{title}</Heading>
        </View>

        {aside && <View style={styles.aside}>{aside}</View>}
      </View>
    )}

    {children}
  </View>
)

// The negative margin keeps the button's touch target without increasing the row's height.
const styles = StyleSheet.create({aside: {marginVertical: -SPACE.md}})
