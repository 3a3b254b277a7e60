import {ReactElement} from 'react'

import {sum} from 'd3-array'
import Svg from 'react-native-svg'

import {StageRun, STAGES} from '@data/models/Stage'

import {StageBlocks} from './StageBlocks'

const HEIGHT = 42

interface Props {
  runs: StageRun[]
  width: number
}

export const MiniHypnogram = ({runs, width}: Props): ReactElement => (
  <Svg width={width} height={HEIGHT} aria-hidden>
    <StageBlocks
      runs={runs}
      left={0}
      epochWidth={width / sum(runs, ([, epochs]) => epochs)}
      rowHeight={HEIGHT / STAGES.length}
    />
  </Svg>
)
