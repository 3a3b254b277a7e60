import {ReactNode} from 'react'
import {StyleProp, StyleSheet, View, ViewStyle} from 'react-native'

import {COMMON_TEXT} from '@constants/wording/common'
import {COLORS} from '@styles/colors'
import {RADII, SPACE} from '@styles/metrics'
import {Loadable} from '@utility/Loadable'

import {PillButton} from './PillButton'
import {StateMessage} from './StateMessage'

interface Props<Value> {
  loadable: Loadable<Value>
  /** Heights of the placeholder blocks shown while loading. */
  skeletonHeights: number[]
  /** Applies to the loading and failed states. */
  style?: StyleProp<ViewStyle>
  children: (value: Value) => ReactNode
}

export const AsyncContent = <Value,>({loadable, skeletonHeights, style, children}: Props<Value>): ReactNode => {
  if (loadable.status === 'ready') return children(loadable.value)

  if (loadable.status === 'failed') {
    return (
      <View style={[styles.area, style]}>
        <StateMessage
          icon="alert-circle"
          tone="dawn"
          title={COMMON_TEXT.loadFailedTitle}
          body={COMMON_TEXT.loadFailedBody}>
          <PillButton label={COMMON_TEXT.tryAgain} variant="outline" onPress={loadable.retry} />
        </StateMessage>
      </View>
    )
  }

  return (
    <View role="progressbar" aria-label={COMMON_TEXT.loading} style={[styles.area, style]}>
      {skeletonHeights.map((height, index) => (
        <View key={index} style={[styles.block, {height}]} />
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  area: {flexGrow: 1, gap: SPACE.md},
  block: {borderRadius: RADII.card, backgroundColor: COLORS.card, opacity: 0.6}
})
