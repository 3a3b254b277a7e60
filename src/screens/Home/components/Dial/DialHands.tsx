import {ReactElement} from 'react'
import {View, ViewStyle} from 'react-native'

import {Circle, Path} from 'react-native-svg'

import {buildRingPath} from '@components/charts/buildRingPath'
import {RoundSvg} from '@components/charts/RoundSvg'
import {Icon} from '@components/Icon'
import {DAY_MIN} from '@constants/time'
import {COLORS} from '@styles/colors'
import {layout} from '@styles/layout'
import {getCircularDifference, wrapMinutes} from '@utility/timeOfDay'

import {KNOB_RADIUS, minuteToPoint, RING_THICKNESS, getRingRadius} from './geometry'

interface Props {
  size: number
  minute: number
  nowMinute: number
  windowMin: number
}

const getTranslateStyle = ([x, y]: [number, number]): ViewStyle => ({
  position: 'absolute',
  transform: [{translateX: x}, {translateY: y}]
})

/** Draws the arc from now to the alarm, the smart window and the knob. */
export const DialHands = ({size, minute, nowMinute, windowMin}: Props): ReactElement => {
  const radius = getRingRadius(size)
  const knob = minuteToPoint(minute, radius)
  const isMoonVisible = Math.abs(getCircularDifference(nowMinute, minute)) > 60
  const capTurns = RING_THICKNESS / (4 * Math.PI * radius)

  const buildArcPath = (minutes: number): string =>
    buildRingPath(radius, RING_THICKNESS, (minute - minutes) / DAY_MIN - capTurns, minute / DAY_MIN + capTurns)

  return (
    <View style={layout.overlay}>
      <RoundSvg size={size}>
        <Path d={buildArcPath(wrapMinutes(minute - nowMinute) || DAY_MIN)} fill={COLORS.dusk} />

        <Path d={buildArcPath(windowMin)} fill={COLORS.dawn} fillOpacity={0.6} />

        <Circle cx={knob[0]} cy={knob[1]} r={KNOB_RADIUS} fill={COLORS.dawn} />
      </RoundSvg>

      {isMoonVisible && (
        <View style={getTranslateStyle(minuteToPoint(nowMinute, radius))}>
          <Icon name="moon" size={20} tone="text" />
        </View>
      )}

      <View style={getTranslateStyle(knob)}>
        <Icon name="alarm" size={28} tone="onAction" />
      </View>
    </View>
  )
}
