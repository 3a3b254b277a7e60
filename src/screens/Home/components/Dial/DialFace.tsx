import {memo, ReactElement} from 'react'

import {range} from 'd3-array'
import {Circle, Path, Text} from 'react-native-svg'

import {RoundSvg} from '@components/charts/RoundSvg'
import {DAY_MIN} from '@constants/time'
import {useStoreValue} from '@store/AppContext'
import {COLORS} from '@styles/colors'
import {FONTS, TYPE} from '@styles/type'

import {minuteToPoint, RING_THICKNESS, getRingRadius} from './geometry'

const QUARTER_MIN = DAY_MIN / 4
const LABELS = {full: ['0', '6', '12', '18'], half: ['12 AM', '6', '12 PM', '6']}

export const DialFace = memo(function DialFace({size}: {size: number}): ReactElement {
  const labels = LABELS[useStoreValue('device', state => state.uses24Hours) ? 'full' : 'half']
  const radius = getRingRadius(size)
  const rim = radius - RING_THICKNESS / 2 - 4

  const ticks = range(0, DAY_MIN, 30)
    .filter(minute => minute % QUARTER_MIN !== 0)
    .map(minute => `M${minuteToPoint(minute, rim)}L${minuteToPoint(minute, rim - (minute % 60 === 0 ? 6 : 3))}`)

  return (
    <RoundSvg size={size}>
      <Circle r={radius} stroke={COLORS.well} strokeWidth={RING_THICKNESS} fill="none" />

      <Path d={ticks.join('')} stroke={COLORS.faint} />

      {labels.map((label, quarter) => {
        const [x, y] = minuteToPoint(quarter * QUARTER_MIN, rim - (label.length > 2 ? 18 : 8))

        return (
          <Text
            key={quarter}
            x={x}
            y={y + 5}
            fontSize={TYPE.caption.size}
            fontFamily={FONTS.regular}
            fill={COLORS.quiet}
            textAnchor="middle">
            {label}
          </Text>
        )
      })}
    </RoundSvg>
  )
})
