import {ReactElement, ReactNode, useState} from 'react'

import {scaleLinear} from 'd3-scale'
import {Line, Path, Rect} from 'react-native-svg'

import {COLORS} from '@styles/colors'
import {SPACE} from '@styles/metrics'
import {clamp} from '@utility/clamp'

import {BottomAxis} from './BottomAxis'
import {ChartLabel} from './ChartLabel'
import {ChartSurface} from './ChartSurface'
import {Plot, ValueAxis} from './Plot'
import {useChartFont} from './useChartFont'

const PLOT_HEIGHT = 128

interface Props {
  summary: string
  /** One for each column. An empty label is not drawn. */
  labels: string[]
  axis: ValueAxis
  goal?: number
  selected: number | null
  onSelect: (column: number) => void
  children: (plot: Plot) => ReactNode
}

/** Shared frame of the per-day charts: grid, axes, goal line and selected column. */
export const DayChart = ({summary, labels, axis, goal, selected, onSelect, children}: Props): ReactElement => {
  const [width, setWidth] = useState(0)
  const font = useChartFont()
  const left = Math.max(...axis.ticks.map(tick => font.measureText(axis.format(tick)))) + SPACE.sm
  const top = font.size * 0.7
  const bottom = top + PLOT_HEIGHT
  const height = bottom + font.size * 2
  const columnWidth = (width - left) / labels.length
  const toX = (column: number): number => left + (column + 0.5) * columnWidth
  const toY = scaleLinear(axis.domain, [bottom, top])

  return (
    <ChartSurface
      summary={summary}
      width={width}
      height={height}
      onWidth={setWidth}
      onScrub={x => onSelect(clamp(Math.floor((x - left) / columnWidth), 0, labels.length - 1))}>
      {selected !== null && (
        <Rect x={toX(selected - 0.5)} y={0} width={columnWidth} height={height} rx={6} fill={COLORS.line} />
      )}

      <Path d={axis.ticks.map(tick => `M${left} ${toY(tick)}H${width}`).join('')} stroke={COLORS.line} />

      {axis.ticks.map(tick => (
        <ChartLabel key={tick} x={0} y={toY(tick)} text={axis.format(tick)} anchor="start" />
      ))}

      {children({toX, toY, columnWidth, bottom})}

      {goal !== undefined && (
        <Line x1={left} x2={width} y1={toY(goal)} y2={toY(goal)} stroke={COLORS.text} strokeDasharray="5 4" />
      )}

      <BottomAxis
        labels={labels.flatMap((text, column) => (text ? {x: toX(column), text} : []))}
        width={width}
        y={bottom + font.size * 1.2}
      />
    </ChartSurface>
  )
}
