import {ReactElement, useState} from 'react'

import {scaleLinear} from 'd3-scale'
import {Circle, Rect} from 'react-native-svg'

import {COLORS} from '@styles/colors'

import {BottomAxis} from './BottomAxis'
import {ChartSurface} from './ChartSurface'

const TRACK = {y: 10, height: 10, rx: 5}

interface Props {
  summary: string
  low: number
  high: number
  value: number
}

/** Plots `value` against the range from `low` to `high`. */
export const RangeGauge = ({summary, low, high, value}: Props): ReactElement => {
  const [width, setWidth] = useState(0)
  const domainMin = Math.min(low, value)
  const domainMax = Math.max(high, value)
  const margin = (domainMax - domainMin) * (value === domainMin || value === domainMax ? 0.15 : 0.6)
  const toX = scaleLinear([domainMin - margin, domainMax + margin], [0, width])

  return (
    <ChartSurface summary={summary} width={width} height={56} onWidth={setWidth}>
      <Rect {...TRACK} x={0} width={width} fill={COLORS.line} />

      <Rect {...TRACK} x={toX(low)} width={toX(high) - toX(low)} fill={COLORS.good} />

      <Circle cx={toX(value)} cy={15} r={12} fill={COLORS.text} stroke={COLORS.card} strokeWidth={4} />

      <BottomAxis labels={[{x: toX((low + high) / 2), text: `${low} – ${high}`}]} width={width} y={43} />
    </ChartSurface>
  )
}
