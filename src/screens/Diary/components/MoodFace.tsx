import {ReactElement} from 'react'

import Svg, {Circle, Path} from 'react-native-svg'

import {Mood} from '@data/models/Diary'
import {COLORS} from '@styles/colors'

const MOUTHS = {
  1: 'M19 43q11-14 22 0',
  2: 'M19 41q11-7 22 0',
  3: 'M20 39h20',
  4: 'M19 37q11 8 22 0',
  5: 'M18 35q12 16 24 0'
}

interface Props {
  mood: Mood
  isSelected: boolean
}

export const MoodFace = ({mood, isSelected}: Props): ReactElement => {
  const strokeColor = isSelected ? COLORS.onAction : COLORS.quiet

  return (
    <Svg width={58} height={58} viewBox="0 0 60 60" aria-hidden>
      <Circle
        cx={30}
        cy={30}
        r={29}
        fill={isSelected ? COLORS.dawn : COLORS.card}
        stroke={isSelected ? COLORS.dawn : COLORS.line}
        strokeWidth={2}
      />

      <Circle cx={21} cy={24} r={3} fill={strokeColor} />

      <Circle cx={39} cy={24} r={3} fill={strokeColor} />

      <Path d={MOUTHS[mood]} stroke={strokeColor} strokeWidth={3} strokeLinecap="round" fill="none" />
    </Svg>
  )
}
