import {ReactElement, useState} from 'react'

import {scaleLinear} from 'd3-scale'
import {Line, Path} from 'react-native-svg'

import {EPOCHS_PER_MINUTE} from '@constants/time'
import {STAGE_TEXT} from '@constants/wording/detail'
import {StageRun, STAGES} from '@data/models/Stage'
import {COLORS} from '@styles/colors'
import {SPACE} from '@styles/metrics'

import {BottomAxis} from './BottomAxis'
import {ChartLabel} from './ChartLabel'
import {ChartSurface} from './ChartSurface'
import {StageBlocks} from './StageBlocks'
import {useChartFont} from './useChartFont'

const SNORE_MARK_HEIGHT = 12

interface Props {
  summary: string
  runs: StageRun[]
  /** Duration that the x axis covers. */
  spanMin: number
  ticks: {minute: number; text: string}[]
  rowHeight?: number
  snoreMinutes?: number[]
  cursorMin?: number | null
  onScrub?: (minute: number) => void
}

export const Hypnogram = (props: Props): ReactElement => {
  const {summary, runs, spanMin, ticks, rowHeight = 36, snoreMinutes, cursorMin = null, onScrub} = props
  const [width, setWidth] = useState(0)
  const font = useChartFont()
  const rows = [...STAGES, ...(snoreMinutes ? (['snore'] as const) : [])].map(row => STAGE_TEXT[row])
  const left = Math.max(...rows.map(font.measureText)) + SPACE.sm
  const toX = scaleLinear([0, spanMin], [left, width]).clamp(true)
  const bottom = rows.length * rowHeight
  const axisHeight = ticks.length > 0 ? font.size * 1.6 : 0
  const snoreTop = bottom - (rowHeight + SNORE_MARK_HEIGHT) / 2

  return (
    <ChartSurface
      summary={summary}
      width={width}
      height={bottom + axisHeight}
      onWidth={setWidth}
      onScrub={x => onScrub?.(toX.invert(x))}>
      {rows.map((text, row) => (
        <ChartLabel key={text} x={0} y={(row + 0.5) * rowHeight} text={text} anchor="start" />
      ))}

      <StageBlocks runs={runs} left={left} epochWidth={toX(1 / EPOCHS_PER_MINUTE) - left} rowHeight={rowHeight} />

      <Path
        d={(snoreMinutes ?? []).map(minute => `M${toX(minute + 0.5)} ${snoreTop}v${SNORE_MARK_HEIGHT}`).join('')}
        stroke={COLORS.quiet}
        strokeWidth={Math.max(2, toX(1) - left)}
      />

      {cursorMin !== null && (
        <Line x1={toX(cursorMin)} x2={toX(cursorMin)} y1={0} y2={bottom} stroke={COLORS.text} strokeWidth={2} />
      )}

      <BottomAxis
        labels={ticks.map(({minute, text}) => ({x: toX(minute), text}))}
        width={width}
        y={bottom + axisHeight / 2}
      />
    </ChartSurface>
  )
}
