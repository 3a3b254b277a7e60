import {ReactElement} from 'react'
import {useWindowDimensions} from 'react-native'

import Svg, {Circle, ClipPath, Defs, G, Path, Rect} from 'react-native-svg'

import {COLORS} from '@styles/colors'

export const FingertipPicture = (): ReactElement => {
  const size = Math.min(260, useWindowDimensions().height * 0.3)

  return (
    <Svg width={size} height={size} viewBox="0 0 260 260" aria-hidden>
      <Defs>
        <ClipPath id="disc">
          <Circle cx={130} cy={130} r={128} />
        </ClipPath>
      </Defs>

      <G clipPath="url(#disc)">
        <Rect width={260} height={260} fill={COLORS.card} />

        <Rect x={62} y={40} width={136} height={250} rx={26} fill={COLORS.dusk} />

        <Rect x={74} y={52} width={70} height={70} rx={20} fill={COLORS.well} />

        <Circle cx={109} cy={87} r={48} fill={COLORS.pulse} fillOpacity={0.2} />

        <Circle cx={109} cy={87} r={34} fill={COLORS.pulse} fillOpacity={0.75} />

        <G transform="rotate(-32 109 87)">
          <Rect x={128} y={172} width={46} height={140} rx={23} fill={COLORS.deep} />

          <Rect x={84} y={62} width={50} height={260} rx={25} fill={COLORS.rem} />

          <Path d="M95 84a14 14 0 0 1 28 0v12q0 9-14 9t-14-9z" fill={COLORS.text} fillOpacity={0.7} />

          <Path
            d="M98 126q11 4 22 0M96 172q13 5 26 0M99 181q10 4 20 0"
            stroke={COLORS.deep}
            strokeWidth={3}
            strokeLinecap="round"
            fill="none"
          />
        </G>
      </G>
    </Svg>
  )
}
