import {ReactElement} from 'react'
import {StyleSheet, View} from 'react-native'

import {COLORS} from '@styles/colors'
import {RADII, SPACE} from '@styles/metrics'

import {Touchable} from '../Touchable'
import {RowBody, RowBodyProps} from './RowBody'

interface Props extends Omit<RowBodyProps, 'children'> {
  isOn: boolean
  onChange: (isOn: boolean) => unknown
}

/** The whole row is the switch's touch target. */
export const SwitchRow = ({isOn, onChange, ...body}: Props): ReactElement => (
  <Touchable role="switch" aria-checked={isOn} onPress={() => onChange(!isOn)}>
    <RowBody {...body}>
      <View style={[styles.track, isOn && styles.trackOn]}>
        <View style={[styles.thumb, isOn && styles.thumbOn]} />
      </View>
    </RowBody>
  </Touchable>
)

const styles = StyleSheet.create({
  track: {width: 54, padding: SPACE.xs, borderRadius: RADII.pill, backgroundColor: COLORS.well},
  trackOn: {alignItems: 'flex-end', backgroundColor: COLORS.action},
  thumb: {width: 24, height: 24, borderRadius: RADII.pill, backgroundColor: COLORS.quiet},
  thumbOn: {backgroundColor: COLORS.onAction}
})
