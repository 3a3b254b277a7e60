import {ReactNode} from 'react'

import {groups} from 'd3-array'
import {Path} from 'react-native-svg'

import {COLORS, Tone} from '@styles/colors'

import {buildRoundedRectPath} from './buildRoundedRectPath'
import {Plot} from './Plot'

const BAR_WIDTH_RATIO = 0.64
// A zero value stays visible, to distinguish it from a gap.
const MIN_HEIGHT = 3

export interface BarDatum {
  column: number
  from: number
  to: number
  tone: Tone
}

interface Props {
  plot: Plot
  bars: BarDatum[]
  maxRadius?: number
}

/** Plain, stacked or floating bars, as one path for each colour. */
export const Bars = ({plot: {toX, toY, columnWidth}, bars, maxRadius}: Props): ReactNode => {
  const width = columnWidth * BAR_WIDTH_RATIO

  const buildBarPath = ({column, from, to}: BarDatum): string => {
    const height = Math.max(MIN_HEIGHT, Math.abs(toY(from) - toY(to)))

    return buildRoundedRectPath(
      toX(column) - width / 2,
      Math.max(toY(from), toY(to)) - height,
      width,
      height,
      maxRadius
    )
  }

  return groups(bars, bar => bar.tone).map(([tone, group]) => (
    <Path key={tone} d={group.map(buildBarPath).join('')} fill={COLORS[tone]} />
  ))
}
