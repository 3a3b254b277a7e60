import {ReactElement, ReactNode} from 'react'
import {StyleSheet, View} from 'react-native'

import {COLORS, Tone} from '@styles/colors'
import {layout} from '@styles/layout'
import {RADII, SPACE} from '@styles/metrics'

import {AppText} from './AppText'
import {Heading} from './Heading'
import {Icon, IconName} from './Icon'

interface Props {
  icon: IconName
  tone?: Tone
  title: string
  body: string
  /** Action buttons. */
  children?: ReactNode
}

/** Shows an empty, locked or error state. */
export const StateMessage = ({icon, tone, title, body, children}: Props): ReactElement => (
  <View style={[layout.hero, styles.message]}>
    <View style={[layout.centre, styles.disc]}>
      <Icon name={icon} size={52} tone={tone} />
    </View>

    <Heading type="heading" isCentred>
      {title}
    </Heading>

    <AppText tone="quiet" isCentred>
      {body}
    </AppText>

    {children && <View style={styles.actions}>{children}</View>}
  </View>
)

const styles = StyleSheet.create({
  message: {paddingVertical: SPACE.lg},
  disc: {width: 104, height: 104, borderRadius: RADII.pill, backgroundColor: COLORS.card},
  actions: {alignSelf: 'stretch', marginTop: SPACE.sm}
})
