import {ReactElement} from 'react'

import {curveMonotoneX, line} from 'd3-shape'
import {G, Path} from 'react-native-svg'

import {COLORS, Tone} from '@styles/colors'
import {clamp} from '@utility/clamp'

import {Plot} from './Plot'

interface Props {
  plot: Plot
  values: (number | null)[]
  tone: Tone
}

/** A line chart with a dot per value. The line breaks at null values. */
export const DottedLine = ({plot: {toX, toY, columnWidth}, values, tone}: Props): ReactElement => {
  const buildLinePath = line<number | null>()
    .defined(value => value !== null)
    .x((_, column) => toX(column))
    .y(value => toY(value ?? 0))
    .curve(curveMonotoneX)

  const dots = values.map((value, column) => (value === null ? '' : `M${toX(column)} ${toY(value)}h.1`))

  return (
    <G stroke={COLORS[tone]} strokeLinecap="round" fill="none">
      <Path d={buildLinePath(values) ?? ''} strokeWidth={2.5} />

      <Path d={dots.join('')} strokeWidth={clamp(columnWidth / 2, 5.5, 10)} />
    </G>
  )
}
