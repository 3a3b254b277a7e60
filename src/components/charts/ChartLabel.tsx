import {ReactElement} from 'react'

import {Text} from 'react-native-svg'

import {COLORS} from '@styles/colors'
import {FONTS} from '@styles/type'

import {useChartFont} from './useChartFont'

interface Props {
  x: number
  /** Vertical centre of the text. */
  y: number
  text: string
  anchor?: 'start' | 'middle'
}

export const ChartLabel = ({x, y, text, anchor = 'middle'}: Props): ReactElement => {
  const {size} = useChartFont()

  return (
    <Text x={x} y={y + size * 0.35} fontSize={size} fontFamily={FONTS.regular} fill={COLORS.quiet} textAnchor={anchor}>
      {text}
    </Text>
  )
}
