import {memo, ReactElement} from 'react'

import {G, Path} from 'react-native-svg'

import {StageRun, STAGES} from '@data/models/Stage'
import {COLORS} from '@styles/colors'

import {buildRoundedRectPath} from './buildRoundedRectPath'

const BLOCK_HEIGHT_RATIO = 0.72
const MIN_BLOCK_WIDTH = 1.5

interface Props {
  runs: StageRun[]
  left: number
  epochWidth: number
  rowHeight: number
}

/** Draws the hypnogram's blocks, connectors and gaps as six paths, regardless of the number of runs. */
export const StageBlocks = memo(function StageBlocks({runs, left, epochWidth, rowHeight}: Props): ReactElement {
  const blockHeight = rowHeight * BLOCK_HEIGHT_RATIO
  const blocks = {awake: '', rem: '', light: '', deep: ''}
  let connectors = ''
  let gaps = ''
  let x = left
  let lastY: number | null = null

  for (const [stage, epochs] of runs) {
    const y = stage && (STAGES.indexOf(stage) + 0.5) * rowHeight

    if (stage && y) {
      blocks[stage] += buildRoundedRectPath(
        x,
        y - blockHeight / 2,
        Math.max(MIN_BLOCK_WIDTH, epochs * epochWidth),
        blockHeight
      )
      if (lastY) connectors += `M${x} ${lastY}V${y}`
    }

    if (!stage) gaps += buildRoundedRectPath(x, 0, epochs * epochWidth, STAGES.length * rowHeight)

    x += epochs * epochWidth
    lastY = y
  }

  return (
    <G>
      <Path d={gaps} fill={COLORS.faint} fillOpacity={0.35} />

      <Path d={connectors} stroke={COLORS.faint} strokeOpacity={0.55} />

      {STAGES.map(stage => (
        <Path key={stage} d={blocks[stage]} fill={COLORS[stage]} />
      ))}
    </G>
  )
})
