import {ReactElement} from 'react'
import {StyleSheet} from 'react-native'

import Svg, {Defs, RadialGradient, Rect, Stop} from 'react-native-svg'

import {COLORS} from '@styles/colors'

/** Darkens the camera preview, which keeps the countdown's contrast. */
export const Vignette = (): ReactElement => (
  <Svg width="100%" height="100%" viewBox="0 0 1 1" aria-hidden style={StyleSheet.absoluteFill}>
    <Defs>
      <RadialGradient id="vignette">
        <Stop offset={0.2} stopColor={COLORS.black} stopOpacity={0.2} />

        <Stop offset={1} stopColor={COLORS.black} stopOpacity={0.62} />
      </RadialGradient>
    </Defs>

    <Rect width={1} height={1} fill="url(#vignette)" />
  </Svg>
)
