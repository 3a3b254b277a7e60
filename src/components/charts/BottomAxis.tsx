import {ReactNode} from 'react'

import {ChartLabel} from './ChartLabel'
import {AxisLabel, fitLabels} from './fitLabels'
import {useChartFont} from './useChartFont'

interface Props {
  labels: AxisLabel[]
  width: number
  y: number
}

export const BottomAxis = ({labels, width, y}: Props): ReactNode =>
  fitLabels(labels, width, useChartFont().measureText).map(({x, text}) => (
    <ChartLabel key={x} x={x} y={y} text={text} />
  ))
