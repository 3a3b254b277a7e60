import {ReactElement, ReactNode} from 'react'
import {View} from 'react-native'

import {Circle, Path} from 'react-native-svg'

import {COLORS, Tone} from '@styles/colors'
import {layout} from '@styles/layout'

import {buildRingPath} from './charts/buildRingPath'
import {RoundSvg} from './charts/RoundSvg'

interface Props {
  size: number
  thickness: number
  /** From 0 to 1. */
  progress: number
  tone: Tone
  children?: ReactNode
}

export const ProgressRing = ({size, thickness, progress, tone, children}: Props): ReactElement => {
  const radius = (size - thickness) / 2
  // Centres the rounded start cap at the top.
  const startTurns = -thickness / (4 * Math.PI * radius)

  return (
    <View style={{width: size, height: size}}>
      <RoundSvg size={size}>
        <Circle r={radius} stroke={COLORS.line} strokeWidth={thickness} fill="none" />

        {progress > 0 && (
          <Path d={buildRingPath(radius, thickness, startTurns, startTurns + progress)} fill={COLORS[tone]} />
        )}
      </RoundSvg>

      <View style={layout.overlay}>{children}</View>
    </View>
  )
}
