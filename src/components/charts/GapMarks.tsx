import {ReactElement} from 'react'

import {Path} from 'react-native-svg'

import {COLORS} from '@styles/colors'

import {Plot} from './Plot'

interface Props {
  plot: Plot
  columns: number[]
}

/** A grey dot on each day that has no value. */
export const GapMarks = ({plot: {toX, bottom}, columns}: Props): ReactElement => (
  <Path
    d={columns.map(column => `M${toX(column)} ${bottom - 3}h.1`).join('')}
    stroke={COLORS.faint}
    strokeWidth={4}
    strokeLinecap="round"
  />
)
