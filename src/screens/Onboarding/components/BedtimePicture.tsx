import {ReactElement} from 'react'
import {useWindowDimensions} from 'react-native'

import Svg, {Circle, G, Path, Rect} from 'react-native-svg'

import {COLORS} from '@styles/colors'

const LINE = {fill: 'none', strokeWidth: 4, strokeLinecap: 'round'} as const

const SCENES = {
  mattress: (
    <G>
      <Rect x={26} y={130} width={14} height={116} rx={7} fill={COLORS.line} />

      <Rect x={256} y={186} width={14} height={60} rx={7} fill={COLORS.line} />

      <Rect x={34} y={196} width={230} height={30} rx={9} fill={COLORS.dusk} />

      <Rect x={78} y={172} width={56} height={24} rx={12} fill={COLORS.text} />

      <Circle cx={110} cy={162} r={18} fill={COLORS.rem} />

      <Path d="M128 198v-28q0-15 22-17 44-7 70 12 38 2 40 33z" fill={COLORS.deep} />

      <Rect x={44} y={188} width={28} height={8} rx={3} fill={COLORS.dawn} />

      <Path d="M51 179q7-7 14 0M46 170q12-11 24 0" stroke={COLORS.dawn} {...LINE} strokeWidth={3} />
    </G>
  ),
  charger: (
    <G>
      <Path d="M130 232v14q0 18 20 18h36q24 0 24-24v-22" stroke={COLORS.quiet} {...LINE} />

      <Rect x={88} y={84} width={84} height={150} rx={16} fill={COLORS.well} stroke={COLORS.dusk} strokeWidth={5} />

      <Rect x={122} y={117} width={16} height={8} rx={3} fill={COLORS.good} />

      <Rect x={109} y={123} width={42} height={74} rx={9} fill={COLORS.good} />

      <Path d="M134 139l-15 24h10l-3 18 15-25h-10z" fill={COLORS.well} />

      <Rect x={188} y={166} width={44} height={52} rx={12} fill={COLORS.dusk} />

      <Rect x={198} y={184} width={24} height={38} rx={8} fill={COLORS.text} />
    </G>
  ),
  open: (
    <G>
      <Rect x={105} y={92} width={90} height={160} rx={17} fill={COLORS.black} stroke={COLORS.dusk} strokeWidth={5} />

      <Circle cx={150} cy={146} r={23} stroke={COLORS.ember} {...LINE} />

      <Path
        d="M150 133v14l9 6M124 199v2M133 194v12M142 188v24M151 196v8M160 199v2M168 195v10M176 199v2M134 232h32"
        stroke={COLORS.ember}
        {...LINE}
      />
    </G>
  )
}

export const BedtimePicture = ({scene}: {scene: keyof typeof SCENES}): ReactElement => {
  const size = Math.min(300, useWindowDimensions().height * 0.35)

  return (
    <Svg width={size} height={size * 1.06} viewBox="0 0 300 318" aria-hidden>
      <Circle cx={150} cy={150} r={148} fill={COLORS.card} />

      <Path d="M212 46a24 24 0 1 0 25 34 21 21 0 0 1-25-34z" fill={COLORS.dawn} />

      <Path d="M72 66h.1M124 40h.1M160 70h.1M44 112h.1M260 120h.1" stroke={COLORS.quiet} {...LINE} strokeWidth={5} />

      {SCENES[scene]}
    </Svg>
  )
}
